import { useEffect } from 'react';
import { useOnEachVisit } from '@/hooks/useOnEachVisit';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services/types';
import { revokePending } from '@/workflows/handout/revoke';

function retry(services: Services): void {
  // Whatever fails stays pending for the next try.
  revokePending(services).catch(() => undefined);
}

/** Revokes what is pending on launch, on each return to the app, and on reconnecting. */
export function useRevocationRetries(): void {
  const services = useServices();
  useOnEachVisit(() => retry(services));
  useEffect(() => services.network.onChange(() => retry(services)), [services]);
}
