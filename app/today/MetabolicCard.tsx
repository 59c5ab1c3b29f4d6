import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/cards/Card';
import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { GLUCOSE_SHOWN_DAYS } from '@/domain/health/glucose';
import type { GlucoseSample, Signal } from '@/domain/health/types';
import type { Read } from '@/domain/reads/read';
import { useClock } from '@/hooks/useClock';
import type { Wording } from '@/locales/wording';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { NO_VALUE, signalName, signalNumber, signalText } from '@/workflows/reads/signalWords';
import { useSignalWording } from './useSignalWording';

/** Empty for a sample that is too old to show. */
function ageText({ t }: Wording, ageMs: number): string {
  if (ageMs > GLUCOSE_SHOWN_DAYS * DAY_MS) return '';
  if (ageMs >= DAY_MS) return t('today.age.days', { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t('today.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('today.age.minutes', { count: Math.max(Math.floor(ageMs / MINUTE_MS), 1) });
}

function Tile({ type, value }: { type: Signal; value: number | null }): ReactNode {
  const wording = useSignalWording();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const spoken =
    value === null ? wording.t('today.inputs.noValue') : signalText(wording, type, value);
  return (
    <Touchable
      aria-label={`${signalName(wording, type)}, ${spoken}`}
      onPress={() => navigation.navigate('SignalDetail', { type })}
      style={[styles.tile, { backgroundColor: colors.field, borderColor: colors.hairline }]}
    >
      <Text variant="hint">{wording.t(`today.shortNames.${type}`)}</Text>
      <Figure value={value === null ? NO_VALUE : signalNumber(wording, type, value)} />
    </Touchable>
  );
}

/** The latest glucose beside the day's sleep, steps and heart. */
export function MetabolicCard({
  read,
  glucose,
}: {
  read: Read;
  glucose: GlucoseSample;
}): ReactNode {
  const wording = useSignalWording();
  const { t } = wording;
  const age = useClock((now) => ageText(wording, Number(now) - Date.parse(glucose.takenAt)));
  if (!age) return null;

  const valueOf = (type: Signal): number | null =>
    read.signals.find((signal) => signal.type === type)?.value ?? null;
  const morning = read.kind === 'morning';
  const notes = [
    t('today.metabolic.latest', { unit: wording.glucoseUnit, age }),
    morning && t('today.fromYesterday.steps'),
  ];
  return (
    <Card label={t('today.metabolic.label')} icon="water" info={t('today.metabolic.info')}>
      <View style={styles.tiles}>
        <View style={styles.pair}>
          <Tile type="glucose" value={glucose.value} />
          <Tile type="sleepMin" value={valueOf('sleepMin')} />
        </View>
        <View style={styles.pair}>
          <Tile type="steps" value={morning ? valueOf('steps') : read.daySteps.value} />
          <Tile type="restingHr" value={valueOf('restingHr')} />
        </View>
      </View>
      <Text variant="hint">{notes.filter(Boolean).join(t('reads.betweenSentences'))}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // Long words and large text wrap the tiles two by two.
  pair: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%', gap: 6 },
  tile: {
    flexShrink: 1,
    flexGrow: 1,
    minWidth: 72,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
});
