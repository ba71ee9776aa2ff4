import { nearbyRefusals } from './refusals';

/** What one member may do in one Asia/Shanghai day. */
export const DAILY_QUOTAS = {
  invitation: { limit: 10, createRefusal: nearbyRefusals.invitationLimit },
  // Too few requests to collect every pilot's cell by moving the search origin.
  search: { limit: 200, createRefusal: nearbyRefusals.searchLimit },
};
export type QuotaKind = keyof typeof DAILY_QUOTAS;
