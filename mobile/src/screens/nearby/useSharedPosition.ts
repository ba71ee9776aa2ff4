import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectIsForeground } from '../../store/environmentSlice';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { publishLocation } from '../../store/nearby/locationSharing';
import { refreshPosition } from '../../store/places/positionSlice';
import { type PositionStatus, usePosition } from '../../store/places/usePosition';

/** The phone's position, refreshed each time the screen is shown and published if the member shares. */
export function useSharedPosition(): PositionStatus {
  const dispatch = useAppDispatch();
  const status = usePosition();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isFocused && isForeground) void dispatch(refreshPosition());
  }, [dispatch, isFocused, isForeground]);

  useEffect(() => {
    // After a failure, the next refresh tries again.
    if (status.position && isOnline) dispatch(publishLocation(status.position)).catch(() => null);
  }, [dispatch, status.position, isOnline]);

  return status;
}
