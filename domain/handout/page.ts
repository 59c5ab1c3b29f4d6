import type { IsoDate } from '../calendar';
import type { Language } from '../language';
import type { Paper } from '../settings';
import { SECTIONS, type SectionName } from './types';

/** In points, of which there are 72 to the inch. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export interface Section<Entry> {
  heading: string;
  /** Says that an AI wrote it, or where its figures come from. */
  note: string;
  entries: Entry[];
  /** "and n more", when some entries found no room. */
  more: string;
}

export interface LabLine {
  name: string;
  result: string;
  flag: string;
  range: string;
  date: string;
  /** The direction since the result before, with that result. */
  change: string;
  outside: boolean;
}

export const LAB_COLUMNS = ['name', 'result', 'flag', 'range', 'date', 'change'] as const;

export interface MedicationLine {
  name: string;
  details: string;
}

export interface TrendLine {
  name: string;
  average: string;
  /** The average of the period before, with the direction when the change is notable. */
  before: string;
  /** Both periods, a value a day. Null is a day without one. */
  days: (number | null)[];
}

/** A handout put into words. All of it is plain text, and an empty text is not shown. */
export interface Page {
  language: Language;
  /** The language of the summary and the questions, which are not translated. */
  proseLanguage: Language;
  paper: Paper;
  preparedOn: IsoDate;
  title: string;
  name: string;
  dates: string[];
  reason: Section<string>;
  questions: Section<string>;
  summary: Section<string>;
  labs: Section<LabLine>;
  labColumns: Record<(typeof LAB_COLUMNS)[number], string>;
  medications: Section<MedicationLine>;
  trends: Section<TrendLine>;
  disclaimer: string;
}

export function sectionsOn(page: Page): SectionName[] {
  return SECTIONS.filter((name) => page[name].entries.length > 0 || page[name].more !== '');
}
