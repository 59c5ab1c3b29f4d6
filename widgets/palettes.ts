import { colorsFor, type Colors, type Scheme } from '@/theme/colors';

/** A layout runs in the widget's own process and can import nothing, so these go in its props. */
export type Palettes = Record<Scheme, Colors>;

export const PALETTES: Palettes = {
  light: colorsFor('light', 'teal'),
  dark: colorsFor('dark', 'teal'),
};
