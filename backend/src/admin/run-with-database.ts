import type { DataSource } from 'typeorm';
import { assertMigrated, connectDatabase } from '../database/data-source';
import { parseSettings, settingsSchema } from '../settings';

/** Runs `command` with a connection to DATABASE_URL, and closes it afterwards. */
export async function runWithDatabase(
  command: (dataSource: DataSource) => Promise<void>,
  { allowPendingMigrations = false } = {},
): Promise<void> {
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const dataSource = await connectDatabase(DATABASE_URL);
  if (!allowPendingMigrations) await assertMigrated(dataSource);
  try {
    await command(dataSource);
  } finally {
    await dataSource.destroy();
  }
}
