import { expect, test } from 'vitest';
import { isNewRelease } from './release';

test.each([
  ['today', '2027-01-08', true],
  ['90 days ago', '2026-10-10', true],
  ['91 days ago', '2026-10-09', false],
  ['tomorrow', '2027-01-09', false],
  ['a month that began 68 days ago', '2026-11', true],
  ['a month that began 99 days ago', '2026-10', false],
  ['this year', '2027', true],
  ['last year', '2026', false],
  ['no date', null, false],
])('isNew for %s (%s) is %s', (_, releaseDate, expected) => {
  expect(isNewRelease(releaseDate, '2027-01-08')).toBe(expected);
});
