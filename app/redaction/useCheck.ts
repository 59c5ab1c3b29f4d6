import { useWording } from '@/components/wording';
import type { Draft } from '@/domain/redaction/draft';
import { hideFindings } from '@/domain/redaction/hideFindings';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { useStored } from '@/hooks/useStored';
import { placeholderFor } from './placeholder';

/** Hides what the redactor finds in the drafts of one request. */
export type Check = (drafts: Draft[]) => Draft[];

/** Undefined until the redactor and its word lists have loaded, which they do on first use. */
export function useCheck(): Check | undefined {
  const { t, language } = useWording();
  const { hiddenWords } = useSettings();
  const today = useToday();
  const findIdentifiers = useStored({
    key: ['redactor'],
    tables: [],
    load: loadRedactor,
  });
  if (!findIdentifiers) return undefined;

  return (drafts) => {
    const sources = drafts.map((draft) => draft.source);
    const findings = findIdentifiers(sources, { today, language, hiddenWords });
    return hideFindings(drafts, findings, (finding, number) => placeholderFor(finding, number, t));
  };
}

async function loadRedactor(): Promise<typeof import('@/domain/redaction/redact').findIdentifiers> {
  return (await import('@/domain/redaction/redact')).findIdentifiers;
}
