import {
  formatTime,
  formatTimeRange,
  formatWarningTitle,
  getAbsoluteTimeOptions,
  getHazardName,
  getLevelMeaning,
  getLevelTitle,
  getSource,
  getWarningAreaName,
  getWarningAreaTimeZone,
  LANGUAGES,
  type Alert,
  type Language,
  type Localized,
  type SourceId,
} from '@farol/core';
import { formatIncidentLocation, type Incident } from '@farol/core/wildfire';
import { PHRASES } from './content/phrases';
import type { NotificationText } from './notificationTables';

export type ActiveWildfire = Pick<
  Incident,
  'id' | 'lat' | 'lon' | 'municipalityCode' | 'parishName' | 'startedAt'
>;

/** Provider text is truncated, because a notification must fit in a NOTIFY payload. */
const MAX_LOCATION_LENGTH = 200;

function renderInEachLanguage(
  renderText: (language: Language) => NotificationText,
): Localized<NotificationText> {
  return Object.fromEntries(
    LANGUAGES.map(language => [language, renderText(language)]),
  ) as Localized<NotificationText>;
}

function formatSource(sourceId: SourceId, language: Language): string {
  return `${PHRASES[language].sourceLabel} ${getSource(sourceId).name}`;
}

function formatAreaAndPeriod(
  { areaCode, startTime, endTime }: Alert,
  language: Language,
): string {
  const period = formatTimeRange(
    startTime,
    endTime,
    getAbsoluteTimeOptions(language, getWarningAreaTimeZone(areaCode)),
  );
  return `${getWarningAreaName(areaCode, language)} · ${period}.`;
}

export function renderWarningTexts(
  warning: Alert,
): Localized<NotificationText> {
  return renderInEachLanguage(language => ({
    title: formatWarningTitle(warning, language),
    body: [
      formatAreaAndPeriod(warning, language),
      getLevelMeaning(warning.level, language),
      formatSource(warning.sourceId, language),
    ].join(' '),
  }));
}

export function renderWithdrawalTexts(
  warning: Alert,
): Localized<NotificationText> {
  return renderInEachLanguage(language => {
    const phrases = PHRASES[language];
    const hazardName = getHazardName(warning.hazard, language);
    return {
      title: `${phrases.withdrawalTitle} – ${hazardName}`,
      body: [
        phrases.withdrawalStatement,
        `${getLevelTitle(warning.level, language)} ·`,
        formatAreaAndPeriod(warning, language),
        phrases.followAuthorities,
        formatSource(warning.sourceId, language),
      ].join(' '),
    };
  });
}

export function renderWildfireTexts(
  wildfire: ActiveWildfire,
): Localized<NotificationText> {
  const location = [...formatIncidentLocation(wildfire)]
    .slice(0, MAX_LOCATION_LENGTH)
    .join('');
  return renderInEachLanguage(language => {
    const phrases = PHRASES[language];
    // ANEPC reports on the mainland only.
    const startTime = formatTime(
      wildfire.startedAt,
      getAbsoluteTimeOptions(language, 'Europe/Lisbon'),
    );
    return {
      title: `${getHazardName('fire', language)} – ${location}`,
      body: [
        phrases.wildfireStatement,
        `${phrases.wildfireStartLabel} ${startTime}.`,
        phrases.followAuthorities,
        formatSource('anepc', language),
      ].join(' '),
    };
  });
}

export function renderTestTexts(): Localized<NotificationText> {
  return renderInEachLanguage(language => ({
    title: PHRASES[language].testTitle,
    body: PHRASES[language].testBody,
  }));
}
