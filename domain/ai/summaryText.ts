import type { Signal } from '../health/types';
import type { Position } from '../reads/baseline';
import type { LabOutcome, SignalSummary, Standing, Summary } from './summaries';

const SIGNAL_NAMES: Record<Signal, string> = {
  sleepMin: 'Sleep duration',
  hrv: 'HRV',
  restingHr: 'Resting heart rate',
  glucose: 'Mean daily glucose',
  steps: 'Steps',
};

const POSITIONS: Record<Position, string> = {
  wellBelow: 'well below the usual range',
  below: 'a little below the usual range',
  inside: 'in the usual range',
  above: 'a little above the usual range',
  wellAbove: 'well above the usual range',
};

const FLAGS = { low: 'below the lab range', in: 'in the lab range', high: 'above the lab range' };
const DIRECTIONS = { up: 'higher than', down: 'lower than', same: 'the same as' };

export function ageText(daysAgo: number | null): string {
  if (daysAgo === null) return 'undated';
  if (daysAgo <= 0) return 'today';
  return daysAgo === 1 ? 'yesterday' : `${daysAgo} days ago`;
}

const standingText = ({ z, position }: Standing): string => `z ${z}, ${POSITIONS[position]}`;

function signalLines({ days, weeks, ninetyDays }: SignalSummary): string[] {
  return [
    ...days.map(
      (day) => `${ageText(day.daysAgo)}${day.soFar ? ' so far' : ''}: ${standingText(day)}`,
    ),
    ...weeks.map(
      (week) =>
        `mean of ${week.weeksAgo * 7 + 1} to ${week.weeksAgo * 7 + 7} days ago: ${standingText(week)}`,
    ),
    ...(ninetyDays ? [`change over 90 days: z ${ninetyDays.z}, ${ninetyDays.direction}`] : []),
  ];
}

function outcomeLine({ daysAgo, flag, distance, direction }: LabOutcome): string {
  const standing = flag ? [distance, FLAGS[flag]].join(' ').trim() : 'not judged against a range';
  const change = direction ? `, ${DIRECTIONS[direction]} the result before` : '';
  return `${ageText(daysAgo)}: ${standing}${change}`;
}

const list = (heading: string, lines: string[]): string => [heading, ...lines].join('\n- ');

/** In plain words, since the user reads these too, in "What was sent". */
export function summaryText(summary: Summary): string {
  switch (summary.kind) {
    case 'signal':
      return list(SIGNAL_NAMES[summary.type], signalLines(summary));
    case 'lab':
      return list(`Lab test: ${summary.name}`, summary.outcomes.map(outcomeLine));
    case 'tag':
      return list(`Journal tag: ${summary.tag}`, summary.daysAgo.map(ageText));
  }
}
