import { normalizeDegrees, toRadians } from '../../common/angles';
import { clampNumber } from '../../common/numbers';
import { getMotion, HOVER_SECONDS, type Manoeuvre, type Position } from './manoeuvre';

/** Instructors fly the figure-8 backwards. */
export type TravelDirection = 'forward' | 'backward';

export type FigureEightPhaseId =
  | 'entry'
  | 'leftQuarter'
  | 'leftNoseIn'
  | 'leftReturn'
  | 'crossover'
  | 'rightQuarter'
  | 'rightNoseIn'
  | 'exit';

/** Licence Exam Measures, annexes 2 and 3. */
export const CIRCLE_RADIUS_METRES = 6;
export const HEADING_TOLERANCE_DEGREES: Record<TravelDirection, number> = {
  forward: 30,
  backward: 25,
};

export const TOTAL_DEGREES = 720;
const FLIGHT_SECONDS = 48;
/** Yaw and roll reverse over this angle on each side of the centre cone. */
const CROSSOVER_DEGREES = 20;
const PITCH_DEFLECTION = 0.5;
const YAW_DEFLECTION = 0.5;
const ROLL_DEFLECTION = 0.25;

const getSecondsAt = (degrees: number) =>
  HOVER_SECONDS + (degrees / TOTAL_DEGREES) * FLIGHT_SECONDS;
const getTravelSign = (direction: TravelDirection) => (direction === 'forward' ? 1 : -1);
/** -1 on the left circle, which is flown first, and 1 on the right. */
const getCircleSign = (turnedDegrees: number) => (turnedDegrees < 360 ? -1 : 1);

export function getTrackPosition(turnedDegrees: number, direction: TravelDirection): Position {
  const radians = toRadians(turnedDegrees);
  return {
    x: getCircleSign(turnedDegrees) * CIRCLE_RADIUS_METRES * (1 - Math.cos(radians)),
    y: getTravelSign(direction) * CIRCLE_RADIUS_METRES * Math.sin(radians),
  };
}

export const CONE_POSITIONS = [0, 90, 180, 270, 450, 540, 630].map(degrees =>
  getTrackPosition(degrees, 'forward'),
);

export function createFigureEight(direction: TravelDirection): Manoeuvre<FigureEightPhaseId> {
  const travelSign = getTravelSign(direction);
  return {
    durationSeconds: FLIGHT_SECONDS + 2 * HOVER_SECONDS,
    phases: [
      { id: 'entry', startSeconds: 0 },
      { id: 'leftQuarter', startSeconds: getSecondsAt(90) },
      { id: 'leftNoseIn', startSeconds: getSecondsAt(180) },
      { id: 'leftReturn', startSeconds: getSecondsAt(270) },
      { id: 'crossover', startSeconds: getSecondsAt(360) },
      { id: 'rightQuarter', startSeconds: getSecondsAt(450) },
      { id: 'rightNoseIn', startSeconds: getSecondsAt(540) },
      { id: 'exit', startSeconds: getSecondsAt(630) },
    ],
    getState(seconds) {
      const { progress, speedRatio } = getMotion(seconds, FLIGHT_SECONDS);
      const turnedDegrees = progress * TOTAL_DEGREES;
      const turnRatio = clampNumber((turnedDegrees - 360) / CROSSOVER_DEGREES, -1, 1) * speedRatio;
      return {
        position: getTrackPosition(turnedDegrees, direction),
        headingDegrees: normalizeDegrees(travelSign * getCircleSign(turnedDegrees) * turnedDegrees),
        turnedDegrees,
        controls: {
          roll: ROLL_DEFLECTION * turnRatio,
          pitch: travelSign * PITCH_DEFLECTION * speedRatio,
          yaw: travelSign * YAW_DEFLECTION * turnRatio,
          throttle: 0,
        },
      };
    },
  };
}
