export interface Random {
  /** Uniform in [0, 1). */
  nextUniform(): number;
  /** Normal, with mean 0 and standard deviation 1. */
  nextGaussian(): number;
}

/** A seeded linear congruential generator, for repeatable simulations, tests and benchmarks. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function nextUniform(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function nextGaussian(): number {
    return Math.sqrt(-2 * Math.log(1 - nextUniform())) * Math.cos(2 * Math.PI * nextUniform());
  }

  return { nextUniform, nextGaussian };
}
