import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { CardLabel } from '@/components/cards/CardLabel';
import { CardSlice } from '@/components/cards/CardSlice';
import { Row } from '@/components/cards/Row';
import { Disclaimer } from '@/components/Disclaimer';
import { ListScreen } from '@/components/screen/ListScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';
import { listPrepDocs } from '@/db/prepDocs';
import { prepDocs } from '@/db/schema/prepare';
import { PREP_KINDS, type PrepDoc } from '@/domain/prepare/types';
import { useServices } from '@/hooks/useServices';
import { useStoredPages } from '@/hooks/useStored';
import { space } from '@/theme/layout';
import { QueueCard } from '../ai/QueueCard';
import { Doorways } from './Doorways';
import { describeWhen, KIND_ICONS } from './kinds';

const PAGE_SIZE = 30;

function SavedResult({ doc }: { doc: PrepDoc }): ReactNode {
  const wording = useWording();
  const navigation = useNavigation();
  return (
    <Row
      icon={KIND_ICONS[doc.kind]}
      title={doc.subject || wording.t(`prepare.kinds.${doc.kind}`)}
      titleLines={2}
      subtitle={describeWhen(doc, wording)}
      onPress={() => navigation.navigate('PrepResult', { id: doc.id })}
    />
  );
}

function NothingSaved(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <EmptyState icon="clipboard" title={t('prepare.empty.title')} line={t('prepare.empty.line')}>
      <PrimaryButton
        label={t('prepare.empty.action')}
        onPress={() => navigation.navigate('VisitPrep')}
      />
    </EmptyState>
  );
}

export function PrepareScreen(): ReactNode {
  const { t } = useWording();
  const { db } = useServices();
  const { items, loadMore } = useStoredPages<PrepDoc>({
    key: ['prepDocs'],
    tables: [prepDocs],
    pageSize: PAGE_SIZE,
    load: (last) => listPrepDocs(db, PAGE_SIZE, last),
  });
  return (
    <ListScreen
      title={t('common.tabs.Prepare')}
      subtitle={t('prepare.subtitle')}
      data={items}
      onEndReached={loadMore}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={item === items?.at(-1)}>
          {index === 0 && (
            <View style={styles.label}>
              <CardLabel label={t('prepare.saved')} icon="bookmark" />
            </View>
          )}
          <SavedResult doc={item} />
        </CardSlice>
      )}
      ListHeaderComponent={
        <>
          <Doorways />
          <QueueCard kinds={PREP_KINDS} />
        </>
      }
      ListEmptyComponent={items ? <NothingSaved /> : <Loading />}
      ListFooterComponent={<Disclaimer />}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.md, paddingBottom: space.xs } });
