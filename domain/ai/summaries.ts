/**
 * All that the AI can learn of what the app has stored. No field takes a plain string, and the only
 * plain numbers are ages in days, so a value, a date or a note's words have nowhere to go.
 */
import type { Signal } from '../health/types';
import type { Tag } from '../journal/tags';
import type { LabFlag } from '../labs/types';
import type { Position } from '../reads/baseline';
import type { ConfirmedText } from '../redaction/confirmedText';

declare const brand: unique symbol;

/** A z score to one decimal. Only `signalSummaries.ts` makes one. */
export type RoundedZ = number & { readonly [brand]: 'z' };

/** A biomarker's English name in the catalogue. Only `labSummaries.ts` makes one. */
export type CatalogueName = string & { readonly [brand]: 'name' };

/** Where a value stands against the user's own usual range. */
export interface Standing {
  z: RoundedZ;
  position: Position;
}

export interface SignalSummary {
  kind: 'signal';
  type: Signal;
  /** Newest first. `soFar` is part of a day, judged against other days at the same hour. */
  days: (Standing & { daysAgo: number; soFar: boolean })[];
  /** The mean of each week against today's usual range. Week 0 ended yesterday. */
  weeks: (Standing & { weeksAgo: number })[];
  ninetyDays: { z: RoundedZ; direction: 'up' | 'down' | 'steady' } | null;
}

export interface LabOutcome {
  daysAgo: number | null;
  flag: LabFlag | null;
  /** How far outside its range. */
  distance: 'slightly' | 'moderately' | 'far' | null;
  /** Since the result before it. */
  direction: 'up' | 'down' | 'same' | null;
}

export interface LabSummary {
  kind: 'lab';
  /** A name outside the catalogue could be anything that was printed, so it has to be previewed. */
  name: CatalogueName | ConfirmedText;
  /** Newest first. */
  outcomes: LabOutcome[];
}

interface TagSummary {
  kind: 'tag';
  tag: Tag;
  /** The days whose notes have it. */
  daysAgo: number[];
}

export type Summary = SignalSummary | LabSummary | TagSummary;
