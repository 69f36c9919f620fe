import type { Clock, Coordinates } from '@farol/core';
import { createStore } from 'zustand/vanilla';
import type {
  LocationService,
  Position,
} from '../../src/services/location/locationService';
import type { PermissionStatus } from '../../src/services/serviceTypes';

export const COIMBRA_COORDINATES: Coordinates = { lat: 40.2033, lon: -8.4103 };

export interface FakeLocation extends LocationService {
  permission: PermissionStatus;
  /** What the user answers when prompted. */
  promptResult: PermissionStatus;
  /** Null means that there is no fix. */
  setCoordinates(coordinates: (Coordinates & Partial<Position>) | null): void;
}

export function createFakeLocation(clock: Clock): FakeLocation {
  const store = createStore<Coordinates | null>(() => COIMBRA_COORDINATES);
  const toPosition = (coordinates: Coordinates): Position => ({
    accuracyMetres: 12,
    measuredAt: clock.now().toISOString(),
    ...coordinates,
  });
  const location: FakeLocation = {
    permission: 'denied',
    promptResult: 'granted',
    setCoordinates: coordinates => store.setState(coordinates, true),
    getPermission: async () => location.permission,
    async requestPermission() {
      if (location.permission === 'denied') {
        location.permission = location.promptResult;
      }
      return location.permission;
    },
    async getPosition() {
      const coordinates = store.getState();
      if (!coordinates) {
        throw new Error('location request timed out');
      }
      return toPosition(coordinates);
    },
    watchPosition: listener =>
      store.subscribe(
        coordinates => coordinates && listener(toPosition(coordinates)),
      ),
  };
  return location;
}
