import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Disclaimer } from '@/components/Disclaimer';
import { SearchField } from '@/components/fields/SearchField';
import { ListScreen } from '@/components/screen/ListScreen';
import { Inline } from '@/components/Stack';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';
import type { StoredResult } from '@/db/labResults';
import { labResults } from '@/db/schema/labs';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { space } from '@/theme/layout';
import { loadOverview } from '@/workflows/labs/overview';
import { BackupReminder } from '../data/BackupReminder';
import { ResultDialog } from './editor/ResultDialog';
import { ImportDialog } from './ImportDialog';
import { listItems } from './list/items';
import { ListItem } from './list/ListItem';

const AWAITING_AT_FIRST = 3;
const AWAITING_STEP = 20;

export function LabsScreen(): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [importing, setImporting] = useState(false);
  const [reviewing, setReviewing] = useState<StoredResult | null>(null);
  const [awaitingShown, setAwaitingShown] = useState(AWAITING_AT_FIRST);

  const overview = useStored({
    key: ['labsOverview', awaitingShown],
    tables: [labResults],
    load: () => loadOverview(services, awaitingShown),
  });
  const deferredQuery = useDeferredValue(query);
  const count = overview?.timelines.length ?? 0;
  const hasResults = count + (overview?.awaitingCount ?? 0) > 0;

  const emptyState = hasResults ? (
    <EmptyState icon="search" title={t('labs.noMatch.title')} line={t('labs.noMatch.line')}>
      <Button label={t('labs.noMatch.action')} onPress={() => setQuery('')} />
    </EmptyState>
  ) : (
    <EmptyState icon="flask" title={t('labs.empty.title')} line={t('labs.empty.line')}>
      <PrimaryButton label={t('labs.empty.action')} onPress={() => setImporting(true)} />
    </EmptyState>
  );

  const tools = (
    <View style={styles.header}>
      <Inline>
        <View style={styles.search}>
          <SearchField label={t('labs.search')} value={query} onChangeText={setQuery} />
        </View>
        <Button
          label={t('labs.reports.title')}
          icon="documents-outline"
          iconOnly
          onPress={() => navigation.navigate('LabReports')}
        />
      </Inline>
      {query === '' && <BackupReminder />}
    </View>
  );

  return (
    <>
      <ListScreen
        title={t('common.tabs.Labs')}
        subtitle={count > 0 ? t('labs.biomarkers', { count }) : undefined}
        actions={<Button label={t('labs.import')} icon="add" onPress={() => setImporting(true)} />}
        data={overview ? listItems(overview, deferredQuery) : []}
        renderItem={({ item }) => (
          <ListItem
            item={item}
            onReview={setReviewing}
            onShowMore={() => setAwaitingShown((shown) => shown + AWAITING_STEP)}
          />
        )}
        ListHeaderComponent={hasResults ? tools : null}
        ListEmptyComponent={overview ? emptyState : <Loading />}
        ListFooterComponent={<Disclaimer />}
      />
      {importing && <ImportDialog onClose={() => setImporting(false)} />}
      {reviewing && <ResultDialog edited={reviewing} onClose={() => setReviewing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md }, search: { flex: 1 } });
