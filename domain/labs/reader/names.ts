import { cleanText } from '@/domain/documents/cleanText';
import { spacing } from '@/domain/documents/spans';
import { splitName } from '../cells';
import { biomarkersNamed } from '../names/match';
import type { Entry, NamedRow, Row } from './types';
import { couldBeName, isKnown, isMethod } from './words';

/** In text heights. */
const MAX_WRAP_SPACING = 1.9;
const MAX_ROW_SPACING = 3;
const SMALL_PRINT = 0.9;

const ENDS_OPEN = /(?:[,/&+-]|\([^)]*| (?:of|in|des?|du|en|à|del|la|der|im))$/i;
const STARTS_MIDWAY = /^(?:[a-zà-ÿ]{2,}(?![A-Z])(?:[ ,)]|$)|[^(]*\))/;

const join = (first: string, second: string): string =>
  cleanText(/\S[/-]$/.test(first) ? first + second : `${first} ${second}`);
const nameOf = (entry?: Entry): string => entry?.name?.text ?? '';
const isKnownWithUnit = (text: string): boolean => isKnown(splitName(text).name);
const meaningOf = (text: string): unknown => biomarkersNamed(splitName(text).name)[0];

/** Whether the catalogue knows the whole, and takes it for something else than the part. */
const completes = (whole: string, part: string): boolean =>
  isKnownWithUnit(whole) && (!isKnownWithUnit(part) || meaningOf(whole) !== meaningOf(part));

function continuesAbove(name: string, above: string): boolean {
  if (!couldBeName(above)) return false;
  if (completes(join(above, name), name)) return true;
  return ENDS_OPEN.test(above) || (STARTS_MIDWAY.test(name) && !isKnownWithUnit(name));
}

function continuesBelow(name: string, [last, entry, next]: Entry[]): boolean {
  if (!last || !entry) return false;
  const below = nameOf(entry);
  const whole = join(name, below);
  if (ENDS_OPEN.test(name) || completes(whole, name)) return true;
  if (isMethod(below) || entry.line.height < last.line.height * SMALL_PRINT) return false;
  if (isKnownWithUnit(name)) return splitName(whole).unit !== splitName(name).unit;
  const hangsFromLast =
    next && spacing(last.line, entry.line) < spacing(entry.line, next.line) * 0.9;
  return STARTS_MIDWAY.test(below) || Boolean(hangsFromLast);
}

/** The line that holds the name, or the start of it. */
function namingEntry({ main, above }: Row): Entry {
  const named = [...above, main].filter((entry) => couldBeName(nameOf(entry)));
  const nearest = named.at(-1) ?? main;
  if (spacing(nearest.line, main.line) < 1) return nearest;
  return named.findLast((entry) => isKnown(nameOf(entry))) ?? named[0] ?? main;
}

/** Puts a wrapped name together, and lets go of the lines that turn out to be about something else. */
export function nameRow(row: Row, following?: Row): NamedRow {
  const entries = [...row.above, row.main, ...row.below];
  const mainAt = row.above.length;
  let top = namingEntry(row);
  let bottom = top;
  let name = nameOf(top);
  let start = entries.indexOf(top);
  let end = start + 1;

  for (let entry = entries[start - 1]; entry; entry = entries[start - 1]) {
    if (entry.name) {
      if (spacing(entry.line, top.line) > MAX_WRAP_SPACING || !continuesAbove(name, nameOf(entry)))
        break;
      name = join(nameOf(entry), name);
      top = entry;
    }
    start -= 1;
  }

  for (let entry = entries[end]; entry; entry = entries[end]) {
    const next = entries[end + 1] ?? following?.above[0] ?? following?.main;
    const wraps =
      entry.name !== null &&
      spacing(bottom.line, entry.line) <= MAX_WRAP_SPACING &&
      continuesBelow(name, next ? [bottom, entry, next] : [bottom, entry]);
    if (wraps) {
      name = join(name, nameOf(entry));
      bottom = entry;
    } else if (end > mainAt) {
      const isApart = spacing((entries[end - 1] ?? entry).line, entry.line) > MAX_ROW_SPACING;
      if (isApart || couldBeName(nameOf(entry))) break;
    }
    end += 1;
  }
  return {
    name,
    main: row.main,
    above: entries.slice(start, mainAt),
    below: entries.slice(mainAt + 1, end),
  };
}
