import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { createTemporaryDatabase, dropDatabase } from './databases';
import { startStack } from './stack';

/** The whole stack with a built preview, on free ports and a database that `close` drops. */
export async function startTemporaryStack({ hasDemoData = true } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hoverbook-'));
  const databaseUrl = await createTemporaryDatabase();
  const stack = await startStack({
    databaseUrl,
    hasDemoData,
    mediaDirectory: path.join(directory, 'media'),
    buildDirectory: path.join(directory, 'preview'),
    apiPort: 0,
    previewPort: await getPort({ host: '127.0.0.1' }),
  });
  return {
    ...stack,
    databaseUrl,
    async close(): Promise<void> {
      await stack.close();
      await dropDatabase(databaseUrl);
      await rm(directory, { recursive: true });
    },
  };
}
