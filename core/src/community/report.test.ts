import { expect, test } from 'vitest';
import { hasReachedReportThreshold } from './report';

test.each([
  ['three members', ['a', 'b', 'c'], true],
  ['two members, one of them twice', ['a', 'b', 'b'], false],
  ['two members and a deleted account', ['a', 'b', null], false],
])('whether reports by %s reach the threshold', (_name, reporterIds, expected) => {
  expect(hasReachedReportThreshold(reporterIds.map(reporterId => ({ reporterId })))).toBe(expected);
});
