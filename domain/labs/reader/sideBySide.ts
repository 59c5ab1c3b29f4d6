import { couldBeValue, isFigure } from './kinds';
import type { Column, Field, Strip, Table } from './types';
import { isKnown } from './words';

type StartsRight = (field: Field, strip: Strip) => boolean;

const isKnownField = ({ kind, text }: Field): boolean => kind === 'text' && isKnown(text);

function cut(table: Table, columnCount: number, startsRight: StartsRight): Table[] {
  const left: Table = { columns: table.columns.slice(0, columnCount), strips: [] };
  const right: Table = { columns: table.columns.slice(columnCount), strips: [] };
  for (const strip of table.strips) {
    const { line, fields } = strip;
    const found = fields.findIndex((field) => startsRight(field, strip));
    const start = found === -1 ? fields.length : found;
    if (start > 0) left.strips.push({ line, fields: fields.slice(0, start) });
    if (start < fields.length) right.strips.push({ line, fields: fields.slice(start) });
  }
  return [left, ...splitSideBySide(right)];
}

/** The second table starts where the headings start over. */
function cutByHeadings(table: Table): Table[] {
  const { columns } = table;
  const isWhole = (part: Column[]): boolean =>
    ['name', 'value'].every((role) => part.some((column) => column.role === role));
  const opening = columns.slice(0, columns.findIndex(({ role }) => role === 'name') + 1);
  const start = columns.findIndex(
    (_, index) =>
      opening.every(({ role }, offset) => role === columns[index + offset]?.role) &&
      isWhole(columns.slice(0, index)) &&
      isWhole(columns.slice(index)),
  );
  const [last, first] = [columns[start - 1], columns[start]];
  if (!last || !first) return [table];
  // A short name can lie well to the left of its centred heading.
  return cut(table, start, (field) =>
    field.kind === 'text'
      ? field.left > last.right
      : field.left + field.right > last.right + first.left,
  );
}

/** A second test on the line: after the first one's value, or beside it as the title of a card. */
function secondName({ fields }: Strip): Field | undefined {
  const first = fields.findIndex(isKnownField);
  if (first === -1) return undefined;
  const rest = fields.slice(first + 1);
  if (!rest.some(isFigure))
    return fields.every(({ kind }) => kind !== 'unit') ? rest.find(isKnownField) : undefined;
  return rest
    .slice(rest.findIndex(couldBeValue), rest.findLastIndex(couldBeValue))
    .find(isKnownField);
}

function cutByNames(table: Table): Table[] {
  const edges = table.strips.flatMap((strip) => secondName(strip)?.left ?? []);
  if (edges.length === 0) return [table];
  const edge = Math.min(...edges);
  return cut(table, 0, (field, { line, fields }) => {
    if (field.left < edge - line.height) return false;
    // A full-width row keeps its figures, wherever they lie.
    return (
      field.kind === 'text' ||
      !fields.some((other) => other.left < field.left && isKnownField(other))
    );
  });
}

/** Parts tables that share their lines. */
export function splitSideBySide(table: Table): Table[] {
  return table.columns.length > 0 ? cutByHeadings(table) : cutByNames(table);
}
