import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeDevice } from './fakeDevice';
import { openTab, renderApp, storeSession } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

const TAB_NAMES = ['Catalog', 'Exam', 'Nearby', 'Circle', 'Me'];

let server;
let device;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
});
afterEach(() => server.close());

async function expectTabToRender(tabName: string) {
  expect(screen.getByLabelText(tabName)).toBeSelected();
  // Queries skip inactive tabs, so a heading belongs to this tab's screen.
  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText('This screen stopped working')).toBeNull();
}

// jest.config.js runs this file once for each platform.
describe(`on ${Platform.OS}`, () => {
  test.each(TAB_NAMES)('a visitor opens the %s tab', async tabName => {
    await renderApp(device);
    await openTab(tabName);

    await expectTabToRender(tabName);
  });

  test.each(TAB_NAMES)('a member opens the %s tab', async tabName => {
    await storeSession(server, device);
    await renderApp(device);
    await openTab(tabName);

    await expectTabToRender(tabName);
  });
});
