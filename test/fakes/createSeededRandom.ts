import type { RandomSource } from '../../src/services/services';

const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator and sequential ids. `seed` is a positive integer. */
export function createSeededRandom(seed = 1): RandomSource {
  let state = seed;
  let idCount = 0;
  return {
    getNumber() {
      state = (state * MULTIPLIER) % MODULUS;
      return state / MODULUS;
    },
    createId: () => `generated-${++idCount}`,
  };
}
