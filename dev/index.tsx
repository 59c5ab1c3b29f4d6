import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { NativeDatePicker } from '@/components/fields/NativeDatePicker';
import { SECRET_NAMES } from '@/services/secrets/types';
import type { Services } from '@/services/types';
import { fillWithSamples } from './sample/fill';
import { launchParameters, scenario, type Scenario } from './scenario';
import { ScenarioPanel } from './ScenarioPanel';
import { createDevServices } from './services';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';

const controls = { DatePicker: Platform.OS === 'web' ? BrowserDatePicker : NativeDatePicker };

async function start(): Promise<Services> {
  const services = await createDevServices();
  await fillWithSamples(services);
  return services;
}

async function erase({ dbFile, files, secrets }: Services): Promise<void> {
  await dbFile.erase();
  for (const name of await files.list('')) await files.remove(name);
  for (const name of SECRET_NAMES) await secrets.remove(name);
}

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void start().then(setServices), []);

  async function changeScenario(changes: Partial<Scenario>): Promise<void> {
    scenario.change(changes);
    // The other stand-ins look at the scenario on each call.
    if (!services || !(changes.data ?? changes.health ?? changes.time)) return;
    setServices(null);
    await (changes.time ? services.dbFile.close() : erase(services));
    setServices(await start());
  }

  return (
    <>
      {services && <App services={services} controls={controls} />}
      {launchParameters.panel !== 'off' && <ScenarioPanel onChange={changeScenario} />}
    </>
  );
}

registerRootComponent(DevApp);
