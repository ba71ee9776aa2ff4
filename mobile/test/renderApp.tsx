import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/App';
import { createAppStore } from '../src/store/createAppStore';
import { startSession } from '../src/store/sessionThunks';

/** Starts the whole app and waits for its tabs. */
export async function renderApp(device) {
  const view = render(<App device={device} />);
  await screen.findByLabelText('Me');
  return view;
}

/** Starts the whole app from the link `hoverbook://<path>`. */
export function renderAppFromLink(device, path: string) {
  Linking.getInitialURL.mockResolvedValueOnce(`hoverbook://${path}`);
  return render(<App device={device} />);
}

/** The asynchronous act() scope also covers updates that the handler makes in microtasks. */
export async function pressElement(element) {
  await act(async () => void fireEvent.press(element));
}

export async function openTab(name: string) {
  await pressElement(await screen.findByLabelText(name));
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function chooseOption(name: string | RegExp, role = 'radio') {
  await pressElement(await screen.findByRole(role, { name }));
}

/** Leaves `device` as an earlier sign-in would have, and returns `{token, user}`. */
export async function storeSession(server, device, email = 'pilot@example.test', profile = {}) {
  const login = server.createSession(email, { needsNickname: false, ...profile });
  await createAppStore(device).dispatch(startSession(login));
  return login;
}
