import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/layout';
import { Card } from '../cards/Card';
import { IconTile, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  title: string;
  line: string;
  /** What to do next: a button or two. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, line, children }: Props): ReactNode {
  return (
    <Card lead>
      <Stack style={styles.words}>
        <IconTile name={icon} size={28} />
        <Text variant="headline" role="heading" centered>
          {title}
        </Text>
        <Text variant="voice" centered>
          {line}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { alignItems: 'center', paddingVertical: space.md } });
