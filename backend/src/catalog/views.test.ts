import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hoverbook/core/common/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createBrandInput, createModelInput } from '../../../core/test/catalog-factories';
import { seedCatalog } from '../../test/seed-catalog';
import { startTestServer } from '../../test/test-server';
import { ViewService } from './view.service';

let server;
let brandId;
let modelId;

async function addModel(name = 'Sample') {
  const model = createModelInput(randomUUID(), { brandId, name });
  await seedCatalog(server, { models: [model] });
  return model.id;
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime('2027-03-01T12:00:00+08:00');
  brandId = randomUUID();
  await seedCatalog(server, { brands: [createBrandInput(brandId, { name: 'Brand' })] });
  modelId = await addModel();
});
afterAll(() => server.close());

const postView = (client, deviceId = client.deviceId) =>
  client.post(`/models/${modelId}/views`, undefined, { 'x-device-id': deviceId });

const addViews = (id, count) =>
  Promise.all(
    Array.from({ length: count }, () => server.createVisitor().post(`/models/${id}/views`)),
  );

async function getViewCounts() {
  const { body } = await server.createVisitor().get(`/models/${modelId}`);
  return [body.views30d, body.viewsTotal];
}

async function listRankedNames(sort) {
  const { body } = await server.createVisitor().get(`/models?brandId=${brandId}&sort=${sort}`);
  return body.items.map(model => model.name);
}

test('concurrent views from one device count once', async () => {
  const visitor = server.createVisitor();
  await Promise.all(Array.from({ length: 20 }, () => postView(visitor)));
  expect(await getViewCounts()).toEqual([1, 1]);
});

test('concurrent views from different devices all count', async () => {
  await addViews(modelId, 40);
  expect(await getViewCounts()).toEqual([40, 40]);
});

test("concurrent views from one member's devices count once", async () => {
  const member = await server.signInMember();
  await Promise.all(Array.from({ length: 10 }, () => postView(member, randomUUID())));
  expect(await getViewCounts()).toEqual([1, 1]);
});

test('viewing, signing in and viewing on this and another device counts once', async () => {
  const member = await server.signInMember();
  await postView(server.createVisitor(), member.deviceId);
  await postView(member);
  await postView(member, randomUUID());
  expect(await getViewCounts()).toEqual([1, 1]);
});

test('a new day starts at midnight in Shanghai', async () => {
  const visitor = server.createVisitor();
  server.clock.setTime('2027-03-01T23:55:00+08:00');
  await postView(visitor);
  server.clock.setTime('2027-03-02T00:00:00+08:00');
  await postView(visitor);
  expect(await getViewCounts()).toEqual([2, 2]);
});

test('a view without a member or a device is refused', async () => {
  const response = await fetch(`${server.url}/models/${modelId}/views`, { method: 'POST' });
  expect(response.status).toBe(400);
});

test.each([
  [29, [1, 1]],
  [30, [0, 1]],
  [400, [0, 1]],
])('%d days after a view, the 30-day and total counts are %j', async (dayCount, expected) => {
  await addViews(modelId, 1);
  server.clock.advanceTime(dayCount * DAY_MS);
  expect(await getViewCounts()).toEqual(expected);
});

test('several processes that expire views at once subtract them once', async () => {
  await postView(await server.signInMember());
  server.clock.advanceTime(DAY_MS);
  await addViews(modelId, 5);
  const services = Array.from(
    { length: 4 },
    () => new ViewService(server.dataSource, server.clock),
  );
  await Promise.all(services.map(service => service.expireViews('2027-03-31')));
  expect(await getViewCounts()).toEqual([5, 6]);
});

test.each(['views', 'viewsTotal'])(
  'ranking by %s breaks ties by rating, then by name',
  async sort => {
    await addViews(await addModel('Viewed'), 1);
    await (
      await server.signInMember()
    ).post('/reviews', { modelId: await addModel('Rated'), stars: 1 });
    await addModel('Alpha');
    expect(await listRankedNames(sort)).toEqual(['Viewed', 'Rated', 'Alpha', 'Sample']);
  },
);

test('old views count only in the all-time ranking', async () => {
  await addViews(await addModel('Veteran'), 2);
  server.clock.advanceTime(30 * DAY_MS);
  await addViews(modelId, 1);
  expect(await listRankedNames('views')).toEqual(['Sample', 'Veteran']);
  expect(await listRankedNames('viewsTotal')).toEqual(['Veteran', 'Sample']);
});
