import type { ReactNode } from 'react';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { pendingRevocations } from '@/db/schema/handouts';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { countStillLive } from '@/workflows/handout/revoke';

/** Shows for as long as a link that should be revoked can still be opened. */
export function StillLiveNotice(): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const count = useStored({
    key: ['stillLive'],
    tables: [pendingRevocations],
    load: () => countStillLive(services),
  });
  return count ? <Notice tone="outside" icon="link" text={t('data.stillLive', { count })} /> : null;
}
