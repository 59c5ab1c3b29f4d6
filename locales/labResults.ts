/** A lab result in one language's words, for the screens and the handout alike. */
import { biomarkerName } from '@/domain/labs/catalogue';
import { flagOf } from '@/domain/labs/flag';
import { decimalsOf } from '@/domain/labs/numbers';
import type { Comparator, LabIdentity, LabReading } from '@/domain/labs/types';
import type { Wording } from './wording';

const SIGNS: Record<Comparator, string> = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

/** A record's bound can carry a computer's tail of decimals. */
const MAX_BOUND_DECIMALS = 6;

export function resultName(result: LabIdentity, { t, language }: Wording): string {
  const name = biomarkerName(result, language);
  // The catalogue's names already tell urine from blood.
  if (result.biomarkerId !== null || result.specimen === 'blood') return name;
  return t('labs.nameWithSpecimen', { name, specimen: t(`labs.specimens.${result.specimen}`) });
}

/** "5.0", "<0.1" or "Negative". */
export function formatValue(reading: LabReading, { format }: Wording): string {
  const { value, decimals, comparator, textValue } = reading;
  if (value === null) return textValue ?? '';
  return (comparator ? SIGNS[comparator] : '') + format.number(value, decimals, decimals);
}

/** The value with its unit. */
export function formatResult(reading: LabReading, wording: Wording): string {
  return `${formatValue(reading, wording)} ${reading.unit}`.trim();
}

/** "70–99" or "< 116", else the range as printed. Null when none was printed. */
export function formatRange(reading: LabReading, { format }: Wording): string | null {
  const { rangeLow: low, rangeHigh: high } = reading;
  const needed = Math.max(decimalsOf(low ?? 0), decimalsOf(high ?? 0));
  const decimals = Math.min(needed, MAX_BOUND_DECIMALS);
  const number = (bound: number): string => format.number(bound, decimals, decimals);

  if (low !== null && high !== null) return [low, high].map(number).join(low < 0 ? ' – ' : '–');
  if (low !== null) return `${reading.rangeLowStrict ? '>' : '≥'} ${number(low)}`;
  if (high !== null) return `${reading.rangeHighStrict ? '<' : '≤'} ${number(high)}`;
  return reading.rangeText;
}

/** "High" or "No lab range". Null when there is a range and the flag is not certain. */
export function formatFlag(reading: LabReading, wording: Wording): string | null {
  const flag = flagOf(reading);
  if (flag) return wording.t(`labs.flags.${flag}`);
  return formatRange(reading, wording) === null ? wording.t('labs.noRange') : null;
}
