import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings-on-device',
    async steps({ tap, see, t }) {
      await tap(t('settings.title'));
      await tap(t('surfaces.onDevice.title'));
      await see(t('surfaces.onDevice.switch'));
    },
  },
];
