import type { EntityManager } from 'typeorm';

/** Waits for the lock named `key`, and holds it until the transaction of `manager` ends. */
export async function acquireAdvisoryLock(manager: EntityManager, key: string): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

/** As `acquireAdvisoryLock`, but returns false instead of waiting. */
export async function tryAcquireAdvisoryLock(
  manager: EntityManager,
  key: string,
): Promise<boolean> {
  const [{ isAcquired }] = await manager.query<[{ isAcquired: boolean }]>(
    'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS "isAcquired"',
    [key],
  );
  return isAcquired;
}
