import { expect, test } from 'vitest';
import { START_MS } from '../../test/exam-factories';
import { DAY_MS } from '../common/time';
import { createMemory, getMissRisk } from './memory';

const NEXT_WEEK_MS = START_MS + 7 * DAY_MS;

test('at equal retrievability, a question that was tested more often has a lower risk', () => {
  const memory = createMemory(false, START_MS);
  expect(getMissRisk({ ...memory, testCount: 3 }, NEXT_WEEK_MS)).toBeLessThan(
    getMissRisk(memory, NEXT_WEEK_MS),
  );
});

test('a question that was only read has the risk of one that was missed once', () => {
  expect(getMissRisk(createMemory(null, START_MS), NEXT_WEEK_MS)).toBe(
    getMissRisk(createMemory(false, START_MS), NEXT_WEEK_MS),
  );
});
