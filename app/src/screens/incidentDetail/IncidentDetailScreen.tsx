import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncidents } from '../../api/useIncidents';
import { ReceivedNotificationCard } from '../../components/alerts/ReceivedNotificationCard';
import {
  FreshnessBanner,
  RefreshButton,
  Screen,
  ScrollBody,
} from '../../components/common';
import { WhatToDoSection } from '../../components/guides/WhatToDoSection';
import type { StackScreenProps } from '../../navigation/routes';
import { IncidentDetails } from './IncidentDetails';
import { MissingIncident } from './MissingIncident';

export function IncidentDetailScreen({
  route,
}: StackScreenProps<'IncidentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const incidents = useIncidents();
  const incident = incidents.data?.items.find(({ id }) => id === itemId);
  return (
    <Screen
      title={t('wildfire.incident.title')}
      headerAction={
        <RefreshButton
          isRefreshing={incidents.isRefreshing}
          onPress={incidents.refresh}
        />
      }
    >
      <ScrollBody>
        <FreshnessBanner collection={incidents} />
        {incident ? (
          <IncidentDetails incident={incident} />
        ) : (
          <>
            <ReceivedNotificationCard itemId={itemId} />
            <MissingIncident key={itemId} />
            <WhatToDoSection guideId="fire" />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
