import type { PrepKind } from '@/domain/prepare/types';
import { pdfOf } from '@/test/documents/pdfOf';
import type { Phone, Scene } from '../scene';

const REASON = 'Tired most afternoons since October. Dr. Lee suggested a follow-up.';

const LETTER = `Riverside Clinic, 14 Mill Road, Leeds LS6 2AB
Patient: Maya Ortiz       Date of birth: 12 March 1984

Dear Dr. Lee,
I saw Mrs. Ortiz on 14 December 2026 about her tiredness.
Her examination was unremarkable. Her iron stores are low.

Test        Result    Unit      Reference range
Ferritin    11        ng/mL     15-150

I suggest a repeat blood count in three months.`;

async function open({ t, openTab, tap, page }: Phone, kind: PrepKind): Promise<void> {
  await openTab('Prepare');
  await page.getByText(t(`prepare.lines.${kind}`)).waitFor();
  await tap(t(`prepare.kinds.${kind}`));
}

async function fillVisit(phone: Phone): Promise<void> {
  await open(phone, 'visit');
  await phone.type(phone.t('prepare.visit.reason'), REASON);
}

async function send({ t, tap }: Phone, button: string): Promise<void> {
  await tap(button);
  await tap(t('redaction.send'));
}

async function readLetter(phone: Phone): Promise<void> {
  const { t, tap, see, page } = phone;
  await open(phone, 'document');
  await tap(t('prepare.document.choose'));
  const chooser = page.waitForEvent('filechooser');
  await tap(t('documents.origins.pdf.title'));
  const buffer = Buffer.from(pdfOf([LETTER]));
  await (await chooser).setFiles({ name: 'Clinic letter.pdf', mimeType: '', buffer });
  await see(t('prepare.document.nameHint'));
}

export const scenes: Scene[] = [
  { name: 'prepare', steps: ({ openTab }) => openTab('Prepare') },
  {
    name: 'prepare-empty',
    scenario: { data: 'empty' },
    steps: ({ openTab }) => openTab('Prepare'),
  },
  { name: 'prepare-visit', steps: fillVisit },
  { name: 'prepare-visit-offline', scenario: { network: 'offline' }, steps: fillVisit },
  {
    name: 'prepare-visit-labs',
    async steps(phone) {
      await open(phone, 'visit');
      await phone.tap(phone.t('prepare.choose.labs'));
    },
  },
  {
    name: 'prepare-visit-preview',
    async steps(phone) {
      await fillVisit(phone);
      await phone.tap(phone.t('prepare.visit.write'));
    },
  },
  {
    name: 'prepare-visit-stages',
    scenario: { ai: 'slow' },
    async steps(phone) {
      await fillVisit(phone);
      await send(phone, phone.t('prepare.visit.write'));
    },
  },
  {
    name: 'prepare-visit-result',
    scenario: { ai: 'noKey' },
    async steps(phone) {
      await fillVisit(phone);
      await phone.tap(phone.t('prepare.writePlainly'));
    },
  },
  { name: 'prepare-medications', steps: (phone) => open(phone, 'medication') },
  {
    name: 'prepare-medications-edit',
    async steps(phone) {
      await open(phone, 'medication');
      await phone.tap('Omeprazole');
    },
  },
  {
    name: 'prepare-medications-result',
    async steps(phone) {
      await open(phone, 'medication');
      await send(phone, phone.t('prepare.medications.explain'));
      await phone.see(phone.t('prepare.result.questions'));
    },
  },
  { name: 'prepare-document', steps: (phone) => open(phone, 'document') },
  { name: 'prepare-document-read', steps: readLetter },
  {
    name: 'prepare-document-preview',
    async steps(phone) {
      await readLetter(phone);
      await phone.tap(phone.t('prepare.document.summarise'));
    },
  },
];
