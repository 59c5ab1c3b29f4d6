import type { Page } from './page';
import type { SectionName } from './types';

export interface EntryText {
  /** Prose has none. */
  title: string;
  body: string;
}

export function joinFacts(facts: (string | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export const proseText = (body: string): EntryText => ({ title: '', body });

/** Each entry of the page as plain text, with no table around it. */
export function entryTexts(page: Page): Record<SectionName, EntryText[]> {
  return {
    reason: page.reason.entries.map(proseText),
    questions: page.questions.entries.map((question, index) =>
      proseText(`${index + 1}. ${question}`),
    ),
    summary: page.summary.entries.map(proseText),
    labs: page.labs.entries.map(({ name, result, flag, range, date, change }) => ({
      title: joinFacts([name, result]),
      body: joinFacts([flag, range && `${page.labColumns.range} ${range}`, date, change]),
    })),
    medications: page.medications.entries.map(({ name, details }) => ({
      title: name,
      body: details,
    })),
    trends: page.trends.entries.map(({ name, average, before }) => ({
      title: joinFacts([name, average]),
      body: before,
    })),
  };
}
