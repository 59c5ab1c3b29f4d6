import { biomarkerName } from '@/domain/labs/catalogue';
import { closestLanguage } from '@/domain/language';
import { pdfOf } from '@/test/documents/pdfOf';
import type { Phone, Scene } from '../scene';

const REPORT = `Riverside Laboratory
Collected: 2026-11-20

Test               Result    Unit       Reference range
Glucose            105       mg/dL      70-99
HbA1c              5.5       %          4.8-5.6
LDL cholesterol    94        mg/dL      <100
HDL cholesterol    61        mg/dL      >39
Ferritin           11        nq/rnL     15-150
TSH                2.1       mIU/L      0.4-4.0`;

const WITH_QUESTIONS = `Date;Test;Value;Unit;Range
11/3/2025;Vitamin B12;1,020;pg/mL;
11/3/2025;Glucose;92;;70-99
4/5/2025;Glucose;96;;70-99`;

async function openImport({ t, openTab, tap }: Phone): Promise<void> {
  await openTab('Labs');
  await tap(t('labs.import'));
}

async function choose(
  phone: Phone,
  row: string,
  name: string,
  contents: string | Uint8Array,
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(row);
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(contents) });
}

async function importFile(
  phone: Phone,
  name: string,
  contents: string | Uint8Array,
): Promise<void> {
  await openImport(phone);
  await choose(phone, phone.t('documents.origins.record.title'), name, contents);
}

const importReport = (phone: Phone): Promise<void> =>
  importFile(phone, 'report.pdf', pdfOf([REPORT]));

async function saveReport(phone: Phone): Promise<void> {
  await importReport(phone);
  await phone.tap(phone.t('labs.review.save', { count: 6 }));
}

function nameOf({ page }: Phone, biomarkerId: string): string {
  const language = closestLanguage([new URL(page.url()).searchParams.get('language') ?? '']);
  return biomarkerName({ biomarkerId, name: biomarkerId }, language);
}

async function openBiomarker(phone: Phone, biomarkerId: string): Promise<void> {
  const name = nameOf(phone, biomarkerId);
  await phone.openTab('Labs');
  await phone.type(phone.t('labs.search'), name);
  await phone.tap(name);
}

async function openReports({ t, openTab, tap }: Phone): Promise<void> {
  await openTab('Labs');
  await tap(t('labs.reports.title'));
}

export const scenes: Scene[] = [
  { name: 'labs-list', steps: ({ openTab }) => openTab('Labs') },
  { name: 'labs-empty', scenario: { data: 'empty' }, steps: ({ openTab }) => openTab('Labs') },
  { name: 'labs-awaiting', steps: saveReport },
  { name: 'labs-detail', steps: (phone) => openBiomarker(phone, 'glucose') },
  { name: 'labs-detail-two-units', steps: (phone) => openBiomarker(phone, 'lipoproteinA') },
  { name: 'labs-detail-words', steps: (phone) => openBiomarker(phone, 'urineProtein') },
  {
    name: 'labs-edit',
    async steps(phone) {
      await openBiomarker(phone, 'glucose');
      await phone.tap(/70–99.*105/);
    },
  },
  { name: 'labs-import', steps: openImport },
  {
    name: 'labs-import-typed',
    async steps(phone) {
      await openImport(phone);
      await phone.tap(phone.t('documents.origins.typed.title'));
      await phone.type(phone.t('labs.fields.name'), 'vitam');
    },
  },
  {
    name: 'labs-import-camera',
    async steps(phone) {
      const photo = await phone.page.screenshot();
      await openImport(phone);
      await choose(phone, phone.t('documents.origins.camera.title'), '1.png', photo);
      await choose(phone, phone.t('documents.photographing.add'), '2.png', photo);
    },
  },
  {
    name: 'labs-import-denied',
    scenario: { photos: 'denied' },
    async steps(phone) {
      await openImport(phone);
      await phone.tap(phone.t('documents.origins.camera.title'));
    },
  },
  {
    name: 'labs-import-password',
    steps: (phone) => importFile(phone, 'locked.pdf', pdfOf([REPORT], { password: 'secret' })),
  },
  {
    name: 'labs-import-reading',
    steps: (phone) => importFile(phone, 'scans.pdf', pdfOf(Array(60).fill(''))),
  },
  { name: 'labs-import-refused', steps: (phone) => importFile(phone, 'cut.pdf', '%PDF-1.4') },
  { name: 'labs-review', steps: importReport },
  {
    name: 'labs-review-questions',
    steps: (phone) => importFile(phone, 'mine.csv', WITH_QUESTIONS),
  },
  {
    name: 'labs-review-row',
    async steps(phone) {
      await importFile(
        phone,
        'report.pdf',
        pdfOf([REPORT.replace('Collected', 'Reported').replace('nq/rnL', 'ng/mL ')]),
      );
      await phone.see(phone.t('labs.review.ready'));
      await phone.tap(nameOf(phone, 'hba1c'));
    },
  },
  {
    name: 'labs-review-duplicates',
    async steps(phone) {
      await saveReport(phone);
      await saveReport(phone);
    },
  },
  {
    name: 'labs-source',
    async steps(phone) {
      await importReport(phone);
      await phone.tap(phone.t('labs.viewSource'));
      await phone.page.getByAltText(phone.t('documents.page', { page: 1, pageCount: 1 })).waitFor();
    },
  },
  { name: 'labs-reports', steps: openReports },
  {
    name: 'labs-reports-one',
    async steps(phone) {
      await openReports(phone);
      await phone.tap(new RegExp(phone.t('labs.reports.values', { count: 22 })));
    },
  },
];
