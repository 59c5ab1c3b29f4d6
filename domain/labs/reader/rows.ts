import { spacing } from '@/domain/documents/spans';
import { typedCandidate } from '../candidates';
import { convertReading } from '../convert';
import type { LabCandidate } from '../types';
import { couldBeValue } from './kinds';
import type { Entry, Row } from './types';
import { couldBeName, headingRole, isBandLabel, isKnown } from './words';
import { continuesAbove } from './wrapping';

/** A card puts a few lines between its title and its value. */
const MAX_LINES_ABOVE = 5;
/** Lines further apart than this many text heights have nothing to do with each other. */
const MAX_SPACING = 4;
/** A gap this much wider than its neighbours parts two rows. */
const WIDER_GAP = 1.12;
/** A value and its conversion are both rounded. */
const ROUNDING = 0.04;

const hasName = ({ name }: Entry): boolean => name !== null && couldBeName(name.text);
const hasKnownName = (entry: Entry): boolean => hasName(entry) && isKnown(entry.name?.text ?? '');

function isTitle(entry: Entry): boolean {
  const text = entry.name?.text ?? '';
  if (entry.values.length > 0 || !hasName(entry)) return false;
  return isKnown(text) || (!text.includes(':') && /unknown|name/.test(headingRole(text)));
}

/** "Prediabetes: >5.6" and a lone "<200" explain a range. They are not values. */
function asLoose(entry: Entry): Entry | null {
  const [value] = entry.values;
  const label = entry.name?.text ?? '';
  if (!value) return entry;
  if (!couldBeValue(value) && !hasName(entry)) return { ...entry, values: [] };
  const isBand = /limit|range/.test(value.kind) && entry.bands.length === 0 && isBandLabel(label);
  return isBand ? { ...entry, name: null, values: [], bands: [{ ...value, label }] } : null;
}

function readAs(name: string, { values: [value], unit }: Entry): LabCandidate | null {
  return typedCandidate({ name, value: value?.text ?? '', unit: value?.unit || unit, dates: [] });
}

/** Whether a line gives the row's result again in another unit, whatever is written before it. */
function isRepeat(entry: Entry, row: Row): boolean {
  const name = [row.main, ...row.above].find(hasKnownName)?.name?.text ?? '';
  const [first, second] = [readAs(name, row.main), readAs(name, entry)];
  if (!first || !second?.value || first.unit === second.unit) return false;
  const converted = convertReading(first, second.unit)?.value ?? 0;
  return Math.abs(converted / second.value - 1) < ROUNDING;
}

/** The lines just above an entry, as far up as they follow closely on each other. */
function linesAbove(entry: Entry, loose: Entry[]): Entry[] {
  const lines = loose.slice(-MAX_LINES_ABOVE);
  const lastApart = lines.findLastIndex(
    (above, index) =>
      above.values.length > 0 ||
      spacing(above.line, (lines[index + 1] ?? entry).line) > MAX_SPACING,
  );
  return lines.slice(lastApart + 1);
}

/** Where a value's line has no name, the name is above it: wrapped around it, or a card's title. */
function titleOf(entry: Entry, loose: Entry[]): Entry | undefined {
  const above = linesAbove(entry, loose);
  const nearest = above.findLast(hasName);
  if (nearest && spacing(nearest.line, entry.line) < 1) return nearest;
  const titles = above.filter(isTitle);
  return entry.code ? entry : (titles.findLast(hasKnownName) ?? titles.at(-1));
}

/** Where lines are evenly spaced, only the words show that a name began on the line above. */
function isEndOfName(entry: Entry, above?: Entry): boolean {
  if (!entry.name || !above?.name || hasKnownName(entry)) return false;
  return continuesAbove(entry.name.text, above.name.text, { isTight: false, isSameSize: true });
}

/** Cells of several lines may be centred on their row. The row then starts after the widest gap. */
function countAbove(top: Entry, loose: Entry[], previous?: Entry): number {
  const reach = linesAbove(top, loose).length;
  const upwards = [top, ...loose.slice(-reach - 1).reverse(), previous];
  const gapOver = (count: number): number =>
    (upwards[count]?.line.y ?? 0) - (upwards[count + 1]?.line.y ?? -Infinity);
  let widest = { count: 0, gap: 0 };
  for (let count = 0; count <= reach; count += 1) {
    const gap = gapOver(count);
    if (gap > widest.gap * WIDER_GAP) widest = { count, gap };
  }
  const startsAbove =
    reach > 0 && gapOver(1) * WIDER_GAP > gapOver(0) && isEndOfName(top, loose.at(-1));
  return Math.max(widest.count, startsAbove ? 1 : 0);
}

/** Shares out the lines without a value among those with one. */
export function toRows(entries: Entry[]): Row[] {
  const rows: Row[] = [];
  let loose: Entry[] = [];
  for (const entry of entries) {
    const previous = rows.at(-1);
    const plain = asLoose(entry);
    const top = !plain && (hasName(entry) ? entry : titleOf(entry, loose));
    if (!top || (previous && !hasKnownName(top) && isRepeat(entry, previous))) {
      loose.push(plain ?? entry);
      continue;
    }
    const before = top === entry ? loose : loose.slice(0, loose.indexOf(top));
    // `loose` is the previous row's `below`, so what this row takes leaves that one.
    const above = loose.splice(before.length - countAbove(top, before, previous?.main));
    loose = [];
    rows.push({ main: entry, above, below: loose });
  }
  return rows;
}
