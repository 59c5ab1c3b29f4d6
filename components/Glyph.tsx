import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { GlyphProps } from './Icon';

export function Glyph(props: GlyphProps): ReactNode {
  return <Ionicons {...props} aria-hidden />;
}
