/** Stick deflections from -1 to 1. Positive is right, forward or up; throttle 0 holds height. */
export interface Controls {
  roll: number;
  pitch: number;
  yaw: number;
  throttle: number;
}

export type Channel = keyof Controls;

/** Mode 2 is 美国手 and mode 1 is 日本手. */
export const STICK_MODES = ['mode2', 'mode1'] as const;
export type StickMode = (typeof STICK_MODES)[number];

export interface StickChannels {
  horizontal: Channel;
  vertical: Channel;
}

export const STICK_LAYOUTS: Record<StickMode, Record<'left' | 'right', StickChannels>> = {
  mode2: {
    left: { horizontal: 'yaw', vertical: 'throttle' },
    right: { horizontal: 'roll', vertical: 'pitch' },
  },
  mode1: {
    left: { horizontal: 'yaw', vertical: 'pitch' },
    right: { horizontal: 'roll', vertical: 'throttle' },
  },
};
