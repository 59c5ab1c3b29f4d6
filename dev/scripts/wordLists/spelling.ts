import { groupBy } from '@/domain/collections';
import { trigramsOf } from '@/domain/redaction/text/trigrams';

/** Added to every count, so that a trigram seen once or twice says little. */
const SMOOTHING = 2;
const STEPS_IN_A_LOG_UNIT = 2;

/** Trigrams grouped by their weight: the logarithm of how much likelier names are to have them. */
export function spellingWeights(names: string[], words: string[]): Record<number, string> {
  const [ofNames, ofWords] = [names.flatMap(trigramsOf), words.flatMap(trigramsOf)];
  const inNames = groupBy(ofNames, (trigram) => trigram);
  const inWords = groupBy(ofWords, (trigram) => trigram);

  function weightOf(trigram: string): number {
    const nameCount = inNames.get(trigram)?.length ?? 0;
    const wordCount = ((inWords.get(trigram)?.length ?? 0) * ofNames.length) / ofWords.length;
    return Math.round(
      STEPS_IN_A_LOG_UNIT * Math.log((nameCount + SMOOTHING) / (wordCount + SMOOTHING)),
    );
  }

  const groups = groupBy(new Set([...ofNames, ...ofWords]), weightOf);
  groups.delete(0);
  return Object.fromEntries(
    [...groups].map(([weight, trigrams]) => [weight, trigrams.sort().join(' ')]),
  );
}
