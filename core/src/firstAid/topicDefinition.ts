import type { Reference } from '../references';
import type { SourceId } from '../sources';
import type { SentenceId } from './firstAidText';
import type { FirstAidVariantId } from './firstAidTopic';

/** The language-independent part of a `FirstAidVariant`. */
export interface VariantDefinition {
  id: FirstAidVariantId;
  steps: SentenceId[];
  doNot: SentenceId[];
  call112If: SentenceId[];
  healthLineIf: SentenceId[];
  sourceIds: SourceId[];
  references: Reference[];
}

/** The language-independent part of a `FirstAidTopic`. An absent flag is false. */
export interface TopicDefinition {
  isRedFlag?: boolean;
  hasPoisonCentre?: boolean;
  requiresVariantSelection?: boolean;
  variants: [VariantDefinition, ...VariantDefinition[]];
}
