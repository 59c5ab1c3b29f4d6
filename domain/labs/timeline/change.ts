import { convertReading } from '../convert';
import type { LabResult } from '../types';

export type Direction = 'up' | 'down' | 'same';

export interface Change {
  direction: Direction;
  /** Never negative, and in the later result's unit. */
  amount: number;
  decimals: number;
}

/** Null when the two can't be compared: a result in words, one like "<0.1", or no known conversion. */
export function changeSince(result: LabResult, previous: LabResult | undefined): Change | null {
  if (!previous || result.comparator || previous.comparator) return null;
  const before = convertReading(previous, result.unit);
  if (!before || before.value === null || result.value === null) return null;

  const decimals = Math.max(result.decimals, before.decimals);
  const difference = Number((result.value - before.value).toFixed(decimals));
  if (difference === 0) return { direction: 'same', amount: 0, decimals };
  return { direction: difference > 0 ? 'up' : 'down', amount: Math.abs(difference), decimals };
}
