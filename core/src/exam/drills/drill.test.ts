import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDrill, DRILL_KINDS } from './drill';

const EQUATION_PATTERN = /: ([\d\s.+−×÷√()]+) [=≈] ([\d.]*\d)/;

const getNumbers = text => text.match(/\d+(\.\d+)?/g).sort();

function evaluateExpression(expression) {
  return runInNewContext(
    expression
      .replaceAll('×', '*')
      .replaceAll('÷', '/')
      .replaceAll('−', '-')
      .replaceAll('√', 'Math.sqrt'),
  );
}

describe.each(DRILL_KINDS)('the %s drill', kind => {
  const drillArbitrary = fc.integer().map(seed => createDrill(kind, seed));
  const checkDrills = assertDrill =>
    fc.assert(fc.property(drillArbitrary, assertDrill), { numRuns: 400 });
  const createSample = () => Array.from({ length: 600 }, (_, seed) => createDrill(kind, seed));

  test('is the same for the same seed', () => {
    fc.assert(
      fc.property(fc.integer(), seed => {
        expect(createDrill(kind, seed)).toEqual(createDrill(kind, seed));
      }),
    );
  });

  test('has three different options', () => {
    checkDrills(drill => {
      expect(new Set(drill.options).size).toBe(3);
    });
  });

  test('shows working that evaluates to the key', () => {
    checkDrills(drill => {
      const [, expression, printedResult] = drill.en.explanation.match(EQUATION_PATTERN);
      const key = parseFloat(drill.options[drill.answer[0]]);
      const maxRoundingError = drill.options[0].endsWith(' N') ? 0.501 : 0.051;
      expect(Number(printedResult)).toBe(key);
      expect(Math.abs(evaluateExpression(expression) - key)).toBeLessThan(maxRoundingError);
    });
  });

  test('explains every option in both languages', () => {
    checkDrills(drill => {
      for (const option of drill.options) {
        expect(drill.explanation).toContain(option);
        expect(drill.en.explanation).toContain(option);
      }
    });
  });

  test('states the same numbers in both languages', () => {
    checkDrills(drill => {
      expect(getNumbers(drill.en.stem)).toEqual(getNumbers(drill.stem));
    });
  });

  test('prints at most two decimals', () => {
    checkDrills(drill => {
      expect(JSON.stringify(drill)).not.toMatch(/\.\d{3}/);
    });
  });

  test('puts the key at each index about equally often', () => {
    const drills = createSample();
    for (const index of [0, 1, 2]) {
      const keyCount = drills.filter(drill => drill.answer[0] === index).length;
      expect(keyCount / drills.length).toBeGreaterThan(0.27);
    }
  });

  test('draws fresh numbers for consecutive seeds', () => {
    expect(new Set(createSample().map(drill => drill.stem)).size).toBeGreaterThan(150);
  });
});
