import type { Timestamp } from '../calendar';
import type { Language } from '../language';
import type { Paper } from '../settings';
import type { Page } from './page';

/** The parts of the page that the user can leave out, in the order in which they are printed. */
export const SECTIONS = [
  'reason',
  'questions',
  'summary',
  'labs',
  'medications',
  'trends',
] as const;

export type SectionName = (typeof SECTIONS)[number];

/** The name is never shortened, so it must leave the page some room. */
export const MAX_NAME_LENGTH = 100;

export interface HandoutChoices {
  /** The patient's name, or nothing. */
  name: string;
  language: Language;
  paper: Paper;
  sections: SectionName[];
}

/** A saved result has one handout, and a handout has one link at a time. */
export interface Handout {
  id: string;
  prepDocId: string;
  /** Every record that any version of the page has shown, since a link may hold an earlier one. */
  inputIds: string[];
  choices: HandoutChoices;
  /** What the PDF holds. Both are null until the first print. */
  page: Page | null;
  pdfPath: string | null;
  /** Stored before the upload, so that whatever reaches the service can be revoked. */
  ownerToken: string | null;
  /** Holds the key. Null until the service has confirmed the upload. */
  linkUrl: string | null;
  linkExpiresAt: Timestamp | null;
  /** The version that the link shows. */
  linkedPdfPath: string | null;
  /** The service has confirmed it. */
  revoked: boolean;
}
