import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SAMPLE_PLACES } from '../../core/test/sample-places';
import { createFakeDevice } from './fakeDevice';
import { chooseOption, pressButton, renderAppFromLink } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

const BEIJING_DEALER_PATH = `places/${SAMPLE_PLACES[3].id}`;

let server;
let device;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
});
afterEach(() => server.close());

const openLink = path => renderAppFromLink(device, path);

async function expectListedNames(expectedNames) {
  const listNames = () =>
    screen
      .queryAllByTestId('place-card')
      .map(card => within(card).getByText(/^\w+ (Drones|School|Fix)$/).props.children);
  await waitFor(() => expect(listNames()).toEqual(expectedNames));
}

describe('lists', () => {
  test('location is not requested before the user has seen the reason', async () => {
    openLink('directory/dealer');
    await screen.findByText(/Allow location to see the nearest first/);

    expect(device.positioning.getPosition).not.toHaveBeenCalled();
  });

  test('once location is allowed, the next start sorts by distance without asking', async () => {
    const firstStart = openLink('directory/dealer');
    await pressButton(/Use my location/);
    await screen.findByText(/results · nearest first/);
    firstStart.unmount();
    openLink('directory/dealer');

    await expectListedNames(['Bay Drones', 'Hill Drones', 'River Drones', 'Gate Drones']);
  });

  test('a province filters the list with no location', async () => {
    openLink('directory/school');
    await pressButton('City');
    fireEvent.press(await screen.findByRole('tab', { name: 'Sichuan' }));
    await chooseOption('All of Sichuan');

    await expectListedNames(['Wing School']);
  });

  test("a dealer's brand filter does not hide schools", async () => {
    openLink('directory/dealer?brandId=autel');
    await expectListedNames(['River Drones', 'Hill Drones']);
    await chooseOption('Schools');

    await expectListedNames(['Rotor School', 'Wing School']);
  });

  test('filters that match nothing can be cleared', async () => {
    openLink('directory/school?licenceCategory=helicopter-instructor');
    await pressButton('Clear filters');

    await expectListedNames(['Rotor School', 'Wing School']);
  });

  test('an empty directory says so', async () => {
    server.places.length = 0;
    openLink('directory/repair');

    expect(await screen.findByText('No repair shops are listed yet')).toBeVisible();
  });
});

describe('position', () => {
  test('an approximate position sorts by distance (scenario 27)', async () => {
    const coordinate = { lat: 23.1, lng: 113.3 };
    device.positioning.getPosition.mockResolvedValue({
      status: 'found',
      coordinate,
      accuracyMeters: 3000,
    });
    openLink('directory/dealer');
    await pressButton('Nearest');

    await expectListedNames(['River Drones', 'Hill Drones', 'Bay Drones', 'Gate Drones']);
    expect(screen.getByText(/from your approximate location/)).toBeVisible();
  });

  test.each([
    ['timeout', 'Finding you took too long'],
    ['disabled', 'Location is turned off'],
    ['denied', 'Location is not allowed'],
  ])('%s has its own message and a city picker (scenario 27)', async (status, expectedTitle) => {
    device.positioning.getPosition.mockResolvedValue({ status });
    openLink('directory/dealer');
    await pressButton('Nearest');
    expect(await screen.findByText(expectedTitle)).toBeVisible();
    await pressButton('Choose a city');
    await chooseOption('Guangzhou');

    await expectListedNames(['River Drones']);
  });
});

describe('the map', () => {
  async function openMap() {
    openLink('directory/dealer');
    await pressButton('Nearest');
    await screen.findByText(/results · nearest first/);
    await pressButton('Map');
  }

  test("pressing a pin shows its place's card", async () => {
    await openMap();
    await pressButton('Hill Drones');

    await expectListedNames(['Hill Drones']);
  });

  test('pressing a group of places at one spot selects the next one', async () => {
    const en = { name: 'Upstairs Drones', address: '' };
    server.places.push({ ...SAMPLE_PLACES[0], id: 'upstairs', en });
    await openMap();
    await pressButton('Bay Drones and 1 more');

    await expectListedNames(['Upstairs Drones']);
  });
});

describe('Call and Navigate', () => {
  test('Call opens the dialer when the system says that no app can (scenario 22)', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);
    openLink(BEIJING_DEALER_PATH);
    await pressButton('Call');

    expect(device.openUrl).toHaveBeenCalledWith('tel:00000000004');
  });

  test('when no dialer opens, the number is copied with a toast (scenario 22)', async () => {
    device.openUrl.mockRejectedValue(new Error('No activity found'));
    openLink(BEIJING_DEALER_PATH);
    await pressButton('Call');

    expect(await screen.findByText(/the number was copied/)).toBeOnTheScreen();
    expect(device.copyText).toHaveBeenCalledWith('000-0000-0004');
  });

  test('Navigate falls back to an installed app, in its datum (scenario 24)', async () => {
    device.openUrl.mockImplementation(async url => {
      if (!url.startsWith('https:')) throw new Error('Not installed');
    });
    openLink(BEIJING_DEALER_PATH);
    await pressButton('Navigate');

    const expectedUrl = 'https://maps.apple.com/?ll=39.908901,116.397541&q=Gate%20Drones';
    await waitFor(() => expect(device.openUrl).toHaveBeenLastCalledWith(expectedUrl));
  });

  test('the chosen map app is remembered after a restart', async () => {
    const firstStart = openLink(BEIJING_DEALER_PATH);
    await pressButton(/Map app/);
    await chooseOption('Baidu Maps');
    await screen.findByText('Baidu Maps');
    firstStart.unmount();
    openLink(BEIJING_DEALER_PATH);
    await pressButton('Navigate');

    expect(device.openUrl.mock.calls).toEqual([[expect.stringMatching(/^baidumap:/)]]);
  });

  test('when no map app opens, the Chinese address is copied with a toast', async () => {
    device.openUrl.mockRejectedValue(new Error('Not installed'));
    openLink(BEIJING_DEALER_PATH);
    await pressButton('Navigate');

    expect(await screen.findByText(/the address was copied/)).toBeOnTheScreen();
    expect(device.copyText).toHaveBeenCalledWith('北京市示例路 4 号');
  });
});
