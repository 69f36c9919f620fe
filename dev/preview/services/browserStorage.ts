import type { StorageService } from '@farol/app/src/services/storage/storageService';

export const browserStorage: StorageService = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};
