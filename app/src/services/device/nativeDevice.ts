import 'react-native-get-random-values';
import {
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import uuid from 'react-native-uuid';
import type { LifecycleService } from '../lifecycle/lifecycleService';
import type { DeviceService } from './deviceService';

// react-native-get-random-values installs this global.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

const UUID_BYTE_COUNT = 16;

function createUuid(): string {
  // Without the `random` option, react-native-uuid uses Math.random.
  const randomBytes = crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT));
  return uuid.v4({ random: Array.from(randomBytes) });
}

function readRegionalSettings(): Intl.ResolvedDateTimeFormatOptions {
  return new Intl.DateTimeFormat().resolvedOptions();
}

export function createNativeDevice(lifecycle: LifecycleService): DeviceService {
  // Components read the time zone on each render, and Hermes creates a formatter through platform calls.
  let regionalSettings = readRegionalSettings();
  lifecycle.subscribe(() => {
    regionalSettings = readRegionalSettings();
  });

  return {
    getDetails: () => ({
      appVersion: getVersion(),
      model: getModel(),
      systemName: getSystemName(),
      systemVersion: getSystemVersion(),
    }),
    getLocaleTag: () => regionalSettings.locale,
    getTimeZone: () => regionalSettings.timeZone,
    createUuid,
  };
}
