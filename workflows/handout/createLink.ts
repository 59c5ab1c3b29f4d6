import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { findHandout, updateHandout } from '@/db/handouts';
import { linkIdOf, linkStateOf, linkUrlOf } from '@/domain/handout/link';
import { LinkError } from '@/services/links/types';
import type { Services } from '@/services/types';

const SECRET_BYTES = 32;
const NO_LINK = { linkUrl: null, linkExpiresAt: null, linkedPdfPath: null, revoked: false };

/**
 * Encrypts a printed handout and uploads it. The key is kept only once the service has confirmed,
 * so whatever a failed attempt leaves there can be read by no one.
 */
export async function createLink(
  { db, cipher, clock, files, links }: Services,
  prepDocId: string,
): Promise<void> {
  if (!links.url) throw new LinkError('unreachable');
  const handout = await findHandout(db, prepDocId);
  if (!handout?.pdfPath || linkStateOf(handout, clock.now()) === 'live') return;
  const { id, pdfPath } = handout;

  // The earlier token is about to be forgotten, so this is the last chance to use it.
  if (handout.ownerToken && !handout.revoked) await links.revoke(handout.ownerToken);

  const ownerToken = bytesToHex(cipher.randomBytes(SECRET_BYTES));
  const key = cipher.randomBytes(SECRET_BYTES);
  const linkId = linkIdOf(ownerToken);
  const sealed = await cipher.seal(await files.read(pdfPath), key, utf8ToBytes(linkId));

  const stillWanted = await updateHandout(db, { id }, { ...NO_LINK, ownerToken });
  if (!stillWanted) return;
  const linkExpiresAt = await links.upload(ownerToken, sealed);
  const linkUrl = linkUrlOf(links.url, linkId, key);
  await updateHandout(db, { id, ownerToken }, { linkUrl, linkExpiresAt, linkedPdfPath: pdfPath });
}
