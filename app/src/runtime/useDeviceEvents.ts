import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsForeground, useIsOnline } from '../hooks/useDeviceStatus';
import { useStores } from './RuntimeContext';

/** Refreshes the queries on reconnect, and the queries and the position on return to the foreground. */
export function useDeviceEvents(): void {
  const stores = useStores();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    focusManager.setFocused(isForeground);
    if (isForeground) {
      stores.position.getState().refreshPosition();
    }
  }, [isForeground, stores]);
}
