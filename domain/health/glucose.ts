import type { GlucoseUnit } from '@/domain/settings';

/** The latest sample is shown for this long. */
export const GLUCOSE_SHOWN_DAYS = 14;

const MG_DL_PER_MMOL_L = 18.016;

export function glucoseIn(unit: GlucoseUnit, mgDl: number): number {
  return unit === 'mmol/L' ? mgDl / MG_DL_PER_MMOL_L : mgDl;
}
