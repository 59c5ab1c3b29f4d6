import { findHandout, saveHandout, updateHandout } from '@/db/handouts';
import { readResultsByIds } from '@/db/labResults';
import { findPrepDoc } from '@/db/prepDocs';
import { fitOnOneSheet } from '@/domain/handout/fit';
import { pageHtml } from '@/domain/handout/html';
import type { Page } from '@/domain/handout/page';
import { SECTIONS, type HandoutChoices } from '@/domain/handout/types';
import type { PrepDoc } from '@/domain/prepare/types';
import type { Services } from '@/services/types';
import { countPdfPages } from '../documents/pdf';
import { loadSettings } from '../settings';
import { wordingFor } from '../wording';
import { pdfPathOf, removeHandoutFiles, removePdf, storePdf } from './files';
import { idsOf, loadRecords } from './records';
import { moreWords, wordPage } from './wordPage';

/** Labs that the user never chose go on the page only when asked for. */
async function firstChoices(services: Services, doc: PrepDoc): Promise<HandoutChoices> {
  const { paper } = await loadSettings(services);
  const hasLabs = (await readResultsByIds(services.db, doc.inputIds)).length > 0;
  const sections = SECTIONS.filter((name) => name !== 'labs' || hasLabs);
  return { name: '', language: doc.language, paper, sections };
}

/** The pages are counted in the PDF itself, since Android's printer only estimates them. */
async function printOneSheet(services: Services, page: Page): Promise<Uint8Array | null> {
  const pdf = await services.printer.toPdf(pageHtml(page), page.paper);
  return (await countPdfPages(services, pdf)) === 1 ? pdf : null;
}

/** Brings a saved result's handout up to date with the records, printing only if it would differ. */
export async function printHandout(
  services: Services,
  prepDocId: string,
  newChoices?: HandoutChoices,
): Promise<void> {
  const { db, cipher, files } = services;
  const doc = await findPrepDoc(db, prepDocId);
  if (!doc) return;

  const earlier = await findHandout(db, prepDocId);
  const choices = newChoices ?? earlier?.choices ?? (await firstChoices(services, doc));
  const records = await loadRecords(services, doc, choices.sections);
  // Saved before printing, so that deleting one of the records meanwhile takes the handout too.
  const inputIds = [...new Set([...(earlier?.inputIds ?? []), ...idsOf(records)])];
  const { id } = await saveHandout(db, { id: cipher.newId(), prepDocId, inputIds, choices });

  const { glucoseUnit } = await loadSettings(services);
  const wording = { ...wordingFor(services, choices.language), glucoseUnit };
  const whole = wordPage(records, choices, wording);
  const pdfPath = pdfPathOf(id, whole);
  if (pdfPath === earlier?.pdfPath && (await files.size(pdfPath))) {
    await updateHandout(db, { id }, { choices });
    return;
  }

  const { page, print } = await fitOnOneSheet(whole, moreWords(wording), (attempt) =>
    printOneSheet(services, attempt),
  );
  await storePdf(services, pdfPath, print);
  const stillWanted = await updateHandout(db, { id }, { choices, page, pdfPath });
  if (!stillWanted) await removeHandoutFiles(services, [id]);
  if (earlier?.pdfPath && earlier.pdfPath !== pdfPath) await removePdf(services, earlier.pdfPath);
}
