import type { Presence } from '@/services/device/types';
import { createListeners } from './listeners';

export function createFakeDevice() {
  const listeners = createListeners<[Presence]>();
  const opened: string[] = [];
  const copied: string[] = [];
  return {
    languageTags: ['en-US'],
    region: 'US',
    appVersion: '1.0.0',
    onPresenceChange: listeners.add,
    openSettings: async () => void opened.push('settings'),
    openInBrowser: async (url: string) => void opened.push(url),
    copyText: async (text: string) => void copied.push(text),
    setPresence: listeners.notify,
    opened,
    copied,
  };
}
