import type { IsoDate, Timestamp } from '../calendar';
import type { Language } from '../language';

export interface Medication {
  id: string;
  name: string;
  dose: string;
  frequency: string;
  startedOn: IsoDate | null;
  stoppedOn: IsoDate | null;
  /** Written by the AI. */
  explanation: string | null;
}

export const PREP_KINDS = ['visit', 'medication', 'document'] as const;

export type PrepKind = (typeof PREP_KINDS)[number];

/** The saved result of a Visit Prep, a Medication Review or a Document Summary. */
export interface PrepDoc {
  id: string;
  kind: PrepKind;
  /** The lab results, notes and medications that it was made from. */
  inputIds: string[];
  visitOn: IsoDate | null;
  /** A visit's reason or a document's name, in the user's own words. */
  subject: string;
  /** The summary. */
  output: string;
  questions: string[];
  /** The language of the summary and the questions. */
  language: Language;
  aiGenerated: boolean;
  createdAt: Timestamp;
}
