import { matchLanguage } from '@farol/core';
import type { StoreApi } from 'zustand';
import type { Services } from '../services/services';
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
  createSavedPlacesStore,
  type SavedPlacesStore,
} from './savedPlacesStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface Stores {
  currentArea: CurrentAreaStore;
  device: DeviceStore;
  emergencyKit: EmergencyKitStore;
  position: PositionStore;
  savedPlaces: SavedPlacesStore;
  settings: SettingsStore;
  storageStatus: StoreApi<StorageStatus>;
}

export async function createStores(services: Services): Promise<Stores> {
  const storage = createGuardedStorage(services.storage);
  return {
    currentArea: await createCurrentAreaStore(storage),
    device: await createDeviceStore(storage, services.device),
    emergencyKit: await createEmergencyKitStore(storage),
    position: createPositionStore(services.location),
    savedPlaces: await createSavedPlacesStore(storage),
    settings: await createSettingsStore(
      storage,
      matchLanguage(services.device.getLocaleTag()),
    ),
    storageStatus: storage.statusStore,
  };
}
