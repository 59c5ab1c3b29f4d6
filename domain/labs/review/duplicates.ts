import { timelineKey } from '../identity';
import { fold } from '../text';
import type { LabResult } from '../types';

function likeness(result: LabResult): string {
  const { collectedOn, comparator, value, textValue } = result;
  return [timelineKey(result), collectedOn, comparator, value ?? fold(textValue ?? '')].join('|');
}

/** The results with the biomarker, date and value of a stored one, or of one before them. */
export function findDuplicates<Result extends LabResult>(
  results: readonly Result[],
  stored: readonly LabResult[],
): Result[] {
  const ownIds = new Set(results.map(({ id }) => id));
  const seen = new Set(stored.filter(({ id }) => !ownIds.has(id)).map(likeness));
  const duplicates = [];
  for (const result of results) {
    const key = likeness(result);
    if (seen.has(key)) duplicates.push(result);
    seen.add(key);
  }
  return duplicates;
}
