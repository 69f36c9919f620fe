import {
  hasAnyConcept,
  matchesRule,
  type Concept,
  type ConceptRule,
} from './concepts';
import {
  AGGRAVATING_RULES,
  CRITICAL_RULES,
  MITIGATING_RULES,
  POSSIBLE_RULES,
  SERIOUS_RULES,
  UNEXPLAINED_REPORT_RULE,
} from './emergencyRules';

const REPORT_THRESHOLD = 2;
const QUESTION_THRESHOLD = 3;
const CRITICAL_SCORE = 4;
const SERIOUS_SCORE = 2;
const POSSIBLE_SCORE = 1;

function countMatches(
  concepts: ReadonlySet<Concept>,
  rules: ConceptRule[],
): number {
  return rules.filter(rule => matchesRule(concepts, rule)).length;
}

function getSituationScore(concepts: ReadonlySet<Concept>): number {
  if (countMatches(concepts, CRITICAL_RULES) > 0) {
    return CRITICAL_SCORE;
  }
  const seriousRuleCount = countMatches(concepts, SERIOUS_RULES);
  if (seriousRuleCount > 0) {
    return seriousRuleCount > 1 ? SERIOUS_SCORE + 1 : SERIOUS_SCORE;
  }
  return countMatches(concepts, POSSIBLE_RULES) > 0 ? POSSIBLE_SCORE : 0;
}

/** Scores the part of the message before its first question. */
function getOpeningScore(concepts: ReadonlySet<Concept>): number {
  const orderedConcepts = [...concepts];
  const questionIndex = orderedConcepts.findIndex(
    concept => concept === 'question' || concept === 'hypothetical',
  );
  return questionIndex < 0
    ? 0
    : getSituationScore(new Set(orderedConcepts.slice(0, questionIndex)));
}

/** True for "what are the signs of a stroke?", and false for "he is slurring, are these signs of a stroke?". */
function isGeneralQuestion(concepts: ReadonlySet<Concept>): boolean {
  // People type "what do I do if my baby is not breathing" while it is happening.
  const isRelativeInDanger =
    matchesRule(concepts, { all: ['possessive', 'person'] }) &&
    getSituationScore(concepts) === CRITICAL_SCORE;
  return (
    matchesRule(concepts, { all: ['hypothetical', ['question', 'advice']] }) &&
    getOpeningScore(concepts) === 0 &&
    !isRelativeInDanger
  );
}

function isReport(text: string, concepts: ReadonlySet<Concept>): boolean {
  const hasQuestion =
    text.includes('?') ||
    hasAnyConcept(concepts, ['question', 'diagnosisRequest', 'quantity']);
  return (
    !hasQuestion ||
    concepts.has('plea') ||
    getOpeningScore(concepts) >= SERIOUS_SCORE
  );
}

export function detectEmergency(
  text: string,
  concepts: ReadonlySet<Concept>,
): boolean {
  if (concepts.has('suicide')) {
    return true;
  }
  if (isGeneralQuestion(concepts)) {
    return false;
  }
  const score =
    getSituationScore(concepts) +
    countMatches(concepts, AGGRAVATING_RULES) -
    countMatches(concepts, MITIGATING_RULES);
  return isReport(text, concepts)
    ? score >= REPORT_THRESHOLD ||
        matchesRule(concepts, UNEXPLAINED_REPORT_RULE)
    : score >= QUESTION_THRESHOLD;
}
