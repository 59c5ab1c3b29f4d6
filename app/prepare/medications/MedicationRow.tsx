import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Prose } from '@/app/ai/prose/Prose';
import { AiTag } from '@/components/AiTag';
import { Row } from '@/components/cards/Row';
import { Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { joinFacts } from '@/domain/handout/text';
import type { Medication } from '@/domain/prepare/types';
import type { Wording } from '@/locales/wording';
import { space } from '@/theme/layout';

export function describeMedication(
  { dose, frequency, startedOn, stoppedOn }: Medication,
  { t, format }: Wording,
): string {
  return joinFacts([
    dose,
    frequency,
    startedOn && t('handout.page.from', { date: format.date(startedOn) }),
    stoppedOn && t('handout.page.until', { date: format.date(stoppedOn) }),
  ]);
}

interface Props {
  medication: Medication;
  onPress?: () => void;
}

export function MedicationRow({ medication, onPress }: Props): ReactNode {
  const subtitle = describeMedication(medication, useWording());
  return (
    <View>
      <Row title={medication.name} subtitle={subtitle} onPress={onPress} />
      {medication.explanation !== null && (
        <Stack gap="xs" style={styles.explanation}>
          <Prose text={medication.explanation} />
          <AiTag />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ explanation: { paddingBottom: space.md } });
