import fc from 'fast-check';
import { expect, test } from 'vitest';
import { escapeFormula, unescapeFormula } from './export';

const cell = fc.string({ unit: fc.constantFrom(..."'=+-@＝1a") });

test('an escaped cell never starts a formula', () => {
  fc.assert(fc.property(cell, text => !/^[=+\-@＝]/.test(escapeFormula(text))));
});

test('the escape is reversible', () => {
  fc.assert(
    fc.property(cell, text => void expect(unescapeFormula(escapeFormula(text))).toBe(text)),
  );
});
