import { useWording } from '@/components/wording';
import { addMarks, type Draft } from '@/domain/redaction/draft';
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
    return drafts.map((draft, index) => {
      const marks = (findings[index] ?? []).map((finding) => ({
        start: finding.start,
        end: finding.end,
        placeholder: placeholderFor(finding, t),
        hidden: true,
      }));
      return addMarks(draft, marks);
    });
  };
}

async function loadRedactor(): Promise<typeof import('@/domain/redaction/redact').findIdentifiers> {
  return (await import('@/domain/redaction/redact')).findIdentifiers;
}
