import type {
  BackgroundService,
  BackgroundTasks,
} from '../../src/services/background/backgroundService';

/** Behaves as Android. Set `foregroundService` to null for iOS. */
export interface FakeBackground extends BackgroundService {
  tasks: BackgroundTasks | null;
  isServiceRunning: boolean;
  isBatteryOptimized: boolean;
  batterySettingsOpenCount: number;
}

export function createFakeBackground(): FakeBackground {
  let resolveServiceStopped: (() => void) | undefined;
  const background: FakeBackground = {
    tasks: null,
    isServiceRunning: false,
    isBatteryOptimized: false,
    batterySettingsOpenCount: 0,
    registerTasks(tasks) {
      background.tasks = tasks;
    },
    foregroundService: {
      async startService() {
        if (!background.isServiceRunning) {
          background.isServiceRunning = true;
          background.tasks?.runForegroundTask(
            new Promise(resolve => {
              resolveServiceStopped = resolve;
            }),
          );
        }
      },
      async stopService() {
        background.isServiceRunning = false;
        resolveServiceStopped?.();
      },
      isBatteryOptimized: async () => background.isBatteryOptimized,
      async openBatterySettings() {
        background.batterySettingsOpenCount += 1;
      },
    },
  };
  return background;
}
