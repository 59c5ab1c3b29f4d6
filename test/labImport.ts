/** Steps through the import of a lab report, for tests of the whole app. */
import { screen } from '@testing-library/react-native';
import { openApp, openTab, press } from './app';
import { photoOf } from './fakes/documents';
import { createOnboardedServices, type FakeServices } from './fakes/services';
import { storeLabs, type Printed } from './labs';

export const GLUCOSE_LINE = 'Glucose      105       mg/dL      70-99';
export const LDL_LINE = 'LDL          94        mg/dL      <100';

export function reportOf(lines: string[], dateLine = 'Collected: 2026-12-14') {
  const headings = 'Test         Result    Unit       Reference range';
  return [dateLine, '', headings, ...lines].join('\n');
}

export async function openLabs(...stored: Printed[]) {
  const services = await createOnboardedServices();
  await storeLabs(services, ...stored);
  await openApp(services);
  await openTab('Labs');
  return services;
}

export async function importFile(
  { picker }: FakeServices,
  name: string,
  contents: string | Uint8Array,
) {
  picker.willPick(name, contents);
  await press('Import');
  await press(name.endsWith('.pdf') ? 'PDF' : 'Record file');
}

/** Goes as far as Review Import. */
export async function importPhoto({ picker }: FakeServices, text: string) {
  picker.willPick('report.jpg', photoOf(text));
  await press('Import');
  await press('Choose photos');
  await screen.findByRole('heading', { name: 'Review import' });
}
