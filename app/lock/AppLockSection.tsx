import type { ReactNode } from 'react';
import { Section } from '@/components/cards/Section';
import { useToast } from '@/components/dialogs/Overlays';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSaveSettings, useSettings } from '@/hooks/useSettings';

export function AppLockSection(): ReactNode {
  const { t } = useWording();
  const { screenLock } = useServices();
  const { appLock } = useSettings();
  const save = useSaveSettings();
  const toast = useToast();

  const change = useAction(async (on: boolean) => {
    if (on && !(await screenLock.isSetUp())) return toast(t('data.lock.noPasscode'), 'failed');
    // Trying the check first shows that it works, before anything depends on it.
    if (!on || (await screenLock.verifyOwner(t('data.lock.prompt')))) await save({ appLock: on });
  });

  return (
    <Section
      icon="lock-closed"
      title={t('data.lock.title')}
      summary={t(appLock ? 'data.lock.on' : 'data.lock.off')}
    >
      <SwitchRow
        title={t('data.lock.switch')}
        subtitle={t('data.lock.line')}
        value={appLock}
        onChange={change.run}
      />
    </Section>
  );
}
