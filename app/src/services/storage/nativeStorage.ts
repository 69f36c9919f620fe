import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { StorageService } from './storageService';

// On Android the library runs each call on a thread pool, so an earlier write could overwrite a later one.
const runExclusively = pLimit(1);

/**
 * Uses the default instance, because `RCTAsyncStorageExcludeFromBackup` does not apply to those of
 * `createAsyncStorage`. A device id restored from a backup would be shared by two phones.
 */
export const nativeStorage: StorageService = {
  getItem: key => AsyncStorage.getItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  setItem: (key, value) =>
    runExclusively(() => AsyncStorage.setItem(key, value)),
  removeItem: key => runExclusively(() => AsyncStorage.removeItem(key)),
};
