import { PermissionsAndroid, type Permission } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type { PermissionStatus } from '../serviceTypes';
import type { LocationService } from './locationService';

type LocationPermissions = Pick<
  LocationService,
  'getPermission' | 'requestPermission'
>;

/** Android 12+ ignores a request for the fine permission alone. An approximate location grants only the coarse one. */
const ANDROID_PERMISSIONS: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];

export function createAndroidPermissions(): LocationPermissions {
  // Android reports a blocked permission only as the result of a request.
  let isBlocked = false;

  async function getPermission(): Promise<PermissionStatus> {
    const grants = await Promise.all(
      ANDROID_PERMISSIONS.map(permission =>
        PermissionsAndroid.check(permission),
      ),
    );
    if (grants.includes(true)) {
      return 'granted';
    }
    return isBlocked ? 'blocked' : 'denied';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const results = await PermissionsAndroid.requestMultiple(
      ANDROID_PERMISSIONS,
    );
    isBlocked = ANDROID_PERMISSIONS.every(
      permission => results[permission] === 'never_ask_again',
    );
    return getPermission();
  }

  return { getPermission, requestPermission };
}

/** iOS prompts once, so its `denied` can be changed only in the system settings. */
const STATUS_BY_IOS_AUTHORIZATION = {
  granted: 'granted',
  notDetermined: 'denied',
  denied: 'blocked',
  disabled: 'blocked',
  restricted: 'blocked',
} as const;

export function createIosPermissions(): LocationPermissions {
  return {
    // patches/ adds `getAuthorization`: the library has no check without a prompt.
    getPermission: async () =>
      STATUS_BY_IOS_AUTHORIZATION[await Geolocation.getAuthorization()],
    requestPermission: async () =>
      STATUS_BY_IOS_AUTHORIZATION[
        await Geolocation.requestAuthorization('whenInUse')
      ],
  };
}
