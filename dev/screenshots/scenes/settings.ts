import type { ParseKeys } from 'i18next';
import type { Scene } from '../scene';

const opening =
  (...labels: ParseKeys[]): Scene['steps'] =>
  async ({ tap, t }) => {
    await tap(t('settings.title'));
    for (const label of labels) await tap(t(label));
  };

export const scenes: Scene[] = [
  { name: 'settings', steps: opening() },
  {
    name: 'settings-open',
    steps: opening('settings.readTimes.title', 'settings.appearance.title'),
  },
  { name: 'settings-disclaimer', steps: opening('settings.disclaimer.title') },
  { name: 'settings-privacy', steps: opening('settings.privacy.title') },
  { name: 'settings-licences', steps: opening('settings.licences.title') },
];
