import { commonRefusals } from '@hoverbook/core/common/refusal';
import type { EntityManager, EntityTarget } from 'typeorm';
import type { Member } from '../http/request-values';

/** Deletes a record if `member` is its author or an editor. */
export async function deleteOwnedRecord(
  manager: EntityManager,
  entity: EntityTarget<{ id: string; userId: string | null }>,
  id: string,
  member: Member,
): Promise<void> {
  const record = await manager.findOneBy(entity, { id });
  if (!record) throw commonRefusals.notFound();
  if (record.userId !== member.id && member.role !== 'editor') throw commonRefusals.forbidden();
  await manager.delete(entity, { id });
}
