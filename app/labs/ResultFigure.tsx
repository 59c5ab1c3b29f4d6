import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { LabReading } from '@/domain/labs/types';
import { formatValue } from '@/locales/labResults';
import { space } from '@/theme/layout';

interface Props {
  result: LabReading;
  /** Puts the badge beside the value, where it fits, in place of under it. */
  inline?: boolean;
  /** A badge. */
  children?: ReactNode;
}

/** A result at the end of a row. */
export function ResultFigure({ result, inline, children }: Props): ReactNode {
  const wording = useWording();
  return (
    <View style={[styles.end, inline && styles.inline]}>
      {result.textValue === null ? (
        <Figure value={formatValue(result, wording)} unit={result.unit} />
      ) : (
        <Text variant="strong" numberOfLines={2} style={styles.words}>
          {result.textValue}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { maxWidth: '52%', alignItems: 'flex-end' },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  words: { textAlign: 'right' },
});
