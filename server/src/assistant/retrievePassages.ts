import { listAlerts, type Area, type Hazard } from '@farol/core';
import { hasAnyConcept } from '@farol/core/assistant';
import type { FirstAidLink } from '@farol/core/firstAid';
import type { GuideId } from '@farol/core/guides';
import { ANSWER_TEXTS } from './answerTexts';
import { createEarthquakesPassage } from './passages/earthquakePassages';
import {
  listFireRiskPassages,
  listFireRulePassages,
} from './passages/fireRiskPassages';
import {
  createTopicPassage,
  createTopicReferralPassage,
} from './passages/firstAidPassages';
import { listForecastPassages } from './passages/forecastPassages';
import {
  createEmergencyKitPassage,
  createGuidePassage,
} from './passages/guidePassages';
import {
  createIncidentPassage,
  createNearbyFiresPassage,
  listHotspotPassages,
} from './passages/incidentPassages';
import type { Passage, RetrievalContext } from './passages/passage';
import { createPhoneNumbersPassage } from './passages/phonePassages';
import {
  createAlertPassage,
  createAreaWarningsPassage,
  createLevelsPassage,
  listAreaAlerts,
} from './passages/warningPassages';
import { listMentionedGuideIds } from './selectGuides';
import {
  ADVICE_REQUESTS,
  asksForFirstAid,
  asksOnlyForStatus,
  listSubjects,
  MIN_UNKNOWN_SUBJECT_WORD_COUNT,
  type Subject,
} from './subjects';

export interface RetrievalQuery {
  topicLinks: FirstAidLink[];
  unknownWordCount: number;
  /** The areas that the conversation names, or else the user's own. */
  areas: Area[];
  attachedItemIds: string[];
}

const MAX_GUIDE_COUNT = 2;
/** A mere mention of a hazard implies these, as in "stung at the beach". */
const IMPLIED_SUBJECTS: Subject[] = [
  'warningLevels',
  'warnings',
  'forecast',
  'fires',
  'earthquakes',
];

function listSubjectPassages(
  context: RetrievalContext,
  subject: Subject,
  areas: Area[],
): Passage[] {
  const texts = ANSWER_TEXTS[context.language];
  const mapAreas = (
    createPassages: (area: Area) => Passage | Passage[],
  ): Passage[] =>
    areas.length > 0
      ? areas.flatMap(createPassages)
      : [{ id: 'areaUnknown', text: texts.areaUnknown, sourceIds: [] }];

  switch (subject) {
    case 'warnings':
      return mapAreas(area => createAreaWarningsPassage(context, area));
    case 'warningLevels':
      return [createLevelsPassage(context.language)];
    case 'tsunamiWarnings':
      return [
        { id: 'tsunamiWarnings', text: texts.tsunamiWarnings, sourceIds: [] },
      ];
    case 'forecast':
      return mapAreas(area => listForecastPassages(context, area));
    case 'fires':
      return mapAreas(area => [
        createNearbyFiresPassage(context, area),
        ...listHotspotPassages(context, area),
      ]);
    case 'fireRisk':
      return mapAreas(area => listFireRiskPassages(context, area));
    case 'fireRules':
      return mapAreas(area => listFireRulePassages(context, area));
    case 'earthquakes':
      // Neighbouring areas would repeat the same earthquakes.
      return mapAreas(area => createEarthquakesPassage(context, area)).slice(
        0,
        1,
      );
    case 'emergencyKit':
      return [createEmergencyKitPassage(context)];
    case 'phoneNumbers':
      return [createPhoneNumbersPassage(areas[0] ?? null, context.language)];
    case 'nearbyPlaces':
      return [
        {
          id: 'nearbyPlaces',
          text: texts.nearbyPlaces,
          sourceIds: [],
          link: { type: 'nearby' },
        },
      ];
  }
}

function listGuidePassages(
  context: RetrievalContext,
  hazards: (Hazard | GuideId)[],
): Passage[] {
  return [...new Set(hazards)]
    .filter(hazard => hazard !== 'other')
    .slice(0, MAX_GUIDE_COUNT)
    .map(guideId => createGuidePassage(context, guideId));
}

