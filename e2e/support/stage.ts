import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { ApiCaller, findProgram, needing, startFleet, waitFor } from '@fleet/backend/testing';
import {
  type Language,
  type Role,
  authApi,
  formatContact,
  meApi,
  parseContact,
  samplesApi,
} from '@fleet/contracts';
import { type Browser, type BrowserContextOptions, type Page, chromium } from 'playwright-core';

const browserName = process.env.CHROMIUM ?? 'chromium';

const browserFlags = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  // Only maps need the emulated graphics card; whole pages are drawn much faster without it.
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
];

const viewports = { app: { width: 390, height: 844 }, console: { width: 1280, height: 860 } };

interface OpenOptions extends BrowserContextOptions {
  language?: Language;
  /** Starts signed in as this person, from `stage.person` or `stage.sample`. */
  as?: Person;
}

type Person = Awaited<ReturnType<Stage['person']>>;

/** A built `fleet demo` and a real browser. */
export class Stage {
  /** Uncaught errors and calls to other hosts, on any page. A test fails if it leaves any. */
  readonly faults: string[] = [];
  server: Awaited<ReturnType<typeof startFleet>>;
  browser: Browser;
  private people = 0;

  get url() {
    return this.server.url;
  }

  /** Opens `/app/…` at a phone's size or `/console/…` at a desk's, as a new device. */
  async open(path: string, { language = 'en', as, ...options }: OpenOptions = {}): Promise<Page> {
    const context = await this.browser.newContext({
      viewport: path.startsWith('/app') ? viewports.app : viewports.console,
      locale: language === 'ar' ? 'ar-EG' : 'en-GB',
      // Schedules have to hold whatever the device's zone.
      timezoneId: 'America/New_York',
      reducedMotion: 'reduce',
      ...options,
    });
    context.setDefaultTimeout(45_000);
    context.on('weberror', (event) => this.faults.push(String(event.error().stack)));
    context.on('request', (request) => {
      const isOurs = /^(blob|data):/.test(request.url()) || request.url().startsWith(this.url);
      if (!isOurs) this.faults.push(`Called another host: ${request.url()}`);
    });
    if (as) {
      await as.call(meApi.update, { body: { language } });
      const deviceId = randomUUID();
      const [route, proof] = await as.prove();
      const data = { ...proof, deviceId, useCookie: true };
      const { user } = await (
        await context.request.post(`${this.url}/api${route.path}`, { data })
      ).json();
      const saved = JSON.stringify({ deviceId, refreshToken: null, user });
      await context.addInitScript((value) => {
        if (location.protocol === 'about:' || sessionStorage.getItem('seeded')) return;
        sessionStorage.setItem('seeded', 'yes');
        for (const key of ['fleet-app', 'fleet-console']) localStorage.setItem(key, value);
      }, saved);
    }
    const page = await context.newPage();
    await page.goto(this.url + path);
    return page;
  }

  /** The latest code that the demo has printed for a contact, once there is a new one. */
  async codeFor(contact: string): Promise<string> {
    const start = `Sign-in code for ${formatContact(parseContact(contact))}: `;
    const { process } = this.server;
    const line = await waitFor(() =>
      process.output.split('\n').findLast((each) => each.startsWith(start)),
    );
    process.output = process.output.replaceAll(start, '');
    return line.slice(start.length);
  }

  /** Signs someone up or in through the API, past the name and city steps. */
  async person({
    contact = `person${++this.people}@example.com`,
    name = 'Test Person',
    city = 'cairo' as const,
  } = {}) {
    const person = await this.signIn(async () => {
      await new ApiCaller(this.url).call(authApi.requestCode, { body: { contact } });
      return [authApi.verifyCode, { contact, code: await this.codeFor(contact) }];
    });
    return Object.assign(person, {
      contact,
      user: await person.call(meApi.update, { body: { name, city } }),
    });
  }

  /** A sample account. With `--empty` there is only the operator. */
  sample(role: Role, city = 'cairo') {
    return this.signIn(async () => [samplesApi.signIn, { role, city }]);
  }

  /** Saves to e2e/screenshots, which is not committed. */
  async screenshot(page: Page, name: string): Promise<void> {
    await page.screenshot({ path: join(__dirname, '../screenshots', `${name}.png`) });
  }

  private async signIn(prove) {
    const [route, proof] = await prove();
    const tokens = await new ApiCaller(this.url).call(route, {
      body: { ...proof, deviceId: randomUUID() },
    });
    return Object.assign(new ApiCaller(this.url, tokens.accessToken), { user: tokens.user, prove });
  }
}

/**
 * A suite with its own server and browser. The server is empty but for the sample operator, unless
 * `samples` is set. FLEET_PACK_DIR runs the same tests on street packs.
 */
export function describeInBrowser(
  name: string,
  body: (stage: Stage) => void,
  { samples = false } = {},
) {
  needing([browserName], describe)(name, () => {
    const stage = new Stage();
    beforeAll(async () => {
      const options = { env: { ACCESS_TOKEN_S: '3600' }, packDir: process.env.FLEET_PACK_DIR };
      stage.server = await startFleet(samples ? ['demo'] : ['demo', '--empty'], options);
      stage.browser = await chromium.launch({
        executablePath: findProgram(browserName),
        args: browserFlags,
      });
    });
    afterEach(async () => {
      const pages = stage.browser.contexts().flatMap((context) => context.pages());
      if (process.env.LAST_SCREENS) {
        const test = expect.getState().currentTestName.replace(/\W+/g, '-');
        for (const [index, page] of pages.entries())
          await stage.screenshot(page, `last/${test}-${index}`);
      }
      await Promise.all(stage.browser.contexts().map((context) => context.close()));
      expect(stage.faults.splice(0)).toEqual([]);
    });
    afterAll(async () => {
      await stage.browser?.close();
      await stage.server?.close();
    });
    body(stage);
  });
}
