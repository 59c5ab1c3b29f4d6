import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ExplainButton } from '@/app/ai/ExplainButton';
import { DeleteButton } from '@/components/buttons/DeleteButton';
import { Card } from '@/components/cards/Card';
import { CardSlice } from '@/components/cards/CardSlice';
import { Disclaimer } from '@/components/Disclaimer';
import { ListScreen } from '@/components/screen/ListScreen';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { readImportResults } from '@/db/labResults';
import { labResults, sourceDocuments } from '@/db/schema/labs';
import { readImport, type SourceDocument } from '@/db/sourceDocuments';
import { useAction } from '@/hooks/useAction';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { filesOf } from '@/workflows/labs/openSource';
import { BiomarkerRow } from '../list/BiomarkerRow';
import { SourceSummary } from '../SourceSummary';
import { WithoutResults } from '../WithoutResults';
import { describeImport, describeRange } from '../words';

/** The results of one import. */
export function ReportScreen({ route }: StaticScreenProps<{ sourceDocId: string }>): ReactNode {
  const { sourceDocId } = route.params;
  const wording = useWording();
  const { t } = wording;
  const services = useServices();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();

  const stored = useStored({
    key: ['labImport', sourceDocId],
    tables: [sourceDocuments, labResults],
    load: async () => ({
      labImport: await readImport(services.db, sourceDocId),
      results: await readImportResults(services.db, sourceDocId),
    }),
  });
  const viewSource = useAction(async (document: SourceDocument) =>
    navigation.navigate('Source', { files: await filesOf(services, document) }),
  );

  async function remove(): Promise<void> {
    if (await deleteRecord({ kind: 'sourceDocument', id: sourceDocId })) navigation.goBack();
  }

  if (!stored?.labImport) return <WithoutResults loading={!stored} />;

  const { labImport, results } = stored;
  const hasOneDate = labImport.firstDate === labImport.lastDate;
  const awaiting = labImport.resultCount - results.length;
  return (
    <ListScreen
      title={t('labs.reports.one')}
      subtitle={describeImport(labImport, wording)}
      actions={<DeleteButton onPress={remove} />}
      footer={
        <>
          {results.length > 0 && <ExplainButton sourceDocId={sourceDocId} />}
          <Disclaimer />
        </>
      }
      data={results}
      ListHeaderComponent={
        <>
          <Card lead>
            <SourceSummary
              dates={[labImport.firstDate, labImport.lastDate]}
              onViewSource={() => viewSource.run(labImport)}
            />
          </Card>
          {awaiting > 0 && (
            <Notice tone="outside" text={t('labs.reports.awaiting', { count: awaiting })} />
          )}
        </>
      }
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === results.length - 1}>
          <BiomarkerRow
            timeline={[item]}
            subtitle={hasOneDate ? describeRange(item, wording) : undefined}
          />
        </CardSlice>
      )}
    />
  );
}
