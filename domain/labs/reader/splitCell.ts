import { memoise } from '../memoise';
import { DIGIT, HOURS, isFigure, kindOf } from './kinds';
import type { Kind } from './types';
import { headingRole, isBandLabel } from './words';

/** A part of a cell's text. */
export interface Piece {
  text: string;
  kind: Kind;
}

/** A cell with more words than this is a sentence. */
const MAX_WORDS = 18;
const MAX_PIECE_WORDS = 8;
const MAX_REMARK_WORDS = 5;

/** Each word keeps the space after it. Chinese has no spaces, so a number after it starts a word too. */
const WORD_START =
  /(?<= )|(?<=[\u4e00-\u9fff:=])(?=[<>\d])(?<!\d:|[<>]=)|(?<=[^ (])(?=\([\d<>\u4e00-\u9fff])/;
const BAND = /\d ?(?:[-–~]|to|bis|[aà]) ?\d|[<>≤≥]=? ?\d/g;
const AROUND_FIGURES = /[<>≤≥\d].*\d|[<>≤≥]?=? ?\d/;

const pieceOf = (text: string): Piece => ({ text, kind: kindOf(text) });
const textOf = (words: string[]): string => words.join('').replace(/[\s:=,;]+$/, '');

/** Numbers count double, so that "245 150 - 400" is a value and a range, not 245,150 and 400. */
const costOf = (pieces: Piece[]): number =>
  pieces.length + pieces.filter(({ kind }) => kind === 'number').length;

/** For each word, the simplest reading of all from there on as values, units, ranges and marks. */
function readTails(words: string[]): (Piece[] | undefined)[] {
  const tails: (Piece[] | undefined)[] = [];
  tails[words.length] = [];
  for (let end = words.length; end > 0; end -= 1) {
    const rest = tails[end];
    for (let start = end - 1; rest && start >= Math.max(0, end - MAX_PIECE_WORDS); start -= 1) {
      const piece = pieceOf(textOf(words.slice(start, end)));
      if (piece.kind === 'text') continue;
      const [tail, rival] = [[piece, ...rest], tails[start]];
      if (!rival || costOf(tail) < costOf(rival)) tails[start] = tail;
    }
  }
  return tails;
}

/** "Lymphocytes 31 % 20-45" is words and then figures. Null when it doesn't end in figures. */
function splitWordsFromFigures(words: string[]): Piece[] | null {
  const tails = readTails(words);
  if (tails[0]) return tails[0];
  const start = tails.findIndex(
    (tail, index) =>
      tail?.[0] && isFigure(tail[0]) && textOf(words.slice(index)).search(HOURS) !== 0,
  );
  const tail = tails[start];
  return tail ? [{ text: textOf(words.slice(0, start)), kind: 'text' }, ...tail] : null;
}

/** The same, with a few words of remark allowed after a value and its range. */
function splitFigures(text: string): Piece[] | null {
  const words = text.split(WORD_START);
  if (words.length > MAX_WORDS) return null;
  const whole = splitWordsFromFigures(words);
  if (whole || text.search(BAND) === -1) return whole;
  for (let count = 1; count <= MAX_REMARK_WORDS; count += 1) {
    const remark = textOf(words.slice(-count));
    const pieces = DIGIT.test(remark) ? null : splitWordsFromFigures(words.slice(0, -count));
    if (pieces && pieces.filter(isFigure).length > 1) return [...pieces, pieceOf(remark)];
  }
  return null;
}

/** "Borderline: 200-239", "M: 13-17 F: 12-15" or "18-49 years 0.5-2.0". */
function isLabelledRange(text: string): boolean {
  const bands = text.match(BAND)?.length ?? 0;
  if (bands === 0) return false;
  const [before = '', after = ''] = text.split(AROUND_FIGURES);
  if (before.trim() === '') return bands > 1 || isBandLabel(after);
  return isBandLabel(before) || headingRole(before) === 'range';
}

/** "Protein: Negative" and "Test: Glucose", but not "A:G ratio". */
function splitAtColon(text: string): Piece[] | null {
  const [, label, rest] = /^([^:]+?) ?: ?(.+)$/.exec(text) ?? [];
  if (!label || !rest) return null;
  const isLabel = kindOf(rest) !== 'text' || headingRole(label) === 'name';
  return isLabel ? [{ text: label, kind: 'text' }, pieceOf(rest)] : null;
}

/** Parts what is printed too close together to be told apart by position. */
export const splitCell = memoise((text): Piece[] => {
  const whole = pieceOf(text);
  if (whole.kind !== 'text') return [whole];
  if (!DIGIT.test(text)) return splitAtColon(text) ?? [whole];

  const pieces = splitFigures(text);
  if (pieces?.some(({ kind }) => kind === 'number')) return pieces;
  if (pieces?.every(isFigure)) return pieces;
  if (isLabelledRange(text)) return [{ text, kind: 'range' }];
  return pieces ?? splitAtColon(text) ?? [whole];
});
