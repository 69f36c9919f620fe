import { getEmptyResultStatus } from '@farol/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshCollection } from '../../api/collectionQueries';
import { INCIDENTS, useIncidents } from '../../api/useIncidents';
import { LoadingState, StatusCard } from '../../components/common';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../runtime/RuntimeContext';

export function MissingIncident(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { data, failure } = useIncidents();
  const status = getEmptyResultStatus(data?.fetchedAt ?? null, useNow());
  const [hasRefreshed, setHasRefreshed] = useState(false);

  // The cached list can be older than the incident, so only a new response shows that it was removed.
  useEffect(() => {
    refreshCollection(runtime, INCIDENTS.name).then(() =>
      setHasRefreshed(true),
    );
  }, [runtime]);

  if (!hasRefreshed) {
    return <LoadingState label={t('wildfire.incident.loading')} />;
  }
  return !failure && status === 'current' ? (
    <StatusCard
      icon="event-busy"
      title={t('wildfire.incident.notListed')}
      message={t('wildfire.incident.notListedHint')}
    />
  ) : (
    <StatusCard
      icon="cloud-off"
      title={t('wildfire.incident.unavailable')}
      message={t('wildfire.incident.unavailableHint')}
    />
  );
}
