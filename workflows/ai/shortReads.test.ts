import { readProse } from '@/db/schema/ai';
import { createOnboardedServices } from '@/test/fakes/services';
import { finishDeleteAll, orderDeleteAll } from '../deletion/deleteAll';
import { loadCurrentRead } from '../reads/currentRead';
import { writeReadOnDevice } from './shortReads';

test('words that the on-device model finishes after Delete all are not kept', async () => {
  const services = await createOnboardedServices({ onDeviceShort: true });
  services.onDeviceModel.setAvailability('available');
  services.onDeviceModel.write = async () => {
    await orderDeleteAll(services);
    await finishDeleteAll(services);
    return 'A steady day.';
  };
  await writeReadOnDevice(services, await loadCurrentRead(services));
  expect(await services.db.select().from(readProse)).toEqual([]);
});
