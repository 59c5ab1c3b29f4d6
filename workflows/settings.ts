import { readChosenSettings } from '@/db/settings';
import { defaultSettings, type Settings } from '@/domain/settings';
import type { Services } from '@/services/types';

/** What the user chose, over what suits the phone's language and region. */
export async function loadSettings({ db, device }: Services): Promise<Settings> {
  return {
    ...defaultSettings(device.languageTags, device.region),
    ...(await readChosenSettings(db)),
  };
}
