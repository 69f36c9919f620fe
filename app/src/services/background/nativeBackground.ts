import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { buildAndroidOptions } from '../notifications/notifeeOptions';
import type { BackgroundService, ForegroundService } from './backgroundService';

/** The shortest interval that Android and iOS accept. */
const FETCH_INTERVAL_MINUTES = 15;
const ANDROID_12_API_LEVEL = 31;

function schedulePeriodicTask(runPeriodicTask: () => Promise<void>): void {
  async function handleFetch(taskId: string): Promise<void> {
    try {
      await runPeriodicTask();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : handleFetch(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    handleFetch,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(error =>
    // iOS rejects while Background App Refresh is off.
    console.warn('BackgroundFetch.configure failed', error),
  );
}

/** Since Android 12, an app in the background may start the service only if it is exempt from battery optimisation. */
async function canStartService(): Promise<boolean> {
  return (
    AppState.currentState === 'active' ||
    Number(Platform.Version) < ANDROID_12_API_LEVEL ||
    !(await notifee.isBatteryOptimizationEnabled())
  );
}

export function createNativeBackground(): BackgroundService {
  let serviceStopped = Promise.resolve();
  /** Null while the service is not running. */
  let resolveServiceStopped: (() => void) | null = null;

  const foregroundService: ForegroundService = {
    async startService(text) {
      if (!(await canStartService())) {
        return;
      }
      if (!resolveServiceStopped) {
        serviceStopped = new Promise(resolve => {
          resolveServiceStopped = resolve;
        });
      }
      await notifee.displayNotification({
        id: 'foregroundService',
        ...text,
        android: {
          ...buildAndroidOptions('connection'),
          asForegroundService: true,
          ongoing: true,
        },
      });
    },
    async stopService() {
      if (resolveServiceStopped) {
        resolveServiceStopped();
        resolveServiceStopped = null;
        await notifee.stopForegroundService();
      }
    },
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };

  return {
    registerTasks({ runPeriodicTask, runForegroundTask }) {
      schedulePeriodicTask(runPeriodicTask);
      notifee.registerForegroundService(() =>
        runForegroundTask(serviceStopped),
      );
    },
    foregroundService: Platform.OS === 'android' ? foregroundService : null,
  };
}
