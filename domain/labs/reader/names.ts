import { spacing } from '@/domain/documents/spans';
import { withCode } from './nameOnLine';
import type { Entry, NamedRow, Row } from './types';
import { couldBeName, headingRole, isKnown, isRangeLabel } from './words';
import { continuesAbove, continuesBelow, joinLines, type Setting } from './wrapping';

/** In text heights. */
const MAX_WRAP_SPACING = 1.9;
const MAX_ROW_SPACING = 3;
const SINGLE_SPACING = 1.2;
/** Sizes and spacings within this share of each other look the same. */
const ALIKE = 0.9;

const nameOf = (entry: Entry): string => entry.name?.text ?? '';
const hasFigures = ({ values, bands, unit }: Entry): boolean =>
  values.length + bands.length > 0 || unit !== '';

export const entriesOf = ({ above, main, below }: Row): Entry[] => [...above, main, ...below];

/** The table's usual spacing from one row's last line to the next row's first. */
function rowSpacing(rows: Row[]): number {
  const spacings = rows.flatMap((row, index) => {
    const next = rows[index + 1];
    return next
      ? spacing((row.below.at(-1) ?? row.main).line, (next.above[0] ?? next.main).line)
      : [];
  });
  return spacings.sort((a, b) => a - b)[Math.floor((spacings.length - 1) / 2)] ?? SINGLE_SPACING;
}

/** The line that holds the name, or a part of it. */
function namingEntry({ main, above }: Row): Entry {
  const named = [...above, main].filter((entry) => couldBeName(nameOf(entry)));
  const nearest = named.at(-1) ?? main;
  if (spacing(nearest.line, main.line) < 1) return nearest;
  return named.findLast((entry) => isKnown(nameOf(entry))) ?? named[0] ?? main;
}

/** "Units:" or "Reference range:" under a value that has none on its own line. */
function labelsWhatIsMissing(label: string, { bands, unit }: Entry): boolean {
  return (
    (bands.length === 0 && isRangeLabel(label)) || (unit === '' && headingRole(label) === 'unit')
  );
}

function nameRow(row: Row, betweenRows: number): NamedRow {
  const entries = entriesOf(row);
  const naming = namingEntry(row);
  const kept = new Set([naming, row.main]);
  let name = nameOf(naming);

  const settingOf = (a: Entry, b: Entry): Setting => ({
    isTight: spacing(a.line, b.line) < betweenRows * ALIKE || spacing(b.line, row.main.line) < 1,
    isSameSize:
      Math.min(a.line.height, b.line.height) > Math.max(a.line.height, b.line.height) * ALIKE,
  });

  /** Takes line after line, away from the name, until one is about something else. */
  const extend = (
    outwards: Entry[],
    longerName: (part: string, setting: Setting) => string | null,
  ): void => {
    let [lastNamed, last] = [naming, naming];
    for (const [index, entry] of outwards.entries()) {
      const isClose =
        entry.name !== null && spacing(lastNamed.line, entry.line) <= MAX_WRAP_SPACING;
      const longer = isClose ? longerName(nameOf(entry), settingOf(lastNamed, entry)) : null;
      const isOther =
        spacing(last.line, entry.line) > MAX_ROW_SPACING ||
        (couldBeName(nameOf(entry)) && !labelsWhatIsMissing(nameOf(entry), row.main));
      if (!longer && isOther && index > outwards.indexOf(row.main)) return;
      if (longer) [name, lastNamed] = [longer, entry];
      if (longer || hasFigures(entry)) kept.add(entry);
      last = entry;
    }
  };

  const start = entries.indexOf(naming);
  extend(entries.slice(0, start).reverse(), (part, setting) =>
    continuesAbove(name, part, setting) ? joinLines(part, name) : null,
  );
  extend(entries.slice(start + 1), (part, setting) =>
    continuesBelow(name, part, setting) ? joinLines(name, part) : null,
  );
  const isKept = (entry: Entry): boolean => kept.has(entry);
  return { name, main: row.main, above: row.above.filter(isKept), below: row.below.filter(isKept) };
}

/** Puts wrapped names together, and lets go of the lines that add nothing to their row. */
export function nameRows(rows: Row[]): NamedRow[] {
  const betweenRows = rowSpacing(rows);
  return rows.map((row) => {
    const isAlone = row.above.length + row.below.length === 0;
    const named = isAlone ? { ...row, name: nameOf(row.main) } : nameRow(row, betweenRows);
    return { ...named, name: withCode(named.name, row.main.code) };
  });
}
