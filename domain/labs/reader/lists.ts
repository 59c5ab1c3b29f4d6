import type { Line } from '@/domain/documents/types';
import { toFields } from './fields';
import { couldBeValue } from './kinds';
import type { Strip } from './types';
import { isKnown } from './words';

/** A comma before a digit is a decimal mark, and one inside brackets parts a range from its mark. */
const BETWEEN_ITEMS = /[;,、。](?!\d)(?![^(]*\)) ?|\.$/;
/** "Labs:" before the first item, but not the "Sodium:" of "Sodium: 140". */
const INTRODUCTION = /^[^:]+: ?(?=[^\d\s<>].*\d)/;

function isNamedValue({ fields: [name, value] }: Strip): boolean {
  return name?.kind === 'text' && value !== undefined && couldBeValue(value);
}

/**
 * A letter lists its results in a sentence: "Hb 13.8 g/dL (12-16); CRP 14 mg/L". Gives a strip for
 * each, or none when the line is no such list.
 */
export function listedResults(line: Line): Strip[] {
  const [cell, second] = line.cells;
  if (!cell || second) return [];
  const items = cell.text.split(BETWEEN_ITEMS).filter((item) => /\d/.test(item));
  if (items.length < 2) return [];
  const strips = items
    .map((item) => ({ ...cell, text: item.replace(INTRODUCTION, '') }))
    .map((item) => ({ line, fields: toFields({ ...line, cells: [item] }) }))
    .filter(isNamedValue);
  const sure = strips.filter(
    ({ fields: [name, value] }) => value?.kind === 'number' && isKnown(name?.text ?? ''),
  );
  return sure.length > 1 ? strips : [];
}
