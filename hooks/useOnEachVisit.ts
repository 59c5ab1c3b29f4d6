import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Runs on mounting, and again each time the app comes back to the front. */
export function useOnEachVisit(work: () => void): void {
  const { device } = useServices();
  const run = useEffectEvent(work);
  useEffect(() => {
    run();
    return device.onPresenceChange((presence) => {
      if (presence === 'active') run();
    });
  }, [device]);
}
