import type { ReactNode } from 'react';
import { TimeChart } from '@/components/charts/TimeChart';
import { useWording } from '@/components/wording';
import { medicationEvents } from '@/domain/labs/timeline/medicationEvents';
import { rangeSteps, trendLine, type Series } from '@/domain/labs/timeline/series';
import type { Medication } from '@/domain/prepare/types';
import { formatResult } from '@/locales/labResults';

const AXIS_DECIMALS = 3;

interface Props {
  series: Series;
  medications: Medication[];
}

export function SeriesChart({ series, medications }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const bands = rangeSteps(series.points);
  const trend = trendLine(series.points);
  const points = series.points.map(({ date, value, result, flag }) => ({
    date,
    value,
    label: formatResult(result, wording),
    outside: flag === 'low' || flag === 'high',
  }));
  const marks = medicationEvents(medications, points).map(({ date, name, kind }) => ({
    date,
    label: t(`labs.detail.medication.${kind}`, { name, date: format.date(date) }),
  }));
  const ends = { first: points[0]?.label, last: points.at(-1)?.label };
  return (
    <TimeChart
      points={points}
      bands={bands}
      trend={trend}
      marks={marks}
      bandName={bands.length > 0 ? t('labs.detail.printedRange') : undefined}
      trendName={trend && t('labs.detail.trend')}
      summary={t('labs.detail.chart', { count: points.length, ...ends })}
      formatValue={(value) => format.number(value, AXIS_DECIMALS)}
    />
  );
}
