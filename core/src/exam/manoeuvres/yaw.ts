import { normalizeDegrees, toRadians } from '../../common/angles';
import { getMotion, HOVER_SECONDS, type Manoeuvre } from './manoeuvre';

export const YAW_DIRECTIONS = ['clockwise', 'anticlockwise'] as const;
export type YawDirection = (typeof YAW_DIRECTIONS)[number];

export type YawPhaseId = 'entry' | 'firstSide' | 'noseIn' | 'secondSide' | 'exit';

interface YawOptions {
  direction: YawDirection;
  /** Without position assistance, the pilot leans into a wind that blows from the left. */
  hasWindCorrection: boolean;
}

const TURN_SECONDS = 16;
const WIND_FROM_DEGREES = 270;
const YAW_DEFLECTION = 0.5;
const WIND_DEFLECTION = 0.45;

const getSecondsAt = (degrees: number) => HOVER_SECONDS + (degrees / 360) * TURN_SECONDS;

export function createYaw({ direction, hasWindCorrection }: YawOptions): Manoeuvre<YawPhaseId> {
  const turnSign = direction === 'clockwise' ? 1 : -1;
  const windDeflection = hasWindCorrection ? WIND_DEFLECTION : 0;
  return {
    durationSeconds: TURN_SECONDS + 2 * HOVER_SECONDS,
    phases: [
      { id: 'entry', startSeconds: 0 },
      { id: 'firstSide', startSeconds: getSecondsAt(90) },
      { id: 'noseIn', startSeconds: getSecondsAt(180) },
      { id: 'secondSide', startSeconds: getSecondsAt(270) },
      { id: 'exit', startSeconds: getSecondsAt(345) },
    ],
    getState(seconds) {
      const { progress, speedRatio } = getMotion(seconds, TURN_SECONDS);
      const turnedDegrees = progress * 360;
      const headingDegrees = normalizeDegrees(turnSign * turnedDegrees);
      const relativeWindRadians = toRadians(WIND_FROM_DEGREES - headingDegrees);
      return {
        position: { x: 0, y: 0 },
        headingDegrees,
        turnedDegrees,
        controls: {
          roll: windDeflection * Math.sin(relativeWindRadians),
          pitch: windDeflection * Math.cos(relativeWindRadians),
          yaw: turnSign * YAW_DEFLECTION * speedRatio,
          throttle: 0,
        },
      };
    },
  };
}
