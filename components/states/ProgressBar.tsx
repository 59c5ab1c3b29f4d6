import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = total > 0 ? (100 * done) / total : 0;
  const filled = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.track, { backgroundColor: colors.hairline }]}
    >
      <Animated.View style={[styles.track, { backgroundColor: colors.glow }, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 4, borderRadius: radius.round } });
