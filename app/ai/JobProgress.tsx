import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { Inline, Stack } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { JobStages } from './JobStages';
import { LiveProse } from './prose/LiveProse';
import { WritingDots } from './prose/WritingDots';
import type { RunningJob } from './useAiJob';

export function JobProgress({ running }: { running: RunningJob }): ReactNode {
  const { t } = useWording();
  const stop = (
    <Button label={t('ai.stop')} icon="stop" onPress={() => running.controller.abort()} />
  );

  if ('doc' in running.job) {
    return (
      <Card>
        <JobStages running={running} />
        {stop}
      </Card>
    );
  }
  return (
    <Stack gap="sm">
      {/* An explanation comes as JSON, which means nothing until it is whole. */}
      {running.job.kind === 'read' && <LiveProse running={running} />}
      <Inline style={styles.status}>
        <WritingDots />
        {stop}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'space-between' } });
