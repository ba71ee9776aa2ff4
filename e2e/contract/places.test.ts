import { expect, test } from 'vitest';
import { PlaceEntity } from '../../backend/src/places/place.entity';
import { SAMPLE_PLACES } from '../../core/test/sample-places';
import { describeContract } from './servers';

function defineTests({ createVisitor }) {
  const listPlaces = parameters =>
    createVisitor().get(`/places?${new URLSearchParams(parameters)}`);
  const listNames = page => page.items.map(place => place.en.name);

  test('a place is returned by its id', async () => {
    const { body } = await createVisitor().get(`/places/${SAMPLE_PLACES[0].id}`);
    expect(body).toEqual(SAMPLE_PLACES[0]);
  });

  test('an unknown id is not found', async () => {
    const { status } = await createVisitor().get('/places/00000000-0000-4000-8000-000000000099');
    expect(status).toBe(404);
  });

  test('a malformed id is refused', async () => {
    expect((await createVisitor().get('/places/shop')).status).toBe(400);
  });

  test('with a position, the nearest places come first', async () => {
    const { body } = await listPlaces({ kind: 'dealer', lat: 23.1, lng: 113.3 });
    expect(listNames(body)).toEqual(['River Drones', 'Hill Drones', 'Bay Drones', 'Gate Drones']);
  });

  test('a later page has its places, their distances and the total', async () => {
    const { body } = await listPlaces({ lat: 23.1, lng: 113.3, page: 3, pageSize: 1 });
    expect(body).toEqual({
      items: [{ ...SAMPLE_PLACES[0], distanceKm: expect.closeTo(98.9, 1) }],
      page: 3,
      pageSize: 1,
      total: SAMPLE_PLACES.length,
    });
  });

  test('without a position, places are in city order and have no distance', async () => {
    const { body } = await listPlaces({ kind: 'dealer' });
    expect(body.items).toMatchObject(
      ['北京市', '广州市', '深圳市', '深圳市'].map(city => ({ city, distanceKm: null })),
    );
  });

  test.each([
    [{ kind: 'repair' }, ['Quick Fix']],
    [{ kind: 'dealer', province: '广东' }, ['Bay Drones', 'Hill Drones', 'River Drones']],
    [{ province: '广东省', city: '广州市' }, ['River Drones']],
    [{ city: '510100', lat: 22.5, lng: 114 }, ['Wing School']],
    [{ brandId: 'autel' }, ['Hill Drones', 'River Drones']],
    [{ brandId: 'xag', lat: 22.5, lng: 114 }, []],
    [{ licenceCategory: 'vtol-bvlos' }, ['Wing School']],
    [{ q: '珠江' }, ['River Drones']],
    [{ q: ' ＧＡＴＥ ' }, ['Gate Drones']],
    [{ q: '%' }, ['Quick Fix']],
    [{ q: "':kind" }, []],
  ])('%j selects its places and counts them', async (parameters, expectedNames) => {
    const { body } = await listPlaces(parameters);
    expect([listNames(body).sort(), body.total]).toEqual([expectedNames, expectedNames.length]);
  });

  test.each([
    { lat: 22.5 },
    { lat: '', lng: '' },
    { lat: 91, lng: 114 },
    { lat: 'north', lng: 114 },
    { city: 'Atlantis' },
    { kind: 'cafe' },
    { pageSize: 101 },
  ])('%j is refused', async parameters => {
    const { status, body } = await listPlaces(parameters);
    expect([status, body.code]).toEqual([400, 'invalid_input']);
  });
}

describeContract('places', defineTests, {
  seedBackend: backend => backend.dataSource.manager.insert(PlaceEntity, SAMPLE_PLACES),
});
