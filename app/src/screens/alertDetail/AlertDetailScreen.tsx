import { getEmptyResultStatus, listAlerts } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarnings } from '../../api/useWarnings';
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
import { WarningDetails } from './WarningDetails';

function MissingWarning(): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading, isRefreshing, failure, refresh } = useWarnings();
  const now = useNow();
  if (isLoading || isRefreshing) {
    return <LoadingState label={t('warnings.loading')} />;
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
      <Button label={t('common.retry')} onPress={refresh} />
    </EmptyState>
  );
}

export function AlertDetailScreen({
  route,
}: StackScreenProps<'AlertDetail'>): ReactElement {
  const { t } = useTranslation();
  const warnings = useWarnings();
  const warning = listAlerts(warnings.data?.items ?? [], useNow()).find(
    ({ id }) => id === route.params.itemId,
  );
  return (
    <Screen title={t('alertDetail.title')}>
      <ScrollBody>
        <FreshnessBanner collection={warnings} />
        {warning ? <WarningDetails warning={warning} /> : <MissingWarning />}
      </ScrollBody>
    </Screen>
  );
}
