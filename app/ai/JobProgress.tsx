import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Inline, Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { LiveProse } from './prose/LiveProse';
import { WritingDots } from './prose/WritingDots';
import type { RunningJob } from './useAiJob';

export function JobProgress({ running }: { running: RunningJob }): ReactNode {
  const { t } = useWording();
  return (
    <Stack gap="sm">
      {/* The other jobs reply in JSON, which means nothing until it is whole. */}
      {running.job.kind === 'read' && <LiveProse running={running} />}
      <Inline style={styles.status}>
        <WritingDots />
        <Button label={t('ai.stop')} icon="stop" onPress={() => running.controller.abort()} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'space-between' } });
