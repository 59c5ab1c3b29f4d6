import { readWindowAt } from '@/domain/reads/window';
import { useClock } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';

/** Changes whenever time alone can change the read: when its window ends, and on each hour. */
export function useReadMoment(): string {
  const { readTimes } = useSettings();
  return useClock((now, zone) => {
    const { date, kind, hour } = readWindowAt(now, zone, readTimes);
    return `${date} ${kind} ${hour}`;
  });
}
