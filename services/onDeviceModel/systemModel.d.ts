import type { OnDeviceModel } from './types';

export const systemModel: OnDeviceModel;
