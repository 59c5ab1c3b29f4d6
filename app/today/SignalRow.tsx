import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/cards/Row';
import { Figure } from '@/components/Figure';
import type { IsoDate } from '@/domain/calendar';
import { BASELINE_MIN_DAYS } from '@/domain/reads/baseline';
import { isJudged, type SignalReading } from '@/domain/reads/signals';
import { hourText, readingFigures, signalName } from '@/workflows/reads/signalWords';
import { PositionBadge } from './PositionBadge';
import { useSignalWording } from './useSignalWording';

interface Props {
  reading: SignalReading;
  /** The day that the list is about. A reading from the day before says so. */
  date: IsoDate;
  onPress?: () => void;
}

export function SignalRow({ reading, date, onPress }: Props): ReactNode {
  const wording = useSignalWording();
  const { t } = wording;
  const { value, unit, range } = readingFigures(wording, reading);
  const lines = [
    reading.date < date && t('today.inputs.yesterday'),
    reading.byHour && t('today.inputs.byTime', { time: hourText(wording, reading.byHour) }),
    !isJudged(reading) &&
      t(`today.inputs.${reading.status}`, {
        days: reading.baselineDays,
        needed: BASELINE_MIN_DAYS,
      }),
    range && t('reads.usually', { range }),
  ];
  return (
    <Row
      title={signalName(wording, reading.type)}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
      right={
        <View style={styles.value}>
          {value !== null && <Figure value={value} unit={unit} />}
          {isJudged(reading) && <PositionBadge signal={reading} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { alignItems: 'flex-end', maxWidth: '50%' } });
