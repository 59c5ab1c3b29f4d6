export const JOB_STAGES = ['redacting', 'sending', 'writing', 'done'] as const;

export type JobStage = (typeof JOB_STAGES)[number];

/** All that the Lock Screen learns about an AI job. It never says what the job is about. */
export interface JobStatus {
  title: string;
  stage: string;
  /** Replaces the stage when the app has been suspended in the middle of the job. */
  stalled: string;
  /** From 0 to 1. */
  progress: number;
}
