import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ClosedAppNotice } from '../../components/alerts/ClosedAppNotice';
import { ListGroup, ListRow } from '../../components/common';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ForegroundServiceRow } from './ForegroundServiceRow';

export function BackgroundSettings(): ReactElement {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { foregroundService } = services.background;
  const { isBatteryOptimized } = useStore(stores.alertStatus);
  return (
    <>
      {foregroundService && (
        <ListGroup title={t('notifications.channels.connection')}>
          <ForegroundServiceRow />
          {isBatteryOptimized && (
            <ListRow
              title={t('notifications.battery.title')}
              subtitle={t('notifications.battery.hint')}
              trailingIcon="open-in-new"
              onPress={foregroundService.openBatterySettings}
            />
          )}
        </ListGroup>
      )}
      <ClosedAppNotice />
    </>
  );
}
