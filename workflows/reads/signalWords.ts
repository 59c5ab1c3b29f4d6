import type { IsoDate } from '@/domain/calendar';
import { glucoseIn } from '@/domain/health/glucose';
import type { Signal } from '@/domain/health/types';
import { BASELINE_MIN_DAYS, usualRange, type Baseline } from '@/domain/reads/baseline';
import {
  isInside,
  isJudged,
  type SignalReading,
  type UnjudgedSignal,
} from '@/domain/reads/signals';
import type { GlucoseUnit } from '@/domain/settings';
import type { Wording } from '@/locales/wording';

export interface SignalWording extends Wording {
  glucoseUnit: GlucoseUnit;
}

/** Stands where a figure would. */
export const NO_VALUE = '–';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function hoursAndMinutes(totalMinutes: number): { hours: number; minutes: number } {
  const rounded = Math.round(totalMinutes);
  return { hours: Math.floor(rounded / 60), minutes: rounded % 60 };
}

export function signalName({ t }: Wording, type: Signal): string {
  return t(`reads.signals.${type}`);
}

export function signalUnit({ t, glucoseUnit }: SignalWording, type: Signal): string {
  return type === 'glucose' ? glucoseUnit : t(`reads.units.${type}`);
}

/** A stored value without its unit: "7:12", "9,140", or "5.5" for glucose in mmol/L. */
export function signalNumber(
  { format, glucoseUnit }: SignalWording,
  type: Signal,
  value: number,
  extraDecimals = 0,
): string {
  if (type === 'sleepMin') {
    const { hours, minutes } = hoursAndMinutes(value);
    return `${hours}:${twoDigits(minutes)}`;
  }
  if (type !== 'glucose') return format.number(value, extraDecimals);
  const decimals = glucoseUnit === 'mmol/L' ? 1 : 0;
  return format.number(glucoseIn(glucoseUnit, value), decimals + extraDecimals, decimals);
}

/** A stored value as a sentence would hold it: "7 h 12 min", "38 ms". */
export function signalText(wording: SignalWording, type: Signal, value: number): string {
  const number = signalNumber(wording, type, value);
  if (type === 'steps') return wording.t('reads.stepCount', { count: Math.round(value), number });
  if (type !== 'sleepMin') return `${number}\u00a0${signalUnit(wording, type)}`;
  const duration = hoursAndMinutes(value);
  return wording.t(duration.hours > 0 ? 'reads.hoursAndMinutes' : 'reads.minutes', duration);
}

/** "46–58 ms" */
export function usualRangeText(
  wording: SignalWording,
  type: Signal,
  baseline: Baseline,
  extraDecimals = 0,
): string {
  const { low, high } = usualRange(baseline);
  const edges = [low, high].map((edge) => signalNumber(wording, type, edge, extraDecimals));
  return `${edges.join('–')}\u00a0${signalUnit(wording, type)}`;
}

export function hourText({ format }: Wording, hour: number): string {
  return format.time(`${twoDigits(hour)}:00`);
}

/** Rounded as usual, 57 against 57.3–61 would read as "57, below 57–61". */
function roundsOntoEdge(wording: SignalWording, reading: SignalReading): boolean {
  if (!isJudged(reading) || isInside(reading)) return false;
  const shown = (value: number): string => signalNumber(wording, reading.type, value);
  const { low, high } = usualRange(reading.baseline);
  return shown(reading.value) === shown(reading.z < 0 ? low : high);
}

/** A reading's value and usual range, with enough decimals to tell them apart. */
export function readingFigures(
  wording: SignalWording,
  reading: SignalReading,
): { value: string; unit: string; range: string | null } {
  const { type, value, baseline } = reading;
  const extraDecimals = roundsOntoEdge(wording, reading) ? 1 : 0;
  return {
    value: value === null ? NO_VALUE : signalNumber(wording, type, value, extraDecimals),
    unit: signalUnit(wording, type),
    range: baseline && usualRangeText(wording, type, baseline, extraDecimals),
  };
}

export function whyNotJudged({ t }: Wording, { status, baselineDays }: UnjudgedSignal): string {
  if (status !== 'noBaseline') return t(`today.inputs.${status}`);
  return t('today.inputs.noBaseline', { count: BASELINE_MIN_DAYS - baselineDays });
}

/** "Yesterday" or "By 12:00", for a reading that does not cover the whole of the read's day. */
export function periodText(
  wording: Wording,
  reading: SignalReading,
  readDate: IsoDate,
): string | null {
  const { t } = wording;
  if (reading.byHour !== null)
    return t('today.inputs.byTime', { time: hourText(wording, reading.byHour) });
  return reading.date < readDate ? t('today.inputs.yesterday') : null;
}

/** When, by what and how it was measured: "Watch · SDNN, asleep". */
export function originText(wording: Wording, reading: SignalReading, readDate: IsoDate): string {
  const { status, source, method } = reading;
  if (status === 'notTracked') return '';
  const how = method !== 'standard' && wording.t(`today.inputs.methods.${method}`);
  return [periodText(wording, reading, readDate), source, how].filter(Boolean).join(' · ');
}
