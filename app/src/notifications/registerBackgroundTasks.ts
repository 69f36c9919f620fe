import { loadRuntime } from '../runtime/runtime';
import type { Services } from '../services/services';

/** Called by the entry point, because the system can start the app for these tasks without mounting a component. */
export function registerBackgroundTasks(services: Services): void {
  services.background.registerTasks({
    async runPeriodicTask() {
      const { notificationClient, stores } = await loadRuntime(services);
      if (stores.settings.getState().isOnboardingComplete) {
        await notificationClient.synchronizeState();
      }
    },
    async runForegroundTask(serviceStopped) {
      const { notificationClient } = await loadRuntime(services);
      const releaseConnection = notificationClient.retainConnection();
      await serviceStopped;
      releaseConnection();
    },
  });
}
