import type { Timestamp } from '../calendar';
import type { PrepDoc } from '../prepare/types';
import type { ReadKind } from '../reads/window';
import type { ConfirmedText } from '../redaction/confirmedText';
import { recordIdsOf, sourcesIn, type ContextItem, type Offer } from './context';

interface Job {
  /** The conversation, read or prep document that the result is saved to. */
  targetId: string;
  /** Names it in the queue, and titles a new conversation. It is not sent. */
  title: string;
  context: ContextItem[];
}

/** A question as the conversation shows it. It is not sent. */
interface ShownQuestion {
  id: string;
  text: string;
  askedAt: Timestamp;
}

export interface ChatJob extends Job {
  kind: 'chat';
  question: ShownQuestion;
  text: ConfirmedText;
}

export interface LabsJob extends Job {
  kind: 'labs';
  question: ShownQuestion;
}

export interface ReadJob extends Job {
  kind: 'read';
  readKind: ReadKind;
  /** The prose is shown only while the read still has this fingerprint. */
  fingerprint: string;
}

interface PrepareJob extends Job {
  /** Copied into the prep document. It is not sent. */
  doc: Pick<PrepDoc, 'subject' | 'visitOn' | 'inputIds'>;
}

export interface SummaryJob extends PrepareJob {
  kind: 'visit' | 'document';
  /** The visit's reason or the document's text. */
  text: ConfirmedText;
  medications: ConfirmedText[];
}

export interface MedicationJob extends PrepareJob {
  kind: 'medication';
  /** Only `line` is sent. `asListed` shows whether the medication has been edited since. */
  medications: { id: string; asListed: string; line: ConfirmedText }[];
}

/** An approved request and where its result goes. It is plain data, so it can wait in the queue. */
export type AiJob = ChatJob | LabsJob | ReadJob | SummaryJob | MedicationJob;

/** A job before the preview. */
export interface Proposal {
  texts: { label?: string; text: string }[];
  offers: Offer[];
  /** `confirmed(n)` is `texts[n]` as the user confirmed it. */
  toJob(context: ContextItem[], confirmed: (index: number) => ConfirmedText): AiJob;
}

/** The lab results, notes and medications behind a job. */
export function recordsBehind(job: AiJob): string[] {
  const ids = recordIdsOf(sourcesIn(job.context));
  if ('doc' in job) ids.push(...job.doc.inputIds);
  if (job.kind === 'medication') ids.push(...job.medications.map(({ id }) => id));
  return [...new Set(ids)];
}

/** Deleting any of these takes the job out of the queue and out of the sent log. */
export const inputIdsOf = (job: AiJob): string[] => [job.targetId, ...recordsBehind(job)];
