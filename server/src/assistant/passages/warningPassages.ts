import {
  ALERT_LEVELS,
  formatTime,
  formatTimeRange,
  formatWarningTitle,
  getAbsoluteTimeOptions,
  getAreaWarnings,
  getEmptyResultStatus,
  getLevelMeaning,
  getLevelName,
  getLocalDateTime,
  getWarningAreaName,
  getWarningAreaTimeZone,
  getWarningStatus,
  type Alert,
  type Area,
  type Language,
} from '@farol/core';
import { hasAnyConcept, LATER_DAYS } from '@farol/core/assistant';
import { ANSWER_TEXTS } from '../answerTexts';
import {
  formatDate,
  formatList,
  listAreaDates,
  type Passage,
  type RetrievalContext,
} from './passage';

function formatAlert(
  alert: Alert,
  { language, now }: RetrievalContext,
): string {
  const texts = ANSWER_TEXTS[language];
  const options = getAbsoluteTimeOptions(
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

export function createLevelsPassage(language: Language): Passage {
  return {
    id: 'warningLevels',
    text: formatList(
      ANSWER_TEXTS[language].levelsHeading,
      ALERT_LEVELS.map(level =>
        [getLevelName(level, language), getLevelMeaning(level, language)].join(
          ' – ',
        ),
      ),
    ),
    sourceIds: ['ipma'],
  };
}

/** Lists the alerts of `area` that last into a day that the question is about, active ones first. */
export function listAreaAlerts(context: RetrievalContext, area: Area): Alert[] {
  const { active, upcoming } = getAreaWarnings(
    context.hazardData.warnings,
    area.warningAreaCodes,
    context.now,
  );
  const dates = listAreaDates(context, area);
  return [...active, ...upcoming].filter(({ endTime }) =>
    dates.some(date => getLocalDateTime(endTime, area.timeZone).date >= date),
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
  // Without its days, an answer about tomorrow would deny today's warnings.
  const days = listAreaDates(context, area)
    .map(date => formatDate(date, area, language))
    .join(' / ');
  const scope = hasAnyConcept(concepts, LATER_DAYS)
    ? `${area.name} (${days})`
    : area.name;
  return { ...citation, text: uncertainty ?? texts.noWarnings(scope) };
}
