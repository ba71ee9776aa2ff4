import { authorSchema } from '@hoverbook/core/account/user';
import type { PilotLocation } from '@hoverbook/core/nearby/pilot-location';
import { DAILY_QUOTAS, type QuotaKind } from '@hoverbook/core/nearby/quotas';
import type { ServerContext } from './serverContext';

export function createNearbyState() {
  return {
    locations: new Map<string, PilotLocation>(),
    /** The body of each PUT /location, as sent. */
    receivedPositions: [],
    /** The city of every request's IP address. */
    ipCityCode: null as string | null,
    /** Each entry is "blockerId,blockedId". */
    blocks: new Set<string>(),
    /** Newest first. */
    invitations: [],
    quotaCounts: new Map<string, number>(),
  };
}
export type NearbyState = ReturnType<typeof createNearbyState>;

export const getAuthor = ({ users }: ServerContext, id: string) =>
  authorSchema.parse(users.get(id));

export function isBlocked({ blocks }: NearbyState, firstId: string, secondId: string) {
  return blocks.has([firstId, secondId].join()) || blocks.has([secondId, firstId].join());
}

export function consumeQuota({ quotaCounts }: NearbyState, userId: string, kind: QuotaKind) {
  const { limit, createRefusal } = DAILY_QUOTAS[kind];
  const key = `${kind} ${userId}`;
  const usedCount = quotaCounts.get(key) ?? 0;
  if (usedCount >= limit) throw createRefusal(limit);
  quotaCounts.set(key, usedCount + 1);
}
