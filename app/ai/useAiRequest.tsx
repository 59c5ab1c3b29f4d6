import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useToast } from '@/components/dialogs/Overlays';
import { useWording } from '@/components/wording';
import type { AiJob, Proposal } from '@/domain/ai/jobs';
import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { queueJob } from '@/workflows/ai/queue';
import { ProposalPreview } from './ProposalPreview';
import { useAi } from './useAi';
import { useAiJob, type JobEvents, type JobRunner } from './useAiJob';

export type Propose = () => Proposal | Promise<Proposal>;

interface Events extends JobEvents {
  /** Awaited once the user has confirmed, before the job is sent. */
  onApproved?: (job: AiJob, queued: boolean) => Promise<void>;
}

export interface AiRequest extends JobRunner {
  /** Opens the preview. */
  start: Action<[Propose]>;
  /** Render this: it is the preview while one is open. */
  preview: ReactNode;
  /** Sends the failed job again, with no second preview. */
  retry(): Promise<void>;
}

/** The way of every AI action: preview, then send, or queue when the phone is offline. */
export function useAiRequest(key: string, events: Events): AiRequest {
  const services = useServices();
  const { t } = useWording();
  const toast = useToast();
  const { connection, canQueue } = useAi();
  const runner = useAiJob(key, events);
  const [proposal, setProposal] = useState<Proposal | null>(null);

  const start = useAction(async (propose: Propose) => {
    Keyboard.dismiss();
    setProposal(await propose());
  });

  async function send(job: AiJob): Promise<void> {
    if (canQueue) await queueJob(services, job);
    await events.onApproved?.(job, canQueue);
    setProposal(null);
    if (canQueue) toast(t('ai.queue.added'));
    else runner.run(job);
  }

  async function retry(): Promise<void> {
    if (runner.failedJob && !canQueue) await send(runner.failedJob);
  }

  const preview = proposal && connection && (
    <ProposalPreview
      proposal={proposal}
      recipient={connection.recipient}
      confirmLabel={t(canQueue ? 'redaction.sendWhenOnline' : 'redaction.send')}
      onApprove={send}
      onClose={() => setProposal(null)}
    />
  );
  return { ...runner, start, preview, retry };
}
