import { dateOfDayNumber, dayNumber, type IsoDate } from '../calendar';
import type { Signal } from '../health/types';
import { baselineOf, zScore } from '../reads/baseline';
import type { Trend } from '../reads/trends';
import { mean } from '../statistics';
import type { Note } from './note';
import { TAGS, type Tag } from './tags';

const FEWEST_DAYS = 5;
const FEWEST_READINGS = 3;

/** In SDs of the other days. */
const SMALLEST_DIFFERENCE = 0.5;

/** Only nearby days are compared, so that a winter of colds is not set against a summer. */
const MARGIN_DAYS = 28;

interface Difference {
  type: Signal;
  taggedMean: number;
  otherMean: number;
  z: number;
}

/** How the signals on a tag's days compare with the other days. */
export interface Pattern {
  tag: Tag;
  days: number;
  /** False when no signal has enough readings. */
  compared: boolean;
  /** Largest first. */
  differences: Difference[];
}

type Readings = Pick<Trend, 'type' | 'points'>;

function compare({ type, points }: Readings, dates: IsoDate[]): Difference | null {
  const days = dates.map(dayNumber);
  const from = dateOfDayNumber(Math.min(...days) - MARGIN_DAYS);
  const to = dateOfDayNumber(Math.max(...days) + MARGIN_DAYS);
  const nearby = points.filter(({ date }) => date >= from && date <= to);

  const tagged = new Set(dates);
  const taggedValues = nearby.filter(({ date }) => tagged.has(date)).map(({ value }) => value);
  const others = baselineOf(
    nearby.filter(({ date }) => !tagged.has(date)).map(({ value }) => value),
  );
  if (!others || taggedValues.length < FEWEST_READINGS) return null;

  const taggedMean = mean(taggedValues);
  return { type, taggedMean, otherMean: others.mean, z: zScore(taggedMean, others) };
}

/** A pattern for each tag that has enough days, the most frequent first. */
export function findPatterns(notes: Pick<Note, 'date' | 'tags'>[], signals: Readings[]): Pattern[] {
  const patterns = TAGS.flatMap((tag) => {
    const dates = [
      ...new Set(notes.filter(({ tags }) => tags.includes(tag)).map(({ date }) => date)),
    ];
    if (dates.length < FEWEST_DAYS) return [];

    const comparisons = signals.flatMap((readings) => compare(readings, dates) ?? []);
    const differences = comparisons
      .filter(({ z }) => Math.abs(z) >= SMALLEST_DIFFERENCE)
      .sort((a, b) => Math.abs(b.z) - Math.abs(a.z));
    return { tag, days: dates.length, compared: comparisons.length > 0, differences };
  });
  return patterns.sort((a, b) => b.days - a.days);
}
