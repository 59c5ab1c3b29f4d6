import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/theme/layout';
import { Header, type HeaderProps } from './Header';
import { ScreenFrame } from './ScreenFrame';
import { clearOf } from './ScrollingContent';

interface Props<Item> extends HeaderProps, FlatListProps<Item> {
  footer?: ReactNode;
}

/** A header over a virtualised list, for whatever grows with use. Draw its rows as `CardSlice`s. */
export function ListScreen<Item>({
  title,
  subtitle,
  actions,
  footer,
  ...list
}: Props<Item>): ReactNode {
  return (
    <ScreenFrame
      header={<Header title={title} subtitle={subtitle} actions={actions} />}
      footer={footer}
    >
      {(covered) => (
        <FlatList
          {...clearOf(covered, 0)}
          renderScrollComponent={(scrolling) => <KeyboardAwareScrollView {...scrolling} />}
          ListHeaderComponentStyle={styles.above}
          ListFooterComponentStyle={styles.below}
          {...list}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  above: { gap: space.md, marginBottom: space.md },
  below: { gap: space.md, marginTop: space.md },
});
