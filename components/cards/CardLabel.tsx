import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { InfoButton } from './InfoButton';

export interface CardLabelProps {
  label: string;
  icon?: IconName;
  /** How the card's content is worked out. It opens from an (i). */
  info?: string;
}

export function CardLabel({ label, icon, info }: CardLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={12} tone="muted" />}
      <Text variant="label" role="heading" style={styles.label}>
        {label}
      </Text>
      {info !== undefined && (
        <View style={styles.info}>
          <InfoButton title={label} text={info} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  // The full-size target overhangs, so that it doesn't make the row taller.
  info: { margin: -13 },
});
