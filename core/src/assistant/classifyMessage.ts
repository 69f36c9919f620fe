import type { RefusalReason } from '../chat';
import type { FirstAidLink } from '../firstAid';
import { matchesRule } from './concepts';
import { detectEmergency, type EmergencyStatus } from './detectEmergency';
import { extractConcepts, type MessageConcepts } from './extractConcepts';
import { listTopicLinks } from './listTopicLinks';
import { REFUSAL_RULES } from './rules/refusalRules';

export interface MessageClassification extends MessageConcepts {
  emergencyStatus: EmergencyStatus;
  /** Whether to show the 112 button. It is true in case of doubt. */
  isEmergency: boolean;
  /** Null in an emergency, which outranks a refusal. */
  refusalReason: RefusalReason | null;
  topicLinks: FirstAidLink[];
}

/** Runs on the phone and on the server, and does not depend on the app language. */
export function classifyMessage(text: string): MessageClassification {
  const messageConcepts = extractConcepts(text);
  const { concepts } = messageConcepts;
  const emergencyStatus = detectEmergency(text, messageConcepts);
  const isEmergency = emergencyStatus !== 'none';
  const refusalRule = REFUSAL_RULES.find(rule => matchesRule(concepts, rule));
  return {
    ...messageConcepts,
    emergencyStatus,
    isEmergency,
    refusalReason: refusalRule && !isEmergency ? refusalRule.reason : null,
    topicLinks: listTopicLinks(concepts),
  };
}
