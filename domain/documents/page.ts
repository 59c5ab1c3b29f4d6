import { groupBy } from '../collections';
import { toCells } from './cells';
import { isInDrawnOrder, toSpokenOrder } from './cleanText';
import { levelRows, turnUpright } from './straighten';
import type { Line, Page, TextBox } from './types';
import { typical } from './typical';

/** Distances and sizes, in text heights. */
const SURELY_SAME_LINE = 0.2;
const SAME_LINE = 0.5;
const BANNER_SIZE = 2.2;

interface Row {
  boxes: TextBox[];
  y: number;
  tallest: number;
}

function isStacked(a: TextBox, b: TextBox): boolean {
  const overlap = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  const height = Math.min(a.height, b.height);
  return overlap > height / 2 && Math.abs(a.y - b.y) > height * 0.7;
}

function belongs(box: TextBox, row: Row, textHeight: number): boolean {
  const distance = box.y - row.y;
  if (distance < textHeight * SURELY_SAME_LINE) return true;
  const isNear = distance < Math.max(box.height, row.tallest) * SAME_LINE;
  return isNear && !row.boxes.some((other) => isStacked(box, other));
}

function toRows(boxes: TextBox[], textHeight: number): Row[] {
  const rows: Row[] = [];
  for (const box of [...boxes].sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && belongs(box, row, textHeight)) {
      row.boxes.push(box);
      row.y += (box.y - row.y) / row.boxes.length;
      row.tallest = Math.max(row.tallest, box.height);
    } else {
      rows.push({ boxes: [box], y: box.y, tallest: box.height });
    }
  }
  return rows;
}

function reorderHindi(lines: Line[]): void {
  const cells = lines.flatMap((line) => line.cells);
  if (!cells.some((cell) => isInDrawnOrder(cell.text))) return;
  for (const cell of cells) cell.text = toSpokenOrder(cell.text);
}

/** Rebuilds a page's lines from where its words lie, whatever order they come in. */
export function toPage(
  boxes: readonly TextBox[],
  { number, recognised }: Omit<Page, 'lines'>,
): Page {
  const upright = turnUpright(boxes, recognised);
  const textHeight = typical(upright, (box) => box.height);
  const level = recognised ? levelRows(upright) : upright;
  // A watermark lies across the rows behind it, so large words get lines of their own.
  const layers = groupBy(
    level,
    (box) => box.height > textHeight * BANNER_SIZE && !/\d/.test(box.text),
  );
  const lines = [...layers.values()]
    .flatMap((layer) => toRows(layer, textHeight))
    .sort((a, b) => a.y - b.y)
    .map((row) => {
      const height = typical(row.boxes, (box) => box.height);
      return { cells: toCells(row.boxes, height, recognised), y: row.y, height };
    })
    .filter((line) => line.cells.length > 0);
  if (!recognised) reorderHindi(lines);
  return { number, lines, recognised };
}

export function lineText(line: Line): string {
  return line.cells.map((cell) => cell.text).join('  ');
}
