import { act } from '@testing-library/react-native';
import { createAppStore } from '../src/store/createAppStore';
import { updatePreferences } from '../src/store/preferencesSlice';
import { createFakeDevice } from './fakeDevice';
import { renderApp } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

let server;
let device;

beforeEach(async () => {
  server = await startInMemoryServer();
  device = createFakeDevice(server.url);
});
afterEach(() => server.close());

test('an uncaught error outside rendering is reported to the backend', async () => {
  await renderApp(device);

  await act(() => device.emitUncaughtError(new Error('Timer callback failed')));

  expect(server.diagnosticReports).toEqual([
    { version: '1.0.0', platform: 'ios', stack: expect.stringContaining('Timer callback failed') },
  ]);
});

test('an uncaught error is not reported when diagnostics are off', async () => {
  await createAppStore(device).dispatch(updatePreferences({ sendsDiagnostics: false }));
  await renderApp(device);

  await act(() => device.emitUncaughtError(new Error('Timer callback failed')));

  expect(server.diagnosticReports).toEqual([]);
});
