import type { NumberStyle } from './types';

export interface PrintedNumber {
  value: number;
  decimals: number;
}

/** In "245 109/L" the 109 is a power of ten that lost its raised digit, not a group of thousands. */
const SPACED_THOUSANDS = String.raw`[1-9]\d{0,2}(?:[ '’](?!10[369] ?/)\d{3}){1,4}(?!\d)(?:[.,]\d+)?`;
const MARKED_DIGITS = String.raw`(?:\d+(?:[.,]\d+)*|[.,]\d+)(?:[eE][-+]\d{1,2})?`;

/** The source of a pattern for a number in either style. */
export const NUMBER = `[-+−]?(?:${SPACED_THOUSANDS}|${MARKED_DIGITS})`;

const UNGROUPED = /^\d*$/;
/** Most numbers are this simple, and need none of the other patterns. */
export const SIMPLE_NUMBER = /^\d{1,9}(?:\.(\d{1,9}))?$/;
const THOUSANDS = /^[1-9]\d{0,2}([, '’])\d{3}(?:\1\d{3})*$/;
const LAKHS = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;
const PARTS = /^([-+]?)([\d, '’]*)(?:\.(\d+))?(?:e([-+]\d+))?$/i;

/** One style must have this many times the other's evidence, so a stray number decides nothing. */
const CLEAR_MAJORITY = 4;

const swapMarks = (text: string): string =>
  text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));

/** Where cells touch, "6.37" and "10^9/L" come out as "6.3710^9/L". */
export function detachPowerOfTen(text: string): string {
  return text.replace(/(\d)(10(?:[\^*]\d|[¹³⁶⁹]))/, '$1 $2');
}

function readInStyle(text: string, style: NumberStyle): PrintedNumber | null {
  const simple = style === 'point' && SIMPLE_NUMBER.exec(text);
  if (simple) return { value: Number(text), decimals: simple[1]?.length ?? 0 };

  const parts = PARTS.exec((style === 'point' ? text : swapMarks(text)).replace('−', '-'));
  if (!parts) return null;
  const [, sign = '', whole = '', fraction = '', exponent = '0'] = parts;
  if (whole === '' && fraction === '') return null;
  if (!UNGROUPED.test(whole) && !THOUSANDS.test(whole) && !LAKHS.test(whole)) return null;
  const value = Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}0e${exponent}`);
  if (!Number.isFinite(value)) return null;
  // Adding zero turns -0 into 0.
  return { value: value + 0, decimals: Math.max(0, fraction.length - Number(exponent)) };
}

/**
 * Most numbers can be read only one way, whatever the document's style. The style settles those
 * like "6,100", which give null without one.
 */
export function parseNumber(text: string, style: NumberStyle | null): PrintedNumber | null {
  const point = readInStyle(text, 'point');
  if (point && style === 'point') return point;
  const comma = readInStyle(text, 'comma');
  if (!point || !comma || point.value === comma.value) return point ?? comma;
  return style && { point, comma }[style];
}

export function isNumber(text: string): boolean {
  return (readInStyle(text, 'point') ?? readInStyle(text, 'comma')) !== null;
}

/** One mark before exactly three digits may group thousands or start decimals. */
export function isAmbiguousNumber(text: string): boolean {
  return /^[-+−]?[1-9]\d{0,2}[.,]\d{3}(?:e|$)/i.test(text);
}

/** Null when the numbers give no evidence, or conflicting evidence. */
export function inferNumberStyle(numbers: readonly string[]): NumberStyle | null {
  const marked = numbers.filter((text) => !UNGROUPED.test(text));
  const unreadableIn = (style: NumberStyle): number =>
    marked.filter((text) => readInStyle(text, style) === null).length;
  const forPoint = unreadableIn('comma');
  const forComma = unreadableIn('point');
  if (forPoint > 0 && forPoint >= forComma * CLEAR_MAJORITY) return 'point';
  if (forComma > 0 && forComma >= forPoint * CLEAR_MAJORITY) return 'comma';
  return null;
}

/** The fewest decimals that show the number exactly. */
export function decimalsOf(value: number): number {
  return readInStyle(String(value), 'point')?.decimals ?? 0;
}

/** With a decimal point, padded with zeros to the printed decimals and never rounded. */
export function writeNumber({ value, decimals }: PrintedNumber): string {
  return decimals > decimalsOf(value) ? value.toFixed(decimals) : String(value);
}
