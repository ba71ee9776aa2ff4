import { clampNumber } from '../../common/numbers';
import type { Controls } from './sticks';

/** Metres from the centre cone: `x` to the pilot's right, `y` away from the pilot. */
export interface Position {
  x: number;
  y: number;
}

export interface FlightState {
  position: Position;
  /** Clockwise from tail-in, so 180 is nose-in. */
  headingDegrees: number;
  /** The total angle flown so far, in either direction. */
  turnedDegrees: number;
  controls: Controls;
}

interface Phase<PhaseId extends string> {
  id: PhaseId;
  startSeconds: number;
}

/** An ideal flight as a function of time. */
export interface Manoeuvre<PhaseId extends string = string> {
  durationSeconds: number;
  phases: [Phase<PhaseId>, ...Phase<PhaseId>[]];
  getState(seconds: number): FlightState;
}

/** Licence Exam Measures, annexes 2 to 4, in wind up to 4 m/s. */
export const HORIZONTAL_TOLERANCE_METRES = 2;

/** The hover before and after the movement. */
export const HOVER_SECONDS = 2;
const RAMP_SECONDS = 1;

/**
 * Constant speed for `movingSeconds`, with a linear ramp centred on each end.
 * `progress` and `speedRatio` both range from 0 to 1.
 */
export function getMotion(seconds: number, movingSeconds: number) {
  const acceleration = getRamp(seconds - HOVER_SECONDS);
  const braking = getRamp(seconds - HOVER_SECONDS - movingSeconds);
  return {
    speedRatio: acceleration.value - braking.value,
    progress: clampNumber((acceleration.integral - braking.integral) / movingSeconds, 0, 1),
  };
}

/** A ramp from 0 to 1 centred on `seconds` = 0, and its integral over time. */
function getRamp(seconds: number) {
  const value = clampNumber(seconds / RAMP_SECONDS + 0.5, 0, 1);
  return { value, integral: value < 1 ? (value ** 2 * RAMP_SECONDS) / 2 : seconds };
}

export function getPhaseIndex({ phases }: Manoeuvre, seconds: number): number {
  return phases.filter(phase => phase.startSeconds <= seconds).length - 1;
}
