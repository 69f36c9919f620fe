import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsForeground } from '../hooks/useDeviceStatus';
import { useRuntime } from '../runtime/RuntimeContext';

/** Keeps the notification client connected while the app is in the foreground, from the end of onboarding. */
export function useNotificationConnection(): void {
  const { notificationClient, stores } = useRuntime();
  const isOnboardingComplete = useStore(
    stores.settings,
    state => state.isOnboardingComplete,
  );
  const shouldConnect = useIsForeground() && isOnboardingComplete;
  useEffect(
    () => (shouldConnect ? notificationClient.retainConnection() : undefined),
    [shouldConnect, notificationClient],
  );
}
