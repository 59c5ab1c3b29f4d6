import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { Text } from './Text';

/** Titles start large, so they grow less than other text and long words still fit a line. */
const MAX_TITLE_SCALE = 1.15;

interface Props {
  variant?: 'display' | 'title' | 'dialogTitle';
  numberOfLines?: number;
  children: string;
}

/** A heading in the accent, with a slight gradient. */
export function Title({ variant = 'title', numberOfLines, children }: Props): ReactNode {
  const { colors } = useTheme();
  const lettering = { variant, numberOfLines, maxFontSizeMultiplier: MAX_TITLE_SCALE, children };
  return (
    <View accessible role="heading" aria-label={children}>
      <MaskedView maskElement={<Text {...lettering} aria-hidden />}>
        <Text {...lettering} />
        <LinearGradient
          colors={[colors.glow, colors.accent]}
          locations={[0, 0.7]}
          style={StyleSheet.absoluteFill}
        />
      </MaskedView>
    </View>
  );
}
