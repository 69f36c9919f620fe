import {
  hasAnyConcept,
  matchesRule,
  type Concept,
  type ConceptRule,
} from './concepts';
import {
  AGGRAVATING_RULES,
  CONDITION_NAMES,
  CRITICAL_RULES,
  MITIGATING_RULES,
  POSSIBLE_RULES,
  SERIOUS_RULES,
  UNEXPLAINED_LONG_REPORT_RULE,
  UNEXPLAINED_REPORT_RULES,
  VICTIM_RULES,
} from './emergencyRules';

interface Message {
  concepts: ReadonlySet<Concept>;
  hasQuestion: boolean;
  isLong: boolean;
}

const QUESTION_FORMS: Concept[] = ['question', 'diagnosisRequest', 'quantity'];
const MIN_LONG_WORD_COUNT = 7;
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
    concept => QUESTION_FORMS.includes(concept) || concept === 'hypothetical',
  );
  return questionIndex < 0
    ? 0
    : getSituationScore(new Set(orderedConcepts.slice(0, questionIndex)));
}

/** Scores what the message describes, as opposed to what it merely names. */
function getDescriptionScore(concepts: ReadonlySet<Concept>): number {
  return getSituationScore(
    new Set(
      [...concepts].filter(concept => !CONDITION_NAMES.includes(concept)),
    ),
  );
}

/** True for "what are the signs of a stroke?", and false for "he is slurring, are these signs of a stroke?". */
function isHypothetical({ concepts, hasQuestion }: Message): boolean {
  // People type "what do I do if my baby is not breathing" while it is happening.
  const hasVictim =
    (countMatches(concepts, VICTIM_RULES) > 0 &&
      getSituationScore(concepts) === CRITICAL_SCORE) ||
    (concepts.has('self') && getDescriptionScore(concepts) === CRITICAL_SCORE);
  const isRequest =
    hasQuestion ||
    concepts.has('advice') ||
    !hasAnyConcept(concepts, ['person', 'urgency']);
  return (
    concepts.has('hypothetical') &&
    isRequest &&
    getOpeningScore(concepts) === 0 &&
    !hasVictim
  );
}

/** True for "is it a myth that a spoon helps in a seizure?": it names a condition that nobody is said to have. */
function isQuestionAboutCondition({
  concepts,
  hasQuestion,
  isLong,
}: Message): boolean {
  if (
    !hasQuestion ||
    hasAnyConcept(concepts, ['urgency', 'plea', 'suspicion']) ||
    countMatches(concepts, VICTIM_RULES) > 0 ||
    getDescriptionScore(concepts) >= SERIOUS_SCORE
  ) {
    return false;
  }
  const startsWithQuestion =
    concepts.has('question') && getOpeningScore(concepts) === 0;
  if (concepts.has('curiosity')) {
    return startsWithQuestion || !concepts.has('person');
  }
  // People in a hurry write little, so a bare "how do I do CPR?" stays an emergency.
  return startsWithQuestion && isLong && !concepts.has('person');
}

function isUnexplainedReport({ concepts, isLong }: Message): boolean {
  return (
    countMatches(concepts, UNEXPLAINED_REPORT_RULES) > 0 ||
    (isLong && matchesRule(concepts, UNEXPLAINED_LONG_REPORT_RULE))
  );
}

export function detectEmergency(
  text: string,
  concepts: ReadonlySet<Concept>,
): boolean {
  const message: Message = {
    concepts,
    hasQuestion: text.includes('?') || hasAnyConcept(concepts, QUESTION_FORMS),
    isLong: text.trim().split(/\s+/).length >= MIN_LONG_WORD_COUNT,
  };
  if (concepts.has('suicide')) {
    return true;
  }
  if (isHypothetical(message) || isQuestionAboutCondition(message)) {
    return false;
  }
  const score =
    getSituationScore(concepts) +
    countMatches(concepts, AGGRAVATING_RULES) -
    countMatches(concepts, MITIGATING_RULES);
  const isStatement = !message.hasQuestion || concepts.has('plea');
  const isReport = isStatement || getOpeningScore(concepts) >= SERIOUS_SCORE;
  return (
    score >= (isReport ? REPORT_THRESHOLD : QUESTION_THRESHOLD) ||
    (isStatement && isUnexplainedReport(message))
  );
}
