import type { Language } from '../languages';
import { createFullAttribution, createShortAttribution } from './attribution';
import { GUIDE_DEFINITIONS } from './content/guideDefinitions';
import { getGuideTexts } from './getGuideTexts';
import { GUIDE_IDS, type GuideId, type SafetyGuide } from './safetyGuide';

export function getSafetyGuide(
  guideId: GuideId,
  language: Language,
): SafetyGuide {
  const definition = GUIDE_DEFINITIONS[guideId];
  const { guides, sectionTitles } = getGuideTexts(language);
  const { title, summary, topActions, sections } = guides[guideId];
  return {
    id: guideId,
    category: definition.category,
    title,
    summary,
    topActions,
    topActionsAttribution: createShortAttribution(
      definition.topActionPublicationIds,
    ),
    sections: definition.sections.map(({ id, publicationIds }) => ({
      id,
      title: sectionTitles[id],
      steps: sections[id] ?? [],
      attribution: createShortAttribution(publicationIds),
    })),
    ...createFullAttribution([
      ...definition.topActionPublicationIds,
      ...definition.sections.flatMap(section => section.publicationIds),
    ]),
  };
}

export function listSafetyGuides(language: Language): SafetyGuide[] {
  return GUIDE_IDS.map(guideId => getSafetyGuide(guideId, language));
}
