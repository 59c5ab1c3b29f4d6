import type { ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { ProgressBar } from '@/components/states/ProgressBar';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { metricDaily } from '@/db/schema/health';
import { LOOK_DAYS, notableTrends } from '@/domain/reads/trends';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { describeLook } from '@/workflows/reads/describeLook';
import { loadNinetyDayLook, type ReadyLook } from '@/workflows/reads/ninetyDayLook';
import { TrendCard } from './TrendCard';
import { useSignalWording } from './useSignalWording';

function Countdown({ daysToGo }: { daysToGo: number }): ReactNode {
  const { t } = useWording();
  const toGo = t('today.daysToGo', { count: daysToGo });
  return (
    <EmptyState icon="analytics" title={toGo} line={t('today.look.counting')}>
      <ProgressBar label={toGo} done={LOOK_DAYS - daysToGo} total={LOOK_DAYS} />
    </EmptyState>
  );
}

function LookCards({ look: { trends, from, to, refreshesOn } }: { look: ReadyLook }): ReactNode {
  const wording = useSignalWording();
  const { t, format } = wording;
  const { headline, body } = describeLook(wording, trends);
  const notableFirst = [...new Set([...notableTrends(trends), ...trends])];
  return (
    <>
      <Card lead label={t('today.lead.label')} icon="analytics" info={t('today.look.info')}>
        <Text variant="headline" role="heading">
          {headline}
        </Text>
        <Text variant="voice">{body}</Text>
        <Text variant="hint">
          {t('today.look.refreshes', { date: format.date(refreshesOn, 'weekday') })}
        </Text>
      </Card>
      {notableFirst.map((trend) => (
        <TrendCard key={trend.type} trend={trend} from={from} to={to} />
      ))}
    </>
  );
}

export function NinetyDayLookScreen(): ReactNode {
  const services = useServices();
  const { t, format } = useWording();
  const look = useStored({
    key: ['ninetyDayLook', useToday()],
    tables: [metricDaily],
    load: () => loadNinetyDayLook(services),
  });
  const span =
    look?.state === 'ready' ? `${format.date(look.from)} – ${format.date(look.to)}` : undefined;
  return (
    <Screen title={t('today.look.title')} subtitle={span}>
      {!look && <Loading />}
      {look?.state === 'counting' && <Countdown daysToGo={look.daysToGo} />}
      {look?.state === 'ready' && <LookCards look={look} />}
      <Disclaimer />
    </Screen>
  );
}
