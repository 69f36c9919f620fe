import {
  getEmergencyKit,
  getSafetyGuide,
  type GuideId,
} from '@farol/core/guides';
import { searchDocuments } from '../searchDocuments';
import { formatList, type Passage, type RetrievalContext } from './passage';

/** Quotes the guide's top actions, and the section that matches the question best. */
export function createGuidePassage(
  { question, questionLanguage, language }: RetrievalContext,
  guideId: GuideId,
): Passage {
  const [sectionId] = searchDocuments(
    getSafetyGuide(guideId, questionLanguage).sections.map(
      ({ id, title, steps }) => ({ id, title, text: steps.join(' ') }),
    ),
    question,
  );
  const guide = getSafetyGuide(guideId, language);
  const sections = [
    {
      title: guide.title,
      steps: guide.topActions,
      attribution: guide.topActionsAttribution,
    },
    ...guide.sections.filter(({ id }) => id === sectionId),
  ];
  return {
    id: `guide:${guideId}`,
    text: sections
      .map(({ title, steps }) => formatList(title, steps))
      .join('\n\n'),
    sourceIds: sections.flatMap(({ attribution }) => attribution.sourceIds),
    references: sections.flatMap(({ attribution }) => attribution.references),
    link: { type: 'guide', guideId },
  };
}

export function createEmergencyKitPassage({
  language,
}: RetrievalContext): Passage {
  const { items, sourceIds, references } = getEmergencyKit(language);
  return {
    id: 'emergencyKit',
    text: items
      .map(({ name, detail }) =>
        detail ? `• ${name} – ${detail}` : `• ${name}`,
      )
      .join('\n'),
    sourceIds,
    references,
    link: { type: 'emergencyKit' },
  };
}
