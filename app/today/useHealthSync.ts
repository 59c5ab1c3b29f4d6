import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useOnEachVisit } from '@/hooks/useOnEachVisit';
import { useServices } from '@/hooks/useServices';
import type { HealthStatus } from '@/services/health/types';
import { refreshHealth, syncHealth, type SyncOutcome } from '@/workflows/reads/sync';
import { useReadMoment } from './useReadMoment';

export interface HealthSync {
  running: boolean;
  /** Undefined until the first sync since launch has ended. */
  outcome: SyncOutcome | undefined;
  status: HealthStatus | undefined;
  /** Reads all the days again. */
  refresh: () => Promise<SyncOutcome>;
}

/** Syncs at launch, on each return to the app and when the read moves on. Callers share one sync. */
export function useHealthSync(): HealthSync {
  const services = useServices();
  const client = useQueryClient();
  const queryKey = ['healthSync', useReadMoment()];
  const sync = useQuery({
    queryKey,
    queryFn: () => syncHealth(services),
    placeholderData: keepPreviousData,
  });
  const status = useQuery({ queryKey: ['healthStatus'], queryFn: () => services.health.status() });

  useOnEachVisit(() => {
    void sync.refetch({ cancelRefetch: false });
    void status.refetch();
  });

  return {
    running: sync.isFetching,
    outcome: sync.isError ? 'incomplete' : sync.data,
    status: status.data,
    async refresh() {
      void status.refetch();
      const outcome = await refreshHealth(services);
      // A sync that is still waiting on the store has nothing to add to this.
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, outcome);
      return outcome;
    },
  };
}
