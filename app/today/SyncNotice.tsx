import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { HealthSettingsButton } from './HealthSettingsButton';
import type { HealthSync } from './useHealthSync';
import { useRecheckAccess } from './useRecheckAccess';

/** Most syncs end sooner, and then nothing on the screen moves. */
const SLOW_AFTER_MS = 3000;

function SlowNotice(): ReactNode {
  const { t } = useWording();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? <Notice icon="time" text={t('today.sync.slow')} /> : null;
}

interface Props {
  sync: HealthSync;
  onRetry: () => void;
}

/** Says why the stored readings on the screen may not be the latest. */
export function SyncNotice({ sync, onRetry }: Props): ReactNode {
  const { t } = useWording();
  const recheck = useRecheckAccess(sync);
  const { running, outcome, status } = sync;
  if (status && status !== 'asked') {
    return (
      <Notice tone="outside" text={t('today.sync.noAccess')}>
        <Button label={t('today.access.recheck')} busy={recheck.busy} onPress={recheck.run} />
        <HealthSettingsButton />
      </Notice>
    );
  }
  if (running) return <SlowNotice />;
  if (outcome !== 'incomplete') return null;
  return (
    <Notice tone="outside" text={t('today.sync.incomplete')}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </Notice>
  );
}
