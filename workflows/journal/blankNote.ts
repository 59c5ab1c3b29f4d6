import type { Note } from '@/domain/journal/note';
import type { Services } from '@/services/types';
import { timestamp, today } from '../time';

/** It has its id from the start, so saving it twice stores it once. */
export function blankNote(services: Services): Note {
  return {
    id: services.cipher.newId(),
    date: today(services),
    text: '',
    tags: [],
    corrections: {},
    createdAt: timestamp(services),
  };
}
