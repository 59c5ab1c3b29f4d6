import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { IncomingLinks } from './types';

export const systemLinks: IncomingLinks = {
  // Unlike getInitialURL, this also has a link that Siri opens while JavaScript is still starting.
  waiting: getLinkingURL,
  clear: clearInitialURL,
  onArrival(listener) {
    const subscription = addEventListener('url', listener);
    return () => subscription.remove();
  },
};
