import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/cards/Rows';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { ExplainedResult } from '@/domain/ai/conversation';
import { flagOf } from '@/domain/labs/flag';
import { LabRow } from '../ai/context/LabRow';
import { useRecords } from '../ai/context/useRecords';
import { Prose } from '../ai/prose/Prose';

/** Each explanation under its result's real numbers. One whose result was deleted is left out. */
export function ExplainedResults({ explained }: { explained: ExplainedResult[] }): ReactNode {
  const { t } = useWording();
  const records = useRecords(explained.map(({ resultId }) => resultId));
  return explained.map(({ resultId, flag, text }) => {
    const result = records?.results.find(({ id }) => id === resultId);
    if (!result) return null;
    return (
      <View key={resultId}>
        <Divider />
        <LabRow result={result} />
        {flagOf(result) === flag ? (
          <Prose text={text} />
        ) : (
          <Text tone="outside">{t('ai.explain.edited')}</Text>
        )}
      </View>
    );
  });
}
