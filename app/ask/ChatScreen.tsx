import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Header } from '@/components/screen/Header';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { useWording } from '@/components/wording';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useAi } from '../ai/useAi';
import { Composer } from './Composer';
import { ConversationDialog } from './ConversationDialog';
import { MessageList } from './MessageList';
import { useChat } from './useChat';

type Props = StaticScreenProps<{ conversationId: string; question?: string }>;

export function ChatScreen({ route }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { connection } = useAi();
  const chat = useChat(route.params.conversationId, route.params.question);
  const allowLeaving = useLeaveGuard(chat.unsaved);
  const [editing, setEditing] = useState(false);
  const { conversation } = chat;

  function leaveDeleted(): void {
    chat.running?.controller.abort();
    allowLeaving();
    navigation.goBack();
  }

  const options = conversation && (
    <Button
      label={t('ask.options')}
      icon="ellipsis-horizontal"
      iconOnly
      onPress={() => setEditing(true)}
    />
  );
  const title = conversation === null ? t('ask.newTitle') : (conversation?.title ?? '');
  return (
    <>
      <ScreenFrame
        header={<Header title={title} subtitle={connection?.recipient} actions={options} />}
        footer={<Composer chat={chat} />}
      >
        {(covered) => <MessageList chat={chat} covered={covered} />}
      </ScreenFrame>
      {chat.preview}
      {editing && conversation && (
        <ConversationDialog
          conversation={conversation}
          onClose={() => setEditing(false)}
          onDeleted={leaveDeleted}
        />
      )}
    </>
  );
}
