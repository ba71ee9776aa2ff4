import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRandom, shuffleItems } from './random';

test('a shuffle keeps every item', () => {
  fc.assert(
    fc.property(fc.integer(), fc.array(fc.string()), (seed, items) => {
      expect(shuffleItems(createRandom(seed), items).sort()).toEqual([...items].sort());
    }),
  );
});

test('consecutive seeds reach every order of three items', () => {
  const orders = Array.from({ length: 60 }, (_, seed) =>
    shuffleItems(createRandom(seed), ['a', 'b', 'c']).join(''),
  );
  expect(new Set(orders).size).toBe(6);
});
