import { createRandom, pickInteger } from '@hoverbook/core/common/random';
import { getCell, getCellCenter } from '@hoverbook/core/geo/cells';
import { getDistanceKm, offsetCoordinate } from '@hoverbook/core/geo/distance';
import { findCityByName } from '@hoverbook/core/geo/regions';
import { MAX_LISTED_PILOTS, RADIUS_OPTIONS_KM } from '@hoverbook/core/nearby/pilot';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedPilots } from '../../test/seed-pilots';
import { startTestServer } from '../../test/test-server';
import { PilotSearchService } from './pilot-search.service';

// At this latitude, the order by planar degrees differs most from the haversine order.
const HARBIN = findCityByName('Harbin');
const VIEWER_ID = crypto.randomUUID();
const PAGE_SIZE = 100;

let server;
let pilotSearch;
let locations;

beforeAll(async () => {
  server = await startTestServer();
  pilotSearch = server.application.get(PilotSearchService);
  const random = createRandom(1);
  const positions = Array.from({ length: 2000 }, () =>
    offsetCoordinate(HARBIN.center, pickInteger(random, 0, 600) / 10, pickInteger(random, 0, 359)),
  );
  locations = await seedPilots(server.dataSource, positions, server.clock.getDate());
});
afterAll(() => server.close());

async function listAllMatches(searchPage) {
  const allMatches = [];
  for (let page = 1; ; page++) {
    const { matches, total } = await searchPage({ page, pageSize: PAGE_SIZE });
    allMatches.push(...matches);
    if (page * PAGE_SIZE >= total) return allMatches;
  }
}

const listByRadius = (cell, radiusKm) =>
  listAllMatches(query => pilotSearch.searchByRadius(VIEWER_ID, cell, radiusKm, query));

test('the pages of a search hold the nearest pilots, as a full haversine scan orders them', async () => {
  const cellArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 120 }), fc.integer({ min: 0, max: 359 }))
    .map(([distanceKm, bearing]) => getCell(offsetCoordinate(HARBIN.center, distanceKm, bearing)));

  const property = fc.asyncProperty(
    cellArbitrary,
    fc.constantFrom(...RADIUS_OPTIONS_KM),
    async (cell, radiusKm) => {
      const measureMeters = coordinate =>
        Math.round(getDistanceKm(getCellCenter(cell), coordinate) * 1000);
      const expectedMeters = locations
        .filter(location => getDistanceKm(getCellCenter(cell), location) <= radiusKm)
        .map(measureMeters)
        .sort((first, second) => first - second)
        .slice(0, MAX_LISTED_PILOTS);
      const matches = await listByRadius(cell, radiusKm);
      expect(matches.map(({ pin }) => measureMeters(pin))).toEqual(expectedMeters);
    },
  );
  await fc.assert(property, { numRuns: 60 });
});

test.each([
  ['radius', () => listByRadius(getCell(HARBIN.center), 50)],
  ['city', () => listAllMatches(query => pilotSearch.searchByCity(VIEWER_ID, HARBIN.code, query))],
])('no pilot repeats across the pages of a search by %s', async (_, listMatches) => {
  const userIds = (await listMatches()).map(match => match.userId);
  expect(new Set(userIds).size).toBe(MAX_LISTED_PILOTS);
});

test('a search reaches across the antimeridian', async () => {
  const [pilot] = await seedPilots(
    server.dataSource,
    [{ lat: -16.8, lng: -179.99 }],
    server.clock.getDate(),
  );
  expect(await listByRadius(getCell({ lat: -16.8, lng: 179.99 }), 5)).toMatchObject([
    { userId: pilot.userId },
  ]);
});
