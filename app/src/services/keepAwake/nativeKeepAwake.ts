import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwakeService } from './keepAwakeService';

export function createNativeKeepAwake(): KeepAwakeService {
  // The library has one flag, and a new screen can acquire its lock before the previous screen releases its own.
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      activateKeepAwake();
      return () => {
        lockCount -= 1;
        if (lockCount === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
