import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { canBeResumed, isRequestFailure, type AiFailure } from '@/domain/ai/state';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { resume } from '@/workflows/ai/connection';
import { ConnectDialog } from './connect/ConnectDialog';
import { OfflineNotice } from './OfflineNotice';
import { useAi } from './useAi';
import { useFailureText } from './useFailureText';

interface Props {
  /** How this screen's last request failed. */
  failure?: AiFailure | null;
  onRetry?: () => Promise<void>;
}

/** A screen's one banner: why the AI can't be used, or else why the last request failed. */
export function AiBanner({ failure, onRetry }: Props): ReactNode {
  const services = useServices();
  const { t } = useWording();
  const textOf = useFailureText();
  const { connection, obstacle } = useAi();
  const [connecting, setConnecting] = useState(false);
  const retry = useAction(async () => {
    await resume(services);
    await onRetry?.();
  });

  if (obstacle === 'offline') return <OfflineNotice />;

  if (obstacle === 'noKey' || obstacle === 'keyRejected') {
    const rejected = obstacle === 'keyRejected';
    return (
      <Notice icon="key" tone={rejected ? 'outside' : 'accent'} text={textOf(obstacle)}>
        <Button
          label={t(rejected ? 'ai.settings.replace' : 'ai.connect.title')}
          onPress={() => setConnecting(true)}
        />
        {connecting && <ConnectDialog onClose={() => setConnecting(false)} />}
      </Notice>
    );
  }

  if (obstacle && connection) {
    const label = t(obstacle === 'unreachable' ? 'ai.retry' : 'ai.checkAgain');
    return (
      <Notice tone="outside" text={textOf(obstacle, connection.resetsAt)}>
        {canBeResumed(connection) && <Button label={label} icon="refresh" onPress={retry.run} />}
      </Notice>
    );
  }

  if (!failure || !isRequestFailure(failure)) return null;
  return (
    <Notice tone="outside" text={textOf(failure)}>
      {onRetry && failure !== 'refused' && (
        <Button label={t('ai.retry')} icon="refresh" onPress={retry.run} />
      )}
    </Notice>
  );
}
