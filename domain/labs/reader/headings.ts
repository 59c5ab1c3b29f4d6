import { overlaps, spacing } from '@/domain/documents/spans';
import type { Cell } from '@/domain/documents/types';
import { dateRole } from '../dates';
import { AFTER_VALUE } from './columns';
import type { Field, Role, Strip } from './types';
import { headingRole, isKnown } from './words';

interface Heading {
  cells: Cell[];
  lineCount: number;
}

const MAX_LINES = 4;
/** In text heights. */
const MAX_SPACING = 2.2;

/** A heading names at least two of these. */
const MAIN_ROLES: Role[] = ['name', 'value', 'unit', 'range', 'high', 'target', 'previous'];

function roleOf({ kind, text }: Field): Role {
  if (kind === 'date') return 'value';
  const role = headingRole(text);
  return role !== 'unknown' && isKnown(text) ? 'unknown' : role;
}

/** In "Collected | 04/01/2026" the date is the answer to a label, and heads no column. */
function isAnswer(field: Field, before?: Field): boolean {
  if (field.kind !== 'date' || before?.kind !== 'text') return false;
  return headingRole(before.text) === 'date' || dateRole(before.text) !== null;
}

const hasFigures = ({ fields }: Strip): boolean =>
  fields.some(({ kind }) => kind === 'number' || kind === 'limit' || kind === 'range');

/** "Date | 17/10/25 | 21/04/26" heads a column for each day. */
function listsDays({ fields: [label, ...rest] }: Strip): boolean {
  if (rest[0]?.kind !== 'date' || rest[1]?.kind !== 'date' || !label) return false;
  return (
    dateRole(label.text) === 'collected' ||
    (headingRole(label.text) === 'date' && !dateRole(label.text))
  );
}

function couldBeHeading(strip: Strip): boolean {
  const { fields, line } = strip;
  if (hasFigures(strip) || line.cells.some(({ text }) => text.startsWith(':'))) return false;
  const understood = fields.filter((field) => roleOf(field) !== 'unknown');
  if (understood.length * 2 < fields.length) return false;
  return !fields.some((field, index) => isAnswer(field, fields[index - 1]));
}

const hasLabel = ({ line }: Strip): boolean => line.cells.some(({ text }) => /\D:/.test(text));

/** "Sample type: Serum" and "Liver tests" under a heading are the table's first lines. */
function continuesHeading(above: Strip, strip: Strip): boolean {
  if (spacing(above.line, strip.line) > MAX_SPACING || hasLabel(strip)) return false;
  const [only, second] = strip.fields;
  if (!only || second || above.fields.length === 1) return true;
  return (
    only.kind === 'date' ||
    above.fields.findIndex((field) => overlaps(field, only)) > 0 ||
    spacing(above.line, strip.line) < 1
  );
}

function headingLines(strips: Strip[], start: number): Strip[] {
  const lines: Strip[] = [];
  for (const strip of strips.slice(start, start + MAX_LINES)) {
    const above = lines.at(-1);
    // Lines that reach into each other are one row of cells, whatever their words.
    const isWrapped = above && spacing(above.line, strip.line) < 1 && !hasFigures(strip);
    if (!isWrapped && !couldBeHeading(strip)) break;
    if (above && !continuesHeading(above, strip)) break;
    lines.push(strip);
  }
  return lines;
}

/** "Test results" above a heading is no part of it. A wrapped "Previous" or "Reference" is. */
function startsWithTitle([first, second]: Strip[]): boolean {
  if (!first || !second || spacing(first.line, second.line) < 1) return false;
  if (first.fields.length > 1) return hasLabel(first);
  return !first.fields.some((field) => AFTER_VALUE.includes(roleOf(field)));
}

/** Puts the words of an upper line before those that stand under them. */
export function stack(upper: Cell[], lower: Cell[]): Cell[] {
  const stacked = lower.map((cell) => {
    const above = upper.filter((other) => overlaps(cell, other));
    return { ...cell, text: [...above, cell].map(({ text }) => text).join(' ') };
  });
  const alone = upper.filter((cell) => !lower.some((other) => overlaps(cell, other)));
  return [...alone, ...stacked].sort((a, b) => a.left - b.left);
}

/** The column headings that start at a line, if any do. */
export function headingAt(strips: Strip[], start: number): Heading | null {
  const first = strips[start];
  if (first && listsDays(first)) return { cells: first.fields.slice(1), lineCount: 1 };

  const lines = headingLines(strips, start);
  const isAcross = lines.some(({ fields, line }, index) => {
    const next = lines[index + 1];
    return fields.length > 1 || (next !== undefined && spacing(line, next.line) < 1);
  });
  if (!isAcross || startsWithTitle(lines)) return null;
  // "Normal" alone is more often a finding than a heading.
  const roles = lines.flatMap(({ fields }) =>
    fields.filter(({ kind }) => kind !== 'mark').map(roleOf),
  );
  if (MAIN_ROLES.filter((role) => roles.includes(role)).length < 2) return null;
  const cells = lines.reduce<Cell[]>((upper, { fields }) => stack(upper, fields), []);
  return { cells, lineCount: lines.length };
}
