import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  clampCamera,
  createProjection,
  fitCamera,
  getEnclosingArea,
  getKmPerPoint,
  getRoundDistanceKm,
  getVisibleBox,
  MAX_ZOOM,
  moveCamera,
} from './camera';
import { isInsideBox } from './coordinate';
import { getDistanceKm } from './distance';
import { listCities } from './regions';
import { TILE_SET_BOUNDS } from './tile-set';

const size = { width: 390, height: 600 };
const viewport = { ...size, center: { lat: 30, lng: 110 }, zoom: 10 };
const points = fc.record({ x: fc.nat(size.width), y: fc.nat(size.height) });

test('what is under the fingers stays under them through a drag and pinch', () => {
  fc.assert(
    fc.property(points, points, fc.integer({ min: -3, max: 9 }), (from, to, zoomChange) => {
      const coordinate = createProjection(viewport).getCoordinate(from);
      const camera = moveCamera(viewport, from, to, zoomChange);
      expect(createProjection({ ...size, ...camera }).getPoint(coordinate)).toEqual({
        x: expect.closeTo(to.x),
        y: expect.closeTo(to.y),
      });
    }),
  );
});

test('a pinch stops at the maximum zoom', () => {
  expect(moveCamera(viewport, { x: 0, y: 0 }, { x: 0, y: 0 }, 20).zoom).toBe(MAX_ZOOM);
});

test('a camera over London is moved to the edge of the tile set', () => {
  const camera = clampCamera({ center: { lat: 51.5, lng: 0 }, zoom: 2 }, size);
  expect(getVisibleBox({ ...size, ...camera })).toMatchObject({
    west: expect.closeTo(TILE_SET_BOUNDS.west),
    north: expect.closeTo(TILE_SET_BOUNDS.north),
  });
});

test('the scale agrees with the haversine distance', () => {
  const east = createProjection(viewport).getCoordinate({ x: 295, y: 300 });
  expect(100 * getKmPerPoint(viewport)).toBeCloseTo(getDistanceKm(viewport.center, east), 3);
});

test("a camera fitted to a province's cities shows them all", () => {
  const centers = listCities('230000').map(city => city.center);
  const box = getVisibleBox({ ...size, ...fitCamera(getEnclosingArea(centers, 5), size) });
  expect(centers.filter(center => !isInsideBox(center, box))).toEqual([]);
});

test.each([
  [0.7, 0.5],
  [1, 1],
  [49, 20],
  [199, 100],
])('%d km rounds down to %d km', (maxKm, expectedKm) => {
  expect(getRoundDistanceKm(maxKm)).toBeCloseTo(expectedKm);
});
