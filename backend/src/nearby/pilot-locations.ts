import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { createPilotLocation } from '@hoverbook/core/nearby/pilot-location';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import type { EntityManager } from 'typeorm';
import { UserEntity } from '../account/user.entity';
import { PilotLocationEntity } from './pilot-location.entity';

/** Saving and deleting both hold this lock, so a save cannot commit after sharing is turned off. */
function lockUser(manager: EntityManager, id: string): Promise<UserEntity | null> {
  return manager.findOne(UserEntity, { where: { id }, lock: { mode: 'for_no_key_update' } });
}

/** Stores the cell of `position`, or throws a 409 if sharing is off. Needs a transaction. */
export async function savePilotLocation(
  manager: EntityManager,
  userId: string,
  position: Coordinate,
  updatedAt: Date,
): Promise<void> {
  const user = await lockUser(manager, userId);
  if (!user?.shareLocation) throw nearbyRefusals.locationNotShared();
  const location = { ...createPilotLocation(position), userId, updatedAt };
  await manager.upsert(PilotLocationEntity, location, ['userId']);
}

/** Must run in the transaction that sets `shareLocation` to false, before or after that update. */
export async function deletePilotLocation(manager: EntityManager, userId: string): Promise<void> {
  await lockUser(manager, userId);
  await manager.delete(PilotLocationEntity, { userId });
}
