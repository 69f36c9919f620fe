import type { LinkingService } from '../../src/services/linking/linkingService';

export interface FakeLinking extends LinkingService {
  canDial: boolean;
  dialledNumbers: string[];
  openedUrls: string[];
  destinations: Parameters<LinkingService['openDirections']>[0][];
  sharedTexts: string[];
  systemSettingsOpenCount: number;
}

export function createFakeLinking(): FakeLinking {
  const linking: FakeLinking = {
    canDial: true,
    dialledNumbers: [],
    openedUrls: [],
    destinations: [],
    sharedTexts: [],
    systemSettingsOpenCount: 0,
    async dialNumber(phoneNumber) {
      if (!linking.canDial) {
        throw new Error(`no app handles tel:${phoneNumber}`);
      }
      linking.dialledNumbers.push(phoneNumber);
    },
    async openUrl(url) {
      linking.openedUrls.push(url);
    },
    async openDirections(destination) {
      linking.destinations.push(destination);
    },
    async openSystemSettings() {
      linking.systemSettingsOpenCount += 1;
    },
    async shareText(text) {
      linking.sharedTexts.push(text);
    },
  };
  return linking;
}
