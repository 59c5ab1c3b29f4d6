import type { ReactNode } from 'react';
import { Pill } from '@/components/buttons/Pill';
import { CardLabel } from '@/components/cards/CardLabel';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';

export interface SummaryChip {
  id: string;
  label: string;
}

interface Props {
  summaries: readonly SummaryChip[];
  removedIds: string[];
  onChange: (removedIds: string[]) => void;
}

/** The summaries that go along. A removed one stays in view, greyed, so that it can be put back. */
export function SummaryChips({ summaries, removedIds, onChange }: Props): ReactNode {
  const { t } = useWording();
  if (summaries.length === 0) return null;
  return (
    <Stack gap="xs">
      <CardLabel label={t('redaction.summaries')} />
      <Inline>
        {summaries.map(({ id, label }) => {
          const kept = !removedIds.includes(id);
          return (
            <Pill
              key={id}
              label={label}
              icon={kept ? undefined : 'add'}
              selected={kept}
              onPress={() =>
                onChange(kept ? [...removedIds, id] : removedIds.filter((other) => other !== id))
              }
            />
          );
        })}
      </Inline>
      <Text variant="hint">{t('redaction.summariesHint')}</Text>
    </Stack>
  );
}
