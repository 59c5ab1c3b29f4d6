import { findHandout, saveHandout, updateHandout } from '@/db/handouts';
import { readResultsByIds } from '@/db/labResults';
import { findPrepDoc } from '@/db/prepDocs';
import type { IsoDate } from '@/domain/calendar';
import { fitOnOneSheet, type MoreWords } from '@/domain/handout/fit';
import { pageHtml } from '@/domain/handout/html';
import { linkStateOf } from '@/domain/handout/link';
import type { Page } from '@/domain/handout/page';
import { SECTIONS, type Handout, type HandoutChoices } from '@/domain/handout/types';
import type { PrepDoc } from '@/domain/prepare/types';
import type { Services } from '@/services/types';
import { countPdfPages } from '../documents/pdf';
import { loadSettings } from '../settings';
import { today } from '../time';
import { wordingFor } from '../wording';
import { pdfPathOf, removeHandoutFiles, removePdf, storePdf } from './files';
import { idsOf, loadRecords } from './records';
import { moreWords, wordPage } from './wordPage';

interface Draft {
  whole: Page;
  more: MoreWords;
  inputIds: string[];
}

/** Labs that the user never chose go on the page only when asked for. */
async function firstChoices(services: Services, doc: PrepDoc): Promise<HandoutChoices> {
  const { paper } = await loadSettings(services);
  const hasLabs = (await readResultsByIds(services.db, doc.inputIds)).length > 0;
  const sections = SECTIONS.filter((name) => name !== 'labs' || hasLabs);
  return { name: '', language: doc.language, paper, sections };
}

async function draftAsOf(
  services: Services,
  date: IsoDate,
  doc: PrepDoc,
  choices: HandoutChoices,
): Promise<Draft> {
  const { glucoseUnit } = await loadSettings(services);
  const wording = { ...wordingFor(services, choices.language), glucoseUnit };
  const records = await loadRecords(services, date, doc, choices.sections);
  return {
    whole: wordPage(records, choices, wording),
    more: moreWords(wording),
    inputIds: idsOf(records),
  };
}

async function isUpToDate(
  services: Services,
  handout: Handout,
  doc: PrepDoc,
  choices: HandoutChoices,
): Promise<boolean> {
  const { id, page, pdfPath } = handout;
  if (!page || !pdfPath || !(await services.files.size(pdfPath))) return false;
  // A link made on the eve of a visit must not be out of date just because a night has passed.
  const date =
    linkStateOf(handout, services.clock.now()) === 'live' ? page.preparedOn : today(services);
  return pdfPathOf(id, (await draftAsOf(services, date, doc, choices)).whole) === pdfPath;
}

/** The pages are counted in the PDF itself, since Android's printer only estimates them. */
async function printOneSheet(services: Services, page: Page): Promise<Uint8Array | null> {
  const pdf = await services.printer.toPdf(pageHtml(page), page.paper);
  return (await countPdfPages(services, pdf)) === 1 ? pdf : null;
}

async function printAfresh(
  services: Services,
  earlier: Handout | null,
  doc: PrepDoc,
  choices: HandoutChoices,
): Promise<void> {
  const { db, cipher } = services;
  const draft = await draftAsOf(services, today(services), doc, choices);
  // Saved before printing, so that deleting one of the records meanwhile takes the handout too.
  const inputIds = [...new Set([...(earlier?.inputIds ?? []), ...draft.inputIds])];
  const { id } = await saveHandout(db, {
    id: cipher.newId(),
    prepDocId: doc.id,
    inputIds,
    choices,
  });

  const { page, pdf } = await fitOnOneSheet(draft.whole, draft.more, (attempt) =>
    printOneSheet(services, attempt),
  );
  const pdfPath = pdfPathOf(id, draft.whole);
  await storePdf(services, pdfPath, pdf);

  const stillWanted = await updateHandout(db, { id }, { choices, page, pdfPath });
  if (!stillWanted) await removeHandoutFiles(services, [id]);
  if (earlier?.pdfPath && earlier.pdfPath !== pdfPath) await removePdf(services, earlier.pdfPath);
}

/** Brings a saved result's handout up to date with the records, printing only if it would differ. */
export async function printHandout(
  services: Services,
  prepDocId: string,
  newChoices?: HandoutChoices,
): Promise<void> {
  const doc = await findPrepDoc(services.db, prepDocId);
  if (!doc) return;
  const earlier = await findHandout(services.db, prepDocId);
  const choices = newChoices ?? earlier?.choices ?? (await firstChoices(services, doc));

  if (earlier && (await isUpToDate(services, earlier, doc, choices))) {
    await updateHandout(services.db, { id: earlier.id }, { choices });
  } else {
    await printAfresh(services, earlier, doc, choices);
  }
}
