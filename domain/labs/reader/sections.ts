import { PANEL_WORDS, SUBSECTION_WORDS } from '@/data/labs/reportWords';
import type { Line } from '@/domain/documents/types';
import { memoise } from '../memoise';
import { specimenIn } from '../specimen';
import { anyWord, fold } from '../text';
import { headingRole } from './words';

const MAX_TITLE_LENGTH = 60;
const PANEL = anyWord(PANEL_WORDS);
const SUBSECTION = anyWord(SUBSECTION_WORDS);
const SENTENCE = /[.。]$|:./;

interface Section {
  title: string;
  line?: Line;
}

const isCapitals = (text: string): boolean =>
  text === text.toUpperCase() && text !== text.toLowerCase();
const isSubsection = memoise((title) => SUBSECTION.test(fold(title)));

/** The answer to a label such as "Specimen:", in its cell or the next. */
function statedSpecimen({ cells }: Line): string | undefined {
  return cells.find(({ text }, index) => {
    if (text.length > MAX_TITLE_LENGTH || !specimenIn(text)) return false;
    const label =
      /^[^:]+(?=:)/.exec(text)?.[0] ??
      cells.slice(0, index).findLast((cell) => cell.text !== ':')?.text;
    return label !== undefined && headingRole(label) === 'specimen';
  })?.text;
}

/** A title of the same rank, or of a whole panel, ends a section. "Microscopy" under "Urine" doesn't. */
function endsSection(title: string, line: Line, section: Section, bodyHeight: number): boolean {
  if (isSubsection(title)) return false;
  const isSameSize = line.height === section.line?.height;
  const standsOut = line.height > bodyHeight || (isCapitals(title) && isCapitals(section.title));
  return (line.cells.length === 1 && isSameSize && standsOut) || PANEL.test(fold(title));
}

/** For each line of a result, the title or label above it that names its specimen, if one does. */
export function sectionsOf(lines: Line[], resultLines: Set<Line>): Map<Line, string> {
  const sections = new Map<Line, string>();
  let section: Section = { title: '' };
  let bodyHeight = Infinity;
  for (const line of lines) {
    if (resultLines.has(line)) {
      sections.set(line, section.title);
      bodyHeight = line.height;
      continue;
    }
    const stated = statedSpecimen(line);
    const title = line.cells[0]?.text ?? '';
    if (stated) section = { title: stated };
    else if (title.length > MAX_TITLE_LENGTH || SENTENCE.test(title)) continue;
    else if (specimenIn(title)) section = { title, line };
    else if (section.line && endsSection(title, line, section, bodyHeight)) section = { title: '' };
  }
  return sections;
}
