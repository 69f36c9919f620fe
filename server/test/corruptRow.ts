import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20261121, numRuns: 300 };

/** Generates copies of `row` in which one field has an arbitrary JSON value or is missing. */
export function createCorruptRowArbitrary(row: object): fc.Arbitrary<object> {
  return fc
    .tuple(
      fc.constantFrom(...Object.keys(row)),
      fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.double(),
        fc.string({ unit: 'binary' }),
        fc.constant(undefined),
      ),
    )
    .map(([fieldName, value]) => ({ ...row, [fieldName]: value }));
}
