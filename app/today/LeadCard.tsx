import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AskAboutButton } from '@/app/ai/AskAboutButton';
import { ReadInWords } from '@/app/ai/ReadInWords';
import { Button } from '@/components/buttons/Button';
import { Touchable } from '@/components/buttons/Touchable';
import { Card } from '@/components/cards/Card';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Stack';
import { ProgressBar } from '@/components/states/ProgressBar';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { BASELINE_MIN_DAYS } from '@/domain/reads/baseline';
import type { Read } from '@/domain/reads/read';
import { isInside, type JudgedSignal } from '@/domain/reads/signals';
import { space } from '@/theme/layout';
import { describeRead } from '@/workflows/reads/describeRead';
import { periodText, readingFigures, signalName } from '@/workflows/reads/signalWords';
import { READ_ICONS } from './icons';
import { PositionBadge } from './PositionBadge';
import { ReadBody } from './ReadBody';
import { useSignalWording } from './useSignalWording';

function LeadFigure({ read, lead }: { read: Read; lead: JudgedSignal }): ReactNode {
  const wording = useSignalWording();
  const navigation = useNavigation();
  const { value, unit, range } = readingFigures(wording, lead);
  const name = signalName(wording, lead.type);
  const usually = wording.t('reads.usually', { range });
  // A steady day's headline names no signal, so the figure has to.
  const caption = [isInside(lead) && name, periodText(wording, lead, read.date)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      aria-label={`${name}, ${value} ${unit}, ${usually}`}
      onPress={() => navigation.navigate('SignalDetail', { type: lead.type })}
    >
      {caption !== '' && <Text variant="badge">{caption}</Text>}
      <Inline style={styles.figure}>
        <Figure big value={value} unit={unit} tone={isInside(lead) ? 'text' : 'outside'} />
        <Stack gap="xs" style={styles.range}>
          <PositionBadge signal={lead} />
          <Text variant="hint">{usually}</Text>
        </Stack>
      </Inline>
    </Touchable>
  );
}

function BaselineProgress({ read }: { read: Read }): ReactNode {
  const { t } = useWording();
  const days = Math.max(...read.signals.map(({ baselineDays }) => baselineDays));
  const toGo = t('today.daysToGo', { count: BASELINE_MIN_DAYS - days });
  return (
    <Stack gap="sm">
      <Text variant="strong">{toGo}</Text>
      <ProgressBar label={toGo} done={days} total={BASELINE_MIN_DAYS} />
    </Stack>
  );
}

function CycleLine({ day }: { day: number }): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.cycle}>
      <Icon name="flower" size={14} />
      <Text variant="hint" style={styles.cycleWords}>
        {t('today.cycle', { day })}
      </Text>
    </View>
  );
}

export function LeadCard({ read, cycleDay }: { read: Read; cycleDay: number | null }): ReactNode {
  const wording = useSignalWording();
  const navigation = useNavigation();
  const { t } = wording;
  const { headline, body } = describeRead(wording, read);
  return (
    <Card
      lead
      label={t('today.lead.label')}
      icon={READ_ICONS[read.kind]}
      info={t('today.lead.info')}
    >
      <Text variant="headline" role="heading">
        {headline}
      </Text>
      {read.lead && <LeadFigure read={read} lead={read.lead} />}
      <ReadBody read={read} body={body} />
      {read.state === 'building' && <BaselineProgress read={read} />}
      {cycleDay !== null && <CycleLine day={cycleDay} />}
      <Inline>
        {read.lead && <AskAboutButton read={read} />}
        <Button
          label={t('today.look.title')}
          icon="analytics"
          onPress={() => navigation.navigate('NinetyDayLook')}
        />
      </Inline>
      {read.lead && <ReadInWords read={read} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The figure's tall line brings space of its own.
  figure: { justifyContent: 'space-between', marginVertical: -space.sm },
  range: { alignItems: 'flex-end', maxWidth: '100%', paddingVertical: space.sm },
  cycle: { flexDirection: 'row', gap: 6 },
  cycleWords: { flex: 1 },
});
