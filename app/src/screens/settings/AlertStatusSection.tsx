import { capitalizeText, formatTime } from '@farol/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DeliveryProblemNotice } from '../../components/alerts/DeliveryProblemNotice';
import { PendingChangesNotice } from '../../components/alerts/PendingChangesNotice';
import {
  Button,
  DetailRow,
  ListGroup,
  showToast,
} from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useRuntime, useStores } from '../../runtime/RuntimeContext';

function TestNotificationButton(): ReactElement {
  const { t } = useTranslation();
  const { notificationClient } = useRuntime();
  const requestPermission = useNotificationPermission();
  const [isSending, setIsSending] = useState(false);

  async function sendTest(): Promise<void> {
    setIsSending(true);
    try {
      if (await requestPermission()) {
        await notificationClient.sendTestNotification();
        showToast({ message: t('notifications.test.sent') });
      }
    } catch {
      showToast({ message: t('notifications.test.failed') });
    } finally {
      setIsSending(false);
    }
  }

  return (
    <Button
      variant="secondary"
      icon="notifications-active"
      label={t('notifications.test.send')}
      isBusy={isSending}
      onPress={sendTest}
    />
  );
}

export function AlertStatusSection(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const timeFormatOptions = useTimeFormatOptions();
  const { permission, isStreamConnected } = useStore(stores.alertStatus);
  const { pushToken, lastContactAt } = useStore(stores.device);
  const isAllowed = permission === 'granted';
  const isRegistered = pushToken !== null;
  const lastContactText = lastContactAt
    ? capitalizeText(formatTime(lastContactAt, timeFormatOptions))
    : t('notifications.status.never');

  return (
    <>
      <ListGroup title={t('notifications.status.title')}>
        <DetailRow
          icon={isAllowed ? 'check-circle-outline' : 'highlight-off'}
          label={t('notifications.status.permission')}
          value={t(
            isAllowed
              ? 'notifications.status.allowed'
              : 'notifications.status.notAllowed',
          )}
        />
        <DetailRow
          icon={isRegistered ? 'check-circle-outline' : 'highlight-off'}
          label={t('notifications.status.registration')}
          value={t(
            isRegistered
              ? 'notifications.status.registered'
              : 'notifications.status.notRegistered',
          )}
        />
        <DetailRow
          icon={isStreamConnected ? 'check-circle-outline' : 'history'}
          label={t('notifications.status.lastContact')}
          value={
            isStreamConnected
              ? t('notifications.status.connected')
              : lastContactText
          }
        />
      </ListGroup>
      <DeliveryProblemNotice />
      <PendingChangesNotice />
      <TestNotificationButton />
    </>
  );
}
