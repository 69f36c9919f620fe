import { countMatches, hasAnyConcept, matchesRule } from './conceptRule';
import { QUESTION_FORMS, type Message } from './parseMessage';
import {
  AGGRAVATING_RULES,
  CONDITION_NAMES,
  MITIGATING_RULES,
  PRECAUTION_RULE,
  STUDY_RULE,
  VICTIM_RULES,
} from './rules/contextRules';
import {
  UNEXPLAINED_MESSAGE_RULES,
  UNEXPLAINED_STATEMENT_RULES,
} from './rules/unexplainedRules';
import {
  CRITICAL_SCORE,
  getDescriptionScore,
  getOpeningScore,
  getSituationScore,
  SERIOUS_SCORE,
} from './situationScore';

/** `unexplained` is a report that no rule recognises as either an emergency or a routine matter. */
export type RuleResult = 'recognised' | 'unexplained' | 'none';

export const MIN_LONG_WORD_COUNT = 7;
const REPORT_THRESHOLD = 2;
const QUESTION_THRESHOLD = 3;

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

/** True for "for an exam: CPR on a child, is it 30 to 2?", and false for "studying for an exam, he has a seizure". */
function isStudyQuestion({ concepts, hasQuestion }: Message): boolean {
  const mayHaveVictim =
    concepts.has('person') &&
    (!hasQuestion || hasAnyConcept(concepts, ['possessive', 'impact']));
  return (
    matchesRule(concepts, STUDY_RULE) &&
    getDescriptionScore(concepts) < SERIOUS_SCORE &&
    !mayHaveVictim
  );
}

/** True for "is it a myth that a spoon helps in epilepsy?": it names one condition, which nobody is said to have now. */
function isQuestionAboutCondition({
  concepts,
  hasQuestion,
  wordCount,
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
    const startsWithQuestion =
      concepts.has('question') && getOpeningScore(concepts) === 0;
    return startsWithQuestion || concepts.has('terminology');
  }
  const asksAboutTerm =
    concepts.has('terminology') &&
    (concepts.has('treatment') ||
      (hasQuestion &&
        (getOpeningScore(concepts) === 0 || !concepts.has('self'))));
  // People in a hurry write little, so a bare "how do I do CPR?" stays an emergency.
  return (
    wordCount >= MIN_LONG_WORD_COUNT &&
    !hasAnyConcept(concepts, ['person', 'plea']) &&
    asksAboutTerm
  );
}

/** A report stays one when it ends in a question mark, or asks what to do or whom to call. */
function isReport({ concepts, hasQuestion }: Message): boolean {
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
    getOpeningScore(concepts) >= SERIOUS_SCORE ||
    (!asksForInformation && getSituationScore(concepts) >= SERIOUS_SCORE)
  );
}

function isUnexplained({
  concepts,
  hasQuestion,
  wordCount,
  unknownWordCount,
}: Message): boolean {
  const isStatement = !hasQuestion || concepts.has('plea');
  return [
    ...UNEXPLAINED_MESSAGE_RULES,
    ...(isStatement ? UNEXPLAINED_STATEMENT_RULES : []),
  ].some(
    ({ minWordCount = 0, minUnknownWordCount = 0, ...rule }) =>
      wordCount >= minWordCount &&
      unknownWordCount >= minUnknownWordCount &&
      matchesRule(concepts, rule),
  );
}

export function applyEmergencyRules(message: Message): RuleResult {
  const { concepts } = message;
  if (
    isHypothetical(message) ||
    isStudyQuestion(message) ||
    isQuestionAboutCondition(message)
  ) {
    return 'none';
  }
  const score =
    getSituationScore(concepts) +
    countMatches(concepts, AGGRAVATING_RULES) -
    countMatches(concepts, MITIGATING_RULES);
  if (score >= (isReport(message) ? REPORT_THRESHOLD : QUESTION_THRESHOLD)) {
    return 'recognised';
  }
  return isUnexplained(message) ? 'unexplained' : 'none';
}
