import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AiTag } from '@/components/AiTag';
import { Card } from '@/components/cards/Card';
import { Screen } from '@/components/screen/Screen';
import { Loading } from '@/components/states/Loading';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { findSentPrompt, type SentEntry } from '@/db/ai/sentLog';
import { sentLog } from '@/db/schema/ai';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { kindName } from './kindName';

export function SentRequestScreen({ route }: StaticScreenProps<SentEntry>): ReactNode {
  const { id, kind, sentAt, recipient, model } = route.params;
  const { db } = useServices();
  const { t, format } = useWording();
  const prompt = useStored({
    key: ['sentPrompt', id],
    tables: [sentLog],
    load: () => findSentPrompt(db, id),
  });

  return (
    <Screen
      title={kindName(t, kind)}
      subtitle={`${format.moment(sentAt)} · ${recipient} · ${model}`}
    >
      {prompt === undefined && <Loading />}
      {prompt?.messages.map(({ role, content }, index) => (
        <Card key={index} label={t(`ai.sent.${role}`)} lead={index === prompt.messages.length - 1}>
          <Text selectable tone="text">
            {content}
          </Text>
          {role === 'assistant' && <AiTag />}
        </Card>
      ))}
      {prompt && (
        <Card label={t('ai.sent.instructions')}>
          <Text selectable>{prompt.instructions}</Text>
        </Card>
      )}
    </Screen>
  );
}
