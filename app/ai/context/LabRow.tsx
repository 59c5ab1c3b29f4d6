import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { LabResult } from '@/domain/labs/types';
import { formatRange, formatValue, resultName } from '@/locales/labResults';
import { space } from '@/theme/layout';
import { FlagBadge } from '@/app/labs/FlagBadge';

/** A result's real numbers, which the AI never saw. */
export function LabRow({ result }: { result: LabResult }): ReactNode {
  const wording = useWording();
  const range = formatRange(result, wording);
  const details = [
    wording.format.date(result.collectedOn),
    range && wording.t('ai.context.labRange', { range }),
  ];
  return (
    <View accessible style={styles.row}>
      <Inline>
        <Text variant="rowTitle" style={styles.name}>
          {resultName(result, wording)}
        </Text>
        <Figure value={formatValue(result, wording)} unit={result.unit} />
        <FlagBadge result={result} />
      </Inline>
      <Text variant="hint">{details.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm }, name: { flexGrow: 1 } });
