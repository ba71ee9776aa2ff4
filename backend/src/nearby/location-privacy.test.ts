import { DAY_MS, MINUTE_MS } from '@hoverbook/core/common/time';
import { getCell, getCellCenter } from '@hoverbook/core/geo/cells';
import { findCityByName } from '@hoverbook/core/geo/regions';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server';
import { LocationService } from './location.service';
import { PilotLocationEntity } from './pilot-location.entity';

const POSITION = { lat: 22.543219, lng: 114.057861 };
const CELL = getCell(POSITION);
const CITY_CODE = findCityByName('Shenzhen').code;

let server;
let pilot;
let viewer;

beforeAll(async () => {
  server = await startTestServer();
  viewer = await server.signInMember();
});
beforeEach(async () => {
  await server.dataSource.manager.clear(PilotLocationEntity);
  pilot = await server.signInMember();
  await pilot.patch('/me', { shareLocation: true });
  await pilot.put('/location', POSITION);
});
afterAll(() => server.close());

const listStoredLocations = () => server.dataSource.manager.find(PilotLocationEntity);

async function readSearchResults() {
  const queries = ['radius=5', 'radius=50', `city=${CITY_CODE}`];
  const responses = await Promise.all(
    queries.map(query => viewer.get(`/nearby?${query}`, { 'x-cell': CELL })),
  );
  return responses.map(({ body }) => body);
}

const readTotals = async () => (await readSearchResults()).map(({ total }) => total);

test("only the cell and the cell's centre are stored", async () => {
  expect(await listStoredLocations()).toEqual([
    {
      ...getCellCenter(CELL),
      geohash6: CELL,
      cityCode: CITY_CODE,
      userId: pilot.id,
      updatedAt: expect.any(Date),
    },
  ]);
});

test("the database refuses a coordinate that is not a cell's centre", async () => {
  const update = server.dataSource.manager.update(
    PilotLocationEntity,
    { userId: pilot.id },
    POSITION,
  );
  await expect(update).rejects.toThrow('pilot_locations_cell_center_check');
});

test.each([
  { lat: 90, lng: 180 },
  { lat: -90, lng: -180 },
  { lat: 0, lng: 0 },
])('the position %o can be stored and searched from', async position => {
  expect((await pilot.put('/location', position)).status).toBe(204);
  expect((await pilot.get('/nearby?radius=50')).status).toBe(200);
});

test('moving inside one cell changes no response to others (scenario 25)', async () => {
  const neighbour = await server.signInMember();
  await neighbour.patch('/me', { shareLocation: true });
  await neighbour.put('/location', POSITION);
  const readResponses = async () => [
    await readSearchResults(),
    (await viewer.get(`/pilots/${pilot.id}`)).body,
  ];
  const expectedResponses = await readResponses();
  expect(await readTotals()).toEqual([2, 2, 2]);

  const { lat, lng } = getCellCenter(CELL);
  for (const latOffset of [-0.0027, 0, 0.0027]) {
    for (const lngOffset of [-0.0054, 0, 0.0054]) {
      await pilot.put('/location', { lat: lat + latOffset, lng: lng + lngOffset });
      expect(await readResponses()).toEqual(expectedResponses);
    }
  }
});

test('the cell of a search is not stored', async () => {
  await readSearchResults();
  expect(await listStoredLocations()).toMatchObject([{ userId: pilot.id }]);
});

test('the log holds no position, cell or client address', async () => {
  await readSearchResults();
  await viewer.get('/nearby?city=auto', { 'x-forwarded-for': '120.24.78.68' });
  const log = server.logLines.join('');
  expect(log).toContain('/nearby');
  expect(log).not.toMatch(new RegExp(`22\\.54|114\\.05|${CELL}|120\\.24`));
});

test('a location is hidden once it is seven days old', async () => {
  server.clock.advanceTime(7 * DAY_MS - 10 * MINUTE_MS);
  expect(await readTotals()).toEqual([1, 1, 1]);
  server.clock.advanceTime(20 * MINUTE_MS);
  expect(await readTotals()).toEqual([0, 0, 0]);
});

test('the periodic job deletes a location only after it expires', async () => {
  const locations = server.application.get(LocationService);
  await locations.deleteExpiredLocations();
  expect(await listStoredLocations()).toHaveLength(1);
  server.clock.advanceTime(8 * DAY_MS);
  await locations.deleteExpiredLocations();
  expect(await listStoredLocations()).toEqual([]);
});

test('no location stays stored when saves race with turning sharing off', async () => {
  const saveLocation = () => pilot.put('/location', POSITION);
  for (let round = 0; round < 20; round++) {
    await pilot.patch('/me', { shareLocation: true });
    await Promise.all([
      saveLocation(),
      pilot.patch('/me', { shareLocation: false }),
      saveLocation(),
      saveLocation(),
    ]);
    expect(await listStoredLocations()).toEqual([]);
  }
});

test('deleting the account deletes the location', async () => {
  await pilot.delete('/me');
  expect(await listStoredLocations()).toEqual([]);
});
