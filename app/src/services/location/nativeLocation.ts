import { getAgeMs, getDistanceKm, SECOND_MS } from '@farol/core';
import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { Unsubscribe } from '../serviceTypes';
import {
  createAndroidPermissions,
  createIosPermissions,
} from './locationPermissions';
import type { LocationService, Position } from './locationService';

const SHARED_OPTIONS = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  // Uses GPS alone when the user has turned off Google's network location.
  forceRequestLocation: true,
} as const;

/** The library's default for both durations is unlimited. */
const SINGLE_FIX_OPTIONS = {
  ...SHARED_OPTIONS,
  timeout: 20 * SECOND_MS,
  maximumAge: 30 * SECOND_MS,
};

const MIN_MOVEMENT_KM = 0.005;
const STATIONARY_INTERVAL_MS = 30 * SECOND_MS;
const WATCH_RESTART_DELAY_MS = 5 * SECOND_MS;

const WATCH_OPTIONS = {
  ...SHARED_OPTIONS,
  // With a native filter, a stationary phone gets no updates and its fix becomes stale.
  distanceFilter: 0,
  interval: 3 * SECOND_MS,
  fastestInterval: 2 * SECOND_MS,
  showLocationDialog: false,
};

function toPosition({ coords, timestamp }: GeoPosition): Position {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMetres: coords.accuracy,
    measuredAt: new Date(timestamp).toISOString(),
  };
}

/** The platforms deliver up to one fix a second, and each reported fix causes a render. */
function isRedundantFix(
  position: Position,
  previousPosition: Position,
): boolean {
  return (
    getDistanceKm(previousPosition, position) < MIN_MOVEMENT_KM &&
    getAgeMs(previousPosition.measuredAt, new Date(position.measuredAt)) <
      STATIONARY_INTERVAL_MS
  );
}

function watchPosition(listener: (position: Position) => void): Unsubscribe {
  let previousPosition: Position | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  /** Null between watches, because the library reuses the id of a cleared one. */
  let watchId: number | null = null;

  function handleFix(geoPosition: GeoPosition): void {
    const position = toPosition(geoPosition);
    if (!previousPosition || !isRedundantFix(position, previousPosition)) {
      previousPosition = position;
      listener(position);
    }
  }

  /** On Android, a watch that starts while location is turned off does not resume when it is turned on. */
  function handleError(): void {
    stopWatch();
    restartTimer = setTimeout(startWatch, WATCH_RESTART_DELAY_MS);
  }

  function startWatch(): void {
    watchId = Geolocation.watchPosition(handleFix, handleError, WATCH_OPTIONS);
  }

  function stopWatch(): void {
    clearTimeout(restartTimer);
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  startWatch();
  return stopWatch;
}

export function createNativeLocation(): LocationService {
  const permissions =
    Platform.OS === 'ios' ? createIosPermissions() : createAndroidPermissions();
  // Closing Android's "turn on location" dialog returns the app to the foreground, which requests
  // another fix. To prevent a loop, only the fix that follows `requestPermission` shows the dialog.
  let isUserRequestPending = false;

  return {
    getPermission: permissions.getPermission,
    async requestPermission() {
      const status = await permissions.requestPermission();
      isUserRequestPending = status === 'granted';
      return status;
    },
    getPosition() {
      const showLocationDialog = isUserRequestPending;
      isUserRequestPending = false;
      return new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          geoPosition => resolve(toPosition(geoPosition)),
          ({ code, message }) =>
            reject(
              new Error(
                `getCurrentPosition failed with code ${code}: ${message}`,
              ),
            ),
          { ...SINGLE_FIX_OPTIONS, showLocationDialog },
        );
      });
    },
    watchPosition,
  };
}
