import type { Language } from '@fleet/contracts';
import type { Locator, Page } from 'playwright-core';
import { button, shown } from '../line';
import { type Stage, listAccessFaults, listTextFaults, watchConsoleErrors } from '../support';
import { listPhoneFaults } from './faults';

const height = 760;

/** The large text is the browser's own setting, at 200 %. */
const looks = [
  { name: 'large', width: 360, textSize: '200%' },
  { name: '412', width: 412, textSize: '100%' },
  { name: '360', width: 360, textSize: '100%' },
];

/** Walks the app in English, and checks each view in both languages and at every look. */
export class Tour {
  /** Every view that any tour has checked. */
  static readonly seen = new Set<string>();
  private static shots = 0;

  private constructor(
    private readonly stage: Stage,
    readonly page: Page,
  ) {}

  /** Drawing maps with no graphics card takes most of the time, so only some tours let them load. */
  static async open(stage: Stage, { maps = !!process.env.SCREENS, ...options } = {}) {
    const page = await stage.open('/app/', {
      viewport: { width: 360, height },
      ...options,
    });
    if (!maps) await page.route('**/LibreCanvas-*.js', () => undefined);
    watchConsoleErrors(page, stage.faults);
    return new Tour(stage, page);
  }

  button = (name: string | RegExp) => button(this.page, name).last();
  radio = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true }).last();
  fill = (label: string, text: string) => this.page.getByLabel(label, { exact: true }).fill(text);

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  async choosePlace(field: RegExp, { lat, lng }) {
    await this.tap(field);
    await this.fill('Search for a place', `${lat}, ${lng}`);
    await this.page.getByRole('dialog').getByRole('listitem').first().click();
  }

  /** `view` is the name of its function, and then of its state. `sign` shows that it has loaded. */
  async see(view: string, sign: string | RegExp) {
    await shown(this.page, sign).waitFor();
    for (const language of ['ar', 'en'] as const) {
      await this.speak(language);
      await this.check(view, language);
    }
  }

  /** A question keeps the words that it was asked in, so it is asked once in each language. */
  async seeQuestion(view: string, opener: Locator) {
    const element = await opener.elementHandle();
    const question = this.page.getByRole('dialog');
    for (const language of ['ar', 'en'] as const) {
      await this.speak(language);
      await element.click();
      await question.waitFor();
      await this.check(view, language);
      await question.getByRole('button').first().click();
    }
  }

  /** The browser logs every failed request, also those that these steps are meant to fail. */
  async expecting(failure: RegExp, steps: () => Promise<unknown>) {
    const { faults } = this.stage;
    await steps();
    faults.push(...faults.splice(0).filter((fault) => !failure.test(fault)));
  }

  offline(steps: () => Promise<unknown>) {
    return this.expecting(/INTERNET_DISCONNECTED/, async () => {
      await this.page.context().setOffline(true);
      await steps();
      await this.page.context().setOffline(false);
    });
  }

  /** Most screens have no language button, so this asks the client that React's root holds. */
  private speak(language: Language) {
    return this.page.evaluate((wanted) => {
      const root = document.getElementById('root');
      let fiber = root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))];
      fiber = fiber.stateNode.current;
      while (!fiber.memoizedProps?.client) fiber = fiber.child;
      fiber.memoizedProps.client.language.setState(wanted);
    }, language);
  }

  private async check(view: string, language: Language) {
    const { page, stage } = this;
    const report = (faults: string[], look: string) =>
      stage.faults.push(...faults.map((fault) => `${view}, ${language} ${look}: ${fault}`));
    for (const { name, width, textSize } of looks) {
      await page.setViewportSize({ width, height });
      await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
      report(await this.lasting(listTextFaults, listPhoneFaults), name);
      if (process.env.SCREENS) await this.save(`${language}-${name}`, view);
    }
    report(await this.lasting(listAccessFaults), 'axe');
    if (language === 'en') Tour.shots++;
    Tour.seen.add(view.split(' ')[0]);
  }

  /** Lists and sheets take a moment to follow a new size, so a fault counts only if it stays. */
  private async lasting(...finders: ((page: Page) => Promise<string[]>)[]) {
    for (let tries = 10; ; tries--) {
      const faults = (await Promise.all(finders.map((find) => find(this.page)))).flat();
      if (faults.length === 0 || tries === 0) return faults;
      await this.page.waitForTimeout(300);
    }
  }

  private async save(folder: string, view: string) {
    const { page } = this;
    const { width } = page.viewportSize();
    // The wider look is saved tall, to show what scrolls.
    if (width > 360) await page.setViewportSize({ width, height: 2 * height });
    await page.waitForTimeout(250);
    const name = `${String(Tour.shots).padStart(3, '0')} ${view}`.replace(/\W+/g, '-');
    await this.stage.screenshot(page, `app/${folder}/${name}`);
  }
}
