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
import {
  createCurrentAreaStore,
  type CurrentAreaStore,
} from './currentAreaStore';
import { createChatStore, type ChatStore } from './chatStore';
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
  return {
    alertSettings: await createAlertSettingsStore(storage),
    alertStatus: createAlertStatusStore(),
    chat: await createChatStore(storage),
    currentArea: await createCurrentAreaStore(storage),
    device: await createDeviceStore(storage, services.device),
    emergencyKit: await createEmergencyKitStore(storage),
    position: createPositionStore(services.location),
    receivedNotifications: await createReceivedNotificationsStore(storage),
    savedPlaces: await createSavedPlacesStore(storage),
    settings: await createSettingsStore(
      storage,
      matchLanguage(services.device.getLocaleTag()),
    ),
    storageStatus: storage.statusStore,
    watchedAreas: await createWatchedAreasStore(storage),
  };
}
