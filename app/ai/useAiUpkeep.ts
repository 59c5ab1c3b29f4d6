import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { resumeOnNewNetwork } from '@/workflows/ai/connection';
import { nextToSend, sendNextQueued } from '@/workflows/ai/queue';
import { useAi } from './useAi';
import { useQueue } from './useQueue';

/** Mounted once. It lifts a pause when the network changes, and sends the queue whenever it can. */
export function useAiUpkeep(): void {
  const services = useServices();
  const { ready } = useAi();
  const nextId = nextToSend(useQueue())?.id;
  // The scope makes steps take turns, so that a flickering network can't send a job twice.
  const { mutate: inTurn } = useMutation({
    mutationFn: (step: typeof sendNextQueued) => step(services),
    scope: { id: 'aiUpkeep' },
    networkMode: 'always',
  });

  useEffect(() => services.network.onChange(() => inTurn(resumeOnNewNetwork)), [services, inTurn]);

  useEffect(() => {
    if (ready && nextId) inTurn(sendNextQueued);
  }, [ready, nextId, inTurn]);
}
