import type { TextBox } from '@/domain/documents/types';

export const FONT_SIZE = 10;
const LETTER_WIDTH = 6;
const LINE_HEIGHT = 13;

/** A Chinese character takes two columns and a combining mark none, as in an editor. */
function widthOf(text: string) {
  const columns = text.replace(/[\u2e80-\u9fff\uff01-\uff5e]/g, '..').replace(/\p{Mn}/gu, '');
  return columns.length * LETTER_WIDTH;
}

/** Places each word where a typewriter would. Two spaces or more part columns. */
export function typeset(text: string): TextBox[] {
  return text.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      x: widthOf(line.slice(0, index)) + widthOf(word) / 2,
      y: (row + 1) * LINE_HEIGHT,
      width: widthOf(word),
      height: FONT_SIZE,
      angle: 0,
      confidence: 1,
    })),
  );
}
