/** Spelling tells an unlisted name from a typing slip. It can't tell one from a brand. */
import spelling from '@/data/redaction/lists/spelling.json';
import { trigramsOf } from './trigrams';

const SHORTEST = 5;
const LEAST_WEIGHT = 3;

/** A trigram weighs more than zero where names have it more often than words do. */
const WEIGHTS = new Map(
  Object.entries(spelling).flatMap(([weight, trigrams]) =>
    trigrams.split(' ').map((trigram): [string, number] => [trigram, Number(weight)]),
  ),
);

export function isSpeltLikeAName(key: string): boolean {
  if (key.length < SHORTEST || /[^a-z]/.test(key)) return false;
  return (
    trigramsOf(key).reduce((sum, trigram) => sum + (WEIGHTS.get(trigram) ?? 0), 0) >= LEAST_WEIGHT
  );
}
