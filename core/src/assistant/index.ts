export * from './classifyMessage';
export { hasAnyConcept, matchesRule, type ConceptRule } from './conceptRule';
export { LATER_DAYS, WEEKDAYS, type Concept } from './concepts';
export * from './extractConcepts';
export * from './estimateIntent';
export { parseMessage, type Message } from './parseMessage';
