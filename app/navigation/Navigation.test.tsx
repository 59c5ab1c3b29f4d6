import { screen } from '@testing-library/react-native';
import { openApp, openTab } from '@/test/app';
import { createOnboardedServices } from '@/test/fakes/services';

test('opens on Today', async () => {
  await openApp(await createOnboardedServices());
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test.each(['Labs', 'Ask', 'Journal', 'Prepare'])(
  'shows %s when its tab is tapped',
  async (name) => {
    await openApp(await createOnboardedServices());
    await openTab(name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);
