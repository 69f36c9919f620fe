import { getEmptyResultStatus, listAlerts } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarnings } from '../../api/useWarnings';
import { ReceivedNotificationCard } from '../../components/alerts/ReceivedNotificationCard';
import {
  Button,
  EmptyState,
  FreshnessBanner,
  LoadingState,
  Screen,
  ScrollBody,
} from '../../components/common';
import { useNow } from '../../hooks/useNow';
import type { StackScreenProps } from '../../navigation/routes';
import { useReceivedNotification } from '../../notifications/useReceivedNotification';
import type { ReceivedNotification } from '../../stores/receivedNotificationsStore';
import { WarningDetails } from './WarningDetails';

/** Returns the item's notification if it arrived after the warnings were last checked. */
function useNewerNotification(
  itemId: string,
  checkedAt: string | null,
): ReceivedNotification | undefined {
  const notification = useReceivedNotification(itemId);
  const isCacheNewer =
    notification &&
    checkedAt !== null &&
    Date.parse(checkedAt) >= Date.parse(notification.receivedAt);
  return isCacheNewer ? undefined : notification;
}

function MissingWarning({
  hasNewerNotification,
}: {
  hasNewerNotification: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading, isRefreshing, failure, refresh } = useWarnings();
  const now = useNow();
  const retryButton = <Button label={t('common.retry')} onPress={refresh} />;
  if (isLoading || isRefreshing) {
    return <LoadingState label={t('warnings.loading')} />;
  }
  if (hasNewerNotification) {
    return (
      <EmptyState
        icon="cloud-off"
        title={t('notifications.detailsUnavailable')}
        message={t('notifications.detailsUnavailableHint')}
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (
    !failure &&
    getEmptyResultStatus(data?.fetchedAt ?? null, now) === 'current'
  ) {
    return (
      <EmptyState
        icon="event-busy"
        title={t('alertDetail.ended')}
        message={t('alertDetail.endedHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-off"
      title={t('warnings.unavailable')}
      message={t('warnings.unavailableHint')}
    >
      {retryButton}
    </EmptyState>
  );
}

export function AlertDetailScreen({
  route,
}: StackScreenProps<'AlertDetail'>): ReactElement {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const warnings = useWarnings();
  const warning = listAlerts(warnings.data?.items ?? [], useNow()).find(
    ({ id }) => id === itemId,
  );
  const newerNotification = useNewerNotification(itemId, warnings.checkedAt);
  const isRaisedOrWithdrawn =
    newerNotification !== undefined &&
    (newerNotification.type === 'withdrawal' ||
      newerNotification.level !== warning?.level);

  return (
    <Screen title={t('alertDetail.title')}>
      <ScrollBody>
        <FreshnessBanner collection={warnings} />
        {warning && !isRaisedOrWithdrawn ? (
          <WarningDetails warning={warning} />
        ) : (
          <>
            <ReceivedNotificationCard itemId={itemId} />
            <MissingWarning
              hasNewerNotification={newerNotification !== undefined}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
