import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline }} />;
}

/** A card's rows, with a hairline between them. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.rows}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The first and last rows bring padding of their own.
  rows: { marginVertical: -6 },
});
