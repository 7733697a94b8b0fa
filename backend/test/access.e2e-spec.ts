import { randomUUID } from 'node:crypto';
import { roles } from '@fleet/contracts';
import fc from 'fast-check';
import { EndpointDirectory } from '../src/http/endpoint-directory';
import { describeDto } from '../src/http/openapi';
import { TestApp, addOrganisations, sendOver } from './support';
import { fitting } from './support/fitting';

let app: TestApp;
let endpoints, workplaces;

beforeAll(async () => {
  app = await TestApp.start();
  const { company, partner } = await addOrganisations(app);
  const atPartner = { partnerId: partner.id };
  workplaces = {
    companyAdmin: { managedCompanyId: company.id },
    partner: atPartner,
    driver: atPartner,
  };
  endpoints = app
    .get(EndpointDirectory)
    .list()
    .map(({ endpoint }) => endpoint);
});
afterAll(() => app.close());

const nameOf = ({ method, path }) => `${method} ${path}`;

function paramsOf({ path }) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return Object.fromEntries(names.map((name) => [name, name === 'city' ? 'cairo' : randomUUID()]));
}

const statusOf = (call) =>
  call.then(
    () => 200,
    (error) => error.status ?? error,
  );

async function holding(role) {
  const { id } = await app.person();
  await app.db.user.update({ where: { id }, data: { roles: [role], ...workplaces[role] } });
  return app.signIn(id);
}

it('opens only these routes to the public', () => {
  expect(
    endpoints
      .filter(({ access }) => access === 'public')
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /cities',
    'GET /cities/:city/tiles/:z/:x/:y',
    'GET /health/live',
    'GET /health/ready',
    'POST /auth/otp/request',
    'POST /auth/otp/verify',
    'POST /auth/refresh',
  ]);
});

it('serves each route and socket event once', () => {
  const names = endpoints.flatMap((endpoint) =>
    [nameOf(endpoint).replace(/:\w+/g, ':'), endpoint.socketEvent ?? []].flat(),
  );
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

it('refuses every other route when signed out', async () => {
  for (const endpoint of endpoints.filter(({ access }) => access !== 'public')) {
    const status = await statusOf(
      app.anonymous.call(endpoint, { params: paramsOf(endpoint) } as never),
    );
    expect([nameOf(endpoint), status]).toEqual([nameOf(endpoint), 401]);
  }
});

it.each(roles)("refuses the other roles' routes and socket events to a %s", async (role) => {
  const person = await holding(role);
  const socket = await person.connect();
  for (const endpoint of endpoints.filter(
    ({ access }) => Array.isArray(access) && !access.includes(role),
  )) {
    const calls = [person.call(endpoint, { params: paramsOf(endpoint) } as never)];
    if (endpoint.socketEvent) calls.push(sendOver(socket, endpoint, {} as never) as never);
    for (const status of await Promise.all(calls.map(statusOf))) {
      expect([nameOf(endpoint), status]).toEqual([nameOf(endpoint), 403]);
    }
  }
  socket.close();
});

function inputs(dto) {
  if (!dto) return fc.constant(undefined);
  const schema = describeDto(dto);
  const spoiled = fc
    .tuple(
      fitting(schema),
      fc.constantFrom('', ...Object.keys(schema.properties)),
      fc.jsonValue({ maxDepth: 2 }),
    )
    .map(([value, name, junk]) => ({ ...(value as object), [name]: junk }));
  return fc.oneof(fitting(schema), spoiled);
}

it('answers odd and malformed input on every route without a server fault', async () => {
  const faults = [];
  for (const endpoint of endpoints) {
    const person = await holding(Array.isArray(endpoint.access) ? endpoint.access[0] : 'rider');
    const file = endpoint.upload ? fc.uint8Array() : fc.constant(undefined);
    const calls = fc.record({ body: inputs(endpoint.body), query: inputs(endpoint.query), file });
    for (const input of fc.sample(calls, {
      seed: 1,
      numRuns: endpoint.body || endpoint.query ? 12 : 1,
    })) {
      const status = await statusOf(
        person.call(endpoint, { ...input, params: paramsOf(endpoint) } as never),
      );
      if (!(status < 500)) faults.push([nameOf(endpoint), status, JSON.stringify(input)]);
    }
  }
  expect(faults).toEqual([]);
}, 240_000);
