import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, getChinaDate, getChinaDayStartMs } from './time';

const timeArbitrary = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });

test('the China date matches the Asia/Shanghai time zone', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Shanghai' });
  fc.assert(
    fc.property(timeArbitrary, timeMs => {
      expect(getChinaDate(timeMs)).toBe(formatter.format(timeMs));
    }),
  );
});

test('every instant is less than a day after the start of its China date', () => {
  fc.assert(
    fc.property(timeArbitrary, timeMs => {
      const elapsedMs = timeMs - getChinaDayStartMs(getChinaDate(timeMs));
      expect(elapsedMs).toBeGreaterThanOrEqual(0);
      expect(elapsedMs).toBeLessThan(DAY_MS);
    }),
  );
});
