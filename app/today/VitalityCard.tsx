import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/cards/Card';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { Read } from '@/domain/reads/read';
import { isInside, isJudged, type JudgedSignal } from '@/domain/reads/signals';
import { space } from '@/theme/layout';
import { arrowOf } from './icons';
import { RangeStrip } from './RangeStrip';
import { VitalityRing } from './VitalityRing';

function StripRow({ signal }: { signal: JudgedSignal }): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.row}>
      <Text tone="text" style={styles.name}>
        {t(`today.shortNames.${signal.type}`)}
      </Text>
      <View style={styles.arrow}>
        {!isInside(signal) && <Icon name={arrowOf(signal)} size={13} tone="outside" />}
      </View>
      <RangeStrip signal={signal} />
    </View>
  );
}

function YesterdayNote({ read }: { read: Read }): ReactNode {
  const { t } = useWording();
  const [first, second] = read.signals.filter(isJudged).filter(({ date }) => date < read.date);
  if (!first) return null;
  const one = first.type === 'steps' ? 'steps' : 'glucose';
  return <Text variant="hint">{t(`today.fromYesterday.${second ? 'both' : one}`)}</Text>;
}

export function VitalityCard({ read }: { read: Read }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const counts = { inside: read.vitalityIn, total: read.vitalityTotal };
  return (
    <Card label={t('reads.vitality')} icon="pulse" info={t('today.vitality.info')}>
      <Touchable
        aria-label={t('reads.vitalityInRange', counts)}
        accessibilityHint={t('today.vitality.opens')}
        onPress={() => navigation.navigate('ReadInputs', { id: read.id })}
        style={styles.content}
      >
        <VitalityRing {...counts} />
        <Stack gap="xs" style={styles.strips}>
          {read.signals.filter(isJudged).map((signal) => (
            <StripRow key={signal.type} signal={signal} />
          ))}
        </Stack>
      </Touchable>
      <YesterdayNote read={read} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  strips: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
  arrow: { flexGrow: 1 },
});
