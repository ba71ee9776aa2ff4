import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { EntityManager } from 'typeorm';
import { UserEntity } from './user.entity';

/**
 * Locks the caller's row until the transaction ends. `for_key_share` only delays account deletion,
 * `for_no_key_update` also serializes the member's own writes, and `pessimistic_write` also delays
 * every insert that references the member.
 */
export async function lockUser(
  manager: EntityManager,
  id: string,
  mode: 'for_key_share' | 'for_no_key_update' | 'pessimistic_write',
): Promise<UserEntity> {
  const user = await manager.findOne(UserEntity, { where: { id }, lock: { mode } });
  if (!user) throw commonRefusals.signInRequired();
  return user;
}
