import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import type { AiJob } from '@/domain/ai/jobs';
import { AiBanner } from './AiBanner';
import { ConnectDialog } from './connect/ConnectDialog';
import { JobProgress } from './JobProgress';
import { QueuedRow } from './QueuedRow';
import { useAi } from './useAi';
import { useAiRequest, type Propose } from './useAiRequest';
import { useQueue } from './useQueue';

interface Props {
  /** Tells this action's job from others. If it is the job's `targetId`, a queued job shows too. */
  jobKey: string;
  label: string;
  primary?: boolean;
  disabled?: boolean;
  propose: Propose;
  /** The result has been saved under `job.targetId`. Not called for a job that was queued. */
  onDone?: (job: AiJob) => void;
  onQueued?: (job: AiJob) => void;
}

/** An AI button with all that goes with one: banner, preview, progress, Stop and the offline queue. */
export function AiAction({
  jobKey,
  label,
  primary,
  disabled,
  propose,
  onDone,
  onQueued,
}: Props): ReactNode {
  const { t } = useWording();
  const { ready, obstacle, canQueue } = useAi();
  const queued = useQueue().find(({ job }) => job.targetId === jobKey);
  const [connecting, setConnecting] = useState(false);
  const request = useAiRequest(jobKey, {
    onDone,
    async onApproved(job, wasQueued) {
      if (wasQueued) onQueued?.(job);
    },
  });

  if (request.running) return <JobProgress running={request.running} />;

  const openPreview = (): Promise<void> => request.start.run(propose);
  const button = {
    label,
    busy: request.start.busy && ready,
    disabled: disabled || !(ready || obstacle === 'noKey'),
    onPress: ready ? openPreview : () => setConnecting(true),
  };
  return (
    <Stack gap="sm">
      {obstacle !== 'noKey' && <AiBanner failure={request.failure} onRetry={request.retry} />}
      {queued && <QueuedRow item={queued} />}
      {!queued &&
        (primary ? <PrimaryButton {...button} /> : <Button icon="sparkles" {...button} />)}
      {!queued && canQueue && (
        <Button
          label={t('redaction.sendWhenOnline')}
          icon="time-outline"
          disabled={disabled}
          busy={request.start.busy}
          onPress={openPreview}
        />
      )}
      {request.preview}
      {connecting && <ConnectDialog onClose={() => setConnecting(false)} />}
    </Stack>
  );
}
