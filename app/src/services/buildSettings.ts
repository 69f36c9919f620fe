import { NativeModules, Platform } from 'react-native';
import { resolveServerUrl } from './resolveServerUrl';

// Babel replaces each `process.env` expression with its value in the build environment.
declare const process: { env: Record<string, string | undefined> };

export function getServerUrl(): string {
  return resolveServerUrl({
    configuredUrl: process.env.FAROL_SERVER_URL,
    bundleUrl: __DEV__
      ? NativeModules.SourceCode.getConstants().scriptURL
      : null,
  });
}

export function hasMapsKey(): boolean {
  return Boolean(
    Platform.OS === 'ios'
      ? process.env.FAROL_IOS_MAPS_KEY
      : process.env.FAROL_ANDROID_MAPS_KEY,
  );
}
