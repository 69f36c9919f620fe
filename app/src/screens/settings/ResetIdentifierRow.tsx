import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmationSheet, ListRow, showToast } from '../../components/common';
import { useRuntime } from '../../runtime/RuntimeContext';

export function ResetIdentifierRow(): ReactElement {
  const { t } = useTranslation();
  const { notificationClient, stores } = useRuntime();
  const isDeletionPending = useStore(
    stores.device,
    state => state.previousDeviceIds.length > 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    notificationClient.resetIdentifier();
    showToast({ message: t('notifications.reset.done') });
  }

  return (
    <>
      <ListRow
        icon="restart-alt"
        tone="red"
        title={t('notifications.reset.title')}
        subtitle={t(
          isDeletionPending
            ? 'notifications.reset.deletionPending'
            : 'notifications.reset.hint',
        )}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('notifications.reset.title')}
          message={t('notifications.reset.confirmation')}
          confirmLabel={t('notifications.reset.confirm')}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
