import type { ReactNode } from 'react';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { useOnline } from '@/hooks/useOnline';

export function OfflineNotice(): ReactNode {
  const { t } = useWording();
  return useOnline() ? null : <Notice icon="cloud-offline" text={t('ai.failures.offline')} />;
}
