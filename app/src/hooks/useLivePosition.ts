import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { Position } from '../services/location/locationService';
import { useIsForeground } from './useDeviceStatus';

/** Returns the latest fix, and follows the position while the screen is focused and the app is in the foreground. */
export function useLivePosition(): Position | null {
  const { services, stores } = useRuntime();
  const { permission, position, setPosition } = useStore(stores.position);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const shouldWatch = permission === 'granted' && isFocused && isForeground;

  useEffect(
    () =>
      shouldWatch ? services.location.watchPosition(setPosition) : undefined,
    [shouldWatch, services, setPosition],
  );
  return position;
}
