import type { IsoDate, Timestamp } from '../calendar';
import { TAGS, type Tag } from './tags';

export const MAX_NOTE_LENGTH = 20_000;

/** Where the user overruled the derived tags: true adds a tag and false removes it. */
export type TagCorrections = Partial<Record<Tag, boolean>>;

export interface Note {
  id: string;
  date: IsoDate;
  /** Never leaves the phone. */
  text: string;
  tags: Tag[];
  corrections: TagCorrections;
  createdAt: Timestamp;
}

export function correctedTags(derived: Tag[], corrections: TagCorrections): Tag[] {
  return TAGS.filter((tag) => corrections[tag] ?? derived.includes(tag));
}

/** The note's first characters, cut between them and never through an emoji. */
export function excerptOf({ text }: Note, length: number): string {
  const opening = [...text.slice(0, 2 * length)].slice(0, length).join('');
  return opening === text ? text : `${opening.trimEnd()}…`;
}
