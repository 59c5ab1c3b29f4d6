import { NoteScreen } from './NoteScreen';

export const journalScreens = { Note: NoteScreen };
