import { LOST_GLYPH } from '@/domain/documents/cleanText';
import type { Line, Page } from '@/domain/documents/types';
import { isUnit } from '../units/recognise';
import { kindOf } from './kinds';
import { restoreLostGlyphs } from './lostGlyphs';

const SPECKS = /^[‘’'"`“”_,]+|[‘’'"`“”_,.]+$/g;
const SPACED_DECIMAL_MARK = /(?<=\d) ?([.,]) ?(?=\d)/g;

/** Letters that recognisers confuse, where a unit leaves no doubt which is meant. */
const UNIT_REPAIRS: [RegExp, string][] = [
  [/ ?\/ ?/g, '/'],
  [/(?<=\/[dmnuµ]?)[I1|]$/, 'l'],
  [/(?<=^[mµuk]?U)[l1](?=\/)|(?<=^[mµuk]?)l(?=U\/)/, 'I'],
  [/(?<=mo)[I1](?=\/)/, 'l'],
  [/(?<=10)[A“”"'](?=\d)/, '^'],
  [/^f[I1]$/, 'fl'],
];

function repairFigure(text: string): string {
  const bare = text.replace(SPECKS, '').replace(SPACED_DECIMAL_MARK, '$1');
  const unit = UNIT_REPAIRS.reduce((soFar, [from, to]) => soFar.replace(from, to), bare);
  if (isUnit(unit)) return unit;
  return kindOf(bare) === 'text' ? text : bare;
}

/** Takes specks and stray spaces out of figures, and mends units. No value's digit is ever changed. */
function repairMisreads(text: string): string {
  return repairFigure(
    text.replace(/\S+/g, (word) => (word.includes('/') ? repairFigure(word) : word)),
  );
}

function repairLine(line: Line, repair: (text: string) => string): Line {
  return { ...line, cells: line.cells.map((cell) => ({ ...cell, text: repair(cell.text) })) };
}

export function repairPage(page: Page): Page {
  const lines = page.lines.map((line) => {
    if (page.recognised) return repairLine(line, repairMisreads);
    return line.cells.some(({ text }) => text.includes(LOST_GLYPH))
      ? repairLine(line, restoreLostGlyphs)
      : line;
  });
  return { ...page, lines };
}
