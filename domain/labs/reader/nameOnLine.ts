import { joinCells } from '@/domain/documents/cells';
import type { Cell } from '@/domain/documents/types';
import { splitName } from '../cells';
import { isFigure } from './kinds';
import type { Column, Entry, PlacedField, Role } from './types';
import { hasLetter, headingRole, isKnown } from './words';

const NAMING_ROLES: Role[] = ['name', 'code', 'unknown'];
const ABBREVIATION = /^(?!.*[a-z]{4})[!-~α-ω]{1,10}$/;
const CHINESE_OR_HINDI = /[\u0900-\u097f\u3400-\u9fff]/;

/** "Mg" and "pH" have the form of units. */
const couldName = (kind: string, text: string): boolean =>
  kind === 'text' ? hasLetter(text) : isKnown(text);

const isKnownCell = ({ text }: Cell): boolean => isKnown(splitName(text).name);

/** The "Test" of "Test: Glucose". */
const isLabel = ({ text, partOf }: PlacedField): boolean =>
  partOf?.text.startsWith(`${text}:`) === true && headingRole(text) === 'name' && !isKnown(text);

/** Where names come before values, no words beyond the values are a name. */
function endOfNames(columns: Column[]): number {
  const [first, second] = columns.filter(({ role }) => role === 'name' || role === 'value');
  return first?.role === 'name' && second?.role === 'value' ? second.right : Infinity;
}

/** The test's abbreviation, when it has a cell of its own. */
function codeAmong(words: PlacedField[]): PlacedField | undefined {
  const short = words.filter(({ text }) => ABBREVIATION.test(text));
  // "FREE" after "TESTOSTERONE" is as short, but is no name by itself.
  const isBesideItsName = (code: PlacedField): boolean =>
    words.some(
      (word) =>
        word !== code &&
        (CHINESE_OR_HINDI.test(word.text) || (isKnownCell(word) && isKnownCell(code))),
    );
  return short.find(({ role }) => role === 'code') ?? short.find(isBesideItsName);
}

function nameAmong(words: PlacedField[]): Cell | null {
  if (words.length < 2) return words[0] ?? null;
  const inColumn = words.filter(({ role }) => role === 'name');
  const likeliest = joinCells(inColumn.length > 0 ? inColumn : words);
  return [likeliest, joinCells(words), ...words].find(isKnownCell) ?? likeliest;
}

/** A name may share its line with an abbreviation, a method or a group. The catalogue picks among them. */
export function nameOnLine(fields: PlacedField[], columns: Column[]): Pick<Entry, 'name' | 'code'> {
  const [first] = fields;
  // The end of a wrapped name may be only its unit.
  if (fields.length === 1 && first?.role === 'name') return { name: first };

  const valueLeft =
    fields.find((field) => field.role === 'value' && isFigure(field))?.left ?? endOfNames(columns);
  const words = fields
    .filter((field) => !isLabel(field))
    .filter(
      ({ role, kind, text, left }) =>
        left < valueLeft &&
        (NAMING_ROLES.includes(role)
          ? couldName(kind, text) || (role === 'name' && /^\d+\)$/.test(text))
          : kind === 'text' && left === first?.left && isKnown(text)),
    );
  const code = words.length > 1 || words[0]?.role === 'code' ? codeAmong(words) : undefined;
  return { name: nameAmong(words.filter((word) => word !== code)), code };
}

/** A known abbreviation is kept after its name, where it also tells what an unfamiliar one means. */
export function withCode(printed: string, code?: Cell): string {
  if (!code || !printed) return printed || (code?.text ?? '');
  const { name } = splitName(printed);
  const both = `${name} (${code.text})`;
  const isTelling = !name.includes(code.text) && isKnown(code.text) && isKnown(both);
  return isTelling ? printed.replace(name, () => both) : printed;
}
