import { getCell, getCellCenter } from '@hoverbook/core/geo/cells';
import { offsetCoordinate } from '@hoverbook/core/geo/distance';
import { findCityByName } from '@hoverbook/core/geo/regions';
import { pilotProfileSchema } from '@hoverbook/core/nearby/pilot';
import { expect, test } from 'vitest';
import { seedCatalog } from '../../backend/test/seed-catalog';
import { describeContract } from './servers';

// Each test uses a city of its own, far from the others.
const getCenter = (cityName: string) => getCellCenter(getCell(findCityByName(cityName).center));

const searchNearby = (viewer, origin, query = '') =>
  viewer.get(`/nearby?${query}`, { 'x-cell': getCell(origin) });

const listNearbyIds = async (viewer, origin, query = '') =>
  (await searchNearby(viewer, origin, query)).body.items.map(pilot => pilot.userId);

function defineTests({ createVisitor, signInMember }) {
  async function createPilotAt(position, profile = {}) {
    const pilot = await signInMember();
    await pilot.patch('/me', { shareLocation: true, ...profile });
    await pilot.put('/location', position);
    return pilot;
  }

  test.each(['/nearby?city=auto', '/blocks', '/invitations'])(
    'a visitor cannot read %s',
    async path => {
      expect((await createVisitor().get(path)).status).toBe(401);
    },
  );

  test("a result holds the public profile, a rounded distance and the cell's centre", async () => {
    const position = offsetCoordinate(getCenter('Shenzhen'), 3.6, 0);
    const profile = { nickname: 'Night Owl', interests: ['film'] };
    const pilot = await createPilotAt(position, { ...profile, ownedModelIds: ['dji-mini-4-pro'] });

    const { body } = await searchNearby(await signInMember(), getCenter('Shenzhen'));
    expect(body.items).toEqual([
      {
        ...profile,
        userId: pilot.id,
        avatarUrl: null,
        models: [{ id: 'dji-mini-4-pro', name: '大疆 Mini 4 Pro', en: { name: 'DJI Mini 4 Pro' } }],
        distanceKm: 3.5,
        pin: getCellCenter(getCell(position)),
      },
    ]);
  });

  test('each radius lists the pilots within it, nearest first', async () => {
    const origin = getCenter('Beijing');
    const pilotIds = [];
    for (const distanceKm of [55, 45, 15, 3]) {
      pilotIds.unshift((await createPilotAt(offsetCoordinate(origin, distanceKm, 45))).id);
    }
    const viewer = await signInMember();
    expect(await listNearbyIds(viewer, origin, 'radius=5')).toEqual(pilotIds.slice(0, 1));
    expect(await listNearbyIds(viewer, origin, 'radius=20')).toEqual(pilotIds.slice(0, 2));
    expect(await listNearbyIds(viewer, origin, 'radius=50')).toEqual(pilotIds.slice(0, 3));
  });

  test('without X-Cell, the search is around the stored cell and omits the member', async () => {
    const viewer = await createPilotAt(getCenter('Chengdu'));
    const neighbour = await createPilotAt(getCenter('Chengdu'));
    const { body } = await viewer.get('/nearby');
    expect(body).toMatchObject({ total: 1, items: [{ userId: neighbour.id, distanceKm: 0 }] });
  });

  test('a search with no cell and no city is refused', async () => {
    const { status, body } = await (await signInMember()).get('/nearby');
    expect([status, body.code]).toEqual([400, 'location_required']);
  });

  test.each([
    ['radius=7', 'ws105r'],
    ['radius=', 'ws105r'],
    ['city=999999', 'ws105r'],
    ['radius=5', 'ws105r7'],
  ])('the query %s with the cell %s is refused', async (query, cell) => {
    const { status, body } = await (
      await signInMember()
    ).get(`/nearby?${query}`, { 'x-cell': cell });
    expect([status, body.code]).toEqual([400, 'invalid_input']);
  });

  test('a member who does not share cannot store a location', async () => {
    const { status, body } = await (await signInMember()).put('/location', getCenter('Wuhan'));
    expect([status, body.code]).toEqual([409, 'location_not_shared']);
  });

  test('turning sharing off removes the pilot from results', async () => {
    const pilot = await createPilotAt(getCenter('Harbin'));
    await pilot.patch('/me', { shareLocation: false });
    expect(await listNearbyIds(await signInMember(), getCenter('Harbin'))).toEqual([]);
  });

  test("a city's list has neither distances nor pins", async () => {
    const { code, center } = findCityByName('Kunming');
    const pilot = await createPilotAt(center);
    const { body } = await (await signInMember()).get(`/nearby?city=${code}`);
    expect(body).toMatchObject({
      cityCode: code,
      total: 1,
      items: [{ userId: pilot.id, distanceKm: null, pin: null }],
    });
  });

  test('an address with no city gives an empty list with no city', async () => {
    const { body } = await (await signInMember()).get('/nearby?city=auto');
    expect(body).toEqual({ items: [], page: 1, pageSize: 20, total: 0, cityCode: null });
  });

  test('of 205 searches sent at once, 200 are answered', async () => {
    const viewer = await signInMember();
    const responses = await Promise.all(
      Array.from({ length: 205 }, () => searchNearby(viewer, getCenter('Lhasa'))),
    );
    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals.map(({ status, body }) => [status, body.code])).toEqual(
      Array(5).fill([429, 'nearby_daily_limit']),
    );
  });

  test('a profile has only public fields', async () => {
    const pilot = await createPilotAt(getCenter('Lanzhou'), { city: '兰州' });
    const { body } = await (await signInMember()).get(`/pilots/${pilot.id}`);
    expect(pilotProfileSchema.strict().parse(body)).toMatchObject({
      userId: pilot.id,
      city: '兰州',
    });
  });

  async function createBlockedPair(cityName: string) {
    const blocker = await createPilotAt(getCenter(cityName));
    const blocked = await createPilotAt(getCenter(cityName));
    await blocker.put(`/blocks/${blocked.id}`);
    return [blocker, blocked];
  }

  test('a block hides both pilots from each other, by radius and by city', async () => {
    for (const viewer of await createBlockedPair('Shanghai')) {
      expect((await viewer.get('/nearby')).body.total).toBe(0);
      expect((await viewer.get(`/nearby?city=${findCityByName('Shanghai').code}`)).body.total).toBe(
        0,
      );
    }
  });

  test('a block refuses the profile either way', async () => {
    const [blocker, blocked] = await createBlockedPair('Nanning');
    expect((await blocker.get(`/pilots/${blocked.id}`)).status).toBe(403);
    expect((await blocked.get(`/pilots/${blocker.id}`)).status).toBe(403);
  });

  test('a repeated block is listed once, and only for the blocker', async () => {
    const [blocker, blocked] = await createBlockedPair('Qingdao');
    expect((await blocker.put(`/blocks/${blocked.id}`)).status).toBe(204);
    expect((await blocker.get('/blocks')).body.items).toEqual([
      { id: blocked.id, nickname: expect.any(String), avatarUrl: null },
    ]);
    expect((await blocked.get('/blocks')).body.items).toEqual([]);
  });

  test('only the blocker can undo a block', async () => {
    const [blocker, blocked] = await createBlockedPair('Changsha');
    await blocked.delete(`/blocks/${blocker.id}`);
    expect(await listNearbyIds(blocked, getCenter('Changsha'))).toEqual([]);
    await blocker.delete(`/blocks/${blocked.id}`);
    expect(await listNearbyIds(blocked, getCenter('Changsha'))).toEqual([blocker.id]);
  });

  test('a member cannot block themselves, however the id is cased', async () => {
    const member = await signInMember();
    expect((await member.put(`/blocks/${member.id.toUpperCase()}`)).body.code).toBe('self_block');
  });

  test('blocking an unknown member gives 404', async () => {
    expect((await (await signInMember()).put(`/blocks/${crypto.randomUUID()}`)).status).toBe(404);
  });
}

describeContract('nearby', defineTests, { seedBackend: server => seedCatalog(server) });
