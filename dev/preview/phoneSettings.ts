import type { PermissionStatus } from '@farol/app/src/services/serviceTypes';
import { COIMBRA_COORDINATES } from '@farol/app/test/fakes/fakeLocation';
import type { Coordinates } from '@farol/core';
import type { PreviewServices } from './services/createPreviewServices';

export const PHONE_SETTINGS_KEY = 'preview.phoneSettings';

/** `ask` is a permission that has not been requested, and that the user grants when it is. */
export type PermissionSetting = PermissionStatus | 'ask';

/** The state of the simulated phone, kept in localStorage across reloads. */
export interface PhoneSettings {
  isOnline: boolean;
  coordinates: Coordinates | null;
  locationPermission: PermissionSetting;
  notificationPermission: PermissionSetting;
}

const DEFAULT_SETTINGS: PhoneSettings = {
  isOnline: true,
  coordinates: COIMBRA_COORDINATES,
  locationPermission: 'granted',
  notificationPermission: 'granted',
};

export function loadPhoneSettings(): PhoneSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(PHONE_SETTINGS_KEY) ?? '{}'),
  };
}

export function savePhoneSettings(settings: PhoneSettings): void {
  localStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(settings));
}

function toPermissionState(setting: PermissionSetting): {
  permission: PermissionStatus;
  promptResult: PermissionStatus;
} {
  return setting === 'ask'
    ? { permission: 'denied', promptResult: 'granted' }
    : { permission: setting, promptResult: setting };
}

export function applyPhoneSettings(
  services: PreviewServices,
  settings: PhoneSettings,
): void {
  services.network.setOnline(settings.isOnline);
  services.location.setCoordinates(settings.coordinates);
  services.heading.coordinates = settings.coordinates ?? COIMBRA_COORDINATES;
  Object.assign(
    services.location,
    toPermissionState(settings.locationPermission),
  );
  Object.assign(
    services.notifications,
    toPermissionState(settings.notificationPermission),
  );
}
