import {
  formatTime,
  getAbsoluteTimeOptions,
  getEmptyResultStatus,
  getHazardName,
  type Area,
  type Language,
} from '@farol/core';
import {
  findLatestHotspot,
  formatIncidentLocation,
  getIncidentCoverage,
  getIncidentStatusName,
  listNearbyFires,
  listNearbyHotspots,
  NEARBY_FIRE_RADIUS_KM,
  type Incident,
} from '@farol/core/wildfire';
import { ANSWER_TEXTS } from '../answerTexts';
import { formatList, type Passage, type RetrievalContext } from './passage';

const MAX_FIRE_COUNT = 5;

function formatIncident(incident: Incident, language: Language): string {
  const startTime = formatTime(
    incident.startedAt,
    getAbsoluteTimeOptions(language, 'Europe/Lisbon'),
  );
  const hazardName = getHazardName(incident.hazard, language);
  return [
    `${hazardName} – ${formatIncidentLocation(incident)}.`,
    `${getIncidentStatusName(incident.status, language)}.`,
    ANSWER_TEXTS[language].incidentStart(startTime),
  ].join(' ');
}

export function createIncidentPassage(
  { language, now }: RetrievalContext,
  incident: Incident,
): Passage {
  const isCurrent = getEmptyResultStatus(incident.fetchedAt, now) === 'current';
  return {
    id: `incident:${incident.id}`,
    text: formatIncident(incident, language),
    sourceIds: [incident.sourceId],
    fetchedAt: incident.fetchedAt,
    caveat: isCurrent ? undefined : ANSWER_TEXTS[language].incidentUncertain,
  };
}

export function createNearbyFiresPassage(
  { language, hazardData, now }: RetrievalContext,
  area: Area,
): Passage {
  const texts = ANSWER_TEXTS[language];
  const { items = [], fetchedAt = null } = hazardData.incidents ?? {};
  const coverage = getIncidentCoverage(area.region, fetchedAt, now);
  const fires = listNearbyFires(items, { origin: area.seat, area }, now);
  const citation: Omit<Passage, 'text'> = {
    id: `fires:${area.name}`,
    sourceIds: coverage === 'current' || coverage === 'stale' ? ['anepc'] : [],
    fetchedAt,
  };
  if (fires.length > 0) {
    const lines = fires
      .slice(0, MAX_FIRE_COUNT)
      .map(fire => formatIncident(fire, language));
    if (fires.length > MAX_FIRE_COUNT) {
      lines.push(texts.moreFires(fires.length - MAX_FIRE_COUNT));
    }
    return {
      ...citation,
      text: formatList(texts.firesHeading(area.name), lines),
      caveat:
        coverage === 'current'
          ? texts.reportFire
          : `${texts.firesUncertain(area.name)} ${texts.reportFire}`,
    };
  }
  const textsByCoverage = {
    current: texts.noFires(area.name, `${NEARBY_FIRE_RADIUS_KM} km`),
    stale: texts.firesUncertain(area.name),
    unavailable: texts.firesUncertain(area.name),
    notPublished: texts.firesNotPublished(area.name),
  };
  return {
    ...citation,
    text: textsByCoverage[coverage],
    caveat: texts.reportFire,
  };
}

export function listHotspotPassages(
  { language, hazardData, now }: RetrievalContext,
  area: Area,
): Passage[] {
  const hotspot = findLatestHotspot(
    listNearbyHotspots(hazardData.hotspots?.items ?? [], area.seat, now),
  );
  if (!hotspot) {
    return [];
  }
  const detectionTime = formatTime(
    hotspot.detectedAt,
    getAbsoluteTimeOptions(language, area.timeZone),
  );
  return [
    {
      id: `hotspots:${area.name}`,
      text: ANSWER_TEXTS[language].hotspots(detectionTime),
      sourceIds: [hotspot.sourceId],
      fetchedAt: hotspot.fetchedAt,
    },
  ];
}
