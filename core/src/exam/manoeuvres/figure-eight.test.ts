import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { normalizeDegrees, toRadians } from '../../common/angles';
import { createFigureEight } from './figure-eight';
import { getPhaseIndex } from './manoeuvre';

const STEP_SECONDS = 0.001;
// Excludes the hovers and the instant of the crossover, where the sticks are centred.
const turningSecondsArbitrary = fc
  .integer({ min: 300, max: 4900 })
  .filter(centiseconds => centiseconds !== 2600)
  .map(centiseconds => centiseconds / 100);

const getAngleDifference = (first, second) => normalizeDegrees(first - second + 180) - 180;

describe.each([
  ['forward', 0, 1],
  ['backward', 180, -1],
])('the %s figure-8', (direction, noseOffsetDegrees, pitchSign) => {
  const manoeuvre = createFigureEight(direction);
  const checkStates = assertStates =>
    fc.assert(
      fc.property(turningSecondsArbitrary, seconds => {
        assertStates(manoeuvre.getState(seconds), manoeuvre.getState(seconds + STEP_SECONDS));
      }),
    );

  test('starts and ends in a tail-in hover over the centre cone', () => {
    for (const seconds of [0, manoeuvre.durationSeconds]) {
      const { position, headingDegrees, controls } = manoeuvre.getState(seconds);
      expect(Math.hypot(position.x, position.y)).toBeCloseTo(0);
      expect(headingDegrees).toBeCloseTo(0);
      expect(Math.hypot(...Object.values(controls))).toBe(0);
    }
  });

  test('stays on two circles of 12 m diameter', () => {
    checkStates(({ position }) => {
      expect(Math.hypot(Math.abs(position.x) - 6, position.y)).toBeCloseTo(6);
    });
  });

  test('keeps a constant speed', () => {
    checkStates(({ position }, next) => {
      const distance = Math.hypot(next.position.x - position.x, next.position.y - position.y);
      expect(distance / STEP_SECONDS).toBeCloseTo(Math.PI / 2);
    });
  });

  test(`points the nose ${noseOffsetDegrees}° from the direction of travel`, () => {
    checkStates(({ position, headingDegrees }, next) => {
      const trackRadians = Math.atan2(next.position.x - position.x, next.position.y - position.y);
      const expectedHeading = (trackRadians * 180) / Math.PI + noseOffsetDegrees;
      expect(getAngleDifference(headingDegrees, expectedHeading)).toBeCloseTo(0, 1);
    });
  });

  test('holds the pitch stick in the direction of travel', () => {
    checkStates(({ controls }) => expect(Math.sign(controls.pitch)).toBe(pitchSign));
  });

  test('holds the yaw stick the way the nose turns', () => {
    checkStates(({ controls, headingDegrees }, next) => {
      const turn = getAngleDifference(next.headingDegrees, headingDegrees);
      expect(Math.sign(controls.yaw)).toBe(Math.sign(turn));
    });
  });

  test('rolls towards the centre of the circle', () => {
    checkStates(({ controls, position, headingDegrees }) => {
      const toCentre = { x: Math.sign(position.x) * 6 - position.x, y: -position.y };
      const heading = toRadians(headingDegrees);
      const rightwardDistance = toCentre.x * Math.cos(heading) - toCentre.y * Math.sin(heading);
      expect(Math.sign(controls.roll)).toBe(Math.sign(rightwardDistance));
    });
  });

  test('enters each phase at its start time', () => {
    const indexes = manoeuvre.phases.map(phase => getPhaseIndex(manoeuvre, phase.startSeconds));
    expect(indexes).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });
});
