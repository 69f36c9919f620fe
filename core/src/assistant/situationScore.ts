import { countMatches } from './conceptRule';
import { type Concept } from './concepts';
import { QUESTION_FORMS } from './parseMessage';
import { CONDITION_NAMES } from './rules/contextRules';
import {
  CRITICAL_RULES,
  POSSIBLE_RULES,
  SERIOUS_RULES,
} from './rules/situationRules';

export const CRITICAL_SCORE = 4;
export const SERIOUS_SCORE = 2;
const POSSIBLE_SCORE = 1;

export function getSituationScore(concepts: ReadonlySet<Concept>): number {
  if (countMatches(concepts, CRITICAL_RULES) > 0) {
    return CRITICAL_SCORE;
  }
  const seriousRuleCount = countMatches(concepts, SERIOUS_RULES);
  if (seriousRuleCount > 0) {
    return seriousRuleCount > 1 ? SERIOUS_SCORE + 1 : SERIOUS_SCORE;
  }
  return countMatches(concepts, POSSIBLE_RULES) > 0 ? POSSIBLE_SCORE : 0;
}

/** Returns the concepts before the first question, or none if no question form marks one. */
function getOpeningConcepts(concepts: ReadonlySet<Concept>): Set<Concept> {
  const orderedConcepts = [...concepts];
  const questionIndex = orderedConcepts.findIndex(
    concept => QUESTION_FORMS.includes(concept) || concept === 'hypothetical',
  );
  return new Set(orderedConcepts.slice(0, Math.max(questionIndex, 0)));
}

/** Scores the part before the first question. */
export function getOpeningScore(concepts: ReadonlySet<Concept>): number {
  return getSituationScore(getOpeningConcepts(concepts));
}

/** Scores what the message describes, as opposed to what it merely names. */
export function getDescriptionScore(concepts: ReadonlySet<Concept>): number {
  return getSituationScore(
    new Set(
      [...concepts].filter(concept => !CONDITION_NAMES.includes(concept)),
    ),
  );
}
