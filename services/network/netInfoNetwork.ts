import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from './types';

export function createNetInfoNetwork(): Network {
  // Left on, NetInfo polls a Google address to test for internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let latest: NetInfoState | null = null;

  NetInfo.addEventListener((state) => {
    // The first report is news only if it says offline.
    const changed = latest
      ? state.isConnected !== latest.isConnected || state.type !== latest.type
      : state.isConnected === false;
    latest = state;
    if (changed) listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => latest?.isConnected !== false,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
