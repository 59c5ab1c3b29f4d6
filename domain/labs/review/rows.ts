import type { IsoDate } from '@/domain/calendar';
import type { LabCandidate } from '../types';
import { FIELDS, isAboutDate, isAboutUnit } from './doubts';
import {
  dateOf,
  finishDraft,
  ownDoubts,
  revise,
  startDraft,
  type Draft,
  type Edits,
  type ReviewedResult,
} from './draft';

/** Every function here hands back the very rows that it didn't change, so they aren't redrawn. */
export interface ReviewRow extends Draft {
  key: number;
  included: boolean;
  /** It needed a look when it was read. This never changes, so a row stays put as it is fixed. */
  doubtful: boolean;
  /** The user has unfolded its fields. */
  open: boolean;
}

/** What keeps an import from being saved. */
type Obstacle = 'date' | 'number' | 'incomplete';

interface Tally {
  toSave: number;
  withDoubts: number;
  obstacle: Obstacle | null;
}

function doubtFutureDate(candidate: LabCandidate, today: IsoDate): LabCandidate {
  if (candidate.collectedOn === null || candidate.collectedOn <= today) return candidate;
  return { ...candidate, doubts: [...candidate.doubts, 'guessedDate'] };
}

function urgencyOf({ doubtful, original }: ReviewRow): number {
  return original.doubts.includes('ambiguousNumber') ? 2 : Number(doubtful);
}

/** Rows with a question come first, then the other doubtful ones, each in the document's order. */
export function startReview(candidates: readonly LabCandidate[], today: IsoDate): ReviewRow[] {
  const rows = candidates.map((candidate, key) => {
    const draft = startDraft(doubtFutureDate(candidate, today));
    const doubtful = ownDoubts(draft).length > 0;
    return { ...draft, key, included: true, doubtful, open: false };
  });
  return rows.sort((a, b) => urgencyOf(b) - urgencyOf(a));
}

export function reviseRows(
  rows: ReviewRow[],
  changesTo: (row: ReviewRow) => Edits | null,
): ReviewRow[] {
  return rows.map((row) => {
    const changes = changesTo(row);
    return changes ? revise(row, changes) : row;
  });
}

const hasPrintedNumbers = ({ edits }: ReviewRow): boolean =>
  edits.value === undefined && edits.range === undefined;

/** A document has one number style, so an answer about one printed number settles them all. */
export function reviseRow(rows: ReviewRow[], edited: ReviewRow, changes: Edits): ReviewRow[] {
  const settlesStyle = changes.readingChoice !== undefined && hasPrintedNumbers(edited);
  const isSettled = (row: ReviewRow): boolean =>
    settlesStyle && hasPrintedNumbers(row) && row.original.readingChoices.length > 0;
  return reviseRows(rows, (row) => (row.key === edited.key || isSettled(row) ? changes : null));
}

export function toggle(rows: ReviewRow[], key: number, what: 'included' | 'open'): ReviewRow[] {
  return rows.map((row) => (row.key === key ? { ...row, [what]: !row[what] } : row));
}

/** The distinct dates of the rows, oldest first. */
export function datesOf(rows: ReviewRow[]): IsoDate[] {
  return [...new Set(rows.map(dateOf))].filter((date) => date !== null).sort();
}

/** The new row takes the document's date, where it has just one. */
export function addRow(rows: ReviewRow[]): ReviewRow[] {
  const [date = null, anotherDate] = datesOf(rows);
  const draft = startDraft({ collectedOn: anotherDate ? null : date });
  return [...rows, { ...draft, key: rows.length, included: true, doubtful: false, open: true }];
}

function hasSameUnitDoubt(row: ReviewRow, { original }: ReviewRow): boolean {
  if (row.original.name !== original.name || row.original.unit !== original.unit) return false;
  const doubts = ownDoubts(row);
  return row.included && doubts.length > 0 && doubts.every(isAboutUnit);
}

/** A spreadsheet's column with no unit raises the same doubt in each of its rows. */
export function countAlike(rows: ReviewRow[], fixed: ReviewRow): number {
  const isFixed = fixed.candidate !== null && ownDoubts(fixed).length === 0;
  if (!isFixed || !fixed.original.doubts.some(isAboutUnit)) return 0;
  return rows.filter((row) => hasSameUnitDoubt(row, fixed)).length;
}

export function fixAlike(rows: ReviewRow[], fixed: ReviewRow): ReviewRow[] {
  const { name, specimen, accepted } = fixed.edits;
  const fix = { name, specimen, accepted, unit: fixed.candidate?.unit };
  return reviseRows(rows, (row) => (hasSameUnitDoubt(row, fixed) ? fix : null));
}

/** A row that was added and left empty counts for nothing. */
const isToSave = ({ included, original, edits }: ReviewRow): boolean =>
  included && (original.name !== '' || FIELDS.some((field) => edits[field]));

function obstacleIn({ candidate }: ReviewRow): Obstacle | null {
  if (!candidate) return 'incomplete';
  if (!candidate.collectedOn || candidate.doubts.some(isAboutDate)) return 'date';
  return candidate.doubts.includes('ambiguousNumber') ? 'number' : null;
}

export function tally(rows: ReviewRow[]): Tally {
  const toSave = rows.filter(isToSave);
  const blocked = toSave.find(obstacleIn);
  return {
    toSave: toSave.length,
    withDoubts: toSave.filter((row) => ownDoubts(row).length > 0).length,
    obstacle: blocked ? obstacleIn(blocked) : null,
  };
}

/** Null while any row has an obstacle, since an import is saved whole or not at all. */
export function finishReview(rows: ReviewRow[]): ReviewedResult[] | null {
  const results = rows.filter(isToSave).map(finishDraft);
  return results.every((result) => result !== null) ? results : null;
}
