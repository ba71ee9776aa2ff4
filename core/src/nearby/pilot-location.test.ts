import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPilotLocation, roundDistanceKm } from './pilot-location';

const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });

test('every position in a cell gives the same stored location (scenario 25)', () => {
  const positionArbitrary = fc.record({ lat: createRange(18, 53), lng: createRange(74, 135) });
  // Just under half the height and width of a cell.
  const offsetArbitrary = fc.record({
    lat: createRange(-0.00274, 0.00274),
    lng: createRange(-0.00549, 0.00549),
  });
  fc.assert(
    fc.property(positionArbitrary, offsetArbitrary, (position, offset) => {
      const location = createPilotLocation(position);
      const movedPosition = { lat: location.lat + offset.lat, lng: location.lng + offset.lng };
      expect(createPilotLocation(movedPosition)).toEqual(location);
    }),
  );
});

test('a pilot far abroad belongs to no city', () => {
  expect(createPilotLocation({ lat: 51.5, lng: -0.12 }).cityCode).toBeNull();
});

test('a distance is rounded to the nearest half kilometre', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50_000 }), distanceMeters => {
      const roundedMeters = roundDistanceKm(distanceMeters / 1000) * 1000;
      expect(roundedMeters % 500).toBe(0);
      expect(Math.abs(roundedMeters - distanceMeters)).toBeLessThanOrEqual(250);
    }),
  );
});
