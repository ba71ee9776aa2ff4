import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { createPilotLocation } from '@hoverbook/core/nearby/pilot-location';
import { nearbyRefusals } from '@hoverbook/core/nearby/refusals';
import type { EntityManager } from 'typeorm';
import { lockUserIfExists } from '../account/lock-user';
import { PilotLocationEntity } from './pilot-location.entity';

/** Stores the cell of `position`, or throws a 409 if sharing is off. Needs a transaction. */
export async function savePilotLocation(
  manager: EntityManager,
  userId: string,
  position: Coordinate,
  updatedAt: Date,
): Promise<void> {
  // A profile update holds the same lock, so a save cannot commit after sharing is turned off.
  const user = await lockUserIfExists(manager, userId, 'for_no_key_update');
  if (!user?.shareLocation) throw nearbyRefusals.locationNotShared();
  const location = { ...createPilotLocation(position), userId, updatedAt };
  await manager.upsert(PilotLocationEntity, location, ['userId']);
}

/** Must run in the transaction that locks the user and sets `shareLocation` to false. */
export async function deletePilotLocation(manager: EntityManager, userId: string): Promise<void> {
  await manager.delete(PilotLocationEntity, { userId });
}
