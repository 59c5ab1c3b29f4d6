import type { Specimen } from '@/data/biomarkers/types';
import type { IsoDate } from '../calendar';

export const COMPARATORS = ['<', '<=', '>', '>='] as const;

export type Comparator = (typeof COMPARATORS)[number];

/** Where a result lies against its own printed range. It is null wherever that is not certain. */
export type LabFlag = 'low' | 'in' | 'high';

/** Which mark a document puts before its decimals. */
export type NumberStyle = 'point' | 'comma';

export type DayOrder = 'dayFirst' | 'monthFirst';

/** A strict bound is itself outside the range: 5.7 is not in "<5.7", but 99 is in "70–99". */
export interface Bounds {
  rangeLow: number | null;
  rangeHigh: number | null;
  rangeLowStrict: boolean;
  rangeHighStrict: boolean;
}

/** What a laboratory reported for one test. Exactly one of `value` and `textValue` is set. */
export interface LabReading extends Bounds {
  value: number | null;
  /** How many decimals were printed, so that 5.0 is not shown as 5. */
  decimals: number;
  comparator: Comparator | null;
  /** A result in words, such as "Negative". It is listed, not charted. */
  textValue: string | null;
  /** As printed. Empty when there is none. */
  unit: string;
  rangeText: string | null;
}

/** What was tested. */
export interface LabIdentity {
  /** As printed. */
  name: string;
  /** Null for a name outside the catalogue. */
  biomarkerId: string | null;
  specimen: Specimen;
}

export interface LabResult extends LabIdentity, LabReading {
  id: string;
  collectedOn: IsoDate;
  sourceDocId: string | null;
  /** An unconfirmed result stays out of charts, AI requests and handouts. */
  confirmed: boolean;
}

/** The reasons to show a row to the user before trusting it. */
export const DOUBTS = [
  /** The unit is no unit at all. */
  'unreadableUnit',
  /** There is no unit, and the biomarker needs one. */
  'missingUnit',
  /** A real unit, but not one in which a biomarker of that name is measured. */
  'unexpectedUnit',
  /** The range has numbers that give no certain bounds. */
  'unreadableRange',
  /** "1,020" could be about one or about a thousand. See `readingChoices`. */
  'ambiguousNumber',
  /** The laboratory's own H or L disagrees with the value and range that were read. */
  'flagMismatch',
  /** The words were recognised with little confidence, or look misread. */
  'unclearText',
  /** It is not certain which cells belong to the row. */
  'unclearLayout',
  /** Day and month could be either way round. See `dateChoices`. */
  'ambiguousDate',
  /** The date is the report's, or has no label, so it may not be the collection date. */
  'guessedDate',
  'missingDate',
] as const;

export type Doubt = (typeof DOUBTS)[number];

/** One result's cells, as a page, a spreadsheet or the typed form gives them. */
export interface PrintedRow {
  name: string;
  /** May carry its comparator, unit and flag: "<0,1 mUI/L L". */
  value: string;
  unit?: string;
  range?: string;
  /** Bounds that the source gives apart from the range's text. A strict one reads ">3" or "<5". */
  low?: string;
  high?: string;
  /** The laboratory's own mark, such as "H" or "↓". */
  flag?: string;
  /** The heading above the row, or its specimen cell. It tells urine from blood. */
  section?: string;
  loinc?: string;
  /** Only Nadilo's own exports have this. It is empty for a name outside the catalogue. */
  biomarkerId?: string;
  /** Set where the format fixes it. Otherwise it is inferred. */
  numberStyle?: NumberStyle;
  /** What the date could be: none, one, or two when the day order is not known. */
  dates: readonly IsoDate[];
  /** What the reader itself doubts. */
  doubts?: readonly Doubt[];
  sourceLine?: string;
  page?: number;
}

/** A result that was read and is not saved yet. Any doubt marks it for review. */
export interface LabCandidate extends LabIdentity, LabReading {
  /** Null with `missingDate` and with `ambiguousDate`. */
  collectedOn: IsoDate | null;
  /** With `ambiguousDate`, the day-first and the month-first date. Otherwise empty. */
  dateChoices: IsoDate[];
  /** With `ambiguousNumber`, the row read with a decimal point and with a comma. Otherwise empty. */
  readingChoices: LabReading[];
  doubts: Doubt[];
  sourceLine: string;
  /** Counted from 1. Null for a record or a typed value. */
  page: number | null;
}
