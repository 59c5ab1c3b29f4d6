import type { Signal } from '../health/types';
import type { Tag } from '../journal/tags';
import type { JudgedSignal } from '../reads/signals';
import type { ConfirmedText } from '../redaction/confirmedText';
import type { LabOutcome, Summary } from './summaries';

/** What a summary was made from. It stays on the phone, which shows the real numbers from it. */
export type Source =
  | { kind: 'signal'; type: Signal; latest: JudgedSignal | null }
  | { kind: 'lab'; ids: string[] }
  | { kind: 'tag'; tag: Tag; ids: string[] };

/** A summary that the user has agreed to send. */
export interface ContextItem {
  summary: Summary;
  source: Source;
}

/** Results whose name is not in the catalogue. They become a summary once the name is confirmed. */
export interface UnnamedLab {
  kind: 'unnamedLab';
  outcomes: LabOutcome[];
}

/** A summary on its way to the preview, where it is a chip that the user can remove. */
export interface Offer {
  label: string;
  summary: Summary | UnnamedLab;
  source: Source;
}

export const needsName = ({ summary }: Offer): boolean => summary.kind === 'unnamedLab';

/** `names` holds the confirmed name of each offer that needs one. An emptied name drops its offer. */
export function acceptOffers(
  kept: Offer[],
  names: Map<Offer, ConfirmedText | undefined> = new Map(),
): ContextItem[] {
  return kept.flatMap((offer): ContextItem[] => {
    const { summary, source } = offer;
    if (summary.kind !== 'unnamedLab') return [{ summary, source }];
    const name = names.get(offer);
    return name?.trim() ? [{ summary: { ...summary, kind: 'lab', name }, source }] : [];
  });
}

export const summariesIn = (context: ContextItem[]): Summary[] =>
  context.map(({ summary }) => summary);

export const sourcesIn = (context: ContextItem[]): Source[] => context.map(({ source }) => source);

export function recordIdsOf(sources: Source[]): string[] {
  return sources.flatMap((source) => (source.kind === 'signal' ? [] : source.ids));
}
