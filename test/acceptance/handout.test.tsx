import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { openApp, openTab, press } from '../app';
import { createOnboardedServices } from '../fakes/services';
import { storePrepDoc } from '../handouts';

test('check 9: Create Link shows a QR code, and after Revoke its link is not available', async () => {
  const services = await createOnboardedServices();
  await storePrepDoc(services, { kind: 'visit', subject: 'Yearly check' });
  await openApp(services);
  await openTab('Prepare');
  await press(/Yearly check/);
  await press('Make a handout');

  await press('Create Link');
  await screen.findByRole('img', { name: 'QR code of the link' });
  const scanned = screen.UNSAFE_getByType(QRCode).props.value;
  expect(await services.links.open(scanned)).toEqual(services.printer.printed[0].pdf);

  await press('Revoke');
  await press('Revoke');
  await screen.findByText('The link was revoked, and no longer opens.');
  expect(await services.links.open(scanned)).toBe('not available');
});
