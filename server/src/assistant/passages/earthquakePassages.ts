import {
  formatDecimal,
  formatDistance,
  formatTime,
  getAbsoluteTimeOptions,
  getDistanceKm,
  getEmptyResultStatus,
  type Area,
  type Language,
} from '@farol/core';
import {
  listRecentEarthquakes,
  type Earthquake,
} from '@farol/core/earthquakes';
import { ANSWER_TEXTS } from '../answerTexts';
import { formatList, type Passage, type RetrievalContext } from './passage';

/** An earthquake off Cape St Vincent can be felt in the far north. The radius still separates the mainland from the islands. */
const MAX_DISTANCE_KM = 750;
const MAX_EARTHQUAKE_COUNT = 3;

function formatEarthquake(
  earthquake: Earthquake,
  area: Area,
  language: Language,
): string {
  const texts = ANSWER_TEXTS[language];
  const { occurredAt, magnitude, regionName, wasFelt } = earthquake;
  const distance = formatDistance(
    getDistanceKm(area.seat, earthquake),
    language,
  );
  return [
    formatTime(occurredAt, getAbsoluteTimeOptions(language, area.timeZone)),
    magnitude !== null &&
      texts.magnitude(formatDecimal(magnitude, 1, language)),
    regionName,
    texts.distanceFrom(distance, area.name),
    wasFelt && texts.earthquakeFelt,
  ]
    .filter(Boolean)
    .join(', ');
}

export function createEarthquakesPassage(
  { language, hazardData, now }: RetrievalContext,
  area: Area,
): Passage {
  const texts = ANSWER_TEXTS[language];
  const { items = [], fetchedAt = null } = hazardData.earthquakes ?? {};
  const isCurrent = getEmptyResultStatus(fetchedAt, now) === 'current';
  const lines = listRecentEarthquakes(items, now)
    .filter(item => getDistanceKm(area.seat, item) <= MAX_DISTANCE_KM)
    .slice(0, MAX_EARTHQUAKE_COUNT)
    .map(item => formatEarthquake(item, area, language));
  const citation: Omit<Passage, 'text'> = {
    id: `earthquakes:${area.name}`,
    sourceIds: fetchedAt || lines.length > 0 ? ['ipma'] : [],
    fetchedAt,
  };
  if (lines.length > 0) {
    return {
      ...citation,
      text: formatList(texts.earthquakesHeading, lines),
      caveat: isCurrent ? texts.earthquakeDelay : texts.earthquakesUncertain,
    };
  }
  return isCurrent
    ? {
        ...citation,
        text: texts.noEarthquakes(area.name),
        caveat: texts.earthquakeDelay,
      }
    : { ...citation, text: texts.earthquakesUncertain };
}
