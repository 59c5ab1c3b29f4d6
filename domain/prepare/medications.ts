import type { IsoDate } from '../calendar';
import type { Medication } from './types';

export const MAX_MEDICATION_FIELD_LENGTH = 200;

/** A medication still counts on the day that it is stopped. */
export function isCurrent({ stoppedOn }: Medication, today: IsoDate): boolean {
  return stoppedOn === null || stoppedOn >= today;
}

export function stopsBeforeItStarts({ startedOn, stoppedOn }: Medication): boolean {
  return startedOn !== null && stoppedOn !== null && stoppedOn < startedOn;
}

/** "Atorvastatin, 20 mg, at night". Its dates stay on the phone. */
export function medicationText({ name, dose, frequency }: Medication): string {
  return [name, dose, frequency].filter(Boolean).join(', ');
}

/** An explanation was written for one name and dose, so it goes when they change. */
export function editedMedication(original: Medication, typed: Medication): Medication {
  const edited = {
    ...typed,
    name: typed.name.trim(),
    dose: typed.dose.trim(),
    frequency: typed.frequency.trim(),
  };
  const same = medicationText(edited) === medicationText(original);
  return { ...edited, explanation: same ? original.explanation : null };
}
