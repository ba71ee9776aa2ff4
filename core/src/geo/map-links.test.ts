import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertDatum } from './datums';
import { getDistanceKm } from './distance';
import { createMapLink } from './map-links';

const destination = { name: 'Gate', lat: 39.9075, lng: 116.3913 };

test.each(['android', 'ios'])('Amap on %s gets GCJ-02 and is told so (scenario 24)', platform => {
  expect(createMapLink('amap', platform, destination)).toBe(
    `${platform}amap://viewMap?sourceApplication=hoverbook&poiname=Gate&lat=39.908901&lon=116.397541&dev=0`,
  );
});

test('Baidu Maps gets BD-09 and is told so (scenario 24)', () => {
  const parameters = new URL(createMapLink('baidu', 'android', destination)).searchParams;
  expect(parameters.get('location')).toMatch(/^39\.9152\d\d,116\.4039\d\d$/);
  expect(parameters.get('coord_type')).toBe('bd09ll');
});

test('Apple Maps gets GCJ-02 (scenario 24)', () => {
  expect(createMapLink('apple', 'ios', destination)).toBe(
    'https://maps.apple.com/?ll=39.908901,116.397541&q=Gate',
  );
});

test('a geo: link keeps WGS-84 (scenario 24)', () => {
  expect(createMapLink('system', 'android', destination)).toBe(
    'geo:39.907500,116.391300?q=39.907500,116.391300(Gate)',
  );
});

test('any name arrives as one query parameter', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const name = `${text}&lat=0#`;
      const link = createMapLink('amap', 'android', { ...destination, name });
      expect(new URL(link).searchParams.get('poiname')).toBe(name);
    }),
  );
});

test('parentheses in a name do not end the label of a geo: link', () => {
  const link = createMapLink('system', 'android', { ...destination, name: 'Shop (East)' });
  expect(link).toMatch(/\(Shop%20%28East%29\)$/);
});

test('converting to a datum and back moves a point less than a metre', () => {
  const points = fc.record({
    lat: fc.double({ min: 18, max: 53, noNaN: true }),
    lng: fc.double({ min: 74, max: 135, noNaN: true }),
  });
  fc.assert(
    fc.property(points, fc.constantFrom('gcj02', 'bd09'), (point, datum) => {
      const restored = convertDatum(convertDatum(point, 'wgs84', datum), datum, 'wgs84');
      return getDistanceKm(point, restored) < 0.001;
    }),
  );
});
