import type { ReactNode } from 'react';
import { useNotes } from '@/app/journal/useNotes';
import { FlagBadge } from '@/app/labs/FlagBadge';
import { Button } from '@/components/buttons/Button';
import { useWording } from '@/components/wording';
import { readLatestResults } from '@/db/labResults';
import { labResults } from '@/db/schema/labs';
import { outOfRangeFirst } from '@/domain/ai/labSummaries';
import { joinFacts } from '@/domain/handout/text';
import { excerptOf } from '@/domain/journal/note';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { formatResult, resultName } from '@/locales/labResults';
import { describeMedication } from '../medications/MedicationRow';
import { useMedications } from '../medications/useMedications';
import { TickList, type Ticks } from './TickList';

const EXCERPT_LENGTH = 80;

export function NoteChoices(ticks: Ticks): ReactNode {
  const { t, format } = useWording();
  const { items, hasMore, loadMore } = useNotes();
  const options = items?.map((note) => ({
    id: note.id,
    title: format.date(note.date, 'long'),
    subtitle: excerptOf(note, EXCERPT_LENGTH),
  }));
  return (
    <>
      <TickList {...ticks} options={options} whenEmpty={t('prepare.choose.noNotes')} />
      {hasMore && <Button label={t('prepare.choose.older')} onPress={loadMore} />}
    </>
  );
}

export function LabChoices(ticks: Ticks): ReactNode {
  const wording = useWording();
  const { db } = useServices();
  const results = useStored({
    key: ['latestResults'],
    tables: [labResults],
    load: async () => (await readLatestResults(db)).sort(outOfRangeFirst),
  });
  const options = results?.map((result) => ({
    id: result.id,
    title: resultName(result, wording),
    subtitle: joinFacts([formatResult(result, wording), wording.format.date(result.collectedOn)]),
    right: <FlagBadge result={result} />,
  }));
  return <TickList {...ticks} options={options} whenEmpty={wording.t('prepare.choose.noLabs')} />;
}

export function MedicationChoices(ticks: Ticks): ReactNode {
  const wording = useWording();
  const options = useMedications()?.map((medication) => ({
    id: medication.id,
    title: medication.name,
    subtitle: describeMedication(medication, wording),
  }));
  const whenEmpty = wording.t('prepare.choose.noMedications');
  return <TickList {...ticks} options={options} whenEmpty={whenEmpty} />;
}
