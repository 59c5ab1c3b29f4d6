import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnEachVisit } from '@/hooks/useOnEachVisit';
import { useServices } from '@/hooks/useServices';
import type { HealthStatus } from '@/services/health/types';
import { refreshHealth, syncHealth, type SyncOutcome } from '@/workflows/reads/sync';
import { useReadMoment } from './useReadMoment';

const SYNC_KEY = ['healthSync'];
const UNLESS_RUNNING = { cancelRefetch: false };

export interface HealthSync {
  running: boolean;
  /** Undefined until the first sync since launch has ended. */
  outcome: SyncOutcome | undefined;
  status: HealthStatus | undefined;
  /** Reads all the days again. */
  refresh: () => Promise<SyncOutcome>;
}

/** Syncs at launch, on each return to the app, and when the read moves on. */
export function useHealthSync(): HealthSync {
  const services = useServices();
  const client = useQueryClient();
  const moment = useReadMoment();
  const status = useQuery({ queryKey: ['healthStatus'], queryFn: () => services.health.status() });
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: SYNC_KEY,
    queryFn: () => syncHealth(services),
  });

  useEffect(() => void refetch(UNLESS_RUNNING), [moment, refetch]);
  useOnEachVisit(() => {
    void refetch(UNLESS_RUNNING);
    void status.refetch();
  });

  return {
    running: isFetching,
    outcome: isError ? 'incomplete' : data,
    status: status.data,
    async refresh() {
      void status.refetch();
      const outcome = await refreshHealth(services);
      // A sync that is still waiting on the store has nothing to add to this.
      await client.cancelQueries({ queryKey: SYNC_KEY });
      client.setQueryData(SYNC_KEY, outcome);
      return outcome;
    },
  };
}
