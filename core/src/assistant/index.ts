export * from './classifyMessage';
export {
  hasAnyConcept,
  matchesRule,
  type Concept,
  type ConceptRule,
} from './concepts';
export * from './extractConcepts';
