import { useWording } from '@/components/wording';
import type { AiFailure } from '@/domain/ai/state';
import { localDate, localTime, MINUTE_MS, type Timestamp } from '@/domain/calendar';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';

export function useFailureText(): (failure: AiFailure, resetsAt?: Timestamp | null) => string {
  const { t, format } = useWording();
  const { zone } = useServices().clock;
  const today = useToday();

  function timeOf(resetsAt: Timestamp): string {
    // Rounded up, so that the pause really is over at the minute shown.
    const instant = Math.ceil(Date.parse(resetsAt) / MINUTE_MS) * MINUTE_MS;
    const time = format.time(localTime(instant, zone));
    const date = localDate(instant, zone);
    return date === today ? time : t('ai.timeOnDate', { time, date: format.date(date) });
  }

  return (failure, resetsAt) => {
    if (failure === 'cancelled') return '';
    if (!resetsAt || failure === 'offline') return t(`ai.failures.${failure}`);
    const time = timeOf(resetsAt);
    return t(failure === 'rateLimited' ? 'ai.pauseEnds' : 'ai.usageResets', { time });
  };
}
