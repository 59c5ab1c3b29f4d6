import { createListeners } from './listeners';

export function createFakeIncomingLinks(waiting: string | null = null) {
  const listeners = createListeners();
  return {
    waiting: () => waiting,
    clear: () => void (waiting = null),
    onArrival: listeners.add,
    open(url: string) {
      waiting = url;
      listeners.notify();
    },
  };
}
