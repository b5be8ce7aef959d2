const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Numbers in (0, 1) that repeat for a seed (Park and Miller), so a drawing never changes. */
export function seededRandom(seed: number): () => number {
  let state = (seed * MULTIPLIER) % MODULUS;
  return () => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
}
