import { useState, type ReactNode } from 'react';
import { Pill } from '@/components/buttons/Pill';
import { Card } from '@/components/cards/Card';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { metricDaily } from '@/db/schema/health';
import { notes } from '@/db/schema/journal';
import type { Pattern } from '@/domain/journal/patterns';
import type { Tag } from '@/domain/journal/tags';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { loadPatterns } from '@/workflows/journal/patterns';
import { signalName, signalText, type SignalWording } from '@/workflows/reads/signalWords';
import { useSignalWording } from '../today/useSignalWording';

function describePattern({ compared, differences }: Pattern, wording: SignalWording): string[] {
  const { t } = wording;
  if (!compared) return [t('journal.patterns.tooFew')];
  if (differences.length === 0) return [t('journal.patterns.alike')];
  return differences.map(({ type, taggedMean, otherMean }) =>
    t('journal.patterns.difference', {
      signal: signalName(wording, type),
      tagged: signalText(wording, type, taggedMean),
      other: signalText(wording, type, otherMean),
    }),
  );
}

export function PatternsCard(): ReactNode {
  const wording = useSignalWording();
  const { t } = wording;
  const services = useServices();
  const today = useToday();
  const [chosenTag, setChosenTag] = useState<Tag>();
  const patterns =
    useStored({
      key: ['patterns', today],
      tables: [notes, metricDaily],
      load: () => loadPatterns(services, today),
    }) ?? [];

  const chosen = patterns.find(({ tag }) => tag === chosenTag) ?? patterns[0];
  if (!chosen) return null;
  return (
    <Card
      lead
      icon="git-compare"
      label={t('journal.patterns.label')}
      info={t('journal.patterns.info')}
    >
      <Inline role="radiogroup">
        {patterns.map(({ tag, days }) => (
          <Pill
            key={tag}
            role="radio"
            label={`${t(`journal.tags.${tag}`)} · ${t('journal.patterns.days', { count: days })}`}
            selected={tag === chosen.tag}
            onPress={() => setChosenTag(tag)}
          />
        ))}
      </Inline>
      {describePattern(chosen, wording).map((sentence) => (
        <Text key={sentence} variant="voice" tone="text">
          {sentence}
        </Text>
      ))}
      <Text variant="hint">{t('journal.patterns.caveat')}</Text>
    </Card>
  );
}
