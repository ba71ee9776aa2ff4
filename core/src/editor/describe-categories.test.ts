import { expect, test } from 'vitest';
import { LICENCE_CATEGORIES } from '../exam/categories';
import { describeCategories } from './describe-categories';

test.each([
  ['All aircraft · all levels', LICENCE_CATEGORIES],
  ['VTOL · VLOS, BVLOS', ['vtol-bvlos', 'vtol-vlos']],
  ['Multirotor · VLOS, VTOL · BVLOS', ['multirotor-vlos', 'vtol-bvlos']],
  ['', []],
])('"%s" describes %j', (expected, categories) => {
  expect(describeCategories(categories, 'en')).toBe(expected);
});
