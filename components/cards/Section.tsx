import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/layout';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Card } from './Card';
import { Row } from './Row';
import { Rows } from './Rows';

interface Props {
  title: string;
  /** One line on what is set, so that it need not be opened to be read. */
  summary: string;
  icon: IconName;
  initiallyOpen?: boolean;
  children: ReactNode;
}

/** A card that folds away to its title and summary. */
export function Section({
  title,
  summary,
  icon,
  initiallyOpen = false,
  children,
}: Props): ReactNode {
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <Card>
      <Rows>
        <Row
          icon={icon}
          title={title}
          subtitle={summary}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          right={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />}
        />
        {open && <Stack style={styles.content}>{children}</Stack>}
      </Rows>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.md, paddingBottom: 6 } });
