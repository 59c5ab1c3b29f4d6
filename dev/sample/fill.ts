import { saveSettings } from '@/db/settings';
import { closestLanguage } from '@/domain/language';
import type { Services } from '@/services/types';
import { openDatabase } from '@/workflows/openDatabase';
import { loadSettings } from '@/workflows/settings';
import { timestamp } from '@/workflows/time';
import { launchParameters, scenario } from '../scenario';
import { fillHealth } from './health';
import { fillJournal } from './journal';
import { fillLabs, fillManyLabs } from './labs';

/** Gives an app that has never been used the scenario's data. One in use is left alone. */
export async function fillWithSamples(services: Services): Promise<void> {
  await openDatabase(services);
  if (launchParameters.language) {
    await saveSettings(services.db, { language: closestLanguage([launchParameters.language]) });
  }

  const { data } = scenario.get();
  if (data === 'firstRun' || (await loadSettings(services)).onboardedAt) return;

  const now = timestamp(services);
  await saveSettings(services.db, { disclaimerAcceptedAt: now, onboardedAt: now });
  if (data === 'empty') return;

  await fillHealth(services);
  await (data === 'tenYears' ? fillManyLabs(services) : fillLabs(services));
  await fillJournal(services);
}
