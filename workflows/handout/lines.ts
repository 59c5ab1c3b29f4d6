import type { IsoDate } from '@/domain/calendar';
import type { LabLine, MedicationLine, TrendLine } from '@/domain/handout/page';
import { joinFacts } from '@/domain/handout/text';
import { flagOf } from '@/domain/labs/flag';
import { changeSince } from '@/domain/labs/timeline/change';
import type { Medication } from '@/domain/prepare/types';
import type { Trend } from '@/domain/reads/trends';
import {
  formatFlag,
  formatRange,
  formatResult,
  formatValue,
  resultName,
} from '@/locales/labResults';
import type { Wording } from '@/locales/wording';
import { signalName, signalText, type SignalWording } from '../reads/signalWords';
import type { LabWithPrevious } from './records';

const ARROWS = { low: '↓', high: '↑' };

function changeText({ result, previous }: LabWithPrevious, wording: Wording): string {
  if (!previous) return '';
  const direction = changeSince(result, previous)?.direction ?? 'unknown';
  const formatPrevious = previous.unit === result.unit ? formatValue : formatResult;
  return wording.t(`handout.page.labChange.${direction}`, {
    value: formatPrevious(previous, wording),
    date: wording.format.date(previous.collectedOn, 'month'),
  });
}

function labLine(lab: LabWithPrevious, wording: Wording): LabLine {
  const { result } = lab;
  const flag = flagOf(result);
  const outside = flag === 'low' || flag === 'high';
  const flagWord = formatFlag(result, wording) ?? '';
  return {
    name: resultName(result, wording),
    result: formatResult(result, wording),
    flag: outside ? `${ARROWS[flag]} ${flagWord}` : flagWord,
    range: formatRange(result, wording) ?? '',
    date: wording.format.date(result.collectedOn),
    change: changeText(lab, wording),
    outside,
  };
}

/** Results outside their range come first, so they are the last to lose their place. */
export function labLines(labs: LabWithPrevious[], wording: Wording): LabLine[] {
  const lines = labs.map((lab) => labLine(lab, wording));
  return [...lines.filter(({ outside }) => outside), ...lines.filter(({ outside }) => !outside)];
}

export function medicationLine(
  { name, dose, frequency, startedOn, stoppedOn }: Medication,
  date: IsoDate,
  { t, format }: Wording,
): MedicationLine {
  const dated = (key: 'from' | 'until' | 'stopped', day: IsoDate | null): string | null =>
    day && t(`handout.page.${key}`, { date: format.date(day) });
  const facts =
    stoppedOn && stoppedOn <= date
      ? [dated('stopped', stoppedOn), dose, frequency]
      : [dose, frequency, dated('from', startedOn), dated('until', stoppedOn)];
  return { name, details: joinFacts(facts) };
}

/** A signal with too few recent days for an average is left out. */
export function trendLines(trends: Trend[], days: IsoDate[], wording: SignalWording): TrendLine[] {
  return trends.flatMap(({ type, points, baseline, change }) => {
    if (!baseline) return [];
    const values = new Map(points.map(({ date, value }) => [date, value]));
    const before =
      change &&
      wording.t(`handout.page.trendChange.${change.direction}`, {
        value: signalText(wording, type, change.from),
      });
    return {
      name: signalName(wording, type),
      average: signalText(wording, type, baseline.mean),
      before: before ?? '',
      days: days.map((date) => values.get(date) ?? null),
    };
  });
}
