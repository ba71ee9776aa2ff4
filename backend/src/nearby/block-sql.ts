import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import type { EntityManager } from 'typeorm';
import { acquireAdvisoryLock } from '../database/advisory-locks';

/**
 * An SQL condition that is true when either member has blocked the other, and false when either id
 * is NULL. Both arguments are SQL expressions: qualified columns or placeholders, never request text.
 * The blocks of `viewerIdSql` are read once for the statement, so it must not be a column.
 */
export function createBlockedSql(viewerIdSql: string, otherIdSql: string): string {
  return `(${otherIdSql} IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerIdSql}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerIdSql})) IS TRUE`;
}

/** Throws a 403 when either member has blocked the other. */
export async function assertNotBlocked(
  manager: EntityManager,
  firstId: string,
  secondId: string,
): Promise<void> {
  const [{ isBlocked }] = await manager.query<[{ isBlocked: boolean }]>(
    `SELECT ${createBlockedSql('$1', '$2')} AS "isBlocked"`,
    [firstId, secondId],
  );
  if (isBlocked) throw nearbyRefusals.blocked();
}

/** Serializes transactions about one pair, so that no invitation is inserted during a block. */
export async function lockMemberPair(
  manager: EntityManager,
  firstId: string,
  secondId: string,
): Promise<void> {
  const pairKey = [firstId, secondId].sort().join();
  await acquireAdvisoryLock(manager, pairKey);
}
