import type { OnDeviceModel } from './types';

export const systemModel: OnDeviceModel = {
  availability: async () => 'unsupportedDevice',
  write: () => Promise.reject(new Error('Nadilo has no on-device model on Android.')),
};
