import {
  hasAnyConcept,
  matchesRule,
  type Concept,
  type ConceptRule,
} from './concepts';
import {
  AGGRAVATING_RULES,
  CONDITION_NAMES,
  EXPLANATIONS,
  MITIGATING_RULES,
  PRECAUTION_RULE,
  UNEXPLAINED_LONG_REPORT_RULE,
  UNEXPLAINED_OPENING_RULE,
  UNEXPLAINED_REPORT_RULES,
  VICTIM_RULES,
} from './rules/contextRules';
import {
  CRITICAL_RULES,
  POSSIBLE_RULES,
  SERIOUS_RULES,
} from './rules/situationRules';

interface Message {
  concepts: ReadonlySet<Concept>;
  hasQuestion: boolean;
  isLong: boolean;
  /** The score of the part before the first question. */
  openingScore: number;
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

/** Returns the concepts before the first question, or none if no question form marks one. */
function getOpeningConcepts(concepts: ReadonlySet<Concept>): Set<Concept> {
  const orderedConcepts = [...concepts];
  const questionIndex = orderedConcepts.findIndex(
    concept => QUESTION_FORMS.includes(concept) || concept === 'hypothetical',
  );
  return new Set(orderedConcepts.slice(0, Math.max(questionIndex, 0)));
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
function isHypothetical({
  concepts,
  hasQuestion,
  openingScore,
}: Message): boolean {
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
    openingScore === 0 &&
    !hasVictim
  );
}

/** True for "is it a myth that a spoon helps in epilepsy?": it names one condition, which nobody is said to have now. */
function isQuestionAboutCondition({
  concepts,
  hasQuestion,
  isLong,
  openingScore,
}: Message): boolean {
  const conditionCount = CONDITION_NAMES.filter(name =>
    concepts.has(name),
  ).length;
  if (
    conditionCount !== 1 ||
    hasAnyConcept(concepts, ['urgency', 'suspicion', 'phoneNumber']) ||
    getDescriptionScore(concepts) >= SERIOUS_SCORE
  ) {
    return false;
  }
  if (countMatches(concepts, VICTIM_RULES) > 0) {
    return matchesRule(concepts, PRECAUTION_RULE);
  }
  if (concepts.has('curiosity')) {
    const startsWithQuestion = concepts.has('question') && openingScore === 0;
    return startsWithQuestion || concepts.has('terminology');
  }
  const asksAboutTerm =
    hasQuestion && openingScore === 0 && concepts.has('terminology');
  // People in a hurry write little, so a bare "how do I do CPR?" stays an emergency.
  return (
    isLong && !hasAnyConcept(concepts, ['person', 'plea']) && asksAboutTerm
  );
}

/** A report stays one when it ends in a question mark, or asks what to do or whom to call. */
function isReport({ concepts, hasQuestion, openingScore }: Message): boolean {
  const asksForInformation =
    hasAnyConcept(concepts, [
      ...QUESTION_FORMS,
      'advice',
      'curiosity',
      'vicinity',
    ]) && !concepts.has('phoneNumber');
  return (
    !hasQuestion ||
    concepts.has('plea') ||
    openingScore >= SERIOUS_SCORE ||
    (!asksForInformation && getSituationScore(concepts) >= SERIOUS_SCORE)
  );
}

function isUnexplainedReport({
  concepts,
  hasQuestion,
  isLong,
}: Message): boolean {
  if (hasQuestion && !concepts.has('plea')) {
    return (
      matchesRule(getOpeningConcepts(concepts), UNEXPLAINED_OPENING_RULE) &&
      !hasAnyConcept(concepts, [...EXPLANATIONS, 'diagnosisRequest'])
    );
  }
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
    openingScore: getSituationScore(getOpeningConcepts(concepts)),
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

  return (
    score >= (isReport(message) ? REPORT_THRESHOLD : QUESTION_THRESHOLD) ||
    isUnexplainedReport(message)
  );
}
