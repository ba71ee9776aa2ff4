/** The app's mark on a 96-unit square: a drone hovering above an open book. */
export const APP_MARK = {
  size: 96,
  strokeWidth: 4,
  droneStrokes: 'M19 23H39M57 23H77M29 23V30Q29 34 33 34H63Q67 34 67 30V23',
  droneBody: 'M44 28H52Q58 28 58 34Q58 42 48 42Q38 42 38 34Q38 28 44 28Z',
  bookPages:
    'M20 51Q34 49 46 57V77Q34 69 20 71Q18 71 18 69V53Q18 51 20 51ZM76 51Q62 49 50 57V77Q62 69 76 71Q78 71 78 69V53Q78 51 76 51Z',
} as const;
