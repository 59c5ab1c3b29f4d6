import type { LabLine, Page } from './page';
import type { SectionName } from './types';

export function joinFacts(facts: (string | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}

function labText(
  { name, result, flag, range, date, change }: LabLine,
  { labColumns }: Page,
): string {
  return joinFacts([
    `${name} ${result}`,
    flag,
    range && `${labColumns.range} ${range}`,
    date,
    change,
  ]);
}

/** Each entry of the page as a run of plain text. */
export function entryTexts(page: Page): Record<SectionName, string[]> {
  return {
    reason: page.reason.entries,
    questions: page.questions.entries.map((question, index) => `${index + 1}. ${question}`),
    summary: page.summary.entries,
    labs: page.labs.entries.map((lab) => labText(lab, page)),
    medications: page.medications.entries.map(({ name, details }) => joinFacts([name, details])),
    trends: page.trends.entries.map(({ name, average, before }) =>
      joinFacts([`${name} ${average}`, before]),
    ),
  };
}
