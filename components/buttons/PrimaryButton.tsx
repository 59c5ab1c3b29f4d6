import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MOULDING, translucent } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  busy?: boolean;
  destructive?: boolean;
}

/** The one solid, moulded button of a screen or dialog. */
export function PrimaryButton({ label, onPress, disabled, busy, destructive }: Props): ReactNode {
  const { colors } = useTheme();
  const fill = destructive ? colors.danger : colors.accent;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      haptic={destructive ? 'destroy' : 'save'}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, boxShadow: `0 4px 10px ${translucent(fill, 0.3)}` },
      ]}
    >
      <LinearGradient colors={MOULDING} style={styles.moulding} />
      {busy && <ActivityIndicator color={colors.onAccent} />}
      <Text variant="action" centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  moulding: { position: 'absolute', inset: 0, borderRadius: radius.button },
  label: { flexShrink: 1 },
});
