import { findHandout } from '@/db/handouts';
import { saveMedication } from '@/db/medications';
import { savePrepDoc } from '@/db/prepDocs';
import { SECTIONS, type HandoutChoices } from '@/domain/handout/types';
import type { Language } from '@/domain/language';
import type { Medication, PrepDoc } from '@/domain/prepare/types';
import type { Services } from '@/services/types';
import { createLink } from '@/workflows/handout/createLink';
import { printHandout } from '@/workflows/handout/print';
import { loadPrinted } from '@/workflows/handout/printed';
import { timestamp } from '@/workflows/time';
import { storeLabs } from './labs';

export async function storePrepDoc(services: Services, changes: Partial<PrepDoc> = {}) {
  const doc: PrepDoc = {
    id: services.cipher.newId(),
    kind: 'visit',
    inputIds: [],
    visitOn: '2027-01-12',
    subject: 'Tired in the afternoons',
    output: 'Ferritin was below its lab range.',
    questions: ['Could low iron explain this?'],
    language: 'en',
    aiGenerated: false,
    createdAt: timestamp(services),
    ...changes,
  };
  await savePrepDoc(services.db, doc);
  return doc;
}

export async function storeMedication(services: Services, changes: Partial<Medication> = {}) {
  const medication: Medication = {
    id: services.cipher.newId(),
    name: 'Metformin',
    dose: '500 mg',
    frequency: 'twice a day',
    startedOn: null,
    stoppedOn: null,
    explanation: null,
    ...changes,
  };
  await saveMedication(services.db, medication);
  return medication;
}

/** Prints a saved result's handout, with every section unless `choices` says otherwise. */
export async function printWith(
  services: Services,
  doc: PrepDoc,
  choices: Partial<HandoutChoices> = {},
) {
  await printHandout(services, doc.id, {
    name: '',
    language: doc.language,
    paper: 'a4',
    sections: [...SECTIONS],
    ...choices,
  });
  return (await loadPrinted(services, doc.id))!;
}

export async function storeLinkedHandout(services: Services, changes: Partial<PrepDoc> = {}) {
  const { id } = await storePrepDoc(services, changes);
  await printHandout(services, id);
  await createLink(services, id);
  return (await findHandout(services.db, id))!;
}

export const MARKUP = '<b>&lt;"</td>';

const SENTENCES: Record<Language, string> = {
  en: 'I have been tired most afternoons since the autumn, even after a full night of sleep. ',
  fr: 'Depuis l’automne, je suis fatiguée presque chaque après-midi, même après une bonne nuit. ',
  de: 'Seit dem Herbst bin ich trotz Schilddrüsenhormonersatztherapie fast jeden Nachmittag müde. ',
  hi: 'पूरी रात सोने के बाद भी मुझे पिछले कुछ महीनों से लगभग हर दोपहर थकान रहती है। ',
  'zh-Hans': '入秋以来，即使整晚睡得很好，我几乎每天下午都觉得疲倦。',
  es: 'Desde el otoño estoy cansada casi todas las tardes, incluso después de dormir bien. ',
};

/** A visit with far more than a page holds, and markup in every field that a user can type in. */
export async function storeOverfullVisit(services: Services, language: Language) {
  const sentence = SENTENCES[language];
  const numbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
  const labsOn = (on: string, shift: number) =>
    numbers(60).map((number) => ({
      name: `Marker ${number} ${MARKUP}`,
      value: number === 1 ? MARKUP : String(number + shift),
      unit: number === 2 ? MARKUP : 'mg/dL',
      range: number === 1 ? MARKUP : '1-60',
      on,
    }));

  await storeLabs(services, ...labsOn('2026-06-02', 0));
  const labs = await storeLabs(services, ...labsOn('2026-12-14', 2.5));
  for (const number of numbers(25)) {
    await storeMedication(services, {
      name: `Drug ${number} ${MARKUP}`,
      dose: MARKUP,
      frequency: MARKUP,
    });
  }
  return storePrepDoc(services, {
    inputIds: labs.map(({ id }) => id),
    subject: `${MARKUP} ${sentence.repeat(12)}`,
    output: `${MARKUP} ${sentence.repeat(40)}`,
    questions: numbers(15).map(() => `${MARKUP} ${sentence}`),
    language,
    aiGenerated: true,
  });
}
