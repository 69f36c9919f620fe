import { hasAnyConcept } from './conceptRule';
import type { Message } from './parseMessage';
import { CONDITION_NAMES } from './rules/contextRules';
import {
  CRITICAL_SCORE,
  getDescriptionScore,
  SERIOUS_SCORE,
} from './situationScore';

/** What a feature adds to the log-odds of each intent, against a routine message. */
export type FeatureWeights = [emergency: number, medicalAdvice: number];
export type IntentWeights = Partial<Record<string, FeatureWeights>>;

/** The three probabilities sum to 1. */
export interface IntentProbabilities {
  emergency: number;
  /** A request for a diagnosis, a medicine or a dose. */
  medicalAdvice: number;
  routine: number;
}

const WORD_COUNT_THRESHOLDS = [5, 10, 15, 20];

/** No feature is a word, so one set of weights serves all languages. */
export function listFeatures({
  concepts,
  hasQuestion,
  hasQuestionMark,
  wordCount,
}: Message): string[] {
  const descriptionScore = getDescriptionScore(concepts);
  const flags = {
    bias: true,
    hasQuestion,
    hasQuestionMark,
    hasConditionName: hasAnyConcept(concepts, CONDITION_NAMES),
    hasSeriousDescription: descriptionScore >= SERIOUS_SCORE,
    hasCriticalDescription: descriptionScore >= CRITICAL_SCORE,
  };
  return [
    ...concepts,
    ...Object.entries(flags).flatMap(([name, isSet]) => (isSet ? name : [])),
    ...WORD_COUNT_THRESHOLDS.filter(threshold => wordCount >= threshold).map(
      threshold => `minWordCount:${threshold}`,
    ),
  ];
}

/** Multinomial logistic regression, with `routine` as the reference class. */
export function estimateIntent(
  features: string[],
  weights: IntentWeights,
): IntentProbabilities {
  const getOdds = (index: 0 | 1): number =>
    Math.exp(
      features.reduce(
        (sum, feature) => sum + (weights[feature]?.[index] ?? 0),
        0,
      ),
    );
  const emergencyOdds = getOdds(0);
  const medicalAdviceOdds = getOdds(1);
  const totalOdds = emergencyOdds + medicalAdviceOdds + 1;
  return {
    emergency: emergencyOdds / totalOdds,
    medicalAdvice: medicalAdviceOdds / totalOdds,
    routine: 1 / totalOdds,
  };
}
