/** What each Prepare job shows in the preview, and the job that it becomes once confirmed. */
import type { Proposal } from '@/domain/ai/jobs';
import { outOfRangeFirst } from '@/domain/ai/labSummaries';
import { medicationText } from '@/domain/prepare/medications';
import type { Medication } from '@/domain/prepare/types';
import type { Wording } from '@/locales/wording';
import type { Services } from '@/services/types';
import { documentRowOffers, labOffers, signalOffers, tagOffers } from '../ai/offers';
import type { DocumentContents } from '../documents/readDocument';
import type { Visit } from './visit';

const MOST_DOCUMENT_ROWS = 200;

export interface NamedDocument extends DocumentContents {
  /** Titles the result. It is not sent, since a file's name often holds a person's. */
  name: string;
}

export async function proposeVisit(
  services: Services,
  wording: Wording,
  { visitOn, reason, notes, labs, medications, inputIds }: Visit,
): Promise<Proposal> {
  const { t } = wording;
  const medicationList = medications.map(medicationText).join('\n');
  const noteDates = notes.map(({ date }) => date);
  return {
    texts: [
      { label: t('prepare.visit.reason'), text: reason },
      ...(medicationList ? [{ label: t('prepare.choose.medications'), text: medicationList }] : []),
    ],
    offers: [
      ...(await signalOffers(services, wording, noteDates)),
      ...(await labOffers(services, wording, labs)),
      ...tagOffers(services, wording, notes),
    ],
    toJob: (context, confirmed) => ({
      kind: 'visit',
      targetId: services.cipher.newId(),
      title: t('prepare.kinds.visit'),
      doc: { subject: reason, visitOn, inputIds },
      text: confirmed(0),
      medications: medicationList ? [confirmed(1)] : [],
      context,
    }),
  };
}

export function proposeMedications(
  services: Services,
  { t }: Wording,
  medications: Medication[],
): Proposal {
  return {
    texts: medications.map((medication) => ({ text: medicationText(medication) })),
    offers: [],
    toJob: (context, confirmed) => ({
      kind: 'medication',
      targetId: services.cipher.newId(),
      title: t('prepare.kinds.medication'),
      doc: { subject: '', visitOn: null, inputIds: [] },
      medications: medications
        .map((medication, index) => ({
          id: medication.id,
          asListed: medicationText(medication),
          line: confirmed(index),
        }))
        .filter(({ line }) => line.trim() !== ''),
      context,
    }),
  };
}

export function proposeDocument(
  services: Services,
  wording: Wording,
  { name, text, candidates }: NamedDocument,
): Proposal {
  const rows = [...candidates].sort(outOfRangeFirst).slice(0, MOST_DOCUMENT_ROWS);
  return {
    texts: [{ text }],
    offers: documentRowOffers(services, wording, rows),
    toJob: (context, confirmed) => ({
      kind: 'document',
      targetId: services.cipher.newId(),
      title: name.trim() || wording.t('prepare.kinds.document'),
      doc: { subject: name.trim(), visitOn: null, inputIds: [] },
      text: confirmed(0),
      medications: [],
      context,
    }),
  };
}
