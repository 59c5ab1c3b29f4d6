import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { translucent, type Tone } from '@/theme/colors';
import { radius } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Glyph } from './Glyph';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({ name, size = 18, tone = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  return <Glyph name={name} size={size} color={colors[tone]} />;
}

/** An icon on a tinted square, as at the start of a row. */
export function IconTile({ name, size = 18, tone = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = translucent(colors[tone], 0.11);
  return (
    <View style={[styles.tile, { width: size * 2, height: size * 2, backgroundColor }]}>
      <Icon name={name} size={size} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
});
