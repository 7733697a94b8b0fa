import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { GatewayCodeSender } from '../src/auth/code-sender';
import { readSettings } from '../src/settings/settings';
import { startFakeService } from './support';

const senderWith = (env) => new GatewayCodeSender(readSettings('test', env).env);
const codeTo = (contact) => ({ contact, code: '123456', language: 'en' as const });

it('sends a text through the gateway, and fails when the gateway does', async () => {
  const gateway = await startFakeService(({ body }) => [body.to.endsWith('9') ? 502 : 200, {}]);
  const sender = senderWith({ SMS_GATEWAY_URL: `${gateway.url}/send`, SMS_GATEWAY_TOKEN: 'key' });

  await sender.send(codeTo('+201000000001'));
  expect(gateway.calls).toMatchObject([
    {
      path: '/send',
      headers: { authorization: 'Bearer key' },
      body: { to: '+201000000001', text: expect.stringContaining('123456') },
    },
  ]);
  await expect(sender.send(codeTo('+201000000009'))).rejects.toThrow('502');
  await expect(sender.send(codeTo('a@example.com'))).rejects.toMatchObject({ code: 'usePhone' });
  await gateway.close();
});

it('sends an email by SMTP, and fails when the recipient is refused', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody') ? new Error('No such user') : null),
    onData: async (stream, _session, done) => {
      received.push(await text(stream));
      done();
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const sender = senderWith({
    SMTP_URL: `smtp://127.0.0.1:${server.address()['port']}`,
    SMTP_FROM: 'fleet@example.com',
  });

  await sender.send(codeTo('rider@example.com'));
  expect(received).toEqual([expect.stringMatching(/To: rider@example.com.*123456/s)]);
  await expect(sender.send(codeTo('nobody@example.com'))).rejects.toThrow('No such user');
  await new Promise<void>((resolve) => smtp.close(resolve));
});

it('refuses to serve with settings missing, and lists them all', () => {
  expect(() => readSettings('serve', { PORT: 'eighty' })).toThrow(
    /PORT.*DATABASE_URL.*FLEET_SECRET.*SMTP_URL or SMS_GATEWAY_URL/s,
  );
});

it("never lets the demo open a real server's database", () => {
  expect(
    readSettings('demo', { DATABASE_URL: 'postgres://localhost/fleet' }).env.DATABASE_URL,
  ).toBeUndefined();
});
