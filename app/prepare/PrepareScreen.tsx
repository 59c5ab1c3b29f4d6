import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardSlice } from '@/components/cards/CardSlice';
import { Row } from '@/components/cards/Row';
import { Disclaimer } from '@/components/Disclaimer';
import { ListScreen } from '@/components/screen/ListScreen';
import { useWording } from '@/components/wording';
import { listPrepDocs } from '@/db/prepDocs';
import { prepDocs } from '@/db/schema/prepare';
import type { PrepDoc } from '@/domain/prepare/types';
import { useServices } from '@/hooks/useServices';
import { useStoredPages } from '@/hooks/useStored';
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

export function PrepareScreen(): ReactNode {
  const { t } = useWording();
  const { db } = useServices();
  const { items = [], loadMore } = useStoredPages<PrepDoc>({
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
        <CardSlice first={index === 0} last={index === items.length - 1}>
          <SavedResult doc={item} />
        </CardSlice>
      )}
      ListFooterComponent={<Disclaimer />}
    />
  );
}
