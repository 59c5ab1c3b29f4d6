import Ionicons from '@expo/vector-icons/Ionicons';
import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import type { GlyphProps } from './Icon';

/** iPhone users know sharing by the system's own symbol. */
export function Glyph({ name, size, color }: GlyphProps): ReactNode {
  if (name === 'share-outline') {
    return <SymbolView name="square.and.arrow.up" size={size} tintColor={color} />;
  }
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
