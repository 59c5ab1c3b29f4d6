import { BIOMARKERS } from '@/data/biomarkers';
import { FEMALE_WORDS, HEADING_WORDS, SEX_LABELS } from '@/data/labs/reportWords';
import { LOST_GLYPH } from '@/domain/documents/cleanText';
import { allNames } from '../catalogue';
import { memoise } from '../memoise';

/** A ligature stands for up to this many characters, as "क्रि" does. */
const MAX_CHARACTERS_A_GLYPH = 4;
const WORD = new RegExp(`[a-zà-ÿ\\u0900-\\u0963${LOST_GLYPH}]+`, 'gi');

let vocabulary: string[] | undefined;

/** The words of names and headings, shortest first. */
function knownWords(): string[] {
  if (vocabulary) return vocabulary;
  const sources = [
    BIOMARKERS.flatMap(allNames),
    Object.values(HEADING_WORDS),
    SEX_LABELS,
    FEMALE_WORDS,
  ];
  const words = new Set(sources.flat(2).join(' ').toLowerCase().match(WORD));
  vocabulary = [...words].sort((a, b) => a.length - b.length);
  return vocabulary;
}

const restoreWord = memoise((damaged): string => {
  const letters = damaged.toLowerCase().replaceAll(LOST_GLYPH, '');
  const lost = damaged.length - letters.length;
  if (lost === 0 || lost > letters.length) return damaged;
  const inOrder = new RegExp([...letters].join('.*'));
  const longest = letters.length + lost * MAX_CHARACTERS_A_GLYPH;
  const word = knownWords().find(
    (known) => known.length >= damaged.length && known.length <= longest && inOrder.test(known),
  );
  if (!word) return damaged;
  return /^[A-Z]/.test(damaged) ? damaged.charAt(0) + word.slice(1) : word;
});

/** Many PDFs give no text for their ligatures, which in Hindi damages every other word. */
export function restoreLostGlyphs(text: string): string {
  return text.includes(LOST_GLYPH) ? text.replace(WORD, restoreWord) : text;
}
