import type { JobStatus } from '@/domain/surfaces/job';

export interface ShownJob {
  update(status: JobStatus): Promise<void>;
  /** Shows a last status, which the system takes away after a short while. */
  finish(status: JobStatus): Promise<void>;
  dismiss(): Promise<void>;
}

/** A Live Activity on iOS, an ongoing notification on Android. */
export interface JobActivity {
  /** Rejects when the user has switched these off. */
  show(status: JobStatus): Promise<ShownJob>;
  /** Includes those left by an earlier run of the app. */
  dismissAll(): Promise<void>;
}
