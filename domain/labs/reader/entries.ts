import { bandsIn, dateIn, markIn, nameIn, unitIn, valueFieldsIn, withUnit } from './entryParts';
import { placeByContent } from './placeByContent';
import { placeUnderHeadings } from './placeUnderHeadings';
import type { Column, Entry, PlacedField, Role, Strip, Table } from './types';

const WITH_OTHER_NUMBERS: Role[] = ['previous', 'low', 'high', 'code', 'other'];

function toEntry({ line }: Strip, placed: PlacedField[], columns: Column[]): Entry {
  const fields = placed.filter(({ role }) => role !== 'previous' && role !== 'target');
  const name = nameIn(fields);
  const values = valueFieldsIn(fields);
  const others = fields.filter((field) => !values.includes(field));
  const rest = others.filter(
    ({ left, right }) => !name || left >= name.right || right <= name.left,
  );
  const bands = bandsIn(values.length > 0 ? rest : others);
  const textUnder = (role: Role): string | undefined =>
    rest.find((field) => field.role === role)?.text;
  return {
    line,
    isHeaded: columns.length > 0,
    columnDates: columns.flatMap(({ role, date }) => (role === 'value' && date ? date : [])),
    name: name?.text === bands[0]?.label ? null : name,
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

function readStrip(strip: Strip, columns: Column[]): Entry {
  if (columns.length > 0) {
    const placed = placeUnderHeadings(strip, columns);
    const entry = toEntry(strip, placed, columns);
    // Headings stay in force until the next ones, so they may not fit a later table that has none.
    const hasStrayNumber = placed.some(
      ({ kind, role }) => kind === 'number' && !WITH_OTHER_NUMBERS.includes(role),
    );
    if (entry.values.length > 0 || !hasStrayNumber) return entry;
  }
  return toEntry(strip, placeByContent(strip.fields), []);
}

/** Reads each line of a table. Where no line names its test, the table's title does. */
export function toEntries({ strips, columns, title }: Table): Entry[] {
  const entries = strips.map((strip) => readStrip(strip, columns));
  const isTitled = title && entries.find(({ values }) => values.length > 0)?.name === null;
  if (!isTitled) return entries;
  return entries.map((entry) =>
    entry.values.length > 0 ? { ...entry, name: entry.name ?? title } : entry,
  );
}
