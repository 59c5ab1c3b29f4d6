import { addMarks, outputOf, type Draft } from './draft';
import type { Finding } from './types';

/** Words the placeholder of a finding. `number` tells people or things of one kind apart, from 1. */
type Wording = (finding: Finding, number: number) => string;

const IN_BRACKETS = /\[[^[\]]{1,40}\]/g;

const keyOf = ({ kind, identity }: Finding): string => `${kind} ${identity}`;

/** The placeholders that an earlier check gave, so that an edit renumbers no one. */
function earlierPlaceholders(drafts: Draft[], findings: Finding[][]): Map<string, string> {
  const placeholders = new Map<string, string>();
  drafts.forEach(({ marks }, index) => {
    const byStart = new Map(marks.map((mark) => [mark.start, mark.placeholder]));
    for (const finding of findings[index] ?? []) {
      const placeholder = byStart.get(finding.start);
      if (placeholder) placeholders.set(keyOf(finding), placeholder);
    }
  });
  return placeholders;
}

/** Hides each draft's findings. One person or thing has one placeholder in all the drafts. */
export function hideFindings(drafts: Draft[], findings: Finding[][], word: Wording): Draft[] {
  const placeholders = earlierPlaceholders(drafts, findings);
  const inUse = new Set(drafts.flatMap((draft) => outputOf(draft).match(IN_BRACKETS) ?? []));
  const lastNumbers = new Map<string, number>();

  function newPlaceholder(finding: Finding): string {
    let number = (lastNumbers.get(finding.kind) ?? 0) + 1;
    while (inUse.has(word(finding, number))) number += 1;
    lastNumbers.set(finding.kind, number);
    placeholders.set(keyOf(finding), word(finding, number));
    return word(finding, number);
  }

  function placeholderOf(finding: Finding): string {
    if (finding.offset) return word(finding, 1);
    return placeholders.get(keyOf(finding)) ?? newPlaceholder(finding);
  }

  return drafts.map((draft, index) =>
    addMarks(
      draft,
      (findings[index] ?? []).map((finding) => ({
        start: finding.start,
        end: finding.end,
        placeholder: placeholderOf(finding),
        hidden: true,
      })),
    ),
  );
}
