import type { ReactNode } from 'react';
import { TimeChart } from '@/components/charts/TimeChart';
import { Text } from '@/components/Text';
import type { IsoDate } from '@/domain/calendar';
import { positionOf, usualRange, zScore } from '@/domain/reads/baseline';
import type { Trend } from '@/domain/reads/trends';
import {
  signalName,
  signalNumber,
  signalText,
  usualRangeText,
} from '@/workflows/reads/signalWords';
import { useSignalWording } from './useSignalWording';

interface Props extends Pick<Trend, 'type' | 'points' | 'baseline'> {
  from: IsoDate;
  to: IsoDate;
  height?: number;
}

/** A signal's days over its usual band. */
export function SignalChart({ type, points, baseline, ...frame }: Props): ReactNode {
  const wording = useSignalWording();
  const { t } = wording;
  if (points.length === 0) return <Text>{t('today.chart.empty')}</Text>;

  const values = points.map(({ value }) => value);
  return (
    <TimeChart
      {...frame}
      maxGapDays={1}
      points={points.map(({ date, value }) => ({
        date,
        value,
        label: signalText(wording, type, value),
        // Earlier days were judged against the usual range of their own time, not this band.
        outside:
          date === frame.to && !!baseline && positionOf(zScore(value, baseline)) !== 'inside',
      }))}
      bands={baseline ? [usualRange(baseline)] : []}
      bandName={
        baseline
          ? t('today.chart.band', { range: usualRangeText(wording, type, baseline) })
          : undefined
      }
      formatValue={(value) => signalNumber(wording, type, value)}
      summary={t('today.chart.summary', {
        name: signalName(wording, type),
        lowest: signalText(wording, type, Math.min(...values)),
        highest: signalText(wording, type, Math.max(...values)),
      })}
    />
  );
}
