import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellSchema, getCell, getCellCenter } from './cells';
import { getDistanceKm } from './distance';

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('Tiananmen is in cell wx4g08', () => {
  expect(getCell({ lat: 39.9075, lng: 116.3913 })).toBe('wx4g08');
});

test('the center of a cell is in that cell', () => {
  fc.assert(
    fc.property(coordinates, point => getCell(getCellCenter(getCell(point))) === getCell(point)),
  );
});

test('a point is less than 700 m from the center of its cell', () => {
  fc.assert(
    fc.property(coordinates, point => getDistanceKm(point, getCellCenter(getCell(point))) < 0.7),
  );
});

test.each(['wx4g0', 'wx4g08b', 'wx4g0a', 'WX4G08'])('%s is not a cell', text => {
  expect(cellSchema.safeParse(text).success).toBe(false);
});
