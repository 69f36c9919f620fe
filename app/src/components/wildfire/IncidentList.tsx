import type { Region } from '@farol/core';
import type { Incident } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncidents } from '../../api/useIncidents';
import type { ReferencePoint } from '../../hooks/useCurrentArea';
import { LoadingState } from '../common';
import { IncidentCard } from './IncidentCard';
import { NoFiresCard } from './NoFiresCard';
import { StaleIncidentNotice } from './StaleIncidentNotice';

interface IncidentListProps {
  incidents: Incident[];
  origin: ReferencePoint | null;
  region: Region;
  /** The area that was searched, such as "Within 25 km of you". */
  scope: string;
}

/** The cards of `incidents`, or the reason why there are none. */
export function IncidentList({
  incidents,
  origin,
  region,
  scope,
}: IncidentListProps): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading } = useIncidents();
  const fetchedAt = data?.fetchedAt ?? null;
  if (isLoading) {
    return <LoadingState label={t('wildfire.fires.loading')} />;
  }
  if (incidents.length === 0) {
    return <NoFiresCard region={region} fetchedAt={fetchedAt} scope={scope} />;
  }
  return (
    <>
      {fetchedAt !== null && <StaleIncidentNotice fetchedAt={fetchedAt} />}
      {incidents.map(incident => (
        <IncidentCard key={incident.id} incident={incident} origin={origin} />
      ))}
    </>
  );
}
