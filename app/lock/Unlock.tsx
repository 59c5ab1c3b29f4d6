import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function Unlock({
  inFront,
  onUnlocked,
}: {
  inFront: boolean;
  onUnlocked: () => void;
}): ReactNode {
  const { t } = useWording();
  const { screenLock } = useServices();
  const [failed, setFailed] = useState(false);

  async function verify(): Promise<void> {
    setFailed(false);
    // Only its owner can take the passcode off a phone, and that must not shut them out for good.
    const mayEnter =
      !(await screenLock.isSetUp()) || (await screenLock.verifyOwner(t('data.lock.prompt')));
    if (mayEnter) onUnlocked();
  }

  // No toast shows over the cover.
  const unlock = useAction(() => verify().catch(() => setFailed(true)));

  // The prompt itself takes the app from the front, so asking on each return would never end.
  const asked = useRef(false);
  const askOnce = useEffectEvent(() => {
    if (!asked.current) void unlock.run();
    asked.current = true;
  });
  useEffect(() => {
    if (inFront) askOnce();
  }, [inFront]);

  return (
    <>
      <Text variant="headline" role="heading" centered>
        {t('data.lock.locked')}
      </Text>
      {failed && <Notice tone="danger" text={t('common.failed')} />}
      <PrimaryButton label={t('data.lock.unlock')} onPress={unlock.run} />
    </>
  );
}
