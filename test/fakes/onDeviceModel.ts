import type { ModelAvailability, ModelRequest } from '@/services/onDeviceModel/types';

/** A phone with no model, until a test says otherwise. */
export function createFakeOnDeviceModel() {
  let availability: ModelAvailability = 'unsupportedDevice';
  let reply: string | Error = 'One day on its own says little. See how the next few go.';
  const requests: ModelRequest[] = [];
  return {
    requests,
    setAvailability: (next: ModelAvailability) => void (availability = next),
    replyWith: (next: string | Error) => void (reply = next),
    availability: async () => availability,
    async write(request: ModelRequest) {
      requests.push(request);
      if (availability !== 'available') throw new Error('The model is unavailable.');
      if (reply instanceof Error) throw reply;
      return reply;
    },
  };
}
