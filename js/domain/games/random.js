// The Park–Miller generator. Its state is one integer, which a game keeps in its own state.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns `count` values in [0, 1) and the seed for the next call. `seed` is any non-negative integer. */
export function generateRandomValues(seed, count) {
  let nextSeed = seed % MODULUS || 1;
  const values = Array.from({length: count}, () => {
    nextSeed = (nextSeed * MULTIPLIER) % MODULUS;
    return nextSeed / MODULUS;
  });
  return {values, nextSeed};
}

/** Maps `randomValue`, in [0, 1), to one of `items`. */
export function pickItem(items, randomValue) {
  return items[Math.floor(randomValue * items.length)];
}
