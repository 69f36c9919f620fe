import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { Position } from '../services/location/locationService';
import { useIsScreenActive } from './useIsScreenActive';

/** Returns the latest fix, and follows the position while the screen is focused and the app is in the foreground. */
export function useLivePosition(): Position | null {
  const { services, stores } = useRuntime();
  const { permission, position, setPosition } = useStore(stores.position);
  const isScreenActive = useIsScreenActive();
  const shouldWatch = permission === 'granted' && isScreenActive;

  useEffect(
    () =>
      shouldWatch ? services.location.watchPosition(setPosition) : undefined,
    [shouldWatch, services, setPosition],
  );
  return position;
}
