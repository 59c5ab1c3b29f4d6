import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AskAboutButton } from '@/app/ai/AskAboutButton';
import { OfflineNotice } from '@/app/ai/OfflineNotice';
import { Pill } from '@/components/buttons/Pill';
import { Card } from '@/components/cards/Card';
import { Rows } from '@/components/cards/Rows';
import { Disclaimer } from '@/components/Disclaimer';
import { Figure } from '@/components/Figure';
import { Screen } from '@/components/screen/Screen';
import { Inline } from '@/components/Stack';
import { Loading } from '@/components/states/Loading';
import { Text } from '@/components/Text';
import type { Signal } from '@/domain/health/types';
import { isJudged, type SignalReading } from '@/domain/reads/signals';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { space } from '@/theme/layout';
import { READ_TABLES } from '@/workflows/reads/currentRead';
import { loadSignalDetail } from '@/workflows/reads/signalDetail';
import {
  originText,
  readingFigures,
  signalName,
  whyNotJudged,
} from '@/workflows/reads/signalWords';
import { SIGNAL_ICONS } from './icons';
import { PositionBadge } from './PositionBadge';
import { SignalChart } from './SignalChart';
import { SignalRow } from './SignalRow';
import { useReadMoment } from './useReadMoment';
import { useSignalWording } from './useSignalWording';

const SPANS = [
  { name: 'fourWeeks', days: 28 },
  { name: 'threeMonths', days: 90 },
  { name: 'year', days: 365 },
] as const;

function LatestReading({ reading }: { reading: SignalReading }): ReactNode {
  const wording = useSignalWording();
  const { value, unit, range } = readingFigures(wording, reading);
  const notes = [
    !isJudged(reading) && whyNotJudged(wording, reading),
    range && wording.t('reads.usually', { range }),
  ];
  return (
    <View>
      <Inline style={styles.figure}>
        <Figure big value={value} unit={unit} />
        {isJudged(reading) && <PositionBadge signal={reading} />}
      </Inline>
      <Text variant="hint">{notes.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

export function SignalDetailScreen({ route }: StaticScreenProps<{ type: Signal }>): ReactNode {
  const { type } = route.params;
  const services = useServices();
  const wording = useSignalWording();
  const { t, format } = wording;
  const [spanDays, setSpanDays] = useState<number>(SPANS[0].days);
  const detail = useStored({
    key: ['signalDetail', type, spanDays, useReadMoment()],
    tables: READ_TABLES,
    load: () => loadSignalDetail(services, type, spanDays),
  });

  return (
    <Screen
      title={signalName(wording, type)}
      subtitle={detail && originText(wording, detail.reading, detail.to)}
    >
      {detail ? (
        <>
          <Card
            lead
            label={t('today.detail.label')}
            icon={SIGNAL_ICONS[type]}
            info={t('today.detail.info')}
          >
            <LatestReading reading={detail.reading} />
            <SignalChart
              key={detail.from}
              type={type}
              points={detail.days}
              baseline={detail.baseline}
              from={detail.from}
              to={detail.to}
            />
            <Inline role="radiogroup">
              {SPANS.map(({ name, days }) => (
                <Pill
                  key={name}
                  role="radio"
                  label={t(`today.detail.spans.${name}`)}
                  selected={days === spanDays}
                  onPress={() => setSpanDays(days)}
                />
              ))}
            </Inline>
          </Card>
          <Card label={t('today.detail.about')} icon="book">
            <Text variant="voice">{t(`today.about.${type}`)}</Text>
            <OfflineNotice />
            <Inline>
              <AskAboutButton signal={type} />
            </Inline>
          </Card>
          <Card label={t('today.detail.recent')} icon="time">
            <Rows>
              {detail.recent.map((reading) => (
                <SignalRow
                  key={reading.date}
                  title={format.date(reading.date, 'weekday')}
                  reading={reading}
                />
              ))}
            </Rows>
          </Card>
        </>
      ) : (
        <Loading />
      )}
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'space-between', marginTop: -space.sm },
});
