/** Seeded chance. Each use names its own stream, so a change in one place moves nothing elsewhere. */
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = {
  /** From 0 up to, but not including, 1. */
  next(): number;
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
};

export const MAX_SEED = 2 ** 31 - 1;

/** The generator's first draws barely differ between neighbouring seeds. */
const WARM_UP_DRAWS = 8;

export function newSeed(): number {
  return Math.floor(Math.random() * MAX_SEED);
}

export function deriveSeed(
  seed: number,
  ...stream: (string | number)[]
): number {
  return [...stream.join('/')].reduce(
    (mixed, letter) => (mixed * 48271 + letter.charCodeAt(0)) % MAX_SEED,
    seed,
  );
}

export function createRandom(
  seed: number,
  ...stream: (string | number)[]
): Random {
  const generator = xoroshiro128plus(deriveSeed(seed, ...stream));
  const next = (): number => uniformFloat64(generator);
  for (let draw = 0; draw < WARM_UP_DRAWS; draw++) {
    next();
  }
  return {
    next,
    between: (low, high) => low + (high - low) * next(),
    chance: probability => next() < probability,
    pick: items => items[Math.floor(next() * items.length)],
  };
}
