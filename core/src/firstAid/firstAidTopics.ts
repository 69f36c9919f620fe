import type { Language } from '../languages';
import { STEP_FEATURES } from './content/stepFeatures';
import { REVIEW_DATE, TOPIC_DEFINITIONS } from './content/topicDefinitions';
import {
  getFirstAidText,
  type FirstAidText,
  type SentenceId,
} from './firstAidText';
import {
  FIRST_AID_TOPIC_IDS,
  type FirstAidTopic,
  type FirstAidTopicId,
  type FirstAidVariant,
  type FirstAidVariantId,
  type StepFeatures,
} from './firstAidTopic';
import type { VariantDefinition } from './topicDefinition';

/** A link keeps `variantId` if its target has that variant, so infant choking leads on to infant CPR. */
function getStepFeatures(
  sentenceId: SentenceId,
  variantId: FirstAidVariantId,
): StepFeatures {
  const features = STEP_FEATURES[sentenceId] ?? {};
  const { link } = features;
  if (
    link &&
    TOPIC_DEFINITIONS[link.topicId].variants.some(({ id }) => id === variantId)
  ) {
    return { ...features, link: { variantId, ...link } };
  }
  return features;
}

function buildVariant(
  topicId: FirstAidTopicId,
  {
    id,
    steps,
    doNot,
    call112If,
    healthLineIf,
    sourceIds,
    references,
  }: VariantDefinition,
  { topics, variants, sentences }: FirstAidText,
): FirstAidVariant {
  const getSentence = (sentenceId: SentenceId): string => sentences[sentenceId];
  return {
    id,
    label: id === 'general' ? topics[topicId].title : variants[id].label,
    description:
      id === 'general' ? topics[topicId].summary : variants[id].description,
    steps: steps.map(sentenceId => ({
      text: getSentence(sentenceId),
      ...getStepFeatures(sentenceId, id),
    })),
    doNot: doNot.map(getSentence),
    call112If: call112If.map(getSentence),
    healthLineIf: healthLineIf.map(getSentence),
    sourceIds,
    references,
    reviewedAt: REVIEW_DATE,
  };
}

export function getFirstAidTopic(
  topicId: FirstAidTopicId,
  language: Language,
): FirstAidTopic {
  const text = getFirstAidText(language);
  const {
    isRedFlag = false,
    hasPoisonCentre = false,
    requiresVariantSelection = false,
    variants: [firstVariant, ...otherVariants],
  } = TOPIC_DEFINITIONS[topicId];
  return {
    id: topicId,
    title: text.topics[topicId].title,
    summary: text.topics[topicId].summary,
    isRedFlag,
    hasPoisonCentre,
    requiresVariantSelection,
    variants: [
      buildVariant(topicId, firstVariant, text),
      ...otherVariants.map(variant => buildVariant(topicId, variant, text)),
    ],
  };
}

/** Red-flag topics come first. */
export function listFirstAidTopics(language: Language): FirstAidTopic[] {
  return FIRST_AID_TOPIC_IDS.map(topicId =>
    getFirstAidTopic(topicId, language),
  );
}

/** Returns the first variant if `topic` has none with `variantId`. */
export function getFirstAidVariant(
  topic: FirstAidTopic,
  variantId?: FirstAidVariantId,
): FirstAidVariant {
  return topic.variants.find(({ id }) => id === variantId) ?? topic.variants[0];
}
