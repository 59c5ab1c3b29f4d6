import {
  and,
  between,
  count,
  desc,
  getTableColumns,
  inArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { IsoDate } from '@/domain/calendar';
import { foldText } from '@/domain/journal/foldText';
import type { Note } from '@/domain/journal/note';
import type { Tag } from '@/domain/journal/tags';
import type { Database } from './database';
import { notes } from './schema/journal';

const { searchText, ...noteColumns } = getTableColumns(notes);
const NEWEST_FIRST = [desc(notes.date), desc(notes.createdAt), desc(notes.id)];

/** A note without its words: all that code on the way to the AI gets to see. */
export type NoteTags = Pick<Note, 'id' | 'date' | 'tags'>;
const tagColumns = { id: notes.id, date: notes.date, tags: notes.tags };

export interface NoteSearch {
  /** A note matches if it has all of these words, or any of the tags. */
  words: string;
  tags: Tag[];
}

function matching({ words, tags }: NoteSearch): SQL | undefined {
  const hasWords = foldText(words)
    .split(' ')
    .map((word) => sql`instr(${searchText}, ${word})`);
  const hasTag = tags.map((tag) => sql`instr(${notes.tags}, ${JSON.stringify(tag)})`);
  return or(and(...hasWords), ...hasTag);
}

export function listNotes(
  db: Database,
  limit: number,
  after: Note | null = null,
  search?: NoteSearch,
): Promise<Note[]> {
  const older = after
    ? sql`(${notes.date}, ${notes.createdAt}, ${notes.id}) < (${after.date}, ${after.createdAt}, ${after.id})`
    : undefined;
  return db
    .select(noteColumns)
    .from(notes)
    .where(and(older, search && matching(search)))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export async function countNotes(db: Database): Promise<number> {
  return (await db.select({ total: count() }).from(notes).get())?.total ?? 0;
}

/** Newest first. */
export function noteTagsBetween(db: Database, from: IsoDate, to: IsoDate): Promise<NoteTags[]> {
  return db
    .select(tagColumns)
    .from(notes)
    .where(between(notes.date, from, to))
    .orderBy(...NEWEST_FIRST);
}

export function noteTagsByIds(db: Database, ids: string[]): Promise<NoteTags[]> {
  return db
    .select(tagColumns)
    .from(notes)
    .where(inArray(notes.id, ids))
    .orderBy(...NEWEST_FIRST);
}

/** Adds the note, or replaces the one with its id. */
export async function saveNote(db: Database, note: Note): Promise<void> {
  const row = { ...note, searchText: foldText(note.text) };
  await db.insert(notes).values(row).onConflictDoUpdate({ target: notes.id, set: row });
}
