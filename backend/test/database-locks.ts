import { vi } from 'vitest';

const LOCK_WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

/** Runs `lockSql` in an open transaction, and returns the function that releases its locks. */
export async function acquireLock(dataSource, lockSql: string, parameters = []) {
  const queryRunner = dataSource.createQueryRunner();
  await queryRunner.startTransaction();
  await queryRunner.query(lockSql, parameters);
  return async () => {
    await queryRunner.rollbackTransaction();
    await queryRunner.release();
  };
}

/** Until it is released, each write by `member` blocks inside its transaction. */
export function acquireMemberLock(dataSource, member) {
  return acquireLock(dataSource, 'SELECT FROM users WHERE id = $1 FOR UPDATE', [member.id]);
}

export function waitForBlockedQueries(dataSource, expectedCount = 1) {
  return vi.waitUntil(async () => {
    const rows = await dataSource.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length >= expectedCount;
  }, LOCK_WAIT_OPTIONS);
}
