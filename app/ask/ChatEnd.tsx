import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/buttons/Pill';
import { Stack } from '@/components/Stack';
import { sourcesIn } from '@/domain/ai/context';
import type { Message } from '@/domain/ai/conversation';
import type { AiJob } from '@/domain/ai/jobs';
import { AiBanner } from '../ai/AiBanner';
import { LiveProse } from '../ai/prose/LiveProse';
import { WritingDots } from '../ai/prose/WritingDots';
import { QueuedStatus } from '../ai/QueuedRow';
import { useQueue } from '../ai/useQueue';
import { Bubble } from './Bubble';
import { Invitation } from './Invitation';
import { Question } from './Question';
import type { Chat } from './useChat';

interface Props {
  chat: Chat;
  /** Newest first. */
  messages: Message[];
}

/** What follows the saved messages: questions on their way, things to ask next, and the banner. */
export function ChatEnd({ chat, messages }: Props): ReactNode {
  const { running } = chat;
  const queued = useQueue().filter(({ job }) => job.targetId === chat.id);
  const idle = !running && queued.length === 0;
  const suggest = idle && chat.text === '' ? chat.ask : undefined;

  function unsaved(job: AiJob, reply: ReactNode): ReactNode {
    if (job.kind !== 'chat' || messages.some(({ id }) => id === job.question.id)) return null;
    return (
      <Stack key={job.question.id} gap="sm">
        <Question
          text={job.question.text}
          redactedSent={job.text}
          sources={sourcesIn(job.context)}
          queued={job !== running?.job}
        />
        <Bubble from="ai">{reply}</Bubble>
      </Stack>
    );
  }

  return (
    <Stack>
      {idle && messages.length === 0 && <Invitation onChoose={suggest} />}
      {queued.map((item) => unsaved(item.job, <QueuedStatus item={item} />))}
      {running && unsaved(running.job, <LiveProse running={running} waiting={<WritingDots />} />)}
      {suggest && messages[0]?.withdrawn === false && (
        <View style={styles.followUps}>
          {messages[0].followUps.map((question) => (
            <Pill
              key={question}
              icon="sparkles"
              label={question}
              onPress={() => suggest(question)}
            />
          ))}
        </View>
      )}
      <AiBanner failure={chat.failure} onRetry={chat.retry} />
    </Stack>
  );
}

const styles = StyleSheet.create({ followUps: { alignItems: 'flex-end' } });
