import type { ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { useWording } from '@/components/wording';
import type { TodayView } from '@/workflows/reads/todayView';
import { DaySignals } from './DaySignals';
import { EarlierReadsCard } from './EarlierReadsCard';
import { LeadCard } from './LeadCard';
import { MetabolicCard } from './MetabolicCard';
import { VitalityCard } from './VitalityCard';

export function TodayCards({ read, cycleDay, glucose }: TodayView): ReactNode {
  const { t } = useWording();
  return (
    <>
      <LeadCard read={read} cycleDay={cycleDay} />
      {read.state === 'ready' ? (
        <VitalityCard read={read} />
      ) : (
        <Card label={t('today.readingsSoFar')} icon="pulse">
          <DaySignals date={read.date} />
        </Card>
      )}
      {glucose && <MetabolicCard read={read} glucose={glucose} />}
      <EarlierReadsCard current={read} />
    </>
  );
}
