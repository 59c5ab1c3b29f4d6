import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { CardSlice } from '@/components/cards/CardSlice';
import { Row } from '@/components/cards/Row';
import { ListScreen } from '@/components/screen/ListScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';
import { labResults, sourceDocuments } from '@/db/schema/labs';
import { readImports } from '@/db/sourceDocuments';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { ImportDialog } from '../ImportDialog';
import { describeImport, formatDates } from '../words';

const ICONS = { pdf: 'document-text', photo: 'camera', record: 'folder-open' } as const;

export function ReportsScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { db } = useServices();
  const navigation = useNavigation();
  const [importing, setImporting] = useState(false);
  const imports = useStored({
    key: ['labImports'],
    tables: [sourceDocuments, labResults],
    load: () => readImports(db),
  });

  const emptyState = (
    <EmptyState
      icon="documents"
      title={t('labs.reports.emptyTitle')}
      line={t('labs.reports.emptyLine')}
    >
      <PrimaryButton label={t('labs.empty.action')} onPress={() => setImporting(true)} />
    </EmptyState>
  );

  return (
    <>
      <ListScreen
        title={t('labs.reports.title')}
        data={imports}
        ListEmptyComponent={imports ? emptyState : <Loading />}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={item === imports?.at(-1)}>
            <Row
              icon={ICONS[item.kind]}
              title={formatDates([item.firstDate, item.lastDate], wording)}
              subtitle={describeImport(item, wording)}
              onPress={() => navigation.navigate('LabReport', { sourceDocId: item.id })}
            />
          </CardSlice>
        )}
      />
      {importing && <ImportDialog onClose={() => setImporting(false)} />}
    </>
  );
}
