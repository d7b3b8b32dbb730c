// A seeded pseudo-random number generator (Park-Miller).

const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** `seed` is a positive integer. */
export function createRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS

  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS
    return state / MODULUS
  }

  const nextInteger = (min, max) => min + Math.floor(nextFraction() * (max - min + 1))

  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickElement: (elements) => elements[nextInteger(0, elements.length - 1)],
  }
}
