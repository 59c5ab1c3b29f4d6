import { LabFileError } from '@/domain/labs/refusal';

export interface Segment {
  name: string;
  /** By HL7's own field numbers. Each field has repeats, and each repeat has components. */
  fields: string[][][];
}

/** By the letters of their escapes: field, component (S), repeat, escape and subcomponent (T). */
type Delimiters = Record<'F' | 'S' | 'R' | 'E' | 'T', string>;

/** Line ends, and the bytes that frame a message on the wire. */
const SEGMENT_END = /[\r\n\v\x1c]+/;

function readDelimiters(header: string): Delimiters {
  const [F, S, R, E, T] = header.slice(3, 8);
  if (!F || !S || !R || !E || !T) throw new LabFileError('damaged');
  return { F, S, R, E, T };
}

/** Every other piece is an escape. Those that only format text become a space. */
function unescape(text: string, delimiters: Delimiters): string {
  if (!text.includes(delimiters.E)) return text;
  const escapes = new Map(Object.entries(delimiters));
  const pieces = text.split(delimiters.E);
  if (pieces.length % 2 === 0) return text;
  return pieces.map((piece, index) => (index % 2 ? (escapes.get(piece) ?? ' ') : piece)).join('');
}

function splitSegment(line: string, delimiters: Delimiters): Segment {
  const texts = line.split(delimiters.F);
  const [name = ''] = texts;
  // A header's first field is the field separator itself.
  if (name === 'MSH') texts.unshift('');
  const splitRepeat = (repeat: string): string[] =>
    repeat
      .split(delimiters.S)
      .map((text) => (text === '""' ? '' : unescape(text, delimiters).trim()));
  return {
    name,
    fields: texts.map((text) => (text ? text.split(delimiters.R).map(splitRepeat) : [])),
  };
}

/** Each run of items that starts with a marked one. What comes before the first is dropped. */
export function runsFrom<Item>(
  items: Item[],
  isStart: (item: Item) => boolean,
): [Item, ...Item[]][] {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    if (isStart(item)) runs.push([item]);
    else runs.at(-1)?.push(item);
  }
  return runs;
}

/** The segments of each message, its header first. */
export function splitMessages(text: string): Segment[][] {
  const lines = text.split(SEGMENT_END).map((line) => line.trim());
  return runsFrom(lines, (line) => line.startsWith('MSH')).map((message) => {
    const delimiters = readDelimiters(message[0]);
    return message.map((line) => splitSegment(line, delimiters));
  });
}

/** The components of a field's first repeat. */
export function components(segment: Segment | undefined, field: number): string[] {
  return segment?.fields[field]?.[0] ?? [];
}

export function firstComponent(segment: Segment | undefined, field: number): string {
  return components(segment, field)[0] ?? '';
}
