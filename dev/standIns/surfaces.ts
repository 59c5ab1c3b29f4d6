import { Platform } from 'react-native';
import { systemLinks } from '@/services/incomingLinks/systemLinks';
import type { ModelAvailability } from '@/services/onDeviceModel/types';
import { createFakeIncomingLinks } from '@/test/fakes/incomingLinks';
import { createFakeJobActivity } from '@/test/fakes/jobActivity';
import { createFakeOnDeviceModel } from '@/test/fakes/onDeviceModel';
import { launchParameters } from '../scenario';

const { link, model = 'available' } = launchParameters;

const onDeviceModel = createFakeOnDeviceModel();
onDeviceModel.setAvailability(model as ModelAvailability);

/** In a browser, try `?link=nadilo://visit-prep` or `?model=switchedOff`. */
export const surfaceStandIns = {
  surfaces: [],
  jobActivity: createFakeJobActivity(),
  onDeviceModel,
  incomingLinks: Platform.OS === 'web' ? createFakeIncomingLinks(link) : systemLinks,
};
