import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Notice } from '../common';

/** Says that a closed app is reached late: always on iOS, and on Android without the foreground service. */
export function ClosedAppNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { isForegroundServiceEnabled } = useStore(stores.alertSettings);
  const isServiceSupported = services.background.foregroundService !== null;
  if (isServiceSupported && isForegroundServiceEnabled) {
    return null;
  }
  return (
    <Notice
      icon="schedule"
      title={t('notifications.closedApp.title')}
      message={t(
        isServiceSupported
          ? 'notifications.closedApp.serviceOff'
          : 'notifications.closedApp.ios',
      )}
    />
  );
}
