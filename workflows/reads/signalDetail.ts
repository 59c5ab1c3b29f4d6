import { addDays, dayNumber, type IsoDate } from '@/domain/calendar';
import type { MetricDaily, Signal } from '@/domain/health/types';
import type { Baseline } from '@/domain/reads/baseline';
import { seriesName, wholeDaysBetween } from '@/domain/reads/history';
import { judgeSignal, type SignalReading } from '@/domain/reads/signals';
import type { Services } from '@/services/types';
import { loadCurrentRead } from './currentRead';
import { loadHistory } from './signalDays';

const RECENT_DAYS = 7;

export interface SignalDetail {
  from: IsoDate;
  to: IsoDate;
  /** As the current read judges it. */
  reading: SignalReading;
  /** Of whole days, even when the read compares steps by the hour. */
  baseline: Baseline | null;
  /** Whole days from the source that is in use, oldest first. */
  days: MetricDaily[];
  /** Newest first, each against its own day's usual range. */
  recent: SignalReading[];
}

export async function loadSignalDetail(
  services: Services,
  type: Signal,
  spanDays: number,
): Promise<SignalDetail> {
  const read = await loadCurrentRead(services);
  const to = read.date;
  const from = addDays(to, -spanDays);
  const history = await loadHistory(services, from, to);
  const wholeDay = judgeSignal(history, type, to);
  const ofType = history.filter((series) => series.type === type);
  const series = ofType.find(({ name }) => name === seriesName(wholeDay)) ?? ofType[0];
  return {
    from,
    to,
    reading: read.signals.find((signal) => signal.type === type) ?? wholeDay,
    baseline: wholeDay.baseline,
    days: series ? wholeDaysBetween(series, dayNumber(from), dayNumber(to)) : [],
    recent: Array.from({ length: RECENT_DAYS }, (_, ago) =>
      judgeSignal(history, type, addDays(to, -ago)),
    ),
  };
}
