import {
  findLocalForecast,
  formatDay,
  formatTime,
  formatTimeRange,
  formatWarningTitle,
  getAreaWarnings,
  getEmptyResultStatus,
  getLevelMeaning,
  getLocalDateTime,
  getWarningAreaName,
  getWarningAreaTimeZone,
  getWarningStatus,
  type Alert,
  type Area,
  type Language,
} from '@farol/core';
import { ANSWER_TEXTS } from '../answerTexts';
import {
  formatList,
  getQuestionDate,
  getTimeFormatOptions,
  type Passage,
  type RetrievalContext,
} from './passage';

function formatAlert(
  alert: Alert,
  { language, now }: RetrievalContext,
): string {
  const texts = ANSWER_TEXTS[language];
  const options = getTimeFormatOptions(
    language,
    getWarningAreaTimeZone(alert.areaCode),
  );
  const areaName = getWarningAreaName(alert.areaCode, language);
  return [
    `${formatWarningTitle(alert, language)} (${areaName}).`,
    getLevelMeaning(alert.level, language),
    getWarningStatus(alert, now) === 'active'
      ? texts.warningActive(formatTime(alert.endTime, options))
      : texts.warningUpcoming(
          formatTimeRange(alert.startTime, alert.endTime, options),
        ),
  ].join(' ');
}

function formatDescription(
  { text, englishText }: Alert,
  language: Language,
): string {
  if (language === 'en' && englishText) {
    return englishText;
  }
  return language === 'pt' || text === ''
    ? text
    : ANSWER_TEXTS[language].originalLanguage(text);
}

export function createAlertPassage(
  context: RetrievalContext,
  alert: Alert,
): Passage {
  const { language, hazardData, now } = context;
  const isCurrent =
    getEmptyResultStatus(hazardData.warnings?.fetchedAt ?? null, now) ===
    'current';
  const description = formatDescription(alert, language);
  return {
    id: `warning:${alert.id}`,
    text: `${formatAlert(alert, context)}\n${description}`.trim(),
    sourceIds: [alert.sourceId],
    fetchedAt: alert.fetchedAt,
    caveat: isCurrent
      ? undefined
      : ANSWER_TEXTS[language].warningsUncertain(
          getWarningAreaName(alert.areaCode, language),
        ),
  };
}

/** Lists the alerts of `area` that last into the day that the question is about, active ones first. */
export function listAreaAlerts(context: RetrievalContext, area: Area): Alert[] {
  const { active, upcoming } = getAreaWarnings(
    context.hazardData.warnings,
    area.warningAreaCodes,
    context.now,
  );
  const date = getQuestionDate(context, area);
  return [...active, ...upcoming].filter(
    ({ endTime }) => getLocalDateTime(endTime, area.timeZone).date >= date,
  );
}

export function createAreaWarningsPassage(
  context: RetrievalContext,
  area: Area,
): Passage {
  const { language, hazardData, now, concepts } = context;
  const texts = ANSWER_TEXTS[language];
  const { coverage } = getAreaWarnings(
    hazardData.warnings,
    area.warningAreaCodes,
    now,
  );
  const uncertainty =
    coverage === 'current' ? undefined : texts.warningsUncertain(area.name);
  const alerts = listAreaAlerts(context, area);
  const citation: Omit<Passage, 'text'> = {
    id: `warnings:${area.name}`,
    sourceIds: coverage === 'unavailable' ? [] : ['ipma'],
    fetchedAt: hazardData.warnings?.fetchedAt,
  };
  if (alerts.length > 0) {
    const items = alerts.map(alert => formatAlert(alert, context));
    return {
      ...citation,
      text: formatList(texts.warningsHeading(area.name), items),
      caveat: uncertainty,
    };
  }
  // Without the day, an answer about tomorrow would deny today's warnings.
  const day = formatDay(
    getQuestionDate(context, area),
    getTimeFormatOptions(language, area.timeZone),
  );
  const scope = concepts.has('tomorrow') ? `${area.name} (${day})` : area.name;
  return { ...citation, text: uncertainty ?? texts.noWarnings(scope) };
}

export function listForecastPassages(
  context: RetrievalContext,
  area: Area,
): Passage[] {
  const { language, hazardData } = context;
  const texts = ANSWER_TEXTS[language];
  const date = getQuestionDate(context, area);
  const forecast = findLocalForecast(
    hazardData.weather?.items ?? [],
    area.seat,
    date,
  )?.item;
  const day = forecast?.days.find(candidate => candidate.date === date);
  if (!forecast || !day) {
    return [];
  }
  const sentences = [
    texts.forecast(
      forecast.name,
      formatDay(date, getTimeFormatOptions(language, area.timeZone)),
      `${Math.round(day.minCelsius)} °C / ${Math.round(day.maxCelsius)} °C`,
    ),
  ];
  if (day.precipitationPercent !== null) {
    sentences.push(
      texts.rainProbability(`${Math.round(day.precipitationPercent)}%`),
    );
  }
  return [
    {
      id: `forecast:${area.name}`,
      text: sentences.join(' '),
      sourceIds: [forecast.sourceId],
      fetchedAt: forecast.fetchedAt,
    },
  ];
}
