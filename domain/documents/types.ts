/** A word or a run of words, where a PDF or a recogniser places it. Any unit will do; y runs down. */
export interface TextBox {
  text: string;
  /** The box's centre. */
  x: number;
  y: number;
  /** Along and across the writing, however that is turned. */
  width: number;
  height: number;
  /** The direction of writing, in radians clockwise. */
  angle: number;
  /** From 0 to 1. It is 1 where the source gives none. */
  confidence: number;
}

/** A stretch of a line, from left to right. */
export interface Span {
  left: number;
  right: number;
}

/** Words with only ordinary spaces between them. */
export interface Cell extends Span {
  text: string;
  /** That of its least certain word. */
  confidence: number;
}

export interface Line {
  cells: Cell[];
  /** The line's middle on the straightened page. */
  y: number;
  /** The size of its text. */
  height: number;
}

export interface Page {
  /** Counted from 1. */
  number: number;
  lines: Line[];
  /** True when the text was recognised in a picture, and so may be misread. */
  recognised: boolean;
}
