import { TestApp } from './support';

const metricsToken = 'a token for the scraper';
let app: TestApp;

beforeAll(async () => {
  app = await TestApp.start({
    env: { CORS_ORIGINS: 'https://fleet.example', METRICS_TOKEN: metricsToken },
  });
});
afterAll(() => app.close());

const get = (path, headers = {}) => fetch(app.url + path, { headers });
const post = (body, headers = {}) =>
  fetch(`${app.url}/api/auth/otp/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });

it('answers the health routes, with security headers and a request id', async () => {
  const { status, headers } = await get('/api/health/ready');
  expect(status).toBe(200);
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('x-request-id')).toHaveLength(36);
});

it("gives one error shape, in the caller's language", async () => {
  const response = await post('{"contact":"0123"}', { 'accept-language': 'ar-EG' });
  expect(await response.json()).toEqual({
    status: 400,
    code: 'invalidInput',
    message: 'بعض البيانات غير صحيحة. راجعها وحاول مرة أخرى.',
    fields: [{ path: 'contact', code: 'notContact' }],
    requestId: response.headers.get('x-request-id'),
  });
});

it.each([
  ['broken JSON', '{"contact":', 'invalidInput'],
  ['a list', '[]', 'invalidInput'],
  ['deep nesting', `{"contact":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 'invalidInput'],
  ['over 2 MB', JSON.stringify({ contact: 'a'.repeat(3e6) }), 'tooLarge'],
])('refuses %s', async (_name, body, code) => {
  expect(await (await post(body)).json()).toMatchObject({ code });
});

it('lets only listed origins read its answers', async () => {
  const allowed = async (origin) =>
    (await get('/api/health/live', { origin })).headers.get('access-control-allow-origin');
  expect(await allowed('https://fleet.example')).toBe('https://fleet.example');
  expect(await allowed('https://other.example')).toBeNull();
});

it('describes its routes in OpenAPI', async () => {
  const { paths } = await (await get('/api/docs-json')).json();
  expect(
    paths['/api/auth/otp/verify'].post.requestBody.content['application/json'].schema,
  ).toMatchObject({
    required: expect.arrayContaining(['contact', 'code', 'deviceId']),
    properties: { language: { enum: ['ar', 'en'] } },
  });
});

it('describes the answer of every route that reads, with no loose reference', async () => {
  const text = await (await get('/api/docs-json')).text();
  const { paths, components } = JSON.parse(text);
  const answerOf = (path) => paths[path].get.responses[200].content;
  expect(Object.keys(paths).filter((path) => paths[path].get && !answerOf(path))).toEqual([]);
  expect(answerOf('/api/inbox')['application/json'].schema.required).toEqual([
    'items',
    'total',
    'unread',
  ]);
  expect(components.schemas.Me.properties.phone).toEqual({ type: ['string', 'null'] });
  for (const [, ref] of text.matchAll(/"\$ref":"(.*?)"/g)) {
    expect(components.schemas).toHaveProperty([ref.replace('#/components/schemas/', '')]);
  }
});

it('shows metrics only with the token, and has no sample routes', async () => {
  expect((await get('/metrics')).status).toBe(404);
  expect((await get('/api/samples')).status).toBe(404);
  const scraped = await (await get('/metrics', { authorization: `Bearer ${metricsToken}` })).text();
  expect(scraped).toContain('route="/api/health/ready",status="200"');
});

it('can be told to answer 401, 500 or late, for testing clients', async () => {
  app.mishaps.push({ status: 401 }, { status: 500 }, { delayMs: 50 });
  const statuses = [];
  for (let call = 0; call < 4; call++) statuses.push((await get('/api/health/live')).status);
  expect([statuses, app.mishaps]).toEqual([[401, 500, 200, 200], []]);
});
