import { daysBetween, type IsoDate } from '../calendar';
import { findBiomarker } from '../labs/catalogue';
import { flagOf } from '../labs/flag';
import type { LabReading } from '../labs/types';
import type { UnnamedLab } from './context';
import type { CatalogueName, LabOutcome, LabSummary } from './summaries';

/** Shares of the bound that was passed. Three wide steps can't be turned back into a value. */
const SLIGHTLY_OUTSIDE = 0.1;
const MODERATELY_OUTSIDE = 0.5;

export const isOutOfRange = (reading: LabReading): boolean => (flagOf(reading) ?? 'in') !== 'in';

export function outOfRangeFirst(a: LabReading, b: LabReading): number {
  return Number(isOutOfRange(b)) - Number(isOutOfRange(a));
}

function distanceOf(reading: LabReading): LabOutcome['distance'] {
  const { value, comparator, rangeLow, rangeHigh } = reading;
  const bound = flagOf(reading) === 'low' ? rangeLow : rangeHigh;
  if (!isOutOfRange(reading) || value === null || bound === null || comparator) return null;

  // A narrow range, such as sodium's, is its own yardstick.
  const width = (rangeHigh ?? Infinity) - (rangeLow ?? -Infinity);
  const share = Math.abs(value - bound) / Math.min(Math.abs(bound) || Infinity, width);
  if (share <= SLIGHTLY_OUTSIDE) return 'slightly';
  return share <= MODERATELY_OUTSIDE ? 'moderately' : 'far';
}

export function outcomeOf(
  result: LabReading & { collectedOn: IsoDate | null },
  direction: LabOutcome['direction'],
  today: IsoDate,
): LabOutcome {
  return {
    daysAgo: result.collectedOn === null ? null : daysBetween(result.collectedOn, today),
    flag: flagOf(result),
    distance: distanceOf(result),
    direction,
  };
}

export function summariseLab(
  biomarkerId: string | null,
  outcomes: LabOutcome[],
): LabSummary | UnnamedLab {
  const name = findBiomarker(biomarkerId)?.names.en as CatalogueName | undefined;
  return name ? { kind: 'lab', name, outcomes } : { kind: 'unnamedLab', outcomes };
}
