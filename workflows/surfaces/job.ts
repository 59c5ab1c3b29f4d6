import type { Language } from '@/domain/language';
import { JOB_STAGES, type JobStage, type JobStatus } from '@/domain/surfaces/job';
import { translatorFor } from '@/locales/translator';
import type { ShownJob } from '@/services/jobActivity/types';
import type { Services } from '@/services/types';

/** Neither call waits or throws, so the activity can't slow or break the job that it shows. */
interface Job {
  report(stage: JobStage): void;
  /** Takes the activity away, unless the job got as far as `done`. Call it in a `finally`. */
  end(): void;
}

function statusAt(stage: JobStage, language: Language): JobStatus {
  const { t } = translatorFor(language);
  return {
    title: t('common.appName'),
    stage: t(`surfaces.stages.${stage}`),
    stalled: t('surfaces.openApp'),
    progress: (JOB_STAGES.indexOf(stage) + 1) / JOB_STAGES.length,
  };
}

/** Shows an AI job outside the app, starting at Redacting. */
export function startJob({ jobActivity }: Services, language: Language): Job {
  let current: JobStage | 'ended' = 'redacting';
  const shown = jobActivity.show(statusAt(current, language));
  let lastStep: Promise<unknown> = shown.catch(() => undefined);

  function moveTo(next: typeof current, step: (job: ShownJob) => Promise<void>): void {
    if (current === next || current === 'done' || current === 'ended') return;
    current = next;
    lastStep = lastStep.then(() => shown.then(step)).catch(() => undefined);
  }

  return {
    report(stage) {
      const status = statusAt(stage, language);
      moveTo(stage, (job) => (stage === 'done' ? job.finish(status) : job.update(status)));
    },
    end: () => moveTo('ended', (job) => job.dismiss()),
  };
}
