import { useUser } from '../hooks';
import { useGetPendingInvitationsQuery } from './invitationApi';
import { useRefetchAtMeetingTime } from './useRefetchAtMeetingTime';

/** The number of invitations that await the member's answer; 0 for a visitor. */
export function usePendingInvitationCount(): number {
  const isVisitor = useUser() === null;
  const { currentData } = useGetPendingInvitationsQuery(undefined, {
    skip: isVisitor,
    refetchOnFocus: true,
  });
  useRefetchAtMeetingTime(currentData?.items[0]);
  return currentData?.total ?? 0;
}
