import { readSignalRows } from '@/db/health';
import { addDays, eachDay, type IsoDate } from '@/domain/calendar';
import { BASELINE_WINDOW_DAYS } from '@/domain/reads/baseline';
import { historyOf, type History } from '@/domain/reads/history';
import { judgeDay, type SignalDay, type SignalReading } from '@/domain/reads/signals';
import type { Services } from '@/services/types';

/** All that it takes to judge each day from `from` to `to`. */
export async function loadHistory({ db }: Services, from: IsoDate, to: IsoDate): Promise<History> {
  return historyOf(await readSignalRows(db, addDays(from, -BASELINE_WINDOW_DAYS), to));
}

/** Every signal of one whole day against its usual range. */
export async function loadDaySignals(services: Services, date: IsoDate): Promise<SignalReading[]> {
  return judgeDay(await loadHistory(services, date, date), date);
}

/** The same for each day of a span, oldest first, in one query. */
export async function loadSignalDays(
  services: Services,
  from: IsoDate,
  to: IsoDate,
): Promise<SignalDay[]> {
  const history = await loadHistory(services, from, to);
  return eachDay(from, to).map((date) => ({ date, signals: judgeDay(history, date) }));
}
