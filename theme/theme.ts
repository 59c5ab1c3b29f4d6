import { createContext, use } from 'react';
import type { Language } from '@/domain/language';
import { colorsFor, type Colors, type Scheme } from './colors';

interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** Decides the typefaces. */
  language: Language;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: colorsFor('light', 'teal'),
  language: 'en',
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
