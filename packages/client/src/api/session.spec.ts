import { Refusal, authApi } from '@fleet/contracts';
import { Session } from './session';

const user = { id: 'user' };
const refusal = (status) => new Refusal({ status, code: 'any', message: '' });

async function signedIn(answerRefresh) {
  let saved = { deviceId: 'device', refreshToken: 'refresh-0', user };
  const store = {
    usesCookie: false,
    newDeviceId: () => 'other-device',
    load: async () => saved,
    save: async (next) => void (saved = next),
    clear: async () => void (saved = null),
  };
  let refreshes = 0;
  const send = async (endpoint) =>
    endpoint === authApi.refresh
      ? answerRefresh(++refreshes)
      : { accessToken: 'theirs', user: { id: 'other' } };
  const session = new Session({ send } as never, store as never);
  await session.restore();
  return { session, saved: () => saved, refreshes: () => refreshes };
}

const rotate = (n) => ({ accessToken: `access-${n}`, refreshToken: `refresh-${n}`, user });
const refuses = (expired) => async (token) =>
  token === expired ? Promise.reject(refusal(401)) : token;

it('shares one refresh between parallel 401s, and saves the rotated token', async () => {
  const { session, saved, refreshes } = await signedIn(rotate);
  const results = await Promise.all([1, 2, 3].map(() => session.withToken(refuses('access-1'))));
  expect(results).toEqual(['access-2', 'access-2', 'access-2']);
  expect([refreshes(), saved().refreshToken]).toEqual([2, 'refresh-2']);
});

it.each([
  [401, 'signedOut'],
  [429, 'signedIn'],
  [500, 'signedIn'],
  [503, 'signedIn'],
])('after a refresh that answers %i, the person is %s', async (status, expected) => {
  const { session, saved } = await signedIn(() => Promise.reject(refusal(status)));
  await expect(session.withToken(refuses(null))).rejects.toMatchObject({ status });
  expect(session.state.getState().status).toBe(expected);
  expect(saved() === null).toBe(expected === 'signedOut');
});

it("never repeats one person's call under another's sign-in", async () => {
  const { session } = await signedIn(rotate);
  const tokens = [];
  const call = session.withToken(async (token) => {
    tokens.push(token);
    await session.verifyCode({ contact: 'other@example.com', code: '123456' });
    throw refusal(401);
  });
  await expect(call).rejects.toMatchObject({ status: 401 });
  expect(tokens).toEqual(['access-1']);
});
