import { useLinking } from '../hooks/useLinking';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns an action that prompts for the permission, or opens the system settings if it is blocked. It resolves to whether it is granted. */
export function useNotificationPermission(): () => Promise<boolean> {
  const { notificationClient, services } = useRuntime();
  const linking = useLinking();
  return async () => {
    const permission = await services.notifications.requestPermission();
    notificationClient.synchronizeState();
    if (permission === 'blocked') {
      await linking.openSystemSettings();
    }
    return permission === 'granted';
  };
}
