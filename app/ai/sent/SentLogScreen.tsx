import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardSlice } from '@/components/cards/CardSlice';
import { Row } from '@/components/cards/Row';
import { ListScreen } from '@/components/screen/ListScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { listSent, SENT_LOG_SIZE, type SentEntry } from '@/db/ai/sentLog';
import { sentLog } from '@/db/schema/ai';
import { useServices } from '@/hooks/useServices';
import { useStoredPages } from '@/hooks/useStored';
import { kindName } from './kindName';

const PAGE_SIZE = 40;

export function SentLogScreen(): ReactNode {
  const { db } = useServices();
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { items, loadMore } = useStoredPages<SentEntry>({
    key: ['sentLog'],
    tables: [sentLog],
    pageSize: PAGE_SIZE,
    load: (last) => listSent(db, PAGE_SIZE, last),
  });

  const empty = (
    <EmptyState icon="paper-plane" title={t('ai.sent.emptyTitle')} line={t('ai.sent.emptyLine')} />
  );
  return (
    <ListScreen
      title={t('ai.sent.title')}
      subtitle={t('ai.sent.subtitle')}
      data={items}
      onEndReached={loadMore}
      ListEmptyComponent={items ? empty : <Loading />}
      ListFooterComponent={
        <Text variant="hint" tone="secondary" centered>
          {t('ai.sent.kept', { limit: format.number(SENT_LOG_SIZE) })}
        </Text>
      }
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={item === items?.at(-1)}>
          <Row
            title={kindName(t, item.kind)}
            subtitle={`${format.moment(item.sentAt)} · ${item.recipient}`}
            onPress={() => navigation.navigate('SentRequest', item)}
          />
        </CardSlice>
      )}
    />
  );
}
