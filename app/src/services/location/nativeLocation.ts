import { SECOND_MS } from '@farol/core';
import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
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

const WATCH_DISTANCE_METRES = 5;

const WATCH_OPTIONS = {
  ...SHARED_OPTIONS,
  distanceFilter: WATCH_DISTANCE_METRES,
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
    watchPosition(listener) {
      const watchId = Geolocation.watchPosition(
        geoPosition => listener(toPosition(geoPosition)),
        // After an error the caller keeps the previous fix, which has its own time.
        undefined,
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
