import type { Language } from '@farol/core';
import {
  getFirstAidTopic,
  getFirstAidVariant,
  type FirstAidLink,
} from '@farol/core/firstAid';
import { ANSWER_TEXTS } from '../answerTexts';
import { formatList, type Passage } from './passage';

export function createTopicPassage(
  { topicId, variantId }: FirstAidLink,
  language: Language,
): Passage {
  const texts = ANSWER_TEXTS[language];
  const topic = getFirstAidTopic(topicId, language);
  const id = `topic:${topicId}`;
  const link = { type: 'topic', topicId, variantId } as const;
  if (topic.requiresVariantSelection && !variantId) {
    return {
      id,
      link,
      text: texts.selectVariant,
      sourceIds: [],
      caveat: texts.emergencyNumber,
    };
  }

  const { label, description, steps, doNot, call112If, sourceIds, references } =
    getFirstAidVariant(topic, variantId);
  const lines = [
    topic.variants.length > 1
      ? `${topic.title} – ${label} (${description})`
      : topic.title,
    ...steps.map((step, index) => `${index + 1}. ${step.text}`),
    ...doNot.map(sentence => `• ${sentence}`),
  ];
  return {
    id,
    link,
    text: lines.join('\n'),
    sourceIds,
    references,
    caveat: formatList(texts.call112If, call112If),
  };
}

/** Only names the topic: it is inferred from a few words, and its steps must not delay a call or hide the answer. */
export function createTopicReferralPassage(
  topicLink: FirstAidLink,
  language: Language,
  textKey: 'topicReferral' | 'relatedTopic',
): Passage {
  return {
    ...createTopicPassage(topicLink, language),
    text: ANSWER_TEXTS[language][textKey](
      getFirstAidTopic(topicLink.topicId, language).title,
    ),
    caveat: undefined,
  };
}
