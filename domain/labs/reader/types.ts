import type { HEADING_WORDS } from '@/data/labs/reportWords';
import type { Cell, Line, Span } from '@/domain/documents/types';
import type { PrintedDate } from './printedDates';

/** What a piece of text is, by its form alone. A limit such as "<5" may be a value or a range. */
export type Kind = 'number' | 'limit' | 'range' | 'finding' | 'unit' | 'mark' | 'date' | 'text';

/** A cell, or the part of one that is of a single kind. */
export interface Field extends Cell {
  kind: Kind;
  /** True when only a space parts it from the words before it, as in a sentence. */
  runsOn: boolean;
  /** The cell of words and figures that it was cut from. */
  partOf?: Field;
}

export type Role = keyof typeof HEADING_WORDS | 'reportDate' | 'unknown';

export interface Column extends Span {
  role: Role;
  /** The date in its heading, as printed. */
  date?: string;
}

/** The part of a line that lies in one table. */
export interface Strip {
  line: Line;
  fields: Field[];
}

export interface Table {
  /** A test's name just above the headings. */
  title?: Cell;
  /** Empty when the table has no headings. */
  columns: Column[];
  strips: Strip[];
}

export interface PlacedField extends Field {
  role: Role;
  column?: Column;
  /** The date in its column's heading. */
  date?: string;
}

export interface Value extends PlacedField {
  /** The unit in the same cell or beside it. */
  unit: string;
}

export interface Band extends Field {
  /** The cell before it, when that could say whom or what the band is for. */
  label: string;
}

/** What one line of a table says. */
export interface Entry {
  line: Line;
  /** Whether headings placed its fields. */
  isHeaded: boolean;
  /** The dates that head its table's value columns. */
  columnDates: string[];
  name: Cell | null;
  /** The test's abbreviation, in a cell of its own. */
  code?: Cell;
  values: Value[];
  bands: Band[];
  /** In any column but that of targets. */
  rangeCount: number;
  unit: string;
  low?: string;
  high?: string;
  flag?: string;
  date?: PrintedDate;
  specimen?: string;
}

/** A line with a value, and the lines around it that belong to the same test. */
export interface Row {
  main: Entry;
  above: Entry[];
  below: Entry[];
}

export interface NamedRow extends Row {
  name: string;
}
