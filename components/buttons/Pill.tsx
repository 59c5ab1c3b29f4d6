import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { buttonTint, translucent } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FULL_TARGET, Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes it a toggle. Without it, a pill is a suggestion to tap. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  disabled?: boolean;
}

export function Pill({
  label,
  onPress,
  selected,
  role = 'checkbox',
  icon,
  disabled,
}: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const off = selected === false;
  const tone = off ? 'secondary' : 'accent';
  const ground = off
    ? { backgroundColor: colors.field, borderColor: colors.hairline }
    : {
        backgroundColor: buttonTint(colors.accent, scheme),
        borderColor: translucent(colors.accent, selected ? 1 : 0.3),
      };
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={FULL_TARGET}
    >
      <View style={[styles.face, ground]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="strong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.bubble,
  },
  label: { flexShrink: 1 },
});
