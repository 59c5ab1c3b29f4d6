import type { Snapshot } from '@/domain/surfaces/snapshot';

/** A place outside the app that shows the read, such as the widgets or the watch. */
export interface Surface {
  /** Replaces what it showed before. */
  show(snapshot: Snapshot, now: Date): Promise<void>;
}
