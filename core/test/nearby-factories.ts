import { DAY_MS } from '../src/common/time';

/** A valid body for POST /invitations, for a meeting a day after `nowMs`. */
export function createInvitationInput(toUserId: string, overrides = {}, nowMs = Date.now()) {
  return {
    toUserId,
    meetAt: new Date(nowMs + DAY_MS).toISOString(),
    lat: 22.5218,
    lng: 113.9931,
    theme: 'river',
    message: 'Sunset by the bay?',
    ...overrides,
  };
}
