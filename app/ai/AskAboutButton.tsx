import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { useWording } from '@/components/wording';
import type { Signal } from '@/domain/health/types';
import type { Read } from '@/domain/reads/read';
import { isInside } from '@/domain/reads/signals';
import { useOnline } from '@/hooks/useOnline';
import { useNewChat } from './useNewChat';

type Subject = { read: Read } | { signal: Signal };

function topicOf(subject: Subject): Signal | 'read' {
  if ('signal' in subject) return subject.signal;
  const { lead } = subject.read;
  return lead && !isInside(lead) ? lead.type : 'read';
}

/** `onPress` runs before the chat opens, for a dialog to close itself. */
export function AskAboutButton({
  onPress,
  ...subject
}: Subject & { onPress?: () => void }): ReactNode {
  const { t } = useWording();
  const openChat = useNewChat();
  return (
    <Button
      label={t('ai.askAbout')}
      icon="chatbubble"
      disabled={!useOnline()}
      onPress={() => {
        onPress?.();
        openChat(t(`ask.about.${topicOf(subject)}`));
      }}
    />
  );
}
