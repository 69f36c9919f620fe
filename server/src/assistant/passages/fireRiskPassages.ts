import { formatDay, type Area } from '@farol/core';
import {
  getFireRules,
  MIN_RESTRICTED_CLASS,
  type FireActivityId,
} from '@farol/core/fireRules';
import {
  getAreaFireRisk,
  getFireRiskClassName,
  type AreaFireRisk,
} from '@farol/core/wildfire';
import { ANSWER_TEXTS } from '../answerTexts';
import { searchDocuments } from '../searchDocuments';
import {
  formatList,
  getQuestionDate,
  getTimeFormatOptions,
  type Passage,
  type RetrievalContext,
} from './passage';

function getFireRisk(context: RetrievalContext, area: Area): AreaFireRisk {
  return getAreaFireRisk(
    context.hazardData.fireRisks?.items ?? [],
    area,
    getQuestionDate(context, area),
  );
}

export function createFireRiskPassage(
  context: RetrievalContext,
  area: Area,
): Passage {
  const { language } = context;
  const texts = ANSWER_TEXTS[language];
  const id = `fireRisk:${area.name}`;
  const day = formatDay(
    getQuestionDate(context, area),
    getTimeFormatOptions(language, area.timeZone),
  );
  const risk = getFireRisk(context, area);
  if (risk.status !== 'published') {
    const text =
      risk.status === 'notPublished'
        ? texts.fireRiskNotPublished(area.name)
        : texts.fireRiskUnavailable(area.name, day);
    return { id, text, sourceIds: [] };
  }
  const { riskClass, sourceId, fetchedAt } = risk.fireRisk;
  const text = texts.fireRisk(
    area.name,
    day,
    `${getFireRiskClassName(riskClass, language)} (${riskClass}/5)`,
  );
  return {
    id,
    text: area.municipalityCode ? text : `${text} ${texts.districtFireRisk}`,
    sourceIds: [sourceId],
    fetchedAt,
  };
}

function searchActivities({
  question,
  questionLanguage,
  concepts,
}: RetrievalContext): FireActivityId[] {
  if (concepts.has('barbecue')) {
    return ['barbecues'];
  }
  const { rules } = getFireRules(MIN_RESTRICTED_CLASS, questionLanguage);
  return searchDocuments(
    rules.map(({ activityId, activity, text }) => ({
      id: activityId,
      title: activity,
      text,
    })),
    question,
  );
}

/** The law covers the mainland only, so the list is empty for an island. */
export function listFireRulePassages(
  context: RetrievalContext,
  area: Area,
): Passage[] {
  const { language } = context;
  const texts = ANSWER_TEXTS[language];
  const risk = getFireRisk(context, area);
  if (risk.status === 'notPublished') {
    return [];
  }
  const knownClass =
    risk.status === 'published' ? risk.fireRisk.riskClass : undefined;
  const activityIds = searchActivities(context);
  const knownRules = knownClass && getFireRules(knownClass, language);
  // Silence would read as permission, so an unknown class or an unregulated activity gets the strictest rules.
  const hasApplicableRules =
    knownRules &&
    activityIds.every(activityId =>
      knownRules.rules.some(rule => rule.activityId === activityId),
    );
  const { rules, caveat, sourceIds } = hasApplicableRules
    ? knownRules
    : getFireRules(MIN_RESTRICTED_CLASS, language);
  return [
    {
      id: `fireRules:${area.name}`,
      text: formatList(
        hasApplicableRules
          ? texts.fireRulesHeading
          : texts.strictFireRulesHeading,
        rules
          .filter(
            ({ activityId }) =>
              activityIds.length === 0 || activityIds.includes(activityId),
          )
          .map(({ activity, text }) => `${activity} – ${text}`),
      ),
      sourceIds,
      caveat,
      link: knownClass && {
        type: 'fireRules',
        riskClass: knownClass,
        date: getQuestionDate(context, area),
      },
    },
  ];
}
