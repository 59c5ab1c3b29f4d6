import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/screen/Header';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScrollingContent } from '@/components/screen/ScrollingContent';
import { Stack } from '@/components/Stack';
import { ProgressBar } from '@/components/states/ProgressBar';
import { Text } from '@/components/Text';
import { Title } from '@/components/Title';
import { useWording } from '@/components/wording';
import { space, TOUCH_TARGET } from '@/theme/layout';

const STEP_COUNT = 4;

interface Props {
  step: number;
  title: string;
  line: string;
  /** The way on. */
  action: ReactNode;
  note?: string;
  children: ReactNode;
}

export function StepFrame({ step, title, line, action, note, children }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const position = t('onboarding.step', { step, total: STEP_COUNT });
  return (
    <ScreenFrame
      header={
        <View style={styles.header}>
          {step > 1 && <BackButton onPress={() => navigation.goBack()} />}
          <View style={styles.progress}>
            <ProgressBar label={position} done={step} total={STEP_COUNT} />
          </View>
        </View>
      }
      footer={
        <>
          {action}
          {note !== undefined && (
            <Text variant="hint" tone="secondary" centered>
              {note}
            </Text>
          )}
        </>
      }
    >
      {(covered) => (
        <ScrollingContent covered={covered}>
          <Stack gap="sm" style={styles.introduction}>
            <Text variant="label">{position}</Text>
            <Title variant="display">{title}</Title>
            <Text variant="voice">{line}</Text>
          </Stack>
          {children}
        </ScrollingContent>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  progress: { flex: 1 },
  introduction: { paddingTop: space.md, paddingBottom: space.xs },
});
