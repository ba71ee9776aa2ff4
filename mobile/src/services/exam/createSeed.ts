/** A 32-bit seed for `createRandom`. */
export function createSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}
