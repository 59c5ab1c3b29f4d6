import { useCallback, useSyncExternalStore } from 'react';
import { localDate, type IsoDate, type TimeZone } from '@/domain/calendar';
import { useServices } from './useServices';

const TICK_MS = 15_000;

/** A value worked out from the time. The component redraws only when that value changes. */
export function useClock<Value extends string | number | boolean>(
  read: (now: Date, zone: TimeZone) => Value,
): Value {
  const { clock, device } = useServices();
  const subscribe = useCallback(
    (recheck: () => void) => {
      const timer = setInterval(recheck, TICK_MS);
      const stopWatching = device.onPresenceChange(recheck);
      return () => {
        clearInterval(timer);
        stopWatching();
      };
    },
    [device],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now(), clock.zone));
}

export function useToday(): IsoDate {
  return useClock(localDate);
}
