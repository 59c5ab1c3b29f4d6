import { spacing } from '@/domain/documents/spans';
import { widenToContents } from './columnContents';
import { bandsIn, dateIn, markIn, unitIn, valueFieldsIn, withUnit } from './entryParts';
import { hasMeasure } from './fields';
import { isFigure } from './kinds';
import { nameOnLine } from './nameOnLine';
import { placeByContent } from './placeByContent';
import { placeUnderHeadings } from './placeUnderHeadings';
import type { Column, Entry, PlacedField, Role, Strip, Table } from './types';

const WITH_OTHER_NUMBERS: Role[] = ['previous', 'low', 'high', 'code', 'other'];

function toEntry({ line }: Strip, placed: PlacedField[], columns: Column[]): Entry {
  const fields = placed.filter(({ role }) => role !== 'previous' && role !== 'target');
  const { name, code } = nameOnLine(fields, columns);
  const values = valueFieldsIn(fields);
  const others = fields.filter((field) => !values.includes(field) && field !== code);
  const rest = others.filter(
    ({ left, right }) => !name || left >= name.right || right <= name.left,
  );
  const bands = values.length > 0 ? bandsIn(rest, true) : bandsIn(others, false);
  const textUnder = (role: Role): string | undefined =>
    rest.find((field) => field.role === role)?.text;
  return {
    line,
    isHeaded: columns.length > 0,
    columnDates: columns.flatMap(({ role, date }) => (role === 'value' && date ? date : [])),
    name: name?.text === bands[0]?.label ? null : name,
    code,
    values: values.map((field) => withUnit(field, fields)),
    bands,
    rangeCount: fields.filter(({ kind }) => kind === 'range').length,
    unit: unitIn(rest),
    low: textUnder('low'),
    high: textUnder('high'),
    specimen: textUnder('specimen'),
    flag: markIn(rest),
    date: dateIn(fields),
  };
}

/** A white cell's line may give a percentage and a count under the headings for one value. */
function hasShareAndCount(fields: PlacedField[]): boolean {
  const numbers = fields.filter(
    ({ kind, role, date }) => kind === 'number' && role !== 'other' && !date,
  );
  if (numbers.length < 2) return false;
  const units = numbers.map((field) => withUnit(field, fields).unit);
  return units.includes('%') && units.some((unit) => unit.includes('/'));
}

/** In "CYFRA 21-1" and a wrapped "Vitamin D, 25-", figures that stay in the names' column are no result. */
function withWholeName({ line, fields }: Strip, columns: Column[]): Strip {
  const cell = fields.find(({ kind, partOf }) => kind === 'text' && partOf)?.partOf;
  const next = columns[columns.findIndex(({ role }) => role === 'name') + 1];
  if (!cell || !next || cell.right > next.left || cell.text.includes(':')) return { line, fields };

  const parts = fields.filter(({ partOf }) => partOf === cell);
  const others = fields.filter(({ partOf }) => partOf !== cell);
  const figure = others.find((field) => field.left > cell.left && isFigure(field));
  const holdsValue = next.role === 'value' && figure?.kind === 'range';
  if (holdsValue || hasMeasure(parts)) return { line, fields };
  return { line, fields: [cell, ...others].sort((a, b) => a.left - b.left) };
}

function readStrip(strip: Strip, columns: Column[]): Entry {
  if (columns.length > 0) {
    const placed = placeUnderHeadings(withWholeName(strip, columns), columns);
    const current = placed.filter(({ role }) => role !== 'previous');
    if (hasShareAndCount(current)) return toEntry(strip, placeByContent(current), []);
    const entry = toEntry(strip, placed, columns);
    // Headings stay in force until the next ones, so they may not fit a later table that has none.
    const hasStrayNumber = placed.some(
      ({ kind, role }) => kind === 'number' && !WITH_OTHER_NUMBERS.includes(role),
    );
    if (entry.values.length > 0 || !hasStrayNumber) return entry;
  }
  return toEntry(strip, placeByContent(strip.fields), []);
}

const reachInto = (a?: Entry, b?: Entry): boolean =>
  a !== undefined && b !== undefined && spacing(a.line, b.line) < 1;

/** A name that is centred beside a value and its wrapped unit lies half a line below the value. */
function withNameRaised(entry: Entry, index: number, entries: Entry[]): Entry {
  const takesFromBelow = (at: number): boolean => {
    const [above, own, below] = [entries[at - 1], entries[at], entries[at + 1]];
    if (!own || own.name || own.values.length === 0 || below?.values.length !== 0) return false;
    return reachInto(own, below) && !(above?.name && reachInto(above, own));
  };
  if (takesFromBelow(index)) return { ...entry, name: entries[index + 1]?.name ?? null };
  return takesFromBelow(index - 1) ? { ...entry, name: null } : entry;
}

/** Reads each line of a table. Where no line names its test, the table's title does. */
export function toEntries({ strips, columns, title }: Table): Entry[] {
  const widened = widenToContents(columns, strips);
  const entries = strips.map((strip) => readStrip(strip, widened)).map(withNameRaised);
  const isTitled = title && entries.find(({ values }) => values.length > 0)?.name === null;
  if (!isTitled) return entries;
  return entries.map((entry) =>
    entry.values.length > 0 ? { ...entry, name: entry.name ?? title } : entry,
  );
}
