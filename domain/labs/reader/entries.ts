import { joinCells } from '@/domain/documents/cells';
import type { Cell } from '@/domain/documents/types';
import { isUnit, looksLikeUnit } from '../units/recognise';
import { isTextResult, splitValue } from '../value';
import { couldBeRange, couldBeValue, DIGIT, isFigure } from './kinds';
import { placeByContent } from './placeByContent';
import { placeUnderHeadings } from './placeUnderHeadings';
import type { Band, Column, Entry, PlacedField, Strip, Value } from './types';
import { hasLetter, headingRole, isBandLabel, isKnown } from './words';

const textOf = (fields: Cell[]): string => fields.map(({ text }) => text).join(' ');

/** A name may share its line with an abbreviation, a code or a group. The catalogue picks among them. */
function nameIn(fields: PlacedField[]): Cell | null {
  const firstValue = fields.find((field) => field.role === 'value' && isFigure(field));
  const leading = fields.filter(({ left }) => left < (firstValue?.left ?? Infinity));
  const words = leading.filter(({ role, kind, text }) =>
    kind === 'text'
      ? /name|code|unknown/.test(role) && hasLetter(text)
      : /name|code/.test(role) && isKnown(text),
  );
  // The end of a wrapped name may be only its unit.
  if (fields.length === 1 && fields[0]?.role === 'name') return fields[0];
  if (words.length < 2) return words[0] ?? null;
  const inColumn = words.filter(({ role }) => role === 'name');
  const likeliest = joinCells(inColumn.length > 0 ? inColumn : words);
  return [likeliest, joinCells(words), ...words].find(({ text }) => isKnown(text)) ?? likeliest;
}

function unitIn(fields: PlacedField[]): string {
  const inColumn = fields.filter(({ role, kind }) => role === 'unit' && kind !== 'mark');
  const byForm = fields.find(({ kind }) => kind === 'unit');
  const whole = textOf(inColumn);
  return isUnit(whole) || !byForm ? whole : byForm.text;
}

/** With no figure under "Result", whatever stands there is the value: "2-4", "Normal", "O Rh+". */
function valueFields(fields: PlacedField[]): PlacedField[] {
  const inColumn = fields.filter(({ role }) => role === 'value');
  const figures = inColumn.filter(couldBeValue);
  if (figures.length > 0) return figures;
  const [first] = fields;
  return inColumn
    .filter(
      (field) => field !== first && (/text|range/.test(field.kind) || isTextResult(field.text)),
    )
    .slice(0, 1);
}

function toValue(field: PlacedField, fields: PlacedField[]): Value {
  const next = fields.find(({ left, kind }) => left > field.left && kind !== 'mark');
  const isBeside = next?.kind === 'unit' || (next?.kind === 'text' && looksLikeUnit(next.text));
  const own = hasUnitInside(field) ? splitValue(field.text.replace(/^\((.*)\)$/, '$1'))?.unit : '';
  return { ...field, unit: own || (isBeside ? next.text : '') };
}

const hasUnitInside = ({ text }: Cell): boolean => /[^\d.,]/.test(text);

function isBand(field: PlacedField): boolean {
  if (field.role === 'range')
    return couldBeRange(field) || (field.kind !== 'unit' && DIGIT.test(field.text));
  if (field.role === 'unknown') return couldBeRange(field);
  return field.kind === 'range' && (/value|unit|flag/.test(field.role) || hasLetter(field.text));
}

function bandsIn(fields: PlacedField[]): Band[] {
  const all = fields.filter(isBand);
  const inColumn = all.filter(({ role }) => role === 'range');
  return (inColumn.length > 0 ? inColumn : all).map((field) => {
    const before = fields[fields.indexOf(field) - 1];
    const isLabel = before && !isFigure(before) && isRangeLabel(before.text);
    return { ...field, label: isLabel ? before.text : '' };
  });
}

const isRangeLabel = (text: string): boolean => isBandLabel(text) || headingRole(text) === 'range';

function readPlaced({ line }: Strip, placed: PlacedField[], columns: Column[]): Entry {
  const current = placed.filter(({ role }) => role !== 'previous' && role !== 'target');
  const name = nameIn(current);
  const figures = valueFields(current);
  const others = current.filter((field) => !figures.includes(field));
  const rest = others.filter(
    ({ left, right }) => !name || left >= name.right || right <= name.left,
  );
  const bands = bandsIn(others);
  const textIn = (role: string): string | undefined =>
    rest.find((field) => field.role === role)?.text;
  return {
    line,
    isHeaded: columns.length > 0,
    columnDates: columns.flatMap(({ role, date }) => (role === 'value' && date) || []),
    name: name?.text === bands[0]?.label ? null : name,
    values: figures.map((field) => toValue(field, current)),
    bands,
    rangeCount: current.filter(({ kind }) => kind === 'range').length,
    unit: unitIn(rest),
    low: textIn('low'),
    high: textIn('high'),
    specimen: textIn('specimen'),
    flag: rest.find(({ kind, role }) => kind === 'mark' && !/name|code|other|specimen/.test(role))
      ?.text,
    date: rest.find(({ kind, role }) => role === 'date' || (kind === 'date' && figures.length < 2))
      ?.text,
  };
}

/** Headings stay in force until the next ones, so they may not fit a later table that has none. */
function ignoresHeadings(entry: Entry, placed: PlacedField[]): boolean {
  if (entry.values.some(couldBeValue)) return false;
  return placed.some(
    ({ kind, role }) => kind === 'number' && !/previous|low|high|other|code/.test(role),
  );
}

/** Says what each field of a line is for. */
export function toEntry(strip: Strip, columns: Column[]): Entry {
  if (columns.length > 0) {
    const placed = placeUnderHeadings(strip, columns);
    const entry = readPlaced(strip, placed, columns);
    if (entry.values.length > 0 || !ignoresHeadings(entry, placed)) return entry;
  }
  return readPlaced(strip, placeByContent(strip.fields), []);
}
