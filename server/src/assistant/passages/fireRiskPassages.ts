import type { Area } from '@farol/core';
import {
  getFireRules,
  MIN_RESTRICTED_CLASS,
  type FireActivityId,
} from '@farol/core/fireRules';
import {
  getAreaFireRisk,
  getFireRiskClassName,
  type AreaFireRisk,
  type FireRisk,
} from '@farol/core/wildfire';
import { ANSWER_TEXTS } from '../answerTexts';
import { searchDocuments } from '../searchDocuments';
import {
  formatDate,
  formatList,
  getOutdatedCaveat,
  listAreaDates,
  type Passage,
  type RetrievalContext,
} from './passage';

function getFireRisk(
  context: RetrievalContext,
  area: Area,
  date: string,
): AreaFireRisk {
  return getAreaFireRisk(context.hazardData.fireRisks?.items ?? [], area, date);
}

function createFireRiskPassage(
  context: RetrievalContext,
  area: Area,
  date: string,
): Passage {
  const { language } = context;
  const texts = ANSWER_TEXTS[language];
  const id = `fireRisk:${area.name}`;
  const day = formatDate(date, area, language);
  const risk = getFireRisk(context, area, date);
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
    caveat: getOutdatedCaveat(context, fetchedAt),
  };
}

export function listFireRiskPassages(
  context: RetrievalContext,
  area: Area,
): Passage[] {
  return listAreaDates(context, area).map(date =>
    createFireRiskPassage(context, area, date),
  );
}

/** Returns undefined if a class is unknown, because that one could be the highest. */
function findHighestRisk(risks: AreaFireRisk[]): FireRisk | undefined {
  const knownRisks = risks.flatMap(risk =>
    risk.status === 'published' ? risk.fireRisk : [],
  );
  return knownRisks.length === risks.length
    ? knownRisks.sort((first, second) => second.riskClass - first.riskClass)[0]
    : undefined;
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
  const risks = listAreaDates(context, area).map(date =>
    getFireRisk(context, area, date),
  );
  if (risks.some(({ status }) => status === 'notPublished')) {
    return [];
  }
  const highestRisk = findHighestRisk(risks);
  const activityIds = searchActivities(context);
  const knownRules =
    highestRisk && getFireRules(highestRisk.riskClass, language);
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
      link: highestRisk && {
        type: 'fireRules',
        riskClass: highestRisk.riskClass,
        date: highestRisk.date,
      },
    },
  ];
}
