import type { Coordinate } from '@hoverbook/core/geo/coordinate';

/** `disabled` means that location is turned off for the whole phone. */
export type PositionFailure = 'denied' | 'disabled' | 'timeout';

export type PositionResult =
  { status: 'found'; coordinate: Coordinate; accuracyMeters: number } | { status: PositionFailure };

export interface Positioning {
  /** Asks for permission if needed, and accepts an approximate position. Never rejects. */
  getPosition(): Promise<PositionResult>;
  /** Opens the page of the system's settings where the user can resolve `failure`. */
  openSettings(failure: 'denied' | 'disabled'): Promise<void>;
}
