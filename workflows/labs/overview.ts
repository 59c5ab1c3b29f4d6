import {
  countUnconfirmedResults,
  readRecentResults,
  readUnconfirmedResults,
  type StoredResult,
} from '@/db/labResults';
import { isTimeline, type Timeline } from '@/domain/labs/timeline/groups';
import type { Services } from '@/services/types';

const SPARKLINE_POINTS = 5;

export interface LabsOverview {
  /** Of each biomarker, only the results that its sparkline shows. */
  timelines: Timeline<StoredResult>[];
  awaiting: StoredResult[];
  awaitingCount: number;
}

/** All that the Labs tab shows, in three queries however many results there are. */
export async function loadOverview({ db }: Services, awaitingShown: number): Promise<LabsOverview> {
  return {
    timelines: (await readRecentResults(db, SPARKLINE_POINTS)).filter(isTimeline),
    awaiting: await readUnconfirmedResults(db, awaitingShown),
    awaitingCount: await countUnconfirmedResults(db),
  };
}
