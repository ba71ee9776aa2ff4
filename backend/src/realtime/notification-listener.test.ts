import 'reflect-metadata';
import { expect, onTestFinished, test } from 'vitest';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/databases';
import { NotificationListener } from './notification-listener';
import { SocketRegistry } from './socket-registry';

test('listening succeeds after an attempt that could not reach the database', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const listener = new NotificationListener({ DATABASE_URL: databaseUrl }, new SocketRegistry());
  onTestFinished(async () => {
    await listener.onApplicationShutdown();
    await dropDatabase(databaseUrl);
  });

  await dropDatabase(databaseUrl);
  await expect(listener.ensureListening()).rejects.toThrow();
  await createDatabaseIfMissing(databaseUrl);
  await expect(listener.ensureListening()).resolves.toBeUndefined();
});
