import type { RefusalReason } from '../chat';
import type { FirstAidLink } from '../firstAid';
import { INTENT_WEIGHTS } from './content/intentWeights';
import { detectEmergency, type EmergencyStatus } from './detectEmergency';
import { estimateIntent, listFeatures } from './estimateIntent';
import { findRefusalReason } from './findRefusalReason';
import { listTopicLinks } from './listTopicLinks';
import { parseMessage, type Message } from './parseMessage';

export interface MessageClassification extends Message {
  emergencyStatus: EmergencyStatus;
  /** Whether to show the 112 button. It is true in case of doubt. */
  isEmergency: boolean;
  /** Null in an emergency, which outranks a refusal unless it is `ambiguous`. */
  refusalReason: RefusalReason | null;
  topicLinks: FirstAidLink[];
}

const MIN_SENTENCE_PROBABILITY = 0.98;
/** Greek to Mongolian, then Japanese, Chinese and Korean. Two characters are required, because "μg" is a unit. */
const UNSUPPORTED_SCRIPT_PATTERN = /[\u0370-\u18af\u3040-\ud7af]{2}/;
const DISTRESS_SYMBOLS = ['🆘', '🚑', '🚒', '🚨'];

/** True if the message may report an emergency in characters that no lexicon reads. */
function hasUnreadableContent(text: string): boolean {
  return (
    UNSUPPORTED_SCRIPT_PATTERN.test(text) ||
    DISTRESS_SYMBOLS.some(symbol => text.includes(symbol))
  );
}

/** True if one of several sentences is clearly an emergency, which the others must not explain away. */
function hasEmergencySentence(text: string): boolean {
  const sentences = text.trim().match(/[^.!?\n]+[.!?]*/g) ?? [];
  return (
    sentences.length > 1 &&
    sentences
      .map(parseMessage)
      .some(
        sentence =>
          estimateIntent(listFeatures(sentence), INTENT_WEIGHTS).emergency >=
          MIN_SENTENCE_PROBABILITY,
      )
  );
}

/** Runs on the phone and on the server, and does not depend on the app language. */
export function classifyMessage(text: string): MessageClassification {
  const message = parseMessage(text);
  const intent = estimateIntent(listFeatures(message), INTENT_WEIGHTS);
  const messageStatus = detectEmergency(message, intent.emergency);
  const emergencyStatus =
    messageStatus === 'none' &&
    (hasUnreadableContent(text) || hasEmergencySentence(text))
      ? 'ambiguous'
      : messageStatus;
  const canRefuse =
    emergencyStatus === 'none' || emergencyStatus === 'ambiguous';
  return {
    ...message,
    emergencyStatus,
    isEmergency: emergencyStatus !== 'none',
    refusalReason: canRefuse
      ? findRefusalReason(message.concepts, intent)
      : null,
    topicLinks: listTopicLinks(message.concepts),
  };
}
