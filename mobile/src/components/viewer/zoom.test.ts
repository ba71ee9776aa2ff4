import { applyTouchMove, NO_ZOOM } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const createTouches = (...xValues: number[]) => xValues.map(x => ({ x, y: 400 }));

test('a pinch keeps the point between the fingers fixed', () => {
  const zoom = applyTouchMove(NO_ZOOM, createTouches(80, 120), createTouches(60, 140), VIEWPORT);
  expect(zoom).toEqual({ scale: 2, x: 100, y: 0 });
});

test('a drag stops at the edge of the picture', () => {
  const zoom = { scale: 2, x: 0, y: 0 };
  expect(applyTouchMove(zoom, createTouches(0), createTouches(390), VIEWPORT).x).toBe(200);
});

test('lifting one of two fingers does not move the picture', () => {
  const zoom = { scale: 2, x: 30, y: 0 };
  expect(applyTouchMove(zoom, createTouches(80, 320), createTouches(80), VIEWPORT)).toEqual(zoom);
});
