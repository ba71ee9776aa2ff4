import { expect, test } from 'vitest';
import { createModel } from '../../test/catalog-factories';
import { compareModels } from './comparison';

const listRows = (models, options) =>
  compareModels(models, 'en', options).flatMap(group => group.rows);

function compareSpec(key, values) {
  return listRows(values.map(value => createModel({ specs: { [key]: value } })))[0];
}

test.each([
  ['the highest value wins', 'maxFlightTimeMin', [34, 46, 31], [false, true, false]],
  ['the lowest value wins', 'takeoffWeightG', [249, 720], [true, false]],
  ['tied best values all win', 'maxFlightTimeMin', [46, 46, 31], [true, true, false]],
  ['a missing value never wins', 'takeoffWeightG', [null, 249, 720], [false, true, false]],
  ['equal values have no winner', 'maxFlightTimeMin', [34, 34], [false, false]],
  ['a single value does not win', 'maxFlightTimeMin', [34, null], [false, false]],
  ['an unranked spec has no winner', 'wheelbaseMm', [200, 300], [false, false]],
])('%s', (_, key, values, expected) => {
  expect(compareSpec(key, values).cells.map(cell => cell.isBest)).toEqual(expected);
});

test('a missing value shows a dash and makes the row differ', () => {
  expect(compareSpec('maxFlightTimeMin', [34, null])).toMatchObject({
    isDiffering: true,
    cells: [{ text: '34 min' }, { text: '—' }],
  });
});

test('only differences removes equal rows and the groups that they leave empty', () => {
  const models = [34, 46].map(maxFlightTimeMin =>
    createModel({ specs: { takeoffWeightG: 249, maxSpeedMs: 16, maxFlightTimeMin } }),
  );
  expect(compareModels(models, 'en', { onlyDifferences: true })).toMatchObject([
    { name: 'Flight performance', rows: [{ label: 'Flight time' }] },
  ]);
});

test('rows fall into the four groups', () => {
  const model = createModel({ retailPriceCny: 1, specs: { tankL: 1, ceilingM: 1, video: '4K' } });
  expect(compareModels([model, model], 'en').map(group => group.name)).toEqual([
    'Parameters',
    'Flight performance',
    'Hardware',
    'Price range',
  ]);
});

test('price rows are derived from the retail price, the range and the reports', () => {
  const models = [
    createModel({ retailPriceCny: 4788, priceMaxCny: 7388 }, [450_000, 440_000, 470_000]),
    createModel({ retailPriceCny: 3000, isPriceApproximate: true }),
  ];
  expect(listRows(models).map(row => row.cells.map(cell => cell.text))).toEqual([
    ['¥4,788', 'about ¥3,000'],
    ['¥4,788 – ¥7,388', 'about ¥3,000'],
    ['¥4,500', '—'],
  ]);
});
