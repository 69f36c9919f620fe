import { useSyncExternalStore } from 'react';
import { useServices } from '../runtime/RuntimeContext';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}
