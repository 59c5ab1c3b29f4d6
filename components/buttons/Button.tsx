import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { buttonTint, translucent, type Tone } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FULL_TARGET, Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows the icon alone. A screen reader still speaks the label. */
  iconOnly?: boolean;
  /** Without the tinted ground, as for Cancel or a back chevron. */
  bare?: boolean;
  tone?: Tone;
  disabled?: boolean;
  busy?: boolean;
}

/** Every button but a screen's primary one. It looks small, and its target is full size. */
export function Button({
  label,
  onPress,
  icon,
  iconOnly,
  bare,
  tone = 'accent',
  disabled,
  busy,
}: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const color = colors[tone];
  const ground = {
    backgroundColor: buttonTint(color, scheme),
    borderColor: translucent(color, 0.35),
  };
  const iconSize = bare && iconOnly ? 24 : 16;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={FULL_TARGET}
    >
      <View style={[styles.face, !bare && [styles.tinted, ground]]}>
        {busy && <ActivityIndicator size="small" color={color} />}
        {icon && !busy && <Icon name={icon} size={iconSize} tone={tone} />}
        {!iconOnly && (
          <Text variant="strong" tone={tone} centered style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  tinted: {
    minHeight: 36,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
