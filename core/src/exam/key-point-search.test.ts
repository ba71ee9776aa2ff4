import { expect, test } from 'vitest';
import { searchKeyPoints } from './key-point-search';

const createKeyPoint = (id, zh, en) => ({
  id,
  title: { zh: '', en: '' },
  summary: { zh: '', en: '' },
  body: { zh, en },
});

const KEY_POINTS = [
  createKeyPoint('airspace', '真高**120米**以上', 'Above a true height of 120 m'),
  createKeyPoint('motors', '低KV配大桨', 'Low KV suits a large propeller'),
];

test.each([
  ['a blank query matches everything', ' ', ['airspace', 'motors']],
  ['full-width letters match in any case', 'ｋｖ', ['motors']],
  ['a phrase matches across Markdown emphasis', '真高120米', ['airspace']],
  ['every word must match', 'height propeller', []],
])('%s', (_name, query, expectedIds) => {
  expect(searchKeyPoints(KEY_POINTS, query).map(({ id }) => id)).toEqual(expectedIds);
});
