import {
  formatTime,
  formatTimeRange,
  formatWarningTitle,
  getHazardName,
  getLevelMeaning,
  getLevelTitle,
  getMunicipality,
  getSource,
  getWarningAreaName,
  getWarningAreaTimeZone,
  LANGUAGES,
  type Alert,
  type AreaTimeZone,
  type Language,
  type Localized,
  type SourceId,
  type TimeFormatOptions,
} from '@farol/core';
import { PHRASES } from './content/phrases';
import type { NotificationText } from './notificationTables';

export interface WildfireDescription {
  municipalityCode: string | null;
  /** A parish or village, never a street address. */
  locality: string | null;
  startedAt: string;
}

/** Provider text is truncated, because a notification must fit in a NOTIFY payload. */
const MAX_LOCALITY_LENGTH = 100;

function renderInEachLanguage(
  renderText: (language: Language) => NotificationText,
): Localized<NotificationText> {
  return Object.fromEntries(
    LANGUAGES.map(language => [language, renderText(language)]),
  ) as Localized<NotificationText>;
}

/** A notification can be read on another day and in any zone, so it names both the date and the zone. */
function getTimeFormatOptions(
  language: Language,
  timeZone: AreaTimeZone,
): TimeFormatOptions {
  return { language, timeZone, now: null, deviceTimeZone: null };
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
    getTimeFormatOptions(language, getWarningAreaTimeZone(areaCode)),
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

export function renderWildfireTexts({
  municipalityCode,
  locality,
  startedAt,
}: WildfireDescription): Localized<NotificationText> {
  const municipality =
    municipalityCode === null ? null : getMunicipality(municipalityCode);
  // ANEPC reports on the mainland only.
  const timeZone = municipality?.timeZone ?? 'Europe/Lisbon';
  const localityName = [...(locality ?? '')]
    .slice(0, MAX_LOCALITY_LENGTH)
    .join('');
  const location = [...new Set([municipality?.name, localityName])]
    .filter(Boolean)
    .join(', ');
  return renderInEachLanguage(language => {
    const phrases = PHRASES[language];
    const startTime = formatTime(
      startedAt,
      getTimeFormatOptions(language, timeZone),
    );
    return {
      title: [getHazardName('fire', language), location]
        .filter(Boolean)
        .join(' – '),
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
