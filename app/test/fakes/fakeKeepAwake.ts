import type { KeepAwakeService } from '../../src/services/keepAwake/keepAwakeService';

export interface FakeKeepAwake extends KeepAwakeService {
  lockCount: number;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    lockCount: 0,
    acquireLock() {
      keepAwake.lockCount += 1;
      return () => {
        keepAwake.lockCount -= 1;
      };
    },
  };
  return keepAwake;
}
