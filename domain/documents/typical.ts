import type { TextBox } from './types';

/** The median of a measure over the boxes' characters, so that a long run outweighs a speck. */
export function typical(boxes: readonly TextBox[], measure: (box: TextBox) => number): number {
  const characters = new Map<number, number>();
  let remaining = 0;
  for (const box of boxes) {
    const value = measure(box);
    characters.set(value, (characters.get(value) ?? 0) + box.text.length);
    remaining += box.text.length / 2;
  }
  for (const [value, count] of [...characters].sort(([a], [b]) => a - b)) {
    remaining -= count;
    if (remaining <= 0) return value;
  }
  return 0;
}