function listAttachmentPassages(
  context: RetrievalContext,
  { attachedItemIds, areas }: RetrievalQuery,
): Passage[] {
  const { concepts, hazardData, language, now } = context;
  const isAttached = ({ id }: { id: string }): boolean =>
    attachedItemIds.includes(id);
  const asksAboutTiming =
    concepts.has('timing') && !hasAnyConcept(concepts, ADVICE_REQUESTS);
  const warnings = hazardData.warnings?.items ?? [];
  const attachedWarnings = warnings.filter(isAttached);
  // An end time alone would mislead when another warning follows the attached one.
  const relatedWarnings = warnings.filter(({ areaCode, hazard }) =>
    attachedWarnings.some(
      attached => attached.areaCode === areaCode && attached.hazard === hazard,
    ),
  );
  const alerts = listAlerts(
    asksAboutTiming ? relatedWarnings : attachedWarnings,
    now,
  ).sort(
    (first, second) =>
      Date.parse(first.startTime) - Date.parse(second.startTime),
  );
  const incidents = hazardData.incidents?.items.filter(isAttached) ?? [];
  if (alerts.length === 0 && incidents.length === 0) {
    return [
      {
        id: 'itemMissing',
        text: ANSWER_TEXTS[language].itemMissing,
        sourceIds: [],
      },
      ...areas.map(area => createAreaWarningsPassage(context, area)),
    ];
  }
  const hazards = [...alerts, ...incidents].map(({ hazard }) => hazard);
  return [
    ...alerts.map(alert => createAlertPassage(context, alert)),
    ...incidents.map(incident => createIncidentPassage(context, incident)),
    ...listGuidePassages(
      context,
      asksAboutTiming || asksOnlyForStatus(concepts)
        ? []
        : [...listMentionedGuideIds(concepts), ...hazards],
    ),
  ];
}

/** Returns the material for an answer, most relevant first. It is empty if there are no grounds for one. */
export function retrievePassages(
  context: RetrievalContext,
  query: RetrievalQuery,
): Passage[] {
  const { concepts, language } = context;
  const { topicLinks, unknownWordCount, areas, attachedItemIds } = query;
  const [topicLink, ...otherTopicLinks] = topicLinks;
  const subjects = listSubjects(concepts);
  const explicitSubjects = subjects.filter(
    subject => !IMPLIED_SUBJECTS.includes(subject),
  );
  const guideIds = listMentionedGuideIds(concepts);
  const listPassages = (selectedSubjects: Subject[]): Passage[] =>
    selectedSubjects.flatMap(subject =>
      listSubjectPassages(context, subject, areas),
    );
  const listReferrals = (links: FirstAidLink[]): Passage[] =>
    links.map(link =>
      createTopicReferralPassage(link, language, 'relatedTopic'),
    );
  const hasSubject = subjects.length > 0 || guideIds.length > 0;

  if (topicLink && (!hasSubject || asksForFirstAid(concepts))) {
    const asksAboutWarnings =
      concepts.has('warning') && !concepts.has('hypothetical');
    return [
      createTopicPassage(topicLink, language),
      ...listReferrals(otherTopicLinks),
      ...listPassages(asksAboutWarnings ? subjects : explicitSubjects),
    ];
  }
  if (!hasSubject && hasAnyConcept(concepts, ['offTopic', 'treatment'])) {
    return [];
  }
  if (attachedItemIds.length > 0 && explicitSubjects.length === 0) {
    return [
      ...listAttachmentPassages(context, query),
      ...listPassages(subjects),
      ...listReferrals(topicLinks),
    ];
  }
  if (
    !hasSubject &&
    unknownWordCount >= MIN_UNKNOWN_SUBJECT_WORD_COUNT &&
    !concepts.has('advice')
  ) {
    return [];
  }
  if (!hasSubject && concepts.has('timing')) {
    return listPassages(['warnings']);
  }
  if (
    topicLink ||
    guideIds.length > 0 ||
    explicitSubjects.length > 0 ||
    !hasAnyConcept(concepts, ADVICE_REQUESTS)
  ) {
    return [
      ...listPassages(subjects),
      ...listGuidePassages(
        context,
        asksOnlyForStatus(concepts) ? [] : guideIds,
      ),
      ...listReferrals(topicLinks),
    ];
  }
  // A request for advice that names no hazard refers to the warnings in force.
  const hazards = areas
    .flatMap(area => listAreaAlerts(context, area))
    .map(({ hazard }) => hazard);
  return [
    ...listPassages(['warnings']),
    ...listGuidePassages(context, hazards),
  ];
}
