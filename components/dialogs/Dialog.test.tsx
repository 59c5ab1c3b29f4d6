import { press } from '@/test/app';
import { renderPart } from '@/test/renderPart';
import { Dialog } from './Dialog';

function openDialog(dirty) {
  const onClose = jest.fn();
  renderPart(<Dialog title="Edit" dirty={dirty} onClose={onClose} />);
  return onClose;
}

test('closes at once when nothing was typed', async () => {
  const onClose = openDialog(false);
  await press('Close');
  expect(onClose).toHaveBeenCalled();
});

test('stays open when the user would rather keep what they typed', async () => {
  const onClose = openDialog(true);
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
});

test('closes when the user discards what they typed', async () => {
  const onClose = openDialog(true);
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalled();
});
