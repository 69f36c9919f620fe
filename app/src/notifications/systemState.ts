import type { BaseRuntime } from '../runtime/runtime';

/** Also renames the channels after a change of language. */
export function createChannels({ services, i18n }: BaseRuntime): Promise<void> {
  return services.notifications.createChannels(
    i18n.t('notifications.channels', { returnObjects: true }),
  );
}

async function readSystemSettings({
  services: { background, notifications },
  stores,
}: BaseRuntime): Promise<void> {
  stores.alertStatus.setState({
    permission: await notifications.getPermission(),
    blockedLevels: await notifications.listBlockedLevels(),
    isBatteryOptimized:
      (await background.foregroundService?.isBatteryOptimized()) ?? false,
  });
}

/** The service runs only while there is something that it could deliver. */
async function updateForegroundService({
  services,
  stores,
  i18n,
}: BaseRuntime): Promise<void> {
  const { foregroundService } = services.background;
  const shouldRun =
    stores.alertSettings.getState().isForegroundServiceEnabled &&
    stores.alertStatus.getState().permission === 'granted' &&
    stores.watchedAreas.getState().watchedAreas.some(area => area.notify);
  if (shouldRun) {
    await foregroundService?.startService({
      title: i18n.t('notifications.service.title'),
      body: i18n.t('notifications.service.body'),
    });
  } else {
    await foregroundService?.stopService();
  }
}

/** Reads the operating system's notification settings, and applies the app's to the channels and the foreground service. */
export async function synchronizeSystemState(
  runtime: BaseRuntime,
): Promise<void> {
  await readSystemSettings(runtime);
  await createChannels(runtime);
  await updateForegroundService(runtime);
}
