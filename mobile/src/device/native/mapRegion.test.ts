import { convertToCamera, convertToRegion, isSameCamera } from './mapRegion';

const viewport = { center: { lat: 40, lng: 116 }, zoom: 9.5, width: 390, height: 600 };

test('a region converts back to the camera that it came from', () => {
  expect(convertToCamera(convertToRegion(viewport), viewport.width)).toEqual({
    center: viewport.center,
    zoom: expect.closeTo(9.5),
  });
});

test("a native map's rounding is not a move", () => {
  expect(isSameCamera(viewport, { center: { lat: 40.001, lng: 116 }, zoom: 9.51 })).toBe(true);
});

test('a drag of ten points is a move', () => {
  expect(isSameCamera(viewport, { center: { lat: 40, lng: 116.02 }, zoom: 9.5 })).toBe(false);
});
