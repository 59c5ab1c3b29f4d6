import { joinCells } from '@/domain/documents/cells';
import type { Cell, Line } from '@/domain/documents/types';
import { memoise } from '../memoise';
import { couldBeRange, couldBeValue, kindOf, PLAIN_NUMBER } from './kinds';
import { splitCell, type Piece } from './splitCell';
import type { Field } from './types';
import { isKnown } from './words';

/** Table rules drawn as text, and dotted leaders. Three dots between digits are a range. */
const SEPARATOR = /[|│¦]|(?:\. ?){4,}|(?<!\d ?|\.)(?:\.{2,3}|…+)|…{2,}|[_·]{3,}|[-=]{4,}/;
const LOOSE_PUNCTUATION = /^(?:[\s:•·►]|- (?=\D)|\d\d?(?:、|[.)] )(?=\D{2}))+|[\s:]+$/g;
/** A second unit's range that wraps onto the next line: "3.5 à 8.0 mmol/L (0.21 à". */
const UNFINISHED_ASIDE = /(?<=^[\d.,]+ .*) \(\d[^)]*$/;

const LOOSE_END = /(?:^|\s|\d)(?:[-–~à]|[<>≤≥]=?|to|bis|hasta|a)$/;
const LOOSE_START = /^(?:[-–~à]|to|bis|a)(?: |$)/;

/** Gives each piece the share of the cell's width that its characters take. */
function spread(cell: Cell, pieces: Piece[]): Field[] {
  const letterWidth = (cell.right - cell.left) / cell.text.length;
  let end = 0;
  return pieces.map(({ text, kind }, index) => {
    const start = cell.text.indexOf(text, end);
    const runsOn = index > 0 && cell.text.slice(end, start).trim() === '';
    end = start + text.length;
    const [left, right] = [cell.left + start * letterWidth, cell.left + end * letterWidth];
    return { text, kind, runsOn, left, right, confidence: cell.confidence };
  });
}

const partsOf = memoise((text) =>
  text
    .split(SEPARATOR)
    .map((part) => part.replace(LOOSE_PUNCTUATION, '').replace(UNFINISHED_ASIDE, ''))
    .filter((part) => part !== ''),
);

function splitAtSeparators(cell: Cell): Field[] {
  const parts = PLAIN_NUMBER.test(cell.text) ? [cell.text] : partsOf(cell.text);
  if (parts[0] === cell.text) return [{ kind: kindOf(cell.text), runsOn: false, ...cell }];
  return spread(
    cell,
    parts.map((text) => ({ text, kind: kindOf(text) })),
  );
}

/** A column of ranges is often aligned on its dashes, which leaves "13.5", "-" and "17.5" apart. */
function joinedBand(parts: Field[], line: Field[]): Field | null {
  const isLoose = (field: Field, next?: Field): boolean =>
    !next || LOOSE_END.test(field.text) || LOOSE_START.test(next.text);
  if (!parts.every((field, index) => isLoose(field, parts[index + 1]))) return null;
  const joined = joinCells(parts);
  const kind = kindOf(joined.text);
  // Without a value elsewhere, "11,2  -  12,0" is a low value, its mark and the earlier result.
  const leavesValue = line.some(
    (field) => /number|limit/.test(field.kind) && !parts.includes(field),
  );
  const hasRange = line.some((field) => field.kind === 'range');
  const isBand =
    (kind === 'limit' && parts[0]?.kind !== 'limit') ||
    (kind === 'range' && !hasRange && (leavesValue || parts[0] === line[0]));
  return isBand ? { ...joined, kind, runsOn: false } : null;
}

function joinBands(line: Field[]): Field[] {
  if (!line.some(({ text }) => LOOSE_END.test(text) || LOOSE_START.test(text))) return line;
  const fields = [...line];
  for (let end = fields.length; end > 1; end -= 1) {
    for (const count of [3, 2]) {
      const band = end >= count && joinedBand(fields.slice(end - count, end), line);
      if (!band) continue;
      fields.splice(end - count, count, band);
      end -= count - 1;
      break;
    }
  }
  return fields;
}

/** Whether a number comes with a unit such as "mg/dL" or "%". A unit in brackets is the name's. */
export function hasMeasure(pieces: Piece[]): boolean {
  return pieces.some((piece, index) => {
    const next = pieces[index + 1];
    const unit = next?.kind === 'unit' && !next.text.startsWith('(') ? next.text : '';
    return couldBeValue(piece) && /^[^(]*[/%]/.test(piece.text + unit);
  });
}

/** In "CA 125" and "Glucose 2 h" the figure belongs to the name. */
function isWholeName(field: Field, pieces: Piece[], following: Field[]): boolean {
  if (pieces[0]?.kind !== 'text' || (pieces.length > 2 && hasMeasure(pieces))) return false;
  const [next, ...rest] = following.filter(({ kind }) => kind !== 'text' && kind !== 'mark');
  return (
    next?.kind === 'number' ||
    (next?.kind === 'limit' && rest.some(couldBeRange)) ||
    (/\d$/.test(field.text) && !isKnown(pieces[0].text) && isKnown(field.text))
  );
}

/** Cuts and joins a line's cells until each holds one thing. */
export function toFields(line: Line): Field[] {
  const fields = joinBands(line.cells.flatMap(splitAtSeparators));
  return fields.flatMap((field, index) => {
    const pieces = field.kind === 'text' ? splitCell(field.text) : null;
    if (!pieces || isWholeName(field, pieces, fields.slice(index + 1))) return field;
    const parts = spread(field, pieces);
    return parts.length > 1 ? parts.map((part) => ({ ...part, partOf: field })) : parts;
  });
}
