import { HOUR_MS } from '@hoverbook/core/common/time';
import { getCell, getCellCenter } from '@hoverbook/core/geo/cells';
import { offsetCoordinate } from '@hoverbook/core/geo/distance';
import { findCityByName } from '@hoverbook/core/geo/regions';
import { createPilotLocation } from '@hoverbook/core/nearby/pilot-location';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from './fakeDevice';
import { chooseOption, openTab, pressButton, renderApp, storeSession } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

const POSITION = { lat: 22.5567, lng: 114.0316 };

let server;
let device;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
  stubPositionResult({ status: 'found', coordinate: POSITION, accuracyMeters: 20 });
  await storeSession(server, device);
});
afterEach(() => server.close());

const stubPositionResult = result => device.positioning.getPosition.mockResolvedValue(result);

function addPilot(nickname: string, position = POSITION, profile = {}) {
  const { user } = server.createSession(`${nickname}@example.test`, {
    nickname,
    shareLocation: true,
    ...profile,
  });
  server.nearby.locations.set(user.id, createPilotLocation(position));
}

async function searchAroundPosition() {
  await renderApp(device);
  await openTab('Nearby');
  await pressButton('Use my location');
}

test('the position is not requested before the reason is shown and accepted', async () => {
  await renderApp(device);
  await openTab('Nearby');
  await screen.findByText('Which city are you in?');
  expect(screen.getByText(/Your location is used to work out distances/)).toBeVisible();
  expect(device.positioning.getPosition).not.toHaveBeenCalled();
});

test('a pilot is listed with models, interests and distance', async () => {
  addPilot('Owl', POSITION, {
    ownedModelIds: ['dji-mini-4-pro'],
    interests: ['fpv_racing', 'Kites'],
  });
  await searchAroundPosition();
  expect(await screen.findByText('Within about 1 km')).toBeVisible();
  for (const text of ['Owl', 'DJI Mini 4 Pro', 'FPV racing', 'Kites'])
    expect(screen.getByText(text)).toBeVisible();
});

test('an empty radius offers the next larger one', async () => {
  addPilot('Owl', offsetCoordinate(POSITION, 30, 0));
  await searchAroundPosition();
  await screen.findByText('Try a larger radius');
  await pressButton('Search within 50 km');
  expect(await screen.findByText('Owl')).toBeVisible();
});

test('an approximate position gives results by distance (scenario 27)', async () => {
  stubPositionResult({ status: 'found', coordinate: POSITION, accuracyMeters: 3000 });
  addPilot('Owl', offsetCoordinate(POSITION, 3, 0));
  await searchAroundPosition();
  expect(await screen.findByText('3 km')).toBeVisible();
  expect(screen.getByText('From your approximate location')).toBeVisible();
});

test.each([
  ['denied', 'Location is not allowed'],
  ['disabled', 'Location is turned off'],
  ['timeout', 'Finding you took too long'],
])(
  'a %s position has its own message and a city picker (scenario 27)',
  async (status, expectedMessage) => {
    stubPositionResult({ status });
    addPilot('Owl', findCityByName('Chengdu').center);
    await searchAroundPosition();
    expect(await screen.findByText(expectedMessage)).toBeVisible();

    fireEvent.press(screen.getAllByRole('button', { name: 'Choose a city' })[0]);
    await chooseOption('Chengdu');
    expect(await screen.findByText('Owl')).toBeVisible();
  },
);

test('a member who does not share uploads no location', async () => {
  await searchAroundPosition();
  await screen.findByText('Try a larger radius');
  expect(server.network.requests).not.toContain('PUT /location');
});

test("turning sharing on uploads only the cell's centre", async () => {
  await searchAroundPosition();
  fireEvent(await screen.findByRole('switch'), 'valueChange', true);
  await screen.findByText('Pilots see your area, to about 1 km');
  await waitFor(() => expect(server.nearby.receivedPositions).not.toEqual([]));
  for (const position of server.nearby.receivedPositions)
    expect(position).toEqual(getCellCenter(getCell(POSITION)));
});

test('a failed search offers a retry and does not look empty', async () => {
  server.network.chooseFault = line => (line === 'GET /nearby' ? 'unavailable' : undefined);
  await searchAroundPosition();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(screen.queryByText('Try a larger radius')).toBeNull();
});

test("offline, a pilot's profile shows the banner and cannot invite", async () => {
  addPilot('Owl');
  await searchAroundPosition();
  await pressButton(/Owl/);
  await screen.findByRole('button', { name: 'Invite to fly' });
  act(() => device.setConnected(false));
  expect(screen.getByText('You are offline')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Invite to fly' })).toBeDisabled();
});

test('old results are refreshed when the app returns to the foreground', async () => {
  await searchAroundPosition();
  await screen.findByText('Try a larger radius');
  act(() => device.setForeground(false));
  addPilot('Owl');
  device.advanceTime(HOUR_MS);
  act(() => device.setForeground(true));
  expect(await screen.findByText('Owl')).toBeVisible();
});
