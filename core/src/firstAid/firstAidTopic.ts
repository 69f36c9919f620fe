import { z } from 'zod';
import type { Attribution } from '../references';
import type { FirstAidText } from './firstAidText';
import type { MetronomeMode } from './metronome';

/** In list order: the red-flag topics, most urgent first, then the others. */
export const FIRST_AID_TOPIC_IDS = [
  'cpr',
  'choking',
  'bleeding',
  'unconscious',
  'chestPain',
  'stroke',
  'allergicReaction',
  'drowning',
  'heatIllness',
  'hypothermia',
  'seizure',
  'burns',
  'poisoning',
  'smokeInhalation',
  'fractures',
  'bitesAndStings',
] as const;
export const firstAidTopicIdSchema = z.enum(FIRST_AID_TOPIC_IDS);
export type FirstAidTopicId = z.infer<typeof firstAidTopicIdSchema>;

/** `general` is the variant of a topic that has only one. */
export type FirstAidVariantId = keyof FirstAidText['variants'] | 'general';

export type IllustrationId =
  | 'handPosition'
  | 'chestCompression'
  | 'infantThumbPosition'
  | 'infantBackBlows'
  | 'abdominalThrusts'
  | 'recoveryPosition';

export interface FirstAidLink {
  topicId: FirstAidTopicId;
  variantId?: FirstAidVariantId;
}

/** What a step offers besides its text. */
export interface StepFeatures {
  illustrationId?: IllustrationId;
  callTarget?: 'emergency' | 'healthLine' | 'poisonCentre';
  /** The topic that the step leads on to. */
  link?: FirstAidLink;
  /** Set on the step at which compressions begin: the mode in which the metronome starts. */
  metronomeMode?: MetronomeMode;
}

export interface FirstAidStep extends StepFeatures {
  text: string;
}

/** The complete instructions for one age group, animal or severity. */
export interface FirstAidVariant extends Attribution {
  id: FirstAidVariantId;
  label: string;
  /** Whom or what the variant applies to. */
  description: string;
  steps: FirstAidStep[];
  doNot: string[];
  call112If: string[];
  /** Empty if every case needs 112 or the poison centre. */
  healthLineIf: string[];
}

export interface FirstAidTopic {
  id: FirstAidTopicId;
  title: string;
  summary: string;
  /** The default variant is a life-threatening emergency. */
  isRedFlag: boolean;
  /** The poison centre advises on this topic. */
  hasPoisonCentre: boolean;
  /** No variant is a safe default, because their treatments contradict each other. */
  requiresVariantSelection: boolean;
  /** The first is the default: the most urgent or the most common. */
  variants: [FirstAidVariant, ...FirstAidVariant[]];
}
