import type { FirstAidLink, FirstAidTopicId } from '../firstAid';
import { matchesRule } from './conceptRule';
import { type Concept } from './concepts';
import { FALLBACK_TOPIC_RULES } from './rules/fallbackTopicRules';
import { TOPIC_RULES, type TopicRule } from './rules/topicRules';

/** The topics whose technique depends on age, with their variants other than the adult one. */
const AGE_VARIANT_IDS: Partial<
  Record<FirstAidTopicId, ('infant' | 'child')[]>
> = {
  cpr: ['infant', 'child'],
  choking: ['infant', 'child'],
  unconscious: ['infant'],
};

const MAX_TOPIC_COUNT = 2;

/** Lists the first-aid topics that a message is about, most urgent first. A drowning, for example, can also need CPR. */
export function listTopicLinks(concepts: ReadonlySet<Concept>): FirstAidLink[] {
  const isMatch = (rule: TopicRule): boolean => matchesRule(concepts, rule);
  const rules = TOPIC_RULES.filter(isMatch);
  if (rules.every(({ topicId }) => topicId === 'unconscious')) {
    rules.push(...FALLBACK_TOPIC_RULES.filter(isMatch).slice(0, 1));
  }
  return rules
    .filter(
      rule => rule === rules.find(({ topicId }) => topicId === rule.topicId),
    )
    .slice(0, MAX_TOPIC_COUNT)
    .map(({ topicId, variantId }) => ({
      topicId,
      variantId:
        variantId ?? AGE_VARIANT_IDS[topicId]?.find(age => concepts.has(age)),
    }));
}
