import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { CardSlice } from '@/components/cards/CardSlice';
import { Disclaimer } from '@/components/Disclaimer';
import { ListScreen } from '@/components/screen/ListScreen';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';
import { listConversations } from '@/db/ai/conversations';
import { conversations } from '@/db/schema/ai';
import type { Conversation } from '@/domain/ai/conversation';
import { useServices } from '@/hooks/useServices';
import { useStoredPages } from '@/hooks/useStored';
import { AiBanner } from '../ai/AiBanner';
import { QueueCard } from '../ai/QueueCard';
import { useNewChat } from '../ai/useNewChat';
import { ConversationDialog } from './ConversationDialog';
import { ConversationRow } from './ConversationRow';
import { Invitation } from './Invitation';

const PAGE_SIZE = 30;

export function AskScreen(): ReactNode {
  const { db } = useServices();
  const { t } = useWording();
  const openChat = useNewChat();
  const [editing, setEditing] = useState<Conversation | null>(null);
  const { items, loadMore } = useStoredPages<Conversation>({
    key: ['conversations'],
    tables: [conversations],
    pageSize: PAGE_SIZE,
    load: (last) => listConversations(db, PAGE_SIZE, last),
  });

  return (
    <>
      <ListScreen
        title={t('common.tabs.Ask')}
        subtitle={t('ask.subtitle')}
        actions={<Button label={t('ask.new')} icon="add" onPress={() => openChat()} />}
        data={items}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <AiBanner />
            <QueueCard />
          </>
        }
        ListEmptyComponent={items ? <Invitation onChoose={openChat} /> : <Loading />}
        ListFooterComponent={<Disclaimer />}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={item === items?.at(-1)}>
            <ConversationRow conversation={item} onOptions={() => setEditing(item)} />
          </CardSlice>
        )}
      />
      {editing && <ConversationDialog conversation={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
