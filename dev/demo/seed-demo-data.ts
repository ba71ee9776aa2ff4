import type { DataSource, EntityManager } from 'typeorm';
import { UserEntity } from '../../backend/src/account/user.entity';
import { TEST_LOGINS } from '../test-logins';
import { seedDemoFeed } from './demo-feed';
import { seedDemoInvitations } from './demo-invitations';
import { refreshDemoLocations, seedDemoPilots } from './demo-pilots';
import { seedDemoEditorQueues } from './demo-editor-queues';
import { seedDemoCatalog } from './demo-catalog';
import { seedDemoPlaces } from './demo-places';
import { seedDemoStudyHistory } from './demo-study-history';
import { insertDemoUsers } from './demo-users';

export interface DemoContext {
  manager: EntityManager;
  mediaDirectory: string;
  nowMs: number;
  /** The test logins, in order, then the fictional members. */
  users: UserEntity[];
}

const DEMO_SEEDERS: ((context: DemoContext) => Promise<void>)[] = [
  // Each runs once for a database, after the shipped content is loaded.
  seedDemoFeed,
  seedDemoCatalog,
  seedDemoPlaces,
  seedDemoEditorQueues,
  seedDemoPilots,
  seedDemoInvitations,
  seedDemoStudyHistory,
];

async function insertDemoData(manager: EntityManager, mediaDirectory: string): Promise<void> {
  const nowMs = Date.now();
  const users = await insertDemoUsers(manager, nowMs);
  for (const seedArea of DEMO_SEEDERS) await seedArea({ manager, mediaDirectory, nowMs, users });
}

export function seedDemoData(dataSource: DataSource, mediaDirectory: string): Promise<void> {
  return dataSource.transaction(async manager => {
    const isSeeded = await manager.existsBy(UserEntity, { email: TEST_LOGINS[0].email });
    if (!isSeeded) await insertDemoData(manager, mediaDirectory);
    await refreshDemoLocations(manager);
  });
}
