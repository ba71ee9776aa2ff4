import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from './fakeDevice';
import { openTab, pressButton, renderApp } from './renderApp';
import { startInMemoryServer } from './server/inMemoryServer';

const createText = en => ({ zh: en, en });

const GUIDE = {
  id: 'figure-eight',
  order: 1,
  animation: 'figure-eight',
  title: createText('Figure-8'),
  summary: createText('Two circles'),
  source: createText('Annex 3'),
  tolerances: [],
  steps: [],
  failures: [],
  checklist: [{ id: 'left-circle', text: createText('Left circle') }],
};

let server;
let device;

async function openGuide() {
  const view = await renderApp(device);
  await openTab('Exam');
  await pressButton(/^Practical guides/);
  await pressButton('Next: Figure-8');
  await screen.findByText('Two circles');
  return view;
}

beforeEach(async () => {
  server = await startInMemoryServer();
  server.exam.saveContent('guide', GUIDE.id, GUIDE);
  device = createFakeDevice(server.url);
});
afterEach(() => server.close());

test('the slider moves the aircraft along the figure-8', async () => {
  await openGuide();
  fireEvent(screen.getByLabelText('Playback position'), 'valueChange', 14);

  expect(screen.getByLabelText('Top view, heading 180°')).toBeVisible();
});

test('the stick mode is remembered after a restart', async () => {
  const view = await openGuide();
  fireEvent.press(screen.getByRole('radio', { name: /Mode 1/ }));
  view.unmount();
  await openGuide();

  expect(screen.getByLabelText('Left stick: Pitch centred, Yaw centred')).toBeVisible();
});

test('a checklist item that cannot be saved shows an error', async () => {
  await openGuide();
  device.storage.capacityBytes = 0;
  fireEvent.press(screen.getByRole('checkbox', { name: 'Left circle' }));

  expect(await screen.findByText(/^Could not save/)).toBeVisible();
});
