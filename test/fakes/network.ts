import { createListeners } from './listeners';

export function createFakeNetwork() {
  const listeners = createListeners();
  let online = true;
  return {
    isOnline: () => online,
    onChange: listeners.add,
    setOnline(next: boolean) {
      online = next;
      listeners.notify();
    },
  };
}
