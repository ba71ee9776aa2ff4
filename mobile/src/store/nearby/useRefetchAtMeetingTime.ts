import { SECOND_MS } from '@hoverbook/core/common/time';
import type { Invitation } from '@hoverbook/core/nearby/invitation';
import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../hooks';
import { refetchInvitations } from './invitationApi';

const CLOCK_SKEW_MARGIN_MS = 2 * SECOND_MS;
// A longer delay overflows and fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Refetches the inbox when `invitation.meetAt` passes, because the server sends no event for expiry. */
export function useRefetchAtMeetingTime(invitation: Invitation | undefined): void {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const meetAt = invitation?.meetAt;

  useEffect(() => {
    if (!meetAt) return;
    const delayMs = Date.parse(meetAt) + CLOCK_SKEW_MARGIN_MS - device.getTimeMs();
    if (delayMs < 0) return;
    const timer = setTimeout(
      () => dispatch(refetchInvitations()),
      Math.min(delayMs, MAX_TIMER_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [device, dispatch, meetAt]);
}
