import type { RefusalReason } from '../chat';
import type { FirstAidLink } from '../firstAid';
import { detectEmergency } from './detectEmergency';
import { extractConcepts, type MessageConcepts } from './extractConcepts';
import { findRefusalReason } from './refusalRules';
import { listTopicLinks } from './topicRules';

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
  return {
    language,
    concepts,
    isEmergency,
    refusalReason: isEmergency ? null : findRefusalReason(concepts),
    topicLinks: listTopicLinks(concepts),
  };
}
