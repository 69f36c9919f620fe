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
import { WarningDetails } from './WarningDetails';

function MissingWarning({
  isCacheOutdated,
}: {
  isCacheOutdated: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading, isRefreshing, failure, refresh } = useWarnings();
  const now = useNow();
  if (isLoading || isRefreshing) {
    return <LoadingState label={t('warnings.loading')} />;
  }
  if (
    !failure &&
    !isCacheOutdated &&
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
      <Button label={t('common.retry')} onPress={refresh} />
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
  const notification = useReceivedNotification(itemId);
  // A cache from before the notification can hold a level that has since been raised or withdrawn.
  const isCacheOutdated =
    notification !== undefined &&
    warnings.checkedAt !== null &&
    Date.parse(warnings.checkedAt) < Date.parse(notification.receivedAt);
  const isWarningOutdated =
    isCacheOutdated &&
    (notification.type === 'withdrawal' ||
      notification.level !== warning?.level);

  return (
    <Screen title={t('alertDetail.title')}>
      <ScrollBody>
        <FreshnessBanner collection={warnings} />
        {warning && !isWarningOutdated ? (
          <WarningDetails warning={warning} />
        ) : (
          <>
            <ReceivedNotificationCard itemId={itemId} />
            <MissingWarning isCacheOutdated={isCacheOutdated} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
