import fc from 'fast-check';

const SEED = 20270107;

/** Checks a fast-check property with a fixed seed, so that a run is repeatable. */
export function assertProperty(property, numRuns = 300) {
  return fc.assert(property, { seed: SEED, numRuns });
}
