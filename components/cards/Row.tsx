import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { space } from '@/theme/layout';
import { Touchable } from '../buttons/Touchable';
import { Icon, IconTile, type IconName } from '../Icon';
import { Text } from '../Text';

export interface RowProps extends AccessibilityProps {
  title: string;
  /** Cuts short a title that the user wrote. */
  titleLines?: number;
  subtitle?: string;
  /** Shown on a tile at the start. */
  icon?: IconName;
  /** Anything else at the start, such as a tick box. */
  left?: ReactNode;
  /** The end of the row. A row that can be tapped has a chevron unless this is given, or is null. */
  right?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({
  title,
  titleLines,
  subtitle,
  icon,
  left,
  right,
  onPress,
  disabled,
  ...accessibility
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile name={icon} />}
      {left}
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={titleLines}>
          {title}
        </Text>
        {subtitle ? <Text variant="hint">{subtitle}</Text> : null}
      </View>
      {right}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} {...accessibility}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...accessibility}>
      {content}
      {right === undefined && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
