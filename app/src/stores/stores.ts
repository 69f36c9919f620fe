import { matchLanguage } from '@farol/core';
import type { StoreApi } from 'zustand';
import type { Services } from '../services/services';
import {
  createAlertSettingsStore,
  type AlertSettingsStore,
} from './alertSettingsStore';
import {
  createAlertStatusStore,
  type AlertStatusStore,
} from './alertStatusStore';
import { createChatStore, type ChatStore } from './chatStore';
import {
  createCurrentAreaStore,
  type CurrentAreaStore,
} from './currentAreaStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import {
  createEmergencyKitStore,
  type EmergencyKitStore,
} from './emergencyKitStore';
import { createGuardedStorage, type StorageStatus } from './guardedStorage';
import { createPositionStore, type PositionStore } from './positionStore';
import {
  createReceivedNotificationsStore,
  type ReceivedNotificationsStore,
} from './receivedNotificationsStore';
import {
  createSavedPlacesStore,
  type SavedPlacesStore,
} from './savedPlacesStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import {
  createWatchedAreasStore,
  type WatchedAreasStore,
} from './watchedAreasStore';

export interface Stores {
  alertSettings: AlertSettingsStore;
  alertStatus: AlertStatusStore;
  chat: ChatStore;
  currentArea: CurrentAreaStore;
  device: DeviceStore;
  emergencyKit: EmergencyKitStore;
  position: PositionStore;
  receivedNotifications: ReceivedNotificationsStore;
  savedPlaces: SavedPlacesStore;
  settings: SettingsStore;
  storageStatus: StoreApi<StorageStatus>;
  watchedAreas: WatchedAreasStore;
}

export async function createStores(services: Services): Promise<Stores> {
  const storage = createGuardedStorage(services.storage);
  const deviceLanguage = matchLanguage(services.device.getLocaleTag());
  const [
    alertSettings,
    chat,
    currentArea,
    device,
    emergencyKit,
    receivedNotifications,
    savedPlaces,
    settings,
    watchedAreas,
  ] = await Promise.all([
    createAlertSettingsStore(storage),
    createChatStore(storage),
    createCurrentAreaStore(storage),
    createDeviceStore(storage, services.device),
    createEmergencyKitStore(storage),
    createReceivedNotificationsStore(storage),
    createSavedPlacesStore(storage),
    createSettingsStore(storage, deviceLanguage),
    createWatchedAreasStore(storage),
  ]);
  return {
    alertSettings,
    alertStatus: createAlertStatusStore(),
    chat,
    currentArea,
    device,
    emergencyKit,
    position: createPositionStore(services.location),
    receivedNotifications,
    savedPlaces,
    settings,
    storageStatus: storage.statusStore,
    watchedAreas,
  };
}
