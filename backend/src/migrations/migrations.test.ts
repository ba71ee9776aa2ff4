import 'reflect-metadata';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/databases';
import { connectDatabase } from '../database/data-source';

let databaseUrl;
let dataSource;

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase();
  dataSource = await connectDatabase(databaseUrl);
  await dataSource.runMigrations();
});
afterEach(async () => {
  await dataSource.destroy();
  await dropDatabase(databaseUrl);
});

async function listColumns() {
  const rows = await dataSource.query(
    `SELECT table_name || '.' || column_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name <> 'migrations'`,
  );
  return rows.map(row => row.name);
}

test('the migrations create every column that an entity maps', async () => {
  const expectedColumns = dataSource.entityMetadatas.flatMap(entity =>
    entity.columns.map(column => `${entity.tableName}.${column.databaseName}`),
  );
  expect(await listColumns()).toEqual(expect.arrayContaining(expectedColumns));
});

test('undoing every migration leaves no table', async () => {
  for (let count = dataSource.migrations.length; count > 0; count--) {
    await dataSource.undoLastMigration();
  }
  expect(await listColumns()).toEqual([]);
});
