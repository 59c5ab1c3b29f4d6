import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { NativeDatePicker } from '@/components/fields/NativeDatePicker';
import type { Services } from '@/services/types';
import { orderDeleteAll } from '@/workflows/deletion/deleteAll';
import { connectScenarioAi } from './sample/ai';
import { fillWithSamples } from './sample/fill';
import { launchParameters, scenario, type Scenario } from './scenario';
import { ScenarioPanel } from './ScenarioPanel';
import { createDevServices } from './services';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';

const controls = { DatePicker: Platform.OS === 'web' ? BrowserDatePicker : NativeDatePicker };

// A phone's multiline fields grow with their text, and a browser's do only when told to.
if (Platform.OS === 'web') {
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
}

async function start(): Promise<Services> {
  const services = await createDevServices();
  await fillWithSamples(services);
  return services;
}

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void start().then(setServices), []);

  async function changeScenario(changes: Partial<Scenario>): Promise<void> {
    scenario.change(changes);
    if (services && changes.ai) await connectScenarioAi(services);
    // The other stand-ins look at the scenario on each call.
    if (!services || !(changes.data ?? changes.health ?? changes.time)) return;
    setServices(null);
    if (!changes.time) await orderDeleteAll(services);
    await services.dbFile.close();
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
