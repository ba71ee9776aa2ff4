import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

/** A stateful generator: each draw advances it. */
export type Random = RandomGenerator;

/** The same 32-bit `seed` gives the same sequence on the phone and on the server. */
export function createRandom(seed: number): Random {
  return mersenne(seed);
}

/** Both `min` and `max` are inclusive. */
export function pickInteger(random: Random, min: number, max: number): number {
  return uniformInt(random, min, max);
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  if (items.length === 0) throw new RangeError('pickItem: items must not be empty');
  return items[pickInteger(random, 0, items.length - 1)] as Item;
}

/** Returns a Fisher-Yates permutation of `items`, which is not modified. */
export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = pickInteger(random, 0, index);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex] as Item, shuffled[index] as Item];
  }
  return shuffled;
}
