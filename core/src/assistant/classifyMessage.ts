import type { RefusalReason } from '../chat';
import type { FirstAidLink } from '../firstAid';
import { matchesRule } from './concepts';
import { detectEmergency } from './detectEmergency';
import { extractConcepts, type MessageConcepts } from './extractConcepts';
import { listTopicLinks } from './listTopicLinks';
import { REFUSAL_RULES } from './rules/refusalRules';

export interface MessageClassification extends MessageConcepts {
  isEmergency: boolean;
  /** Null in an emergency, which outranks a refusal. */
  refusalReason: RefusalReason | null;
  topicLinks: FirstAidLink[];
}

/** Runs on the phone and on the server, and does not depend on the app language. */
export function classifyMessage(text: string): MessageClassification {
  const { language, concepts } = extractConcepts(text);
  const isEmergency = detectEmergency(text, concepts);
  const refusalRule = REFUSAL_RULES.find(rule => matchesRule(concepts, rule));
  return {
    language,
    concepts,
    isEmergency,
    refusalReason: refusalRule && !isEmergency ? refusalRule.reason : null,
    topicLinks: listTopicLinks(concepts),
  };
}
