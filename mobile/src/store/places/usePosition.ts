import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { useCallback, useEffect } from 'react';
import type { PositionFailure, PositionResult } from '../../device/positioning';
import { useAppDispatch, useAppSelector } from '../hooks';
import { fetchPosition, refreshPosition } from './positionSlice';

const MAX_PRECISE_ACCURACY_METERS = 1000;

export interface PositionStatus {
  /** With no `position`, `failure` or `isLocating`, the user has not been asked yet. */
  position?: Coordinate;
  failure?: PositionFailure;
  isLocating: boolean;
  isApproximate: boolean;
  /** May show the system's permission prompt: call it from a control that gives the reason. */
  requestPosition(): Promise<PositionResult>;
}

/** The phone's position. Once the user has allowed it, it is refreshed each time this mounts. */
export function usePosition(): PositionStatus {
  const dispatch = useAppDispatch();
  const { result, isLocating } = useAppSelector(state => state.position);
  const isAllowed = useAppSelector(state => state.preferences.isLocationAllowed);

  useEffect(() => {
    void dispatch(refreshPosition());
  }, [dispatch]);

  const isFound = result?.status === 'found';
  return {
    position: isFound ? result.coordinate : undefined,
    failure: isFound ? undefined : result?.status,
    isLocating: isLocating || (isAllowed && result === null),
    isApproximate: isFound && result.accuracyMeters > MAX_PRECISE_ACCURACY_METERS,
    requestPosition: useCallback(() => dispatch(fetchPosition()), [dispatch]),
  };
}
