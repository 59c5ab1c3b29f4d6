/** What the phone writes by itself, so that a handout never depends on the AI. */
import { savePrepDoc } from '@/db/prepDocs';
import type { Writing } from '@/domain/ai/requests';
import { SYMPTOM_TAGS, type Tag } from '@/domain/journal/tags';
import { flagOf } from '@/domain/labs/flag';
import type { Medication, PrepDoc } from '@/domain/prepare/types';
import { resultName } from '@/locales/labResults';
import type { Wording } from '@/locales/wording';
import type { Services } from '@/services/types';
import { timestamp } from '../time';
import type { Visit } from './visit';

const NOTHING: Writing = { summary: '', questions: [] };

const listOf = ({ t }: Wording, items: string[]): string => items.join(t('prepare.plain.comma'));

function aboutNotes(wording: Wording, { notes }: Visit): Writing {
  const { t, format } = wording;
  const daysWith = (tag: Tag): number =>
    new Set(notes.filter(({ tags }) => tags.includes(tag)).map(({ date }) => date)).size;
  const symptoms = SYMPTOM_TAGS.map((tag) => ({
    symptom: t(`journal.tags.${tag}`),
    count: daysWith(tag),
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  const [commonest, oldest] = [symptoms[0], notes.at(-1)];
  if (!commonest || !oldest) return NOTHING;

  const counted = symptoms.map((symptom) => t('prepare.plain.symptomDays', symptom));
  return {
    summary: t('prepare.plain.symptoms', {
      date: format.date(oldest.date),
      list: listOf(wording, counted),
    }),
    questions: [t('prepare.plain.askSymptom', { symptom: commonest.symptom })],
  };
}

function aboutLabs(wording: Wording, { labs }: Visit, flag: 'high' | 'low'): Writing {
  const flagged = labs.filter((result) => flagOf(result) === flag);
  if (flagged.length === 0) return NOTHING;
  const names = flagged.map((result) => resultName(result, wording));
  return {
    summary: wording.t(`prepare.plain.${flag}`, { list: listOf(wording, names) }),
    questions: [wording.t('prepare.plain.askLabs'), wording.t('prepare.plain.askRepeat')],
  };
}

function medicationSentence(wording: Wording, medications: Medication[]): string {
  const names = medications.map(({ name }) => name);
  return wording.t('prepare.plain.medications', { list: listOf(wording, names) });
}

function aboutMedications(wording: Wording, { medications }: Visit): Writing {
  if (medications.length === 0) return NOTHING;
  return {
    summary: medicationSentence(wording, medications),
    questions: [wording.t('prepare.plain.askStillNeeded')],
  };
}

async function save(
  services: Services,
  { language }: Wording,
  doc: Omit<PrepDoc, 'id' | 'language' | 'aiGenerated' | 'createdAt'>,
): Promise<string> {
  const id = services.cipher.newId();
  const createdAt = timestamp(services);
  await savePrepDoc(services.db, { ...doc, id, language, aiGenerated: false, createdAt });
  return id;
}

/** Resolves to the id of the saved result. */
export function writePlainVisit(
  services: Services,
  wording: Wording,
  visit: Visit,
): Promise<string> {
  const parts = [
    aboutNotes(wording, visit),
    aboutLabs(wording, visit, 'high'),
    aboutLabs(wording, visit, 'low'),
    aboutMedications(wording, visit),
  ].filter((part) => part !== NOTHING);
  const questions = new Set(parts.flatMap((part) => part.questions));
  return save(services, wording, {
    kind: 'visit',
    inputIds: visit.inputIds,
    visitOn: visit.visitOn,
    subject: visit.reason,
    output: parts.map(({ summary }) => summary).join('\n'),
    questions: [
      ...questions,
      wording.t('prepare.plain.askWatch'),
      wording.t('prepare.plain.askNext'),
    ],
  });
}

/** Resolves to the id of the saved result. */
export function writePlainReview(
  services: Services,
  wording: Wording,
  medications: Medication[],
): Promise<string> {
  const { t } = wording;
  return save(services, wording, {
    kind: 'medication',
    inputIds: medications.map(({ id }) => id),
    visitOn: null,
    subject: '',
    output: medicationSentence(wording, medications),
    questions: [
      t('prepare.plain.askStillNeeded'),
      t('prepare.plain.askSideEffects'),
      t('prepare.plain.askInteractions'),
    ],
  });
}
