import type { Coordinates } from '@farol/core';
import { Linking, Platform, Share } from 'react-native';
import type { LinkingService } from './linkingService';

function buildDirectionsUrl({
  lat,
  lon,
  name,
}: Coordinates & { name: string }): string {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lon}`;
  }
  // Parentheses delimit the label, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  // Every Android maps app handles geo:, including those that work offline.
  return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}

// `canOpenURL` is not used: on Android 11+ it is false for every scheme without a manifest query.
export const nativeLinking: LinkingService = {
  dialNumber: phoneNumber =>
    Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  openUrl: url => Linking.openURL(url),
  openDirections: destination =>
    Linking.openURL(buildDirectionsUrl(destination)),
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
