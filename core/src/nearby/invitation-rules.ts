import { commonRefusals } from '../common/refusal';
import type { Invitation, InvitationInput, InvitationStatus } from './invitation';
import { nearbyRefusals } from './refusals';

const STATUS_AFTER_ACTION = {
  accept: 'accepted',
  decline: 'declined',
  cancel: 'cancelled',
} as const;
export type InvitationAction = keyof typeof STATUS_AFTER_ACTION;

type InvitationState = Pick<Invitation, 'toUserId' | 'meetAt' | 'status'>;

export function isMeetingInFuture(meetAt: string, nowMs: number): boolean {
  return Date.parse(meetAt) > nowMs;
}

export function assertCanSend(input: InvitationInput, senderId: string, nowMs: number): void {
  if (input.toUserId === senderId) throw nearbyRefusals.selfInvitation();
  if (!isMeetingInFuture(input.meetAt, nowMs)) throw nearbyRefusals.pastMeeting();
}

/** `expired` is never stored: it is a pending invitation read at or after `meetAt`. */
export function getInvitationStatus(invitation: InvitationState, nowMs: number): InvitationStatus {
  const { status, meetAt } = invitation;
  return status === 'pending' && !isMeetingInFuture(meetAt, nowMs) ? 'expired' : status;
}

/** `memberId` is the sender or the recipient. */
export function listAllowedActions(
  invitation: InvitationState,
  memberId: string,
  nowMs: number,
): InvitationAction[] {
  if (!isMeetingInFuture(invitation.meetAt, nowMs)) return [];
  if (invitation.status === 'accepted') return ['cancel'];
  if (invitation.status !== 'pending') return [];
  return memberId === invitation.toUserId ? ['decline', 'accept'] : ['cancel'];
}

/** The status after `action`. Throws 403 for the wrong party, and 409 when it comes too late. */
export function getNextStatus(
  invitation: InvitationState,
  action: InvitationAction,
  memberId: string,
  nowMs: number,
): Exclude<InvitationStatus, 'expired'> {
  if (listAllowedActions(invitation, memberId, nowMs).includes(action)) {
    return STATUS_AFTER_ACTION[action];
  }
  throw getInvitationStatus(invitation, nowMs) === 'pending'
    ? commonRefusals.forbidden()
    : nearbyRefusals.invitationChanged();
}
