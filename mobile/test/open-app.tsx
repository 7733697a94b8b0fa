import { type Me, authApi, chatApi, inboxApi, meApi, membersApi, tripsApi } from '@fleet/contracts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { client } from '../src/api/client';
import { server } from './fake-server';
import { phone } from './phone';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

beforeEach(() => {
  Object.assign(phone, { locationAllowed: true, locationOn: true });
  client.language.setState('en');
  server.reset();
  server
    .on(authApi.signOut)
    .on(inboxApi.list, { items: [], total: 0, unread: 0 })
    .on(membersApi.mine, [])
    .on(tripsApi.mine, [])
    .on(chatApi.list, [])
    .on(chatApi.unread, { unread: 0 })
    .on(chatApi.markRead);
});

afterEach(() => act(() => client.session.signOut()));

/** Makes the server know this person, and take any code for them. */
export function welcome(user: Me) {
  const tokens = () => ({ accessToken: user.id, expiresInS: 900, refreshToken: 'refresh', user });
  server
    .on(authApi.verifyCode, tokens)
    .on(authApi.refresh, tokens)
    .on(meApi.get, () => user)
    .on(meApi.update, ({ body }) => Object.assign(user, body));
}

export async function signIn(user: Me) {
  welcome(user);
  await act(() => client.session.verifyCode({ contact: user.phone, code: '123456' }));
}

/** The whole app with its native components, on the fake server. */
export async function openApp(user?: Me) {
  if (user) await signIn(user);
  render(<App />);
  await act(async () => undefined);
}

/** Nothing is measured under Jest, and a map page waits for its height. */
export async function layOut() {
  for (const page of await screen.findAllByTestId('map-page')) {
    fireEvent(page, 'layout', { nativeEvent: { layout: { height: 800 } } });
  }
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const cut = () => act(async () => server.socket.cut());

export const restore = () =>
  act(async () => {
    server.socket.restore();
    client.live.reconnect();
  });
