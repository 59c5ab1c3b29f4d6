import { placeholderFor } from '@/app/redaction/placeholder';
import type { Proposal } from '@/domain/ai/jobs';
import { outputOf } from '@/domain/redaction/draft';
import { hideFindings } from '@/domain/redaction/hideFindings';
import { findIdentifiers } from '@/domain/redaction/redact';
import { translatorFor } from '@/locales/translator';
import type { Services } from '@/services/types';
import { today } from '@/workflows/time';
import { approve } from '../ai';

/** The job of a user who confirms what the real redactor made of a proposal, without reading it. */
export function approveRedacted(services: Services, proposal: Proposal) {
  const { t } = translatorFor('en');
  return approve(proposal, (source) => {
    const found = findIdentifiers([source], {
      today: today(services),
      language: 'en',
      hiddenWords: [],
    });
    const drafts = hideFindings([{ source, marks: [] }], found, (finding, number) =>
      placeholderFor(finding, number, t),
    );
    return drafts.map(outputOf).join();
  });
}
