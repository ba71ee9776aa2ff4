import { ownModelDataSchema } from '@hoverbook/core/catalog/member-data';
import { getChinaDate } from '@hoverbook/core/common/time';
import { expect, test } from 'vitest';
import { seedCatalog } from '../../backend/test/seed-catalog';
import { describeContract } from './servers';

const modelId = 'dji-mini-4-pro';
const createReport = changes => ({
  modelId,
  priceCny: 4500,
  purchasedOn: getChinaDate(Date.now()),
  ...changes,
});

function defineTests({ createVisitor, signInMember }) {
  const getOwnData = async member =>
    ownModelDataSchema.strict().parse((await member.get(`/models/${modelId}/mine`)).body);

  test('a view from another device adds one', async () => {
    const { body: before } = await createVisitor().post(`/models/${modelId}/views`);
    const { body: after } = await createVisitor().post(`/models/${modelId}/views`);
    expect(after).toEqual({ views30d: before.views30d + 1, viewsTotal: before.viewsTotal + 1 });
  });

  test("a second review edits the member's first", async () => {
    const member = await signInMember();
    const { body: first } = await member.post('/reviews', { modelId, stars: 2, text: 'Noisy' });
    await member.post('/reviews', { modelId, stars: 4, text: ' Better now ' });
    expect((await member.get('/me/reviews')).body.items).toMatchObject([
      { id: first.id, stars: 4, text: 'Better now', model: { en: { name: 'DJI Mini 4 Pro' } } },
    ]);
  });

  test("a review shows only its author's public profile", async () => {
    const member = await signInMember();
    await member.post('/reviews', { modelId, stars: 5 });
    const { body } = await createVisitor().get(`/reviews?modelId=${modelId}`);
    const { author } = body.items.find(review => review.userId === member.id);
    expect(Object.keys(author).sort()).toEqual(['avatarUrl', 'id', 'nickname']);
  });

  test.each([
    ['0 stars', { stars: 0 }, 400],
    ['6 stars', { stars: 6 }, 400],
    ['half a star', { stars: 4.5 }, 400],
    ['1,000 characters', { stars: 1, text: '🚁'.repeat(1000) }, 200],
    ['1,001 characters', { stars: 1, text: '好'.repeat(1001) }, 400],
  ])('a review with %s has the expected status', async (_, fields, expectedStatus) => {
    const { status } = await (await signInMember()).post('/reviews', { modelId, ...fields });
    expect(status).toBe(expectedStatus);
  });

  test("a second price report edits the member's first", async () => {
    const member = await signInMember();
    const { body: first } = await member.post('/purchase-prices', createReport());
    await member.post('/purchase-prices', createReport({ priceCny: '￥４，６００.５０' }));
    expect((await getOwnData(member)).purchasePrice).toEqual({ ...first, priceCny: 4600.5 });
  });

  test.each([
    [{ priceCny: 4788 * 5 }, 'price_out_of_range'],
    [{ purchasedOn: '2999-01-01' }, 'future_purchase'],
    [{ modelId: 'xag-p150' }, 'no_retail_price'],
  ])('the price report %j is refused with %s', async (changes, expectedCode) => {
    const member = await signInMember();
    const { status, body } = await member.post('/purchase-prices', createReport(changes));
    expect([status, body.code]).toEqual([400, expectedCode]);
  });

  const ownedRecords = [
    ['/reviews', { modelId, stars: 3 }],
    ['/purchase-prices', createReport()],
  ];

  test.each(ownedRecords)('the author can delete from %s', async (path, input) => {
    const member = await signInMember();
    const { body } = await member.post(path, input);
    await member.delete(`${path}/${body.id}`);
    expect(await getOwnData(member)).toMatchObject({ review: null, purchasePrice: null });
  });

  test.each(ownedRecords)('another member cannot delete from %s', async (path, input) => {
    const { body } = await (await signInMember()).post(path, input);
    expect((await (await signInMember()).delete(`${path}/${body.id}`)).status).toBe(403);
  });

  test.each(['/reviews', '/purchase-prices', '/favourites', '/models/unknown/views'])(
    'POST %s for an unknown model is not found',
    async path => {
      const input = createReport({ modelId: 'unknown', stars: 3 });
      expect((await (await signInMember()).post(path, input)).status).toBe(404);
    },
  );

  test('adding a favourite twice lists it once', async () => {
    const member = await signInMember();
    await member.post('/favourites', { modelId });
    await member.post('/favourites', { modelId });
    expect((await member.get('/favourites')).body).toMatchObject({
      items: [{ id: modelId }],
      total: 1,
    });
  });

  test('a favourite can be removed', async () => {
    const member = await signInMember();
    await member.post('/favourites', { modelId });
    await member.delete(`/favourites/${modelId}`);
    expect((await getOwnData(member)).isFavourite).toBe(false);
  });

  test('search history keeps the latest spelling of a repeated query', async () => {
    const member = await signInMember();
    await member.post('/search-history', { query: 'mini4' });
    await member.post('/search-history', { query: 'MINI 4' });
    expect((await member.get('/search-history')).body.queries).toEqual(['MINI 4']);
  });

  test("clearing search history affects only the caller's", async () => {
    const members = [await signInMember(), await signInMember()];
    for (const member of members) await member.post('/search-history', { query: 'air' });
    await members[0].delete('/search-history');
    const responses = await Promise.all(members.map(member => member.get('/search-history')));
    expect(responses.map(({ body }) => body.queries)).toEqual([[], ['air']]);
  });
}

describeContract('catalog activity', defineTests, { seedBackend: seedCatalog });
