import type { ReactNode } from 'react';
import { Rows } from '@/components/cards/Rows';
import { Loading } from '@/components/states/Loading';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { metricDaily } from '@/db/schema/health';
import type { IsoDate } from '@/domain/calendar';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { loadDaySignals } from '@/workflows/reads/signalDays';
import { SignalRow } from './SignalRow';

/** The rows of a card: each signal recorded on a day, against its usual range. */
export function DaySignals({ date }: { date: IsoDate }): ReactNode {
  const services = useServices();
  const { t } = useWording();
  const signals = useStored({
    key: ['daySignals', date],
    tables: [metricDaily],
    load: () => loadDaySignals(services, date),
  });
  if (!signals) return <Loading />;

  const recorded = signals.filter(({ value }) => value !== null);
  if (recorded.length === 0) return <Text>{t('today.inputs.none')}</Text>;
  return (
    <Rows>
      {recorded.map((reading) => (
        <SignalRow
          key={reading.type}
          title={t(`reads.signals.${reading.type}`)}
          reading={reading}
        />
      ))}
    </Rows>
  );
}
