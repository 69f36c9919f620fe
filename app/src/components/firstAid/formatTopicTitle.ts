import {
  getFirstAidVariant,
  type FirstAidTopic,
  type FirstAidVariantId,
} from '@farol/core/firstAid';

/** Returns "Choking · Baby", or the title alone if `variantId` adds nothing. */
export function formatTopicTitle(
  topic: FirstAidTopic,
  variantId?: FirstAidVariantId,
): string {
  return variantId && variantId !== 'general'
    ? `${topic.title} · ${getFirstAidVariant(topic, variantId).label}`
    : topic.title;
}
