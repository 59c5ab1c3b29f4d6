import { findHandout } from '@/db/handouts';
import { listPendingRevocations } from '@/db/revocations';
import type { Page } from '@/domain/handout/page';
import type { Handout } from '@/domain/handout/types';
import type { Services } from '@/services/types';
import { today } from '../time';
import { handoutFolder, previewUriOf } from './files';

export interface PrintedHandout extends Handout {
  page: Page;
  pdfPath: string;
  previewUri: string | null;
  /** The user has revoked the link, and the service has not confirmed it yet. */
  revoking: boolean;
}

/** Null until the saved result's handout has been printed. */
export async function loadPrinted(
  services: Services,
  prepDocId: string,
): Promise<PrintedHandout | null> {
  const handout = await findHandout(services.db, prepDocId);
  if (!handout?.page || !handout.pdfPath) return null;
  const pending = await listPendingRevocations(services.db);
  return {
    ...handout,
    page: handout.page,
    pdfPath: handout.pdfPath,
    previewUri: await previewUriOf(services, handout.pdfPath),
    revoking: pending.some(({ ownerToken }) => ownerToken === handout.ownerToken),
  };
}

/** Such as "Visit-notes-2027-01-07". It holds nothing that the user typed. */
function fileNameOf(services: Services, { page }: PrintedHandout): string {
  return `${page.title} ${today(services)}`.replaceAll(' ', '-');
}

/** False when the user backs out of choosing a folder. */
export async function savePdf(services: Services, handout: PrintedHandout): Promise<boolean> {
  const pdf = await services.files.read(handout.pdfPath);
  return services.printer.savePdf(pdf, fileNameOf(services, handout));
}

/** The share sheet sends a file under its own name, so it gets a well-named copy. */
export async function sharePdf(services: Services, handout: PrintedHandout): Promise<void> {
  const { files, cache, sharing } = services;
  const name = `${fileNameOf(services, handout)}.pdf`;
  const copy = `${handoutFolder(handout.id)}/${name}`;
  await cache.write(copy, await files.read(handout.pdfPath));
  await sharing.shareFile({ uri: await cache.uri(copy), name, mimeType: 'application/pdf' });
}
