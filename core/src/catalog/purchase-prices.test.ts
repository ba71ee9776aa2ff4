import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceSchema } from './input-fields';
import { convertToFen, convertToYuan, formatYuan } from './prices';
import { findPurchasePriceRefusal, getMedianPriceCny } from './purchase-prices';

const TODAY = '2027-01-08';
const fenArbitrary = fc.integer({ min: 1, max: 2_000_000_000 });

test.each([
  ['two reports have no median', [100, 200], null],
  ['three reports give the middle one', [90_000, 1_000_000, 100_000], 1000],
  ['four reports give the mean of the middle two', [100, 200, 300, 9000], 2.5],
  ['half a fen is rounded', [1, 1, 2, 2], 0.02],
])('%s', (_, pricesFen, expected) => {
  expect(getMedianPriceCny(pricesFen)).toBe(expected);
});

test('at most half of the reports lie on either side of the median', () => {
  fc.assert(
    fc.property(fc.array(fenArbitrary, { minLength: 3 }), prices => {
      const median = convertToFen(getMedianPriceCny(prices));
      const sides = [
        prices.filter(price => price < median),
        prices.filter(price => price > median),
      ];
      return sides.every(side => side.length <= prices.length / 2);
    }),
  );
});

test.each([
  [1436.39, 'price_out_of_range'],
  [1436.4, undefined],
  [14_364, undefined],
  [14_364.01, 'price_out_of_range'],
])('against a retail price of 4788, %d gives the refusal %s', (priceCny, expectedCode) => {
  expect(findPurchasePriceRefusal({ priceCny, purchasedOn: TODAY }, 4788, TODAY)?.code).toBe(
    expectedCode,
  );
});

test('a purchase dated tomorrow is refused', () => {
  const report = { priceCny: 4788, purchasedOn: '2027-01-09' };
  expect(findPurchasePriceRefusal(report, 4788, TODAY).code).toBe('future_purchase');
});

test.each(['4788.5', ' ¥ 4,788.50 ', '￥４，７８８。５', '4 788.5元'])(
  '%s is read as 4788.5',
  text => {
    expect(priceSchema.parse(text)).toBe(4788.5);
  },
);

test.each(['', '47,88', '4.788', '-1', '0', '1e3', '4千'])('"%s" is not a price', text => {
  expect(priceSchema.safeParse(text).success).toBe(false);
});

test('a formatted price parses to the same amount', () => {
  fc.assert(
    fc.property(
      fenArbitrary.map(convertToYuan),
      yuan => priceSchema.parse(formatYuan(yuan)) === yuan,
    ),
  );
});
