import type { Line, Span } from './types';

/** The space between two spans. It is negative when they overlap. */
export function gapBetween(a: Span, b: Span): number {
  return Math.max(a.left - b.right, b.left - a.right);
}

export function overlaps(a: Span, b: Span): boolean {
  return gapBetween(a, b) < 0;
}

/** Whether two spans share their left edge, their middle or their right edge. */
export function isAligned(a: Span, b: Span, tolerance: number): boolean {
  const [left, right] = [a.left - b.left, a.right - b.right];
  return [left, (left + right) / 2, right].some((offset) => Math.abs(offset) < tolerance);
}

/** From one line's middle to the other's, in text heights. Single spacing is about 1.2. */
export function spacing(a: Line, b: Line): number {
  return Math.abs(a.y - b.y) / Math.max(a.height, b.height);
}
