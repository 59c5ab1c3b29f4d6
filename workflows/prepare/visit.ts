import { readLatestResults, readResultsByIds, type StoredResult } from '@/db/labResults';
import { listMedications, medicationsByIds } from '@/db/medications';
import { noteTagsBetween, noteTagsByIds, type NoteTags } from '@/db/notes';
import { addDays, type IsoDate } from '@/domain/calendar';
import { isOutOfRange } from '@/domain/ai/labSummaries';
import { isCurrent } from '@/domain/prepare/medications';
import type { Medication } from '@/domain/prepare/types';
import type { Services } from '@/services/types';
import { today } from '../time';

export const MAX_REASON_LENGTH = 2000;
const SUGGESTED_NOTE_DAYS = 30;

/** The ids of what goes into a Visit Prep. */
export interface Chosen {
  notes: string[];
  labs: string[];
  medications: string[];
}

export interface VisitForm {
  visitOn: IsoDate | null;
  reason: string;
  chosen: Chosen;
}

export interface Visit {
  visitOn: IsoDate | null;
  reason: string;
  notes: NoteTags[];
  labs: StoredResult[];
  medications: Medication[];
  inputIds: string[];
}

const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id);

/** The past month's notes, current medications, and the flagged labs or else the latest day's. */
export async function suggestChosen(services: Services): Promise<Chosen> {
  const { db } = services;
  const date = today(services);
  const notes = await noteTagsBetween(db, addDays(date, -SUGGESTED_NOTE_DAYS), date);
  const medications = await listMedications(db);
  const labs = await readLatestResults(db);
  const flagged = labs.filter(isOutOfRange);
  const newest = labs.filter(({ collectedOn }) => collectedOn === labs[0]?.collectedOn);
  return {
    notes: idsOf(notes),
    labs: idsOf(flagged.length > 0 ? flagged : newest),
    medications: idsOf(medications.filter((medication) => isCurrent(medication, date))),
  };
}

export async function loadVisit(
  { db }: Services,
  { visitOn, reason, chosen }: VisitForm,
): Promise<Visit> {
  const notes = await noteTagsByIds(db, chosen.notes);
  const labs = await readResultsByIds(db, chosen.labs);
  const medications = await medicationsByIds(db, chosen.medications);
  const inputIds = idsOf([...notes, ...labs, ...medications]);
  return { visitOn, reason: reason.trim(), notes, labs, medications, inputIds };
}
