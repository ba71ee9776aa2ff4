import { afterAll, beforeAll, describe } from 'vitest';
import { createApiClient, createEmail, signInClient } from '../../backend/test/api-client';
import { startTestServer } from '../../backend/test/test-server';
import { startInMemoryServer } from '../../mobile/test/server/inMemoryServer';

interface Seeders {
  seedBackend?(backend): Promise<unknown>;
  seedInMemoryServer?(server): unknown;
}

function signInInMemoryEditor(server) {
  const { token, user } = server.createSession(createEmail(), { role: 'editor' });
  return { ...createApiClient(server.url, token), id: user.id };
}

/**
 * Runs `defineTests` against the real backend and against the app's in-memory server, which keeps
 * the two in agreement. The seeders give both the same data.
 */
export function describeContract(name: string, defineTests, seeders: Seeders = {}) {
  const implementations = [
    {
      label: 'backend',
      startServer: startTestServer,
      seedServer: seeders.seedBackend,
      signInEditor: backend => backend.signInEditor(),
    },
    {
      label: 'in-memory server',
      startServer: startInMemoryServer,
      seedServer: seeders.seedInMemoryServer,
      signInEditor: signInInMemoryEditor,
    },
  ];

  describe.each(implementations)(`${name}: $label`, ({ startServer, seedServer, signInEditor }) => {
    let server;
    beforeAll(async () => {
      server = await startServer();
      await seedServer?.(server);
    });
    afterAll(() => server.close());

    const findLatestCode = (email: string) => server.inbox.findLatestCode(email);
    defineTests({
      findLatestCode,
      createVisitor: () => createApiClient(server.url),
      signInMember: () => signInClient(server.url, findLatestCode),
      signInEditor: () => signInEditor(server),
    });
  });
}
