import type { Coordinates } from '@farol/core';
import {
  createCompassFilter,
  getLocalField,
  type CompassOutput,
} from '@farol/core/compass';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useCurrentArea } from '../../hooks/useCurrentArea';
import { useServices } from '../../runtime/RuntimeContext';

export interface CompassState extends CompassOutput {
  isUnavailable: boolean;
}

export type CompassStore = StoreApi<CompassState>;

const INITIAL_STATE: CompassState = {
  heading: null,
  hint: null,
  isUnavailable: false,
};

const MAINLAND_CENTER: Coordinates = { lat: 39.7, lon: -8.1 };

/**
 * Runs the sensors while `isActive`. Readings arrive ten times a second, so they go to a store,
 * and each component subscribes to only the value that it shows.
 */
export function useCompassStore(
  position: Coordinates | null,
  isActive: boolean,
): CompassStore {
  const services = useServices();
  const [store] = useState(() => createStore(() => INITIAL_STATE));
  const currentArea = useCurrentArea();
  const coordinates = position ?? currentArea?.seat ?? MAINLAND_CENTER;
  // Whole degrees change the declination by about 0.2°, and keep each fix from restarting the sensors.
  const lat = Math.round(coordinates.lat);
  const lon = Math.round(coordinates.lon);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const filterReading = createCompassFilter(
      getLocalField({ lat, lon }, services.clock.now()),
    );
    store.setState(INITIAL_STATE);
    return services.heading.watchSensors({
      onReading: reading =>
        store.setState({ ...filterReading(reading), isUnavailable: false }),
      onUnavailable: () =>
        store.setState({ ...INITIAL_STATE, isUnavailable: true }),
    });
  }, [isActive, lat, lon, services, store]);

  return store;
}
