import { SAMPLE_VISIT_REASON } from '../../sample/visit';
import type { Phone, Scene } from '../scene';

async function openHandout({ openTab, tap, page, t }: Phone): Promise<void> {
  await openTab('Prepare');
  await tap(SAMPLE_VISIT_REASON);
  await tap(t('prepare.result.handout'));
  await page.getByRole('button', { name: t('handout.preview.label') }).waitFor({ timeout: 60_000 });
}

async function createLink(phone: Phone): Promise<void> {
  await openHandout(phone);
  await phone.tap(phone.t('handout.link.create'));
}

async function askToRevoke(phone: Phone): Promise<void> {
  await createLink(phone);
  await phone.tap(phone.t('handout.link.revoke'));
  await phone.see(phone.t('handout.link.revokeMessage'));
}

export const scenes: Scene[] = [
  { name: 'handout-preview', steps: openHandout },
  { name: 'handout-offline', scenario: { network: 'offline' }, steps: openHandout },
  { name: 'handout-link', steps: createLink },
  { name: 'handout-service-down', scenario: { links: 'down' }, steps: createLink },
  { name: 'handout-revoke', steps: askToRevoke },
  {
    name: 'handout-revoked',
    async steps(phone) {
      await askToRevoke(phone);
      await phone.tap(phone.t('handout.link.revoke'));
      await phone.see(phone.t('handout.link.wasRevoked'));
    },
  },
  {
    name: 'handout-options',
    async steps(phone) {
      await openHandout(phone);
      await phone.tap(phone.t('handout.choices.open'));
    },
  },
  {
    name: 'handout-text',
    async steps(phone) {
      await openHandout(phone);
      await phone.tap(phone.t('handout.preview.label'));
    },
  },
  {
    name: 'handout-viewer',
    async steps(phone) {
      const { page, tap, t } = phone;
      await createLink(phone);
      const [tab] = await Promise.all([page.waitForEvent('popup'), tap(t('handout.link.open'))]);
      await page.goto(tab.url());
      await page.getByRole('article').waitFor();
    },
  },
];
