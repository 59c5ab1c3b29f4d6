import { mean, sampleSd } from '@/domain/statistics';

export const BASELINE_WINDOW_DAYS = 28;
export const BASELINE_MIN_DAYS = 7;

/** In the signal's own unit. Without it, a very even month would make any change look huge. */
const MIN_SD = 1;
const WELL_OUTSIDE_Z = 2;

/** Far finer than any reading. It keeps floating-point error from deciding an edge or a tie. */
const Z_PRECISION = 1e9;

export interface Baseline {
  mean: number;
  sd: number;
}

export type Position = 'wellBelow' | 'below' | 'inside' | 'above' | 'wellAbove';

export function baselineOf(values: readonly number[]): Baseline | null {
  if (values.length < BASELINE_MIN_DAYS) return null;
  return { mean: mean(values), sd: Math.max(sampleSd(values), MIN_SD) };
}

export function usualRange(baseline: Baseline): { low: number; high: number } {
  return { low: Math.max(baseline.mean - baseline.sd, 0), high: baseline.mean + baseline.sd };
}

export function zScore(value: number, baseline: Baseline): number {
  return Math.round(((value - baseline.mean) / baseline.sd) * Z_PRECISION) / Z_PRECISION;
}

export function positionOf(z: number): Position {
  if (Math.abs(z) <= 1) return 'inside';
  if (Math.abs(z) < WELL_OUTSIDE_Z) return z < 0 ? 'below' : 'above';
  return z < 0 ? 'wellBelow' : 'wellAbove';
}
