import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.onChange, network.isOnline);
}
