import { placeholderFor } from '@/app/redaction/placeholder';
import { outputOf, type Draft } from '@/domain/redaction/draft';
import { hideFindings } from '@/domain/redaction/hideFindings';
import { findIdentifiers } from '@/domain/redaction/redact';
import type { RedactionOptions } from '@/domain/redaction/types';
import { translatorFor } from '@/locales/translator';

export const OPTIONS: RedactionOptions = { today: '2027-01-07', language: 'en', hiddenWords: [] };

/** The drafts after a check, with English placeholders. */
export function checked(drafts: Draft[], options: Partial<RedactionOptions> = {}): Draft[] {
  const { t } = translatorFor('en');
  const findings = findIdentifiers(
    drafts.map(({ source }) => source),
    { ...OPTIONS, ...options },
  );
  return hideFindings(drafts, findings, (finding, number) => placeholderFor(finding, number, t));
}

export const draftsOf = (...sources: string[]): Draft[] =>
  sources.map((source) => ({ source, marks: [] }));

/** What the preview first offers to send. */
export function redacted(text: string, options: Partial<RedactionOptions> = {}): string {
  return checked(draftsOf(text), options).map(outputOf).join();
}
