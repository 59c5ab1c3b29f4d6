import type { IsoDate } from '@/domain/calendar';
import { NO_BOUNDS } from '../range';
import type { Doubt, LabCandidate, LabResult } from '../types';
import { FIELDS, isAboutDate, needsAnswer } from './doubts';
import { retype, type Typing } from './retype';

export interface Edits extends Typing {
  date?: IsoDate;
  /** Which of the candidate's `readingChoices` is meant. */
  readingChoice?: number;
  /** The user has looked at the doubts, and keeps the result as it stands. */
  accepted?: boolean;
}

/** One result on its way to being saved: read from a file, typed in, or stored and being edited. */
export interface Draft {
  original: LabCandidate;
  edits: Edits;
  /** The original after the edits, with the doubts that remain. Null without a name or a value. */
  candidate: LabCandidate | null;
}

export interface ReviewedResult extends Omit<LabResult, 'id' | 'sourceDocId'> {
  /** Why it is not confirmed. */
  review: Pick<LabCandidate, 'doubts' | 'sourceLine' | 'page'> | null;
}

const BLANK: LabCandidate = {
  name: '',
  biomarkerId: null,
  specimen: 'blood',
  value: null,
  decimals: 0,
  comparator: null,
  textValue: null,
  unit: '',
  rangeText: null,
  ...NO_BOUNDS,
  collectedOn: null,
  dateChoices: [],
  readingChoices: [],
  doubts: [],
  sourceLine: '',
  page: null,
};

function applyEdits(original: LabCandidate, edits: Edits): LabCandidate | null {
  const candidate = retype(original, edits);
  if (!candidate) return null;
  const chosenReading = candidate.readingChoices[edits.readingChoice ?? -1];
  const remains = (doubt: Doubt): boolean => {
    if (isAboutDate(doubt)) return !edits.date;
    return doubt === 'ambiguousNumber' ? !chosenReading : !edits.accepted;
  };
  return {
    ...candidate,
    ...chosenReading,
    collectedOn: dateOf({ original, edits }),
    doubts: candidate.doubts.filter(remains),
  };
}

export function startDraft(known: Partial<LabCandidate> = {}): Draft {
  const original = { ...BLANK, ...known };
  return { original, edits: {}, candidate: retype(original, {}) };
}

/** Typing withdraws what the user agreed to before, which was about other text. */
export function revise<Revised extends Draft>(draft: Revised, changes: Edits): Revised {
  const edits = { ...draft.edits };
  if (FIELDS.some((field) => field in changes)) delete edits.accepted;
  if ('value' in changes || 'range' in changes) delete edits.readingChoice;
  Object.assign(edits, changes);
  return { ...draft, edits, candidate: applyEdits(draft.original, edits) };
}

export function dateOf({ original, edits }: Omit<Draft, 'candidate'>): IsoDate | null {
  return edits.date ?? original.collectedOn;
}

/** The date is asked about once for a whole document, so its doubts are not among these. */
export function ownDoubts({ candidate }: Draft): Doubt[] {
  return candidate?.doubts.filter((doubt) => !isAboutDate(doubt)) ?? [];
}

/** Null while something is missing or unanswered. Any other doubt leaves the result unconfirmed. */
export function finishDraft({ candidate }: Draft): ReviewedResult | null {
  if (!candidate) return null;
  const { collectedOn, dateChoices, readingChoices, doubts, sourceLine, page, ...read } = candidate;
  if (!collectedOn || doubts.some(needsAnswer)) return null;
  const confirmed = doubts.length === 0;
  return {
    ...read,
    collectedOn,
    confirmed,
    review: confirmed ? null : { doubts, sourceLine, page },
  };
}
