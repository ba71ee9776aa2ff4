import { afterAll, beforeAll, expect, test } from 'vitest';
import { createModelInput } from '../../../core/test/catalog-factories';
import { seedCatalog } from '../../test/seed-catalog';
import { startTestServer } from '../../test/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
  await seedCatalog(server);
});
afterAll(() => server.close());

test('a search with more than 400 matches is filtered, sorted and counted exactly', async () => {
  const models = Array.from({ length: 410 }, (_, index) =>
    createModelInput(`racer-${index + 1}`, { retailPriceCny: index + 1 }),
  );
  await seedCatalog(server, { models });
  const path = '/models?q=racer&minPriceCny=6&sort=priceDesc&pageSize=2';
  expect((await server.createVisitor().get(path)).body).toMatchObject({
    items: [{ id: 'racer-410' }, { id: 'racer-409' }],
    total: 405,
  });
});
