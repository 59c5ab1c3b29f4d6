import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ExplainButton } from '@/app/ai/ExplainButton';
import { Button } from '@/components/buttons/Button';
import { CardSlice } from '@/components/cards/CardSlice';
import { Disclaimer } from '@/components/Disclaimer';
import { ListScreen } from '@/components/screen/ListScreen';
import { useWording } from '@/components/wording';
import { readTimeline, type StoredResult } from '@/db/labResults';
import { listMedications } from '@/db/medications';
import { labResults } from '@/db/schema/labs';
import { medications } from '@/db/schema/prepare';
import { readSourceKinds } from '@/db/sourceDocuments';
import { biomarkerName } from '@/domain/labs/catalogue';
import { isTimeline } from '@/domain/labs/timeline/groups';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { resultName } from '@/locales/labResults';
import { ResultDialog } from '../editor/ResultDialog';
import { HeadingSlice } from '../HeadingSlice';
import { WithoutResults } from '../WithoutResults';
import { ResultRow } from './ResultRow';
import { TimelineCards } from './TimelineCards';

export function BiomarkerScreen({ route }: StaticScreenProps<{ biomarker: string }>): ReactNode {
  const { biomarker } = route.params;
  const wording = useWording();
  const { t, format } = wording;
  const { db } = useServices();
  const [editing, setEditing] = useState<StoredResult | 'new' | null>(null);

  const stored = useStored({
    key: ['biomarker', biomarker],
    tables: [labResults, medications],
    load: async () => ({
      timeline: await readTimeline(db, biomarker),
      sourceKinds: await readSourceKinds(db),
      medications: await listMedications(db),
    }),
  });
  if (!stored || !isTimeline(stored.timeline)) return <WithoutResults loading={!stored} />;

  const { timeline, sourceKinds } = stored;
  const [latest] = timeline;
  const { biomarkerId, specimen, unit } = latest;
  const since = format.date((timeline.at(-1) ?? latest).collectedOn, 'month');

  return (
    <>
      <ListScreen
        title={resultName(latest, wording)}
        subtitle={t('labs.detail.resultsSince', { count: timeline.length, since })}
        actions={
          <Button
            label={t('labs.editor.add')}
            icon="add"
            iconOnly
            onPress={() => setEditing('new')}
          />
        }
        footer={
          <>
            <ExplainButton biomarker={biomarker} />
            <Disclaimer />
          </>
        }
        data={timeline}
        ListHeaderComponent={<TimelineCards timeline={timeline} medications={stored.medications} />}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <HeadingSlice label={t('labs.detail.results')} icon="time" />}
            <CardSlice first={false} last={index === timeline.length - 1}>
              <ResultRow
                result={item}
                unit={unit}
                sourceKind={sourceKinds[item.sourceDocId ?? '']}
                onPress={() => setEditing(item)}
              />
            </CardSlice>
          </>
        )}
      />
      {editing && (
        <ResultDialog
          edited={editing === 'new' ? undefined : editing}
          preset={{ name: biomarkerName(latest, wording.language), biomarkerId, specimen, unit }}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
