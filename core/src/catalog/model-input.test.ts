import { expect, test } from 'vitest';
import { MODEL_FIELDS } from '../../test/catalog-factories';
import { modelInputSchema } from './model-input';

const parseModel = changes => modelInputSchema.safeParse({ ...MODEL_FIELDS, ...changes });

test('with one known price, both ends of the range equal it', () => {
  expect(parseModel({ retailPriceCny: '¥4,788', priceMaxCny: '' }).data).toMatchObject({
    priceMinCny: 4788,
    priceMaxCny: 4788,
  });
});

test('typed specs become numbers, and blank ones are omitted', () => {
  const specs = { takeoffWeightG: '１，０６３', maxSpeedMs: '', video: ' 4K ', sensor: ' ' };
  expect(parseModel({ specs }).data.specs).toEqual({ takeoffWeightG: 1063, video: '4K' });
});

test.each([
  [{ priceMaxCny: 100 }, 'retailPriceCny'],
  [{ retailPriceCny: 100, priceMinCny: 101 }, 'priceMinCny'],
  [{ retailPriceCny: 100, priceMaxCny: 99 }, 'priceMaxCny'],
  [{ releaseDate: '2025-13' }, 'releaseDate'],
  [{ releaseDate: '2025-02-30' }, 'releaseDate'],
  [{ scenarios: [] }, 'scenarios'],
  [{ specs: { maxSpeedMs: 'fast' } }, 'specs.maxSpeedMs'],
  [{ images: ['https://example.test/drone.webp'] }, 'images.0'],
])('%j is refused at %s', (changes, expectedPath) => {
  expect(parseModel(changes).error.issues.map(issue => issue.path.join('.'))).toEqual([
    expectedPath,
  ]);
});
