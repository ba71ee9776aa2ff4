import { randomUUID } from 'node:crypto';
import { subtractDays } from '@hoverbook/core/common/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createModelInput } from '../../../core/test/catalog-factories';
import { signInMembers } from '../../test/community';
import { seedCatalog } from '../../test/seed-catalog';
import { startTestServer } from '../../test/test-server';

const TODAY = '2027-03-01';

let server;
let members;
let modelId;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(`${TODAY}T01:00:00+08:00`);
  await seedCatalog(server);
  members = await signInMembers(server, 10);
});
beforeEach(async () => {
  modelId = randomUUID();
  await seedCatalog(server, { models: [createModelInput(modelId, { retailPriceCny: 1000 })] });
});
afterAll(() => server.close());

const getModel = async () => (await server.createVisitor().get(`/models/${modelId}`)).body;
const postReview = (member, stars) => member.post('/reviews', { modelId, stars });
const postPrice = (member, priceCny, purchasedOn = TODAY) =>
  member.post('/purchase-prices', { modelId, priceCny, purchasedOn });

test('concurrent reviews give an exact rating', async () => {
  await Promise.all(members.map((member, index) => postReview(member, (index % 5) + 1)));
  expect(await getModel()).toMatchObject({
    ratingAvg: 3,
    ratingCount: 10,
    starCounts: [2, 2, 2, 2, 2],
  });
});

test("one member's concurrent reviews leave one, and the rating matches it", async () => {
  await Promise.all([1, 2, 3, 4, 5].map(stars => postReview(members[0], stars)));
  const { body } = await members[0].get(`/models/${modelId}/mine`);
  expect(await getModel()).toMatchObject({ ratingAvg: body.review.stars, ratingCount: 1 });
});

test('editing a review recalculates the rating', async () => {
  await postReview(members[0], 5);
  await postReview(members[1], 1);
  await postReview(members[1], 4);
  expect(await getModel()).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
});

test("an editor's deletion of the only review resets the rating", async () => {
  const { body: review } = await postReview(members[0], 5);
  await (await server.signInEditor()).delete(`/reviews/${review.id}`);
  expect(await getModel()).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

test("a deleted account's review stays without its author", async () => {
  const member = await server.signInMember();
  await postReview(member, 4);
  await server.dataSource.query('DELETE FROM users WHERE id = $1', [member.id]);
  const { body } = await server.createVisitor().get(`/reviews?modelId=${modelId}`);
  expect(body.items).toMatchObject([{ stars: 4, userId: null, author: null }]);
});

test("a blocked member's review is hidden from the member who blocked them", async () => {
  const [author, reader] = [await server.signInMember(), await server.signInMember()];
  await postReview(author, 4);
  await reader.put(`/blocks/${author.id}`);
  expect((await reader.get(`/reviews?modelId=${modelId}`)).body).toMatchObject({
    items: [],
    total: 0,
  });
});

test("one member's concurrent price reports count once", async () => {
  await Promise.all([900, 910, 920].map(priceCny => postPrice(members[0], priceCny)));
  expect(await getModel()).toMatchObject({ purchasePriceCount: 1, purchasePriceMedianCny: null });
});

test('concurrent price reports give an exact median', async () => {
  await Promise.all(members.map((member, index) => postPrice(member, 900 + index)));
  expect(await getModel()).toMatchObject({ purchasePriceCount: 10, purchasePriceMedianCny: 904.5 });
});

test.each([
  [180, 900],
  [181, null],
])('with a third purchase %d days ago, the median is %s', async (ageDays, expectedMedian) => {
  await postPrice(members[0], 800);
  await postPrice(members[1], 900);
  await postPrice(members[2], 1000, subtractDays(TODAY, ageDays));
  expect((await getModel()).purchasePriceMedianCny).toBe(expectedMedian);
});
