import { joinCells } from '@/domain/documents/cells';
import { gapBetween, overlaps, spacing } from '@/domain/documents/spans';
import type { Cell } from '@/domain/documents/types';
import { splitName } from '../cells';
import { stack } from './headings';
import { couldBeRange, couldBeValue, isFigure, unitInside } from './kinds';
import type { Field, NamedRow, Strip } from './types';
import { isKnown, isRangeLabel } from './words';

/** A test's name may wrap, and have its unit and its range on further lines. */
const MAX_HEADING_LINES = 6;
/** In text heights. */
const MAX_SPACING = 3;

interface Test extends Cell {
  unit: string;
  range?: Field;
}

function isDayLine({ fields }: Strip): boolean {
  const start = fields.findIndex(({ kind }) => kind === 'date');
  if (start !== 0 && start !== 1) return false;
  const rest = fields.slice(start + 1);
  return rest.filter(couldBeValue).length > 1 && !fields.some(isTestName);
}

const isTestName = ({ kind, text }: Field): boolean =>
  kind === 'text' && isKnown(splitName(text).name);

const isRangeLine = ({ fields: [label, ...rest] }: Strip): boolean =>
  label !== undefined && isRangeLabel(label.text) && rest.some(couldBeRange);

/** The lines above the first day's, from the first that names a test. */
function headingOver(first: Strip, before: Strip[]): Strip[] {
  const apart = before.findLastIndex(
    (strip, index) =>
      isDayLine(strip) || spacing(strip.line, (before[index + 1] ?? first).line) > MAX_SPACING,
  );
  const close = before.slice(apart + 1);
  const named = close.find(({ fields }) => fields.length > 1 && fields.some(isTestName));
  if (!named) return [];
  return close.filter(({ line }) => line.y >= named.line.y || spacing(line, named.line) < 1);
}

function toTests(heading: Strip[], footer: Strip[]): Test[] {
  const fields = [...heading, ...footer].flatMap((strip) => strip.fields);
  const names = heading
    .map((strip) => strip.fields.filter((field) => !isFigure(field) && field.kind !== 'unit'))
    .reduce<Cell[]>(stack, []);
  return names.map((name) => {
    const inColumn = fields.filter((field) => overlaps(field, name));
    const unit = inColumn.find(({ kind }) => kind === 'unit')?.text ?? '';
    return { ...joinCells([name]), unit, range: inColumn.find(couldBeRange) };
  });
}

function toRows({ line, fields }: Strip, tests: Test[]): NamedRow[] {
  const start = fields.findIndex(({ kind }) => kind === 'date');
  const date = { text: fields[start]?.text ?? '', role: 'collected' } as const;
  return fields.flatMap((field, index) => {
    const [test] = [...tests].sort((a, b) => gapBetween(a, field) - gapBetween(b, field));
    if (index < start || !test || !couldBeValue(field)) return [];
    const next = fields[index + 1];
    const main = {
      line,
      date,
      isHeaded: true,
      columnDates: [],
      name: test,
      values: [{ ...field, role: 'value' as const, unit: unitInside(field.text) }],
      bands: test.range ? [{ ...test.range, label: '' }] : [],
      rangeCount: 0,
      unit: next?.kind === 'unit' ? next.text : test.unit,
      flag: next?.kind === 'mark' ? next.text : undefined,
    };
    return { name: test.text, main, above: [], below: [] };
  });
}

/** Reads the lines of a table that is turned on its side, with a row a day and a column a test. */
export function readRowPerDay(strips: Strip[]): NamedRow[] {
  let tests: Test[] = [];
  return strips.flatMap((strip, index) => {
    if (!isDayLine(strip)) return [];
    const heading = headingOver(strip, strips.slice(Math.max(0, index - MAX_HEADING_LINES), index));
    if (heading.length > 0) {
      const after = strips.slice(index).find((other) => !isDayLine(other));
      tests = toTests(heading, after && isRangeLine(after) ? [after] : []);
    }
    return toRows(strip, tests);
  });
}
