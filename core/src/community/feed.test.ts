import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCursorPage } from '../common/paging';
import { Refusal } from '../common/refusal';
import { DAY_MS } from '../common/time';
import { getHotScore, HOT_HALF_LIFE_MS } from './feed';
import { formatHotCursor, formatTimeCursor, parseHotCursor, parseTimeCursor } from './feed-cursor';

const NOW_MS = Date.parse('2027-01-08T00:00:00Z');

const countArbitrary = fc.nat(100_000);
const postArbitrary = fc.record({
  likeCount: countArbitrary,
  commentCount: countArbitrary,
  ageMs: fc.nat(20 * DAY_MS),
});
const timeArbitrary = fc.integer({ min: 0, max: 2 * NOW_MS });

test('the hot score orders posts as points halved for each day of age do', () => {
  const getDecayedPoints = post =>
    (1 + post.likeCount + 2 * post.commentCount) / 2 ** (post.ageMs / HOT_HALF_LIFE_MS);
  const getScore = post => getHotScore(post, NOW_MS - post.ageMs);
  fc.assert(
    fc.property(postArbitrary, postArbitrary, (first, second) => {
      fc.pre(getDecayedPoints(first) > getDecayedPoints(second) * 1.000001);
      expect(getScore(first)).toBeGreaterThan(getScore(second));
    }),
  );
});

test('a time cursor parses to what was formatted', () => {
  fc.assert(
    fc.property(timeArbitrary, fc.uuid({ version: 4 }), (timeMs, id) => {
      const cursor = { createdAt: new Date(timeMs).toISOString(), id };
      expect(parseTimeCursor(formatTimeCursor(cursor))).toEqual(cursor);
    }),
  );
});

test('a hot cursor parses to what was formatted', () => {
  fc.assert(
    fc.property(timeArbitrary, fc.uuid({ version: 5 }), fc.nat(), (score, id, version) => {
      const cursor = { score, id, snapshot: { version, takenAtMs: NOW_MS } };
      expect(parseHotCursor(formatHotCursor(cursor), NOW_MS)).toEqual(cursor);
    }),
  );
});

test('arbitrary text is refused as a cursor', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(() => parseTimeCursor(text)).toThrow(Refusal);
    }),
  );
});

test('a full last page has no next cursor', () => {
  expect(createCursorPage([1, 2], 2, String)).toEqual({ items: [1, 2], nextCursor: null });
});
