import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

const PULSE = { duration: 450 };
const DELAYS_MS = [0, 150, 300];
const FOREVER = -1;

function Dot({ delay }: { delay: number }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.3);
  useEffect(
    () => opacity.set(withDelay(delay, withRepeat(withTiming(1, PULSE), FOREVER, true))),
    [delay, opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, { backgroundColor: colors.accent }, pulse]} />;
}

export function WritingDots(): ReactNode {
  const { t } = useWording();
  return (
    <Inline gap="xs">
      {DELAYS_MS.map((delay) => (
        <Dot key={delay} delay={delay} />
      ))}
      <Text aria-live="polite" style={styles.label}>
        {t('ai.writing')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.round },
  label: { marginLeft: space.xs },
});
