import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toRadians } from '../../common/angles';
import { createYaw, YAW_DIRECTIONS } from './yaw';

const secondsArbitrary = fc.integer({ min: 0, max: 2000 }).map(centiseconds => centiseconds / 100);
const directionArbitrary = fc.constantFrom(...YAW_DIRECTIONS);

test.each([
  ['clockwise', [0, 90, 180, 270, 345]],
  ['anticlockwise', [0, 270, 180, 90, 15]],
])('the phases of the %s yaw start on the headings that they describe', (direction, expected) => {
  const { phases, getState } = createYaw({ direction, hasWindCorrection: false });
  const headings = phases.map(phase => Math.round(getState(phase.startSeconds).headingDegrees));
  expect(headings).toEqual(expected);
});

test('the yaw ends after exactly one turn', () => {
  const yaw = createYaw({ direction: 'clockwise', hasWindCorrection: false });
  expect(yaw.getState(yaw.durationSeconds).turnedDegrees).toBe(360);
});

test('the wind correction leans the aircraft to the left of the field on every heading', () => {
  fc.assert(
    fc.property(directionArbitrary, secondsArbitrary, (direction, seconds) => {
      const state = createYaw({ direction, hasWindCorrection: true }).getState(seconds);
      const { roll, pitch } = state.controls;
      const heading = toRadians(state.headingDegrees);
      expect(roll * Math.cos(heading) + pitch * Math.sin(heading)).toBeLessThan(0);
      expect(pitch * Math.cos(heading) - roll * Math.sin(heading)).toBeCloseTo(0);
    }),
  );
});

test('roll and pitch stay centred without wind correction', () => {
  fc.assert(
    fc.property(directionArbitrary, secondsArbitrary, (direction, seconds) => {
      const { controls } = createYaw({ direction, hasWindCorrection: false }).getState(seconds);
      expect(Math.hypot(controls.roll, controls.pitch)).toBe(0);
    }),
  );
});
