import { useState } from 'react';
import { useWording } from '@/components/wording';
import { findConversation } from '@/db/ai/conversations';
import { conversations } from '@/db/schema/ai';
import type { Conversation } from '@/domain/ai/conversation';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { keepDraft } from '@/workflows/ai/jobs/conversation';
import { loadProposals } from '../ai/loadProposals';
import { useAi } from '../ai/useAi';
import { useAiRequest, type AiRequest } from '../ai/useAiRequest';

export interface Chat extends Pick<AiRequest, 'running' | 'failure' | 'preview'> {
  id: string;
  /** Null until its first question has been approved. */
  conversation: Conversation | null | undefined;
  /** What the field holds. */
  text: string;
  /** The field holds something that is stored nowhere. */
  unsaved: boolean;
  setText(text: string): void;
  /** Puts a question in the field, and opens its preview if it can be sent or queued. */
  ask(question: string): void;
  /** Absent once the failed question has been edited, since it then needs a new preview. */
  retry?: () => Promise<void>;
}

export function useChat(id: string, suggested = ''): Chat {
  const services = useServices();
  const wording = useWording();
  const { ready, canQueue } = useAi();
  const conversation = useStored({
    key: ['conversation', id],
    tables: [conversations],
    load: () => findConversation(services.db, id),
  });
  const [typed, setTyped] = useState<string | null>(null);

  const { running, failure, failedJob, preview, start, retry } = useAiRequest(id, {
    async onApproved(job, queued) {
      if (job.kind === 'chat') await keepDraft(services, job, queued ? '' : job.question.text);
      setTyped(null);
    },
    onFailed(job) {
      // The next question may have been started meanwhile. Neither is lost.
      if (job.kind === 'chat') setTyped((next) => (next ? `${job.question.text}\n${next}` : null));
    },
  });

  const unanswered = running ? '' : (conversation?.draft ?? suggested);
  const text = typed ?? unanswered;
  const unedited = failedJob?.kind === 'chat' && failedJob.question.text === text;
  return {
    id,
    conversation,
    running,
    failure,
    preview,
    text,
    unsaved: text.trim() !== '' && text !== unanswered,
    setText: setTyped,
    retry: unedited ? retry : undefined,
    ask(question) {
      setTyped(question);
      if (!ready && !canQueue) return;
      void start.run(async () =>
        (await loadProposals()).proposeQuestion(services, wording, id, question.trim()),
      );
    },
  };
}
