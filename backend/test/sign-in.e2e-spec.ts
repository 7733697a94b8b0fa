import { randomUUID } from 'node:crypto';
import { authApi, interestApi, meApi, roomCommands } from '@fleet/contracts';
import { CodeSender } from '../src/auth/code-sender';
import { ApiError } from '../src/common/api-error';
import { ApiCaller, TestApp, sendOver, waitFor } from './support';

let app: TestApp;
let count = 0;

beforeAll(async () => (app = await TestApp.start({ now: '2027-01-10T06:00:00Z' })));
afterAll(() => app.close());

const newPhone = () => `+2010000${String(++count).padStart(5, '0')}`;
const ask = (contact) => app.anonymous.call(authApi.requestCode, { body: { contact } });
const verify = (contact, code, deviceId = randomUUID()) =>
  app.anonymous.call(authApi.verifyCode, { body: { contact, code, deviceId } });
const refresh = (refreshToken, deviceId) =>
  app.anonymous.call(authApi.refresh, { body: { refreshToken, deviceId } });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function signUp(deviceId = randomUUID(), phone = newPhone()) {
  await ask(phone);
  return verify(phone, app.codes.get(phone), deviceId);
}

describe('codes', () => {
  it('signs a new person up as a rider, however the phone is typed', async () => {
    await ask('٠١١ ٢٣٤٥ ٦٧٨٩');
    const tokens = await verify('0020 1123456789', app.codes.get('+201123456789'));
    expect(await new ApiCaller(app.url, tokens.accessToken).call(meApi.get)).toMatchObject({
      phone: '+201123456789',
      roles: ['rider'],
      city: null,
    });
  });

  it('stores only a hash, and takes a code once, also in a race', async () => {
    const phone = newPhone();
    await ask(phone);
    const code = app.codes.get(phone);
    expect((await app.db.signInCode.findUnique({ where: { contact: phone } })).hash).not.toContain(
      code,
    );
    const results = await Promise.allSettled([verify(phone, code), verify(phone, code)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('ends a code after five wrong tries', async () => {
    const phone = newPhone();
    await ask(phone);
    const code = app.codes.get(phone);
    for (let tries = 0; tries < 5; tries++) {
      await expect(verify(phone, wrong(code))).rejects.toMatchObject({ code: 'wrongCode' });
    }
    await expect(verify(phone, code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('ends a code after ten minutes', async () => {
    await ask('Someone@Example.com');
    app.clock.advance(601);
    await expect(
      verify('someone@example.com', app.codes.get('someone@example.com')),
    ).rejects.toMatchObject({ code: 'codeExpired' });
  });

  it('charges a failed send to nobody: the last code still works, and a retry is allowed', async () => {
    const phone = newPhone();
    await ask(phone);
    app.clock.advance(30);
    const send = jest.spyOn(app.nest.get(CodeSender), 'send');
    send.mockRejectedValue(new ApiError('codeNotSent'));
    for (let tries = 0; tries < 6; tries++) {
      await expect(ask(phone)).rejects.toMatchObject({ code: 'codeNotSent' });
    }
    send.mockRestore();
    expect((await verify(phone, app.codes.get(phone))).user.phone).toBe(phone);
  });

  it('sends one contact a code every 30 s, and five an hour', async () => {
    const phone = newPhone();
    await ask(phone);
    await expect(ask(phone)).rejects.toMatchObject({ status: 429, values: { waitS: 30 } });
    for (let sends = 1; sends < 5; sends++) {
      app.clock.advance(30);
      await ask(phone);
    }
    app.clock.advance(30);
    await expect(ask(phone)).rejects.toMatchObject({ status: 429, values: { waitS: 3450 } });
  });
});

describe('refresh tokens', () => {
  it('rotate, repeat their answer when a reply was lost, and end on older reuse', async () => {
    const device = randomUUID();
    const first = await signUp(device);
    const second = await refresh(first.refreshToken, device);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await refresh(first.refreshToken, device)).refreshToken).toBe(second.refreshToken);

    const third = await refresh(second.refreshToken, device);
    await expect(refresh(first.refreshToken, device)).rejects.toMatchObject({ status: 401 });
    await expect(refresh(third.refreshToken, device)).rejects.toMatchObject({ status: 401 });
  });

  it('are one a device', async () => {
    const [device, phone] = [randomUUID(), newPhone()];
    const first = await signUp(device, phone);
    await signUp(device, phone);
    await expect(refresh(first.refreshToken, device)).rejects.toMatchObject({ status: 401 });
  });

  it('stay in an HttpOnly cookie in a browser', async () => {
    const [deviceId, contact] = [randomUUID(), newPhone()];
    const post = (path, body, cookie = '') =>
      fetch(`${app.url}/api${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', cookie },
        body: JSON.stringify(body),
      });
    await ask(contact);
    const code = app.codes.get(contact);
    const verified = await post('/auth/otp/verify', { contact, code, deviceId, useCookie: true });
    const cookie = verified.headers.get('set-cookie');
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect((await verified.json()).refreshToken).toBeNull();

    const refreshed = await post('/auth/refresh', { deviceId }, cookie.split(';')[0]);
    expect(await refreshed.json()).toMatchObject({ refreshToken: null, user: { phone: contact } });
  });
});

describe('access', () => {
  it('needs a token, and the right role', async () => {
    const rider = await app.person();
    await expect(app.anonymous.call(meApi.get)).rejects.toMatchObject({ code: 'signedOut' });
    await expect(app.anonymous.connect()).rejects.toThrow('signedOut');
    await expect(rider.call(interestApi.list)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("keeps people out of each other's rooms, and closes the socket at sign-out", async () => {
    const [rider, other] = [await app.person(), await app.person()];
    const socket = await rider.connect();
    await expect(
      sendOver(socket, roomCommands.join, { room: `user:${other.id}` }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    await rider.call(authApi.signOut);
    await waitFor(() => socket.disconnected);
    await expect(rider.call(meApi.get)).rejects.toMatchObject({ status: 401 });
  });

  it('shows the operator where people want the service', async () => {
    for (const place of ['Mansoura', 'mansoura', 'Tanta']) {
      await (await app.person()).call(meApi.saveInterest, { body: { place } });
    }
    const operator = await app.person({ grant: { role: 'operator' } });
    expect(await operator.call(interestApi.list)).toEqual({
      items: [
        { place: 'Mansoura', people: 2 },
        { place: 'Tanta', people: 1 },
      ],
      total: 2,
    });
  });
});
