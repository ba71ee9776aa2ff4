import { getCell } from '@hoverbook/core/geo/cells';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadContent } from '../../backend/src/content/load-content';
import { PilotLocationEntity } from '../../backend/src/nearby/pilot-location.entity';
import { startTestServer } from '../../backend/test/test-server';
import { SIMULATED_POSITIONS } from '../simulated-positions';
import { seedDemoData } from './seed-demo-data';

let server;

beforeAll(async () => {
  server = await startTestServer();
  const { dataSource, settings } = server;
  await loadContent(dataSource, settings.MEDIA_DIR);
  await seedDemoData(dataSource, settings.MEDIA_DIR);
  await dataSource.manager.clear(PilotLocationEntity);
  await seedDemoData(dataSource, settings.MEDIA_DIR);
});
afterAll(() => server.close());

const FOUND_POSITIONS = Object.entries(SIMULATED_POSITIONS).filter(
  ([, { status }]) => status === 'found',
);

test.each(FOUND_POSITIONS)(
  'a start after every location expired puts pilots within 5 km of %s',
  async (_, { coordinate }) => {
    const viewer = await server.signInMember();
    const { body } = await viewer.get('/nearby?radius=5', { 'x-cell': getCell(coordinate) });
    expect(body.total).toBeGreaterThan(0);
  },
);
