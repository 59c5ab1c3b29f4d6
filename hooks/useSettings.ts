import { useToast } from '@/components/dialogs/Overlays';
import { createRequiredContext } from '@/components/requiredContext';
import { useWording } from '@/components/wording';
import { saveSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';
import { translatorFor } from '@/locales/translator';
import { useAction } from './useAction';
import { useServices } from './useServices';

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('the settings');

/** Saves some settings and says so, in the new language if that is what changed. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { db } = useServices();
  const { language } = useWording();
  const toast = useToast();
  return useAction(async (changes: Partial<Settings>) => {
    await saveSettings(db, changes);
    toast(translatorFor(changes.language ?? language).t('common.saved'));
  }).run;
}
