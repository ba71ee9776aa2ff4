import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInsideBox } from './coordinate';
import { getBoundingBox, getDistanceKm, offsetCoordinate } from './distance';

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('Beijing is about 1,067 km from Shanghai', () => {
  const beijing = { lat: 39.9042, lng: 116.4074 };
  const shanghai = { lat: 31.2304, lng: 121.4737 };
  expect(getDistanceKm(beijing, shanghai)).toBeCloseTo(1067, 0);
});

test('distance is the same in both directions', () => {
  fc.assert(
    fc.property(coordinates, coordinates, (from, to) => {
      expect(getDistanceKm(from, to)).toBeCloseTo(getDistanceKm(to, from), 6);
    }),
  );
});

test('a bounding box contains every point at its radius', () => {
  fc.assert(
    fc.property(coordinates, coordinates, (center, point) =>
      isInsideBox(point, getBoundingBox(center, getDistanceKm(center, point))),
    ),
    { numRuns: 2000 },
  );
});

test('a bounding box is no wider than its circle needs', () => {
  const box = getBoundingBox({ lat: 60, lng: 100 }, 111.195);
  expect(box.north).toBeCloseTo(61, 2);
  expect(box.east).toBeCloseTo(102, 2);
});

test('an offset point is at the given distance, whatever the bearing', () => {
  const start = { lat: 45, lng: 120 };
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(359), (distanceKm, bearingDegrees) => {
      const point = offsetCoordinate(start, distanceKm, bearingDegrees);
      expect(getDistanceKm(start, point)).toBeCloseTo(distanceKm, 5);
    }),
  );
});
