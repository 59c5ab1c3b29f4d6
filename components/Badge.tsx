import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small word on a tinted ground, such as a lab's flag. It can't be tapped. */
export function Badge({ label, tone = 'secondary', icon }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tint(colors[tone]) }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
