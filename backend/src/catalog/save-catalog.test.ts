import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createBrandInput, createModelInput } from '../../../core/test/catalog-factories';
import { seedCatalog } from '../../test/seed-catalog';
import { startTestServer } from '../../test/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.dataSource.query('DELETE FROM models');
  await seedCatalog(server);
});
afterAll(() => server.close());

const getBody = async path => (await server.createVisitor().get(path)).body;
const getTotal = async query => (await getBody(`/models?${query}`)).total;

test('a Chinese name is found by its pinyin without an alias', async () => {
  expect((await getBody('/models?q=jifei')).items).toMatchObject([{ id: 'xag-p150' }]);
});

test("a brand's new name finds its models", async () => {
  await seedCatalog(server, { brands: [createBrandInput('dji', { name: 'Renamed' })] });
  expect(await getTotal('q=renamed')).toBe(2);
});

test('saving a model keeps its views and rating', async () => {
  const member = await server.signInMember();
  await member.post('/models/dji-air-3/views');
  await member.post('/reviews', { modelId: 'dji-air-3', stars: 4 });
  await seedCatalog(server, { models: [createModelInput('dji-air-3', { name: 'Edited' })] });
  expect(await getBody('/models/dji-air-3')).toMatchObject({
    name: 'Edited',
    views30d: 1,
    ratingAvg: 4,
  });
});

test('totals follow a model to another brand and scenario', async () => {
  await seedCatalog(server, { models: [createModelInput('xag-p150', { scenarios: ['film'] })] });
  const totals = await Promise.all(['', 'brandId=xag', 'brandId=dji&scenario=film'].map(getTotal));
  expect(totals).toEqual([3, 0, 2]);
});

test('deleting a reviewed model lowers the total', async () => {
  await (await server.signInMember()).post('/reviews', { modelId: 'dji-air-3', stars: 4 });
  await server.dataSource.query("DELETE FROM models WHERE id = 'dji-air-3'");
  expect(await getTotal('')).toBe(2);
});

test('a model of an unknown brand is refused', async () => {
  const models = [createModelInput('orphan', { brandId: 'unknown' })];
  await expect(seedCatalog(server, { models })).rejects.toMatchObject({ code: 'unknown_brand' });
});
