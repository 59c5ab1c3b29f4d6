import { iosSystem } from '@/modules/ios-system';
import type { OnDeviceModel } from './types';

export const systemModel: OnDeviceModel = {
  availability: async (language) => iosSystem().modelAvailability(language),
  write: async ({ instructions, prompt }) => iosSystem().writeWithModel(instructions, prompt),
};
