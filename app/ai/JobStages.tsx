import { useSyncExternalStore, type ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { Inline, Stack } from '@/components/Stack';
import { ProgressBar } from '@/components/states/ProgressBar';
import { useWording } from '@/components/wording';
import { JOB_STAGES } from '@/domain/surfaces/job';
import type { RunningJob } from './useAiJob';

const LOOKS = {
  past: { tone: 'inRange', icon: 'checkmark' },
  now: { tone: 'accent', icon: 'ellipse' },
} as const;

/** How far a running job has come. Redacting is behind it: that happened in the preview. */
export function JobStages({ running }: { running: RunningJob }): ReactNode {
  const { t } = useWording();
  const stage = useSyncExternalStore(running.onText, () =>
    running.text() ? 'writing' : 'sending',
  );
  const reached = JOB_STAGES.indexOf(stage);
  return (
    <Stack gap="sm">
      <ProgressBar
        label={t(`surfaces.stages.${stage}`)}
        done={reached + 1}
        total={JOB_STAGES.length}
      />
      <Inline gap="xs" aria-hidden>
        {JOB_STAGES.map((name, index) => (
          <Badge
            key={name}
            label={t(`surfaces.stages.${name}`)}
            {...(index < reached && LOOKS.past)}
            {...(index === reached && LOOKS.now)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
