import { screen } from '@testing-library/react-native';
import { press } from '../app';
import { GLUCOSE_LINE, importPhoto, openLabs, reportOf } from '../labImport';

test('check 4: a photographed glucose of 105 is listed as high, and its chart shades 70–99', async () => {
  await importPhoto(await openLabs(), reportOf([GLUCOSE_LINE]));
  await press('Save 1 value');

  await screen.findByText('1 biomarker');
  expect(screen.getByRole('button', { name: 'Glucose' })).toHaveTextContent(/105 mg\/dL.*High/);
  await press('Glucose');
  expect(await screen.findByTestId('band 70–99')).toBeOnTheScreen();
});
