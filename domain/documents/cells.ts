import { cleanText } from './cleanText';
import type { Cell, TextBox } from './types';

/** Gaps and sizes, in text heights. */
const SPACE_GAP = 0.12;
const COLUMN_GAP = 0.75;
const SPACED_OUT_GAP = 2.1;
const OVERPRINT_SHIFT = 0.15;
const SUPERSCRIPT_SIZE = 0.88;
const SUPERSCRIPT_RISE = 0.12;

const ONE_CHINESE_CHARACTER = /^[\u4e00-\u9fff]$/;
const POWER_BASE = /(?:10|(?<![a-z])[cmuµμ]?m)$/i;
const FOOTNOTE_MARK = /^\(?(?:(?:\d\d?|[*†‡#]|[a-z](?![a-z\d]))[, ]*){1,4}\)?$/i;

/** Some reports draw bold by printing the same text several times, slightly shifted. */
function isOverprint(box: TextBox, previous: TextBox): boolean {
  return box.text === previous.text && box.x - previous.x < box.height * OVERPRINT_SHIFT;
}

function isSuperscript(box: TextBox, previous: TextBox): boolean {
  return (
    box.height < previous.height * SUPERSCRIPT_SIZE &&
    previous.y - box.y > previous.height * SUPERSCRIPT_RISE
  );
}

/** What a box adds to the cell before it. A raised mark is a power or else points to a footnote. */
function addition(cell: Cell, box: TextBox, { raised = false, spaced = false }): string {
  if (raised && FOOTNOTE_MARK.test(box.text)) {
    if (!POWER_BASE.test(cell.text)) return '';
    return cell.text.endsWith('10') ? `^${box.text}` : box.text;
  }
  return spaced ? ` ${box.text}` : box.text;
}

export function joinCells(cells: readonly Cell[]): Cell {
  return {
    text: cleanText(cells.map(({ text }) => text).join(' ')),
    left: Math.min(...cells.map(({ left }) => left)),
    right: Math.max(...cells.map(({ right }) => right)),
    confidence: Math.min(...cells.map(({ confidence }) => confidence)),
  };
}

/** Chinese headings are often spaced out, which leaves each character a cell of its own. */
function joinSpacedOut(cells: Cell[], height: number): Cell[] {
  const joined: Cell[] = [];
  cells.forEach((cell, index) => {
    const before = cells[index - 1];
    const continues =
      ONE_CHINESE_CHARACTER.test(cell.text) &&
      before !== undefined &&
      ONE_CHINESE_CHARACTER.test(before.text) &&
      cell.left - before.right < height * SPACED_OUT_GAP;
    joined.push(continues ? joinCells([...joined.splice(-1), cell]) : cell);
  });
  return joined;
}

/** Joins one line's boxes into cells. A recogniser's boxes hug the ink, so they show no superscripts. */
export function toCells(boxes: readonly TextBox[], height: number, recognised: boolean): Cell[] {
  const cells: Cell[] = [];
  let previous: TextBox | undefined;
  for (const box of [...boxes].sort((a, b) => a.x - a.width / 2 - (b.x - b.width / 2))) {
    if (previous && isOverprint(box, previous)) continue;
    const left = box.x - box.width / 2;
    const right = left + box.width;
    const cell = cells.at(-1);
    if (cell && previous && left - cell.right < height * COLUMN_GAP) {
      cell.text += addition(cell, box, {
        raised: !recognised && isSuperscript(box, previous),
        spaced: recognised || left - cell.right > height * SPACE_GAP,
      });
      cell.right = Math.max(cell.right, right);
      cell.confidence = Math.min(cell.confidence, box.confidence);
    } else {
      cells.push({ text: box.text, left, right, confidence: box.confidence });
    }
    previous = box;
  }
  for (const cell of cells) cell.text = cleanText(cell.text);
  return joinSpacedOut(
    cells.filter((cell) => cell.text !== ''),
    height,
  );
}
