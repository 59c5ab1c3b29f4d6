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

function couldBeHeading({ fields }: Strip): boolean {
  if (fields.some(({ kind }) => kind === 'number' || kind === 'limit' || kind === 'range')) {
    return false;
  }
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
    above.fields.slice(1).some((field) => overlaps(field, only)) ||
    spacing(above.line, strip.line) < 1
  );
}

function headingLines(strips: Strip[], start: number): Strip[] {
  const lines: Strip[] = [];
  for (const strip of strips.slice(start, start + MAX_LINES)) {
    const above = lines.at(-1);
    if (!couldBeHeading(strip) || (above && !continuesHeading(above, strip))) break;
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
function stack(upper: Cell[], lower: Cell[]): Cell[] {
  const stacked = lower.map((cell) => {
    const above = upper.filter((other) => overlaps(cell, other));
    return { ...cell, text: [...above, cell].map(({ text }) => text).join(' ') };
  });
  const alone = upper.filter((cell) => !lower.some((other) => overlaps(cell, other)));
  return [...alone, ...stacked].sort((a, b) => a.left - b.left);
}

/** The column headings that start at a line, if any do. */
export function headingAt(strips: Strip[], start: number): Heading | null {
  const lines = headingLines(strips, start);
  if (lines.every(({ fields }) => fields.length < 2) || startsWithTitle(lines)) return null;
  // "Normal" alone is more often a finding than a heading.
  const roles = lines.flatMap(({ fields }) =>
    fields.filter(({ kind }) => kind !== 'mark').map(roleOf),
  );
  if (MAIN_ROLES.filter((role) => roles.includes(role)).length < 2) return null;
  const cells = lines.reduce<Cell[]>((upper, { fields }) => stack(upper, fields), []);
  return { cells, lineCount: lines.length };
}
