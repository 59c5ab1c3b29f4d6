import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/cards/Card';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { IsoDate } from '@/domain/calendar';
import type { Trend } from '@/domain/reads/trends';
import { signalName, signalNumber, signalText, signalUnit } from '@/workflows/reads/signalWords';
import { arrowOf, SIGNAL_ICONS } from './icons';
import { SignalChart } from './SignalChart';
import { useSignalWording } from './useSignalWording';

const SPARKLINE_HEIGHT = 104;

function ChangeBadge({ trend: { type, change } }: { trend: Trend }): ReactNode {
  const wording = useSignalWording();
  const { t } = wording;
  if (!change) return <Badge label={t('reads.look.sparse.headline')} />;
  if (change.direction === 'steady') {
    return <Badge label={t('today.look.steady')} tone="inRange" icon="checkmark" />;
  }
  const label = t(`today.look.${change.direction}`, {
    from: signalText(wording, type, change.from),
  });
  return <Badge label={label} tone="outside" icon={arrowOf(change)} />;
}

interface Props {
  trend: Trend;
  from: IsoDate;
  to: IsoDate;
}

export function TrendCard({ trend, from, to }: Props): ReactNode {
  const wording = useSignalWording();
  const { type, points, baseline } = trend;
  return (
    <Card label={signalName(wording, type)} icon={SIGNAL_ICONS[type]}>
      <Inline style={styles.summary}>
        {baseline && (
          <Inline gap="xs" style={styles.average}>
            <Figure
              value={signalNumber(wording, type, baseline.mean)}
              unit={signalUnit(wording, type)}
            />
            <Text variant="hint">{wording.t('today.look.lately')}</Text>
          </Inline>
        )}
        <ChangeBadge trend={trend} />
      </Inline>
      <SignalChart
        type={type}
        points={points}
        baseline={baseline}
        from={from}
        to={to}
        height={SPARKLINE_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  average: { alignItems: 'baseline', maxWidth: '100%' },
});
