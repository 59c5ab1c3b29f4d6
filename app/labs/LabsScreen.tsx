import type { ReactNode } from 'react';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/screen/Screen';
import { useWording } from '@/components/wording';

export function LabsScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('common.tabs.Labs')}>
      <Disclaimer />
    </Screen>
  );
}
