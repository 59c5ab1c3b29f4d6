import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { useToast } from '@/components/dialogs/Overlays';
import { TextField } from '@/components/fields/TextField';
import { useWording } from '@/components/wording';
import { renameConversation } from '@/db/ai/conversations';
import { MAX_TITLE_LENGTH, type Conversation } from '@/domain/ai/conversation';
import { useAction } from '@/hooks/useAction';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useServices } from '@/hooks/useServices';

interface Props {
  conversation: Conversation;
  onClose: () => void;
  onDeleted?: () => void;
}

export function ConversationDialog({ conversation, onClose, onDeleted }: Props): ReactNode {
  const { db } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const deleteRecord = useDeleteRecord();
  const [title, setTitle] = useState(conversation.title);
  const renamed = title.trim() !== '' && title.trim() !== conversation.title;

  const save = useAction(async () => {
    await renameConversation(db, conversation.id, title.trim());
    toast(t('common.saved'));
    onClose();
  });
  const remove = useAction(async () => {
    if (!(await deleteRecord({ kind: 'conversation', id: conversation.id }))) return;
    onClose();
    onDeleted?.();
  });

  return (
    <Dialog
      title={t('ask.conversation')}
      dirty={renamed}
      onClose={onClose}
      footer={
        <>
          <PrimaryButton label={t('common.save')} disabled={!renamed} onPress={save.run} />
          <Button label={t('common.delete')} icon="trash" bare tone="danger" onPress={remove.run} />
        </>
      }
    >
      <TextField
        label={t('ask.name')}
        value={title}
        onChangeText={setTitle}
        maxLength={MAX_TITLE_LENGTH}
        selectTextOnFocus
      />
    </Dialog>
  );
}
