import { useToast } from '@/components/dialogs/Overlays';
import { useWording } from '@/components/wording';
import { METRIC_TYPES } from '@/domain/health/types';
import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { loadCurrentRead } from '@/workflows/reads/currentRead';
import type { HealthSync } from './useHealthSync';

/** Asks for access again and reads. The system may show no prompt, so a toast says if nothing came. */
export function useRecheckAccess({ refresh }: HealthSync): Action<[]> {
  const services = useServices();
  const { t } = useWording();
  const toast = useToast();
  return useAction(async () => {
    await services.health.requestAccess(METRIC_TYPES);
    await refresh();
    const { state } = await loadCurrentRead(services);
    if (state === 'empty') toast(t('today.access.stillEmpty'), 'failed');
  });
}
