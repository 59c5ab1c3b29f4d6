import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { cardSurface } from '../cards/surface';
import { Icon } from '../Icon';
import { Text } from '../Text';

const LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'inRange', shownMs: 2500 },
  failed: { icon: 'alert-circle', tone: 'danger', shownMs: 7000 },
} as const;

export interface ToastMessage {
  text: string;
  kind: keyof typeof LOOKS;
}

interface Props {
  message: ToastMessage;
  onDone: () => void;
}

/** Sits at the top, where neither the keyboard nor the tab bar can hide it. */
export function Toast({ message, onDone }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { icon, tone, shownMs } = LOOKS[message.kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onDone, shownMs);
    return () => clearTimeout(timer);
  }, [message, onDone, shownMs]);

  return (
    <Animated.View
      entering={FadeInUp}
      style={[
        styles.toast,
        cardSurface(colors, colors[tone]),
        { top: insets.top + space.sm, backgroundColor: colors.dialog },
      ]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="strong" style={styles.text}>
        {message.text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
