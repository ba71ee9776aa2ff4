import { getDistanceKm } from '@hoverbook/core/geo/distance';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PinField } from '../src/components/map/PinField';
import { OverlayHost } from '../src/components/OverlayHost';
import { DeviceContext } from '../src/device/DeviceContext';
import { LanguageContext } from '../src/i18n/strings';
import { createAppStore } from '../src/store/createAppStore';
import { createFakeDevice } from './fakeDevice';
import { pressButton } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

const CITY_CENTER = { lat: 22.546, lng: 114.068 };

let server;
let device;
let onChange;

beforeEach(async () => {
  server = await startInMemoryServer();
  server.network.chooseFault = () => 'dropRequest';
  device = createFakeDevice(server.url);
  onChange = jest.fn();
  render(
    <DeviceContext value={device}>
      <StoreProvider store={createAppStore(device)}>
        <SafeAreaProvider initialMetrics={device.safeAreaMetrics}>
          <LanguageContext value="en">
            <OverlayHost>
              <PinField label="Spot" value={null} defaultCenter={CITY_CENTER} onChange={onChange} />
            </OverlayHost>
          </LanguageContext>
        </SafeAreaProvider>
      </StoreProvider>
    </DeviceContext>,
  );
  await pressButton('Spot: Choose');
});
afterEach(() => server.close());

function dragMapLeft() {
  const surface = screen.getByTestId('map-surface');
  const createEvent = pageX => ({ nativeEvent: { touches: [{ pageX, pageY: 300 }] } });
  fireEvent(surface, 'startShouldSetResponderCapture', createEvent(300));
  fireEvent(surface, 'responderMove', createEvent(200));
  fireEvent(surface, 'responderRelease', createEvent(200));
}

test('a pin can be picked with no Google map or network (scenario 26)', async () => {
  dragMapLeft();
  await pressButton('Use this spot');

  const [pin] = onChange.mock.lastCall;
  expect(pin.lat).toBeCloseTo(CITY_CENTER.lat, 5);
  expect(pin.lng).toBeGreaterThan(CITY_CENTER.lng);
  expect(getDistanceKm(pin, CITY_CENTER)).toBeGreaterThan(1);
});

test("the pin returns to the user's position after a drag away from it", async () => {
  await pressButton('Use my location');
  await screen.findByText('22.55670, 114.03160');
  dragMapLeft();
  await pressButton('Use my location');
  await screen.findByText('22.55670, 114.03160');
  await pressButton('Use this spot');

  expect(onChange).toHaveBeenCalledWith({ lat: 22.5567, lng: 114.0316 });
});

test('a position outside the map leaves the pin where it was', async () => {
  const coordinate = { lat: 51.5, lng: 0 };
  device.positioning.getPosition.mockResolvedValue({
    status: 'found',
    coordinate,
    accuracyMeters: 9,
  });
  await pressButton('Use my location');
  await screen.findByText(/outside the area that the map covers/);
  await pressButton('Use this spot');

  expect(onChange).toHaveBeenCalledWith(CITY_CENTER);
});
