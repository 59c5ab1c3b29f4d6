import { saveSettings } from '@/db/settings';
import { closestLanguage } from '@/domain/language';
import type { Services } from '@/services/types';
import { launch } from '@/workflows/launch';
import { loadSettings } from '@/workflows/settings';
import { timestamp } from '@/workflows/time';
import { launchParameters, scenario } from '../scenario';
import { connectScenarioAi, fillAi } from './ai';
import { fillHealth } from './health';
import { fillJournal } from './journal';
import { fillLabs, fillManyLabs } from './labs';
import { fillMedications, fillVisit } from './visit';

async function addRecords(services: Services, tenYears: boolean): Promise<void> {
  await fillHealth(services);
  await (tenYears ? fillManyLabs(services) : fillLabs(services));
  await fillJournal(services);
  await fillMedications(services);
  await fillVisit(services);
  await fillAi(services);
}

/** Gives an app that has never been used the scenario's data. One in use is left alone. */
export async function fillWithSamples(services: Services): Promise<void> {
  await launch(services);
  if (launchParameters.language) {
    await saveSettings(services.db, { language: closestLanguage([launchParameters.language]) });
  }

  const { data } = scenario.get();
  if (data === 'firstRun' || (await loadSettings(services)).onboardedAt) return;

  const now = timestamp(services);
  await saveSettings(services.db, { disclaimerAcceptedAt: now, onboardedAt: now });
  if (data !== 'empty') await addRecords(services, data === 'tenYears');
  await connectScenarioAi(services);
}
