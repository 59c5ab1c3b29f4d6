import { createHash } from 'node:crypto';
import { findHandout } from '@/db/handouts';
import { createOnboardedServices } from '@/test/fakes/services';
import { storeLinkedHandout } from '@/test/handouts';
import { createLink } from './createLink';
import { revokeLink } from './revoke';

let services, handout;
beforeEach(async () => {
  services = await createOnboardedServices();
  handout = await storeLinkedHandout(services);
});

test('makes a link of the token’s hash and a 256-bit key, after the #', () => {
  const id = createHash('sha256').update(handout.ownerToken).digest('hex').slice(0, 32);
  expect(handout.linkUrl).toMatch(new RegExp(`^https://links.example/#${id}[0-9a-f]{64}$`));
});

test('leaves a live link as it is', async () => {
  await createLink(services, handout.prepDocId);
  expect(await findHandout(services.db, handout.prepDocId)).toEqual(handout);
});

test('gives a new link a new key, and leaves the revoked one dead', async () => {
  await revokeLink(services, handout.id);
  await createLink(services, handout.prepDocId);

  const { linkUrl, pdfPath } = await findHandout(services.db, handout.prepDocId);
  expect(linkUrl.slice(-64)).not.toBe(handout.linkUrl.slice(-64));
  expect(await services.links.open(linkUrl)).toEqual(await services.files.read(pdfPath));
  expect(await services.links.open(handout.linkUrl)).toBe('not available');
});
