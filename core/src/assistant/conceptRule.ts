import type { Concept } from './concepts';

export interface ConceptRule {
  /** Every element must be present. An array is present if one of its concepts is. */
  all: (Concept | Concept[])[];
  none?: Concept[];
}

export function hasAnyConcept(
  concepts: ReadonlySet<Concept>,
  candidates: readonly Concept[],
): boolean {
  return candidates.some(concept => concepts.has(concept));
}

export function matchesRule(
  concepts: ReadonlySet<Concept>,
  { all, none = [] }: ConceptRule,
): boolean {
  return (
    all.every(element => hasAnyConcept(concepts, [element].flat())) &&
    !hasAnyConcept(concepts, none)
  );
}

export function countMatches(
  concepts: ReadonlySet<Concept>,
  rules: ConceptRule[],
): number {
  return rules.filter(rule => matchesRule(concepts, rule)).length;
}
