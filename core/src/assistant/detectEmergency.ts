import {
  applyEmergencyRules,
  MIN_LONG_WORD_COUNT,
  type RuleResult,
} from './applyEmergencyRules';
import { countMatches, hasAnyConcept, matchesRule } from './conceptRule';
import type { Message } from './parseMessage';
import {
  ACUTE_RULES,
  CAUTION_RULES,
  DISCUSSION_RULE,
  VICTIM_RULES,
} from './rules/contextRules';
import { ROUTINE_SUBJECTS } from './rules/unexplainedRules';
import {
  CRITICAL_SCORE,
  getDescriptionScore,
  getOpeningScore,
  getSituationScore,
} from './situationScore';

/** Every status but `none` shows 112. An `ambiguous` message is also answered or refused. */
export type EmergencyStatus = RuleResult | 'ambiguous';

/** From this probability of an emergency, the match of a rule gets 112 as the whole answer. */
const LIKELY_PROBABILITY = 0.6;
/** From this probability, 112 is shown although no rule matches. */
const POSSIBLE_PROBABILITY = 0.35;
/** Only below this probability can the match of a rule be discarded. */
const NEGLIGIBLE_PROBABILITY = 0.15;

/** True for "any rain tomorrow, my dad is unconscious", however many routine words it has. */
function isDefiniteEmergency({ concepts, wordCount }: Message): boolean {
  return (
    getSituationScore(concepts) === CRITICAL_SCORE &&
    (wordCount < MIN_LONG_WORD_COUNT || countMatches(concepts, ACUTE_RULES) > 0)
  );
}

/** A low probability alone never removes 112: the message must also show what else it is about. */
function hasRoutineExplanation({ concepts }: Message): boolean {
  if (getSituationScore(concepts) < CRITICAL_SCORE) {
    return (
      hasAnyConcept(concepts, ROUTINE_SUBJECTS) &&
      countMatches(concepts, CAUTION_RULES) === 0
    );
  }
  const mayHaveVictim =
    countMatches(concepts, VICTIM_RULES) > 0 ||
    (concepts.has('person') && getOpeningScore(concepts) === CRITICAL_SCORE);
  return (
    matchesRule(concepts, DISCUSSION_RULE) &&
    getDescriptionScore(concepts) < CRITICAL_SCORE &&
    !mayHaveVictim
  );
}

/** Combines the result of the rules with the probability from `estimateIntent`. */
export function detectEmergency(
  message: Message,
  emergencyProbability: number,
): EmergencyStatus {
  const ruleResult = applyEmergencyRules(message);
  if (
    message.concepts.has('suicide') ||
    (ruleResult === 'recognised' && isDefiniteEmergency(message))
  ) {
    return 'recognised';
  }
  if (ruleResult === 'none') {
    return emergencyProbability >= POSSIBLE_PROBABILITY ? 'ambiguous' : 'none';
  }
  if (emergencyProbability >= LIKELY_PROBABILITY) {
    return ruleResult;
  }
  return emergencyProbability < NEGLIGIBLE_PROBABILITY &&
    hasRoutineExplanation(message)
    ? 'none'
    : 'ambiguous';
}
