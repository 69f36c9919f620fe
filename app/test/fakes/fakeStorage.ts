import type { StorageService } from '../../src/services/storage/storageService';

export interface FakeStorage extends StorageService {
  entries: Map<string, string>;
  isFull: boolean;
}

export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();
  const storage: FakeStorage = {
    entries,
    isFull: false,
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      if (storage.isFull) {
        throw new Error(`cannot write "${key}": the disk is full`);
      }
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
  return storage;
}
