import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearchText, splitCatalogTerms } from './search';
import { trimSearchHistory } from './search-history';

const isMatch = (query, phrases) =>
  splitCatalogTerms(query).every(term => createSearchText(phrases).includes(term));

test('a name matches its words in any letter case, with or without separators', () => {
  const wordsArbitrary = fc.array(fc.stringMatching(/^[a-z0-9大疆+%_]{1,6}$/), { minLength: 1 });
  fc.assert(
    fc.property(wordsArbitrary, fc.constantFrom('', ' ', '-', '\u3000'), (words, separator) =>
      isMatch(words.join(separator).toUpperCase(), [words.join(' ')]),
    ),
  );
});

test('a term does not match across two phrases', () => {
  expect(isMatch('prodji', ['Mini 4 Pro', 'DJI'])).toBe(false);
});

test('history keeps the newest 20 queries', () => {
  const queries = Array.from({ length: 21 }, (_, index) => `query ${index}`);
  expect(trimSearchHistory(queries)).toEqual(queries.slice(0, 20));
});
