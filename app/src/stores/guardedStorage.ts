import { createStore, type StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import type { StorageService } from '../services/storage/storageService';

export interface StorageStatus {
  /** Keys whose latest value exists only in memory. */
  unsavedKeys: string[];
}

export interface GuardedStorage extends StateStorage {
  statusStore: StoreApi<StorageStatus>;
}

/** Wraps the storage for the stores: no call rejects, and a failed write is reported in `statusStore`. */
export function createGuardedStorage(storage: StorageService): GuardedStorage {
  const statusStore = createStore<StorageStatus>(() => ({ unsavedKeys: [] }));
  // A store whose read failed holds defaults. Writing them would destroy the user's data.
  const unreadableKeys = new Set<string>();

  async function writeItem(key: string, value: string): Promise<boolean> {
    try {
      await storage.setItem(key, value);
      return true;
    } catch {
      return false;
    }
  }

  return {
    statusStore,
    async getItem(key) {
      try {
        return await storage.getItem(key);
      } catch {
        unreadableKeys.add(key);
        return null;
      }
    },
    async setItem(key, value) {
      const isSaved = !unreadableKeys.has(key) && (await writeItem(key, value));
      const { unsavedKeys } = statusStore.getState();
      if (isSaved === unsavedKeys.includes(key)) {
        statusStore.setState({
          unsavedKeys: isSaved
            ? unsavedKeys.filter(unsavedKey => unsavedKey !== key)
            : [...unsavedKeys, key],
        });
      }
    },
    removeItem: key => storage.removeItem(key),
  };
}
