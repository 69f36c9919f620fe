import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StorageService } from './storageService';

/**
 * The default instance, because `RCTAsyncStorageExcludeFromBackup` does not apply to those of
 * `createAsyncStorage`. A device id restored from a backup would be shared by two phones.
 */
export const nativeStorage: StorageService = AsyncStorage;
