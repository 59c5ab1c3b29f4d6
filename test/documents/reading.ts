/** Reads typed reports as the app reads a PDF's or a photo's pages. */
import { toPage } from '@/domain/documents/page';
import type { TextBox } from '@/domain/documents/types';
import { readReport } from '@/domain/labs/reader/readReport';
import type { LabCandidate } from '@/domain/labs/types';
import { typeset } from './typeset';

type Printed = string | TextBox[];

export function pageOf(printed: Printed, { number = 1, recognised = false } = {}) {
  return toPage(typeof printed === 'string' ? typeset(printed) : printed, { number, recognised });
}

export function readPrinted(...pages: Printed[]) {
  return readReport(pages.map((page, index) => pageOf(page, { number: index + 1 }))).candidates;
}

export function readPhotographed(page: Printed) {
  return readReport([pageOf(page, { recognised: true })]).candidates;
}

/** "Glucose: 105 mg/dL [70, 99]" */
export function summaryOf(result: LabCandidate) {
  const { name, comparator, value, textValue, unit, rangeLow, rangeHigh } = result;
  const range = (rangeLow ?? rangeHigh) === null ? '' : `[${rangeLow ?? ''}, ${rangeHigh ?? ''}]`;
  const parts = [`${name}:`, `${comparator ?? ''}${value ?? textValue}`, unit, range];
  return parts.filter(Boolean).join(' ');
}

export const resultsIn = (...pages: Printed[]) => readPrinted(...pages).map(summaryOf);

export function turned(boxes: TextBox[], degrees: number): TextBox[] {
  const angle = (degrees * Math.PI) / 180;
  return boxes.map((box) => ({
    ...box,
    x: box.x * Math.cos(angle) - box.y * Math.sin(angle),
    y: box.x * Math.sin(angle) + box.y * Math.cos(angle),
    angle,
  }));
}

export function boxOf(text: string, place: Partial<TextBox>): TextBox {
  return { ...typeset(text)[0]!, ...place };
}
