import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Text } from '../Text';
import { useWording } from '../wording';

// Stored data usually arrives sooner than this, and then no spinner flashes.
const APPEAR_LATE = FadeIn.delay(200);

export function Loading({ label }: { label?: string }): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <Animated.View entering={APPEAR_LATE} style={styles.loading}>
      <ActivityIndicator color={colors.accent} aria-label={label ?? t('common.loading')} />
      {label !== undefined && <Text centered>{label}</Text>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: space.sm, padding: space.xl },
});
