/** A draft as the words that the user can tap. */
import { execAll } from '../execAll';
import { addMarks, type Draft, type Mark } from './draft';
import type { Range } from './types';

export interface Piece extends Range {
  /** The bracket or quotation mark that leans on it from the left. */
  opening: string;
  text: string;
  /** The punctuation and space up to the next piece. */
  gap: string;
  mark?: Mark;
}

/** Chinese has no spaces, so each character is tapped on its own. */
const TAPPABLE = /[\u3400-\u9fff]|(?:(?![\u3400-\u9fff])[\p{L}\p{M}\p{N}])+/gu;

/** A number, an initial or one Chinese character means something else in each place. */
const WHOLE_WORD = /^\p{L}.+|^.{5,}/u;

const UP_TO_LAST_SPACE = /^.*\s/s;

function wordsBetween(source: string, from: number, to: number): Range[] {
  return execAll(TAPPABLE, source.slice(from, to)).map((match) => ({
    start: from + match.index,
    end: from + match.index + match[0].length,
  }));
}

export function piecesOf({ source, marks }: Draft): Piece[] {
  const ranges: (Range & { mark?: Mark })[] = [
    ...marks.flatMap((mark, index) => [
      ...wordsBetween(source, marks[index - 1]?.end ?? 0, mark.start),
      { start: mark.start, end: mark.end, mark },
    ]),
    ...wordsBetween(source, marks.at(-1)?.end ?? 0, source.length),
  ];
  let opening = source.slice(0, ranges[0]?.start).trim();
  return ranges.map((range, index) => {
    const next = ranges[index + 1];
    const between = source.slice(range.end, next?.start);
    const gap = (next && UP_TO_LAST_SPACE.exec(between)?.[0]) ?? between;
    const piece = { ...range, opening, text: source.slice(range.start, range.end), gap };
    opening = between.slice(gap.length);
    return piece;
  });
}

function setHidden(draft: Draft, pieces: Piece[], hidden: boolean, placeholder: string): Draft {
  const chosen = new Set(pieces.map((piece) => piece.mark));
  const marks = draft.marks.map((mark) => (chosen.has(mark) ? { ...mark, hidden } : mark));
  const unmarked = hidden ? pieces.filter((piece) => !piece.mark) : [];
  return addMarks(
    { ...draft, marks },
    unmarked.map(({ start, end }) => ({ start, end, placeholder, hidden })),
  );
}

/** Hides or restores a piece of `tappedDraft`, and the same words wherever else they stand. */
export function togglePiece(
  drafts: Draft[],
  tappedDraft: Draft,
  tapped: Piece,
  placeholder: string,
): Draft[] {
  const hidden = !tapped.mark?.hidden;
  const words = tapped.text.toLowerCase();

  function affected(draft: Draft): Piece[] {
    if (!WHOLE_WORD.test(words)) return draft === tappedDraft ? [tapped] : [];
    return piecesOf(draft).filter((piece) => piece.text.toLowerCase() === words);
  }

  return drafts.map((draft) => setHidden(draft, affected(draft), hidden, placeholder));
}
