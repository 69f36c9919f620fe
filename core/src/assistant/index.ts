export * from './classifyMessage';
export {
  hasAnyConcept,
  LATER_DAYS,
  matchesRule,
  WEEKDAYS,
  type Concept,
  type ConceptRule,
} from './concepts';
export * from './extractConcepts';
export * from './estimateIntent';
export { parseMessage, type Message } from './parseMessage';
