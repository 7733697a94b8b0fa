import { type Endpoint, Refusal, checkDto, errorTexts, roomCommands } from '@fleet/contracts';
import { FakeSocket } from './fake-socket';

export const refusal = (code: keyof typeof errorTexts) =>
  new Refusal({ code, status: errorTexts[code].status, message: errorTexts[code].en });

const wire = (error: Refusal) => ({ ...error, message: error.message });

/** Answers the real client's HTTP calls and socket events, and checks each body by its contract. */
class FakeServer {
  readonly socket = new FakeSocket((event, body) =>
    this.run(
      [...this.routes.keys()].find((route) => route.socketEvent === event),
      { body },
    ).then(
      (data) => ({ ok: true, data }),
      (error) => ({ ok: false, error: wire(error) }),
    ),
  );
  /** Every call that changes something, in the order that it arrived. */
  writes: { route: Endpoint; body: never }[] = [];
  private routes = new Map<Endpoint, unknown>();

  reset() {
    this.writes = [];
    this.routes.clear();
    this.socket.restore();
    this.on(roomCommands.join).on(roomCommands.leave);
  }

  /** `reply` is the result, or a function of `{ params, body }` that returns it or throws. */
  on(route: Endpoint, reply: unknown = null) {
    this.routes.set(route, reply);
    return this;
  }

  bodiesOf(route: Endpoint) {
    return this.writes.filter((write) => write.route === route).map((write) => write.body);
  }

  /** Stands in for axios. */
  async request({ method, url, data }) {
    if (!this.socket.reachable) throw new Error('Network Error');
    const headers = { 'content-type': 'application/json' };
    const match = (route) =>
      new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url.split('?')[0]);
    const route = [...this.routes.keys()].find((each) => each.method === method && match(each));
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    return this.run(route, { params: route && match(route).groups, body }).then(
      (result) => ({ status: 200, headers, data: JSON.parse(JSON.stringify(result ?? null)) }),
      (error) => ({ status: error.status, headers, data: wire(error) }),
    );
  }

  private async run(route: Endpoint | undefined, call) {
    if (!route) throw refusal('notFound');
    if (route.body && checkDto(route.body, call.body).faults) throw refusal('invalidInput');
    const reply = this.routes.get(route);
    const result = typeof reply === 'function' ? await reply(call) : reply;
    if (route.method !== 'GET' && !route.path.startsWith('/rooms')) {
      this.writes.push({ route, body: call.body });
    }
    return result;
  }
}

export const server = new FakeServer();
