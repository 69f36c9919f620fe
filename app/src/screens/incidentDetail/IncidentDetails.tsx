import { capitalizeText, formatTime, getHazardName } from '@farol/core';
import { formatIncidentLocation, type Incident } from '@farol/core/wildfire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HAZARD_ICONS } from '../../components/alerts/hazardIcons';
import {
  AppText,
  Badge,
  Button,
  Card,
  CardHeading,
  DetailRow,
  ListGroup,
  Notice,
  Row,
  Section,
  SourceLine,
  Tile,
  TileGrid,
} from '../../components/common';
import { WhatToDoSection } from '../../components/guides/WhatToDoSection';
import { formatAge } from '../../components/wildfire/formatAge';
import { formatRelativeLocation } from '../../components/wildfire/formatRelativeLocation';
import {
  formatIncidentStatus,
  getIncidentTone,
} from '../../components/wildfire/incidentAppearance';
import { StaleIncidentNotice } from '../../components/wildfire/StaleIncidentNotice';
import { useUserPoint } from '../../hooks/useCurrentArea';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { IncidentMap } from './IncidentMap';

function formatCount(count: number | null): string {
  return count === null ? '–' : String(count);
}

export function IncidentDetails({
  incident,
}: {
  incident: Incident;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useUserPoint();
  const timeFormatOptions = useTimeFormatOptions('Europe/Lisbon');
  const { language, now, timeZone } = timeFormatOptions;
  const { hazard, startedAt, sourceId, fetchedAt } = incident;
  const tone = getIncidentTone(incident, now);
  const startTime = capitalizeText(formatTime(startedAt, timeFormatOptions));

  return (
    <>
      <Card>
        <CardHeading
          variant="title"
          icon={HAZARD_ICONS[hazard]}
          tone={tone}
          title={getHazardName(hazard, language)}
        >
          <AppText>{formatIncidentLocation(incident)}</AppText>
        </CardHeading>
        <Row gap="sm" isWrapping>
          <Badge
            tone={tone}
            label={formatIncidentStatus(incident, now, language, t)}
          />
          <SourceLine
            sourceId={sourceId}
            fetchedAt={fetchedAt}
            timeZone={timeZone}
          />
        </Row>
      </Card>
      <StaleIncidentNotice fetchedAt={fetchedAt} />
      <ListGroup>
        {origin && (
          <DetailRow
            icon="near-me"
            label={t('wildfire.incident.distance')}
            value={formatRelativeLocation(incident, origin, language, t)}
          />
        )}
        <DetailRow
          icon="schedule"
          label={t('wildfire.incident.startTime')}
          value={`${startTime} · ${formatAge(startedAt, now, t)}`}
        />
      </ListGroup>
      <IncidentMap incident={incident} />
      {hazard === 'fire' && (
        <Notice message={t('wildfire.incident.pointHint')} />
      )}
      <WhatToDoSection guideId={hazard} />
      <Section title={t('wildfire.incident.response')}>
        <TileGrid>
          <Tile
            icon="groups"
            label={t('wildfire.incident.personnel')}
            value={formatCount(incident.personnelCount)}
          />
          <Tile
            icon="fire-truck"
            label={t('wildfire.incident.vehicles')}
            value={formatCount(incident.vehicleCount)}
          />
          <Tile
            icon="flight"
            label={t('wildfire.incident.aircraft')}
            value={formatCount(incident.aircraftCount)}
          />
        </TileGrid>
      </Section>
      <Button
        variant="secondary"
        icon="forum"
        label={t('assistant.explain')}
        onPress={() =>
          navigation.navigate('Assistant', { itemId: incident.id })
        }
      />
    </>
  );
}
