import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { EntityManager } from 'typeorm';
import { UserEntity } from './user.entity';

/**
 * `for_key_share` only delays account deletion, `for_no_key_update` also serializes the member's own
 * writes, and `pessimistic_write` also delays every insert that references the member.
 */
type UserLockMode = 'for_key_share' | 'for_no_key_update' | 'pessimistic_write';

/** Locks the user's row until the transaction ends. Null if the account has been deleted. */
export function lockUserIfExists(
  manager: EntityManager,
  id: string,
  mode: UserLockMode,
): Promise<UserEntity | null> {
  return manager.findOne(UserEntity, { where: { id }, lock: { mode } });
}

/** Locks the caller's row until the transaction ends, or throws a 401 if it has been deleted. */
export async function lockUser(
  manager: EntityManager,
  id: string,
  mode: UserLockMode,
): Promise<UserEntity> {
  const user = await lockUserIfExists(manager, id, mode);
  if (!user) throw commonRefusals.signInRequired();
  return user;
}
