import { instantAt, localDate } from '@/domain/calendar';
import { systemClock } from '@/services/clock/systemClock';
import type { Clock } from '@/services/clock/types';
import { scenario } from '../scenario';

/** Runs on from the scenario's time of day. */
export function createScenarioClock(): Clock {
  const { zone } = systemClock;
  const { time } = scenario.get();
  const shift =
    time === 'now' ? 0 : Number(instantAt(localDate(Date.now(), zone), time, zone)) - Date.now();
  return { now: () => new Date(Date.now() + shift), zone };
}
