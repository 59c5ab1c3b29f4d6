import type { Doubt } from '../types';

export const FIELDS = ['name', 'value', 'unit', 'range'] as const;

export type Field = (typeof FIELDS)[number];

/** The fields in which each doubt is put right. Doubts about the date have none. */
export const DOUBTED_FIELDS: Record<Doubt, readonly Field[]> = {
  unreadableUnit: ['unit'],
  missingUnit: ['unit'],
  unexpectedUnit: ['unit'],
  unreadableRange: ['range'],
  ambiguousNumber: ['value'],
  flagMismatch: ['value', 'range'],
  unclearText: FIELDS,
  unclearLayout: FIELDS,
  ambiguousDate: [],
  guessedDate: [],
  missingDate: [],
};

export const isAboutDate = (doubt: Doubt): boolean => DOUBTED_FIELDS[doubt].length === 0;

export const isAboutUnit = (doubt: Doubt): boolean =>
  doubt === 'unreadableUnit' || doubt === 'missingUnit' || doubt === 'unexpectedUnit';

/** These are questions: the result has no one date or value to save until they are answered. */
export const needsAnswer = (doubt: Doubt): boolean =>
  isAboutDate(doubt) || doubt === 'ambiguousNumber';
