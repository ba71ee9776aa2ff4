import { useEffect } from 'react';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { publishLocation } from '../../store/nearby/locationSharing';
import { refreshPosition } from '../../store/places/positionSlice';
import { type PositionStatus, usePosition } from '../../store/places/usePosition';

/** The phone's position, refreshed each time the screen is shown and published if the member shares. */
export function useSharedPosition(isScreenVisible: boolean): PositionStatus {
  const dispatch = useAppDispatch();
  const status = usePosition();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isScreenVisible) void dispatch(refreshPosition());
  }, [dispatch, isScreenVisible]);

  useEffect(() => {
    // After a failure, the next refresh tries again.
    if (status.position && isOnline) dispatch(publishLocation(status.position)).catch(() => null);
  }, [dispatch, status.position, isOnline]);

  return status;
}
