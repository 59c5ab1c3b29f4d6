import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function HealthSettingsButton(): ReactNode {
  const { health } = useServices();
  const { t } = useWording();
  const open = useAction(() => health.openSettings());
  return <Button label={t('today.access.openSettings')} icon="open-outline" onPress={open.run} />;
}
