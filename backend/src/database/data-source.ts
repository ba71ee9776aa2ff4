import type { Client } from 'pg';
import { DataSource } from 'typeorm';
import * as migrations from '../migrations';
import { OperatorError } from '../operator-error';
import { createConnectionError } from './connection-error';
import * as entities from './entities';
import { SnakeCaseNamingStrategy } from './snake-case-naming';

export const CONNECT_TIMEOUT_MS = 10_000;

/**
 * A client has no `error` listener while the pool hands it to TypeORM, so a disconnect at that moment
 * would end the process. Its queries still reject, and the pool then discards it.
 */
function ignoreErrorEvents(client: Client): void {
  client.on('error', () => {});
}

export async function connectDatabase(databaseUrl: string): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    applicationName: 'hoverbook',
    installExtensions: false,
    parseInt8: true,
    extra: { onConnect: ignoreErrorEvents },
    entities: Object.values(entities),
    migrations: Object.values(migrations),
    namingStrategy: new SnakeCaseNamingStrategy(),
  });
  try {
    return await dataSource.initialize();
  } catch (error) {
    throw createConnectionError(error);
  }
}

export async function assertMigrated(dataSource: DataSource): Promise<void> {
  const hasPendingMigrations = await dataSource.showMigrations();
  if (!hasPendingMigrations) return;
  await dataSource.destroy();
  throw new OperatorError('The database has pending migrations. Run: npm run admin -- migrate');
}
