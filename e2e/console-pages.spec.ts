import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Language, languages } from '@fleet/contracts';
import type { Page } from 'playwright-core';
import { describeInBrowser, listAccessFaults, listTextFaults, watchConsoleErrors } from './support';
import { addBusyDay, rosterFile } from './support/busy-day';
import { ConsoleTour, skipMapPixels } from './support/console-tour';

/** Opens a dialog or a view. Buttons are found by place, which is the same in both languages. */
type Step = (page: Page) => Promise<unknown>;

const dialog = '[role=dialog]';

/** Presses something, and waits for what that shows. */
const press =
  (selector: string, shows = dialog, nth = 0): Step =>
  async (page) => {
    await page.locator(selector).nth(nth).click();
    await page.locator(shows).first().waitFor();
  };
const headButton = (nth = 0) => press('main header button.mantine-Button-root', dialog, nth);
const rowButton = (nth = 0) => press('main tbody button.mantine-Button-root', dialog, nth);
const menu = (within: string) => press(`${within} [aria-haspopup=menu]`, '[role=menu]');
const tab = (nth: number) =>
  press('[role=tab]', `[role=tab]:nth-child(${nth + 1})[data-active]`, nth);
const submitEmpty = press('[type=submit]', '[aria-invalid=true]');

const instead =
  (step: Step): Step =>
  async (page) => {
    await page.locator(`${dialog} header button`).click();
    await page.locator(dialog).waitFor({ state: 'detached' });
    await step(page);
  };

const importRoster: Step = async (page) => {
  await page.locator('input[type=file]').setInputFiles(rosterFile);
  await page.getByText('cairo-office-30.csv').waitFor();
};

/**
 * For each role, its visits: a route as the console declares it, with any query, and then steps.
 * The page is checked on arrival and after each step.
 */
const tours: Record<string, [route: string, ...steps: Step[]][]> = {
  operator: [
    ['/start'],
    ['/companies', headButton(), submitEmpty],
    ['/partners', menu('tbody')],
    ['/cities'],
    ['/requests', rowButton(), instead(rowButton(1))],
    ['/request-rates', rowButton()],
    ['/rentals', rowButton()],
    ['/demand'],
    ['/audit'],
  ],
  companyAdmin: [
    ['/sites', headButton(), instead(press('main section button'))],
    ['/join-requests', rowButton(1)],
    ['/lines', rowButton()],
    ['/lines/new', submitEmpty],
    ['/lines/:id', press('main section button.mantine-Button-root'), instead(menu('main header'))],
    ['/lines/:id/stops'],
    [
      '/calendar',
      headButton(),
      press(`${dialog} [aria-haspopup=dialog]`, '[aria-current=date]:not(main *)'),
    ],
    ['/bookings', rowButton(), instead(headButton())],
    ['/rentals', headButton()],
    ['/carshare', rowButton()],
    ['/roster', importRoster],
    ['/plans', press('nav button')],
    ['/plans/settings'],
    ['/plans/:id', headButton(-1)],
    ['/plans/:id?line=1'],
    ['/plans/:id/compare'],
    ['/plans/:id/print'],
  ],
  partner: [
    ['/dispatch', headButton()],
    ['/dispatch/:id', press('main section button.mantine-Button-root', dialog, -2)],
    [
      '/dispatch?date=:date',
      press('main [type=checkbox]', '.board-row .mantine-Button-root'),
      press('.board-row .mantine-Button-root'),
    ],
    ['/lines', rowButton()],
    ['/vehicles', headButton()],
    ['/drivers', headButton()],
    ['/requests', rowButton()],
    ['/cash'],
    ['/history'],
    ['/history/:id'],
    ['/reports', tab(1), tab(3)],
  ],
};

const wide = { width: 1920, height: 1080 };
const usual = { width: 1280, height: 860 };
/** The usual window at 200 %, where a table may scroll inside its card. */
const zoomed = { width: 640, height: 430 };

it('has a visit for every page of the console', () => {
  const pages = join(__dirname, '../admin/src/pages');
  const declared = readdirSync(pages).flatMap((folder) =>
    [...readFileSync(join(pages, folder, 'routes.tsx'), 'utf8').matchAll(/path: '(.+?)'/g)].map(
      ([, path]) => path,
    ),
  );
  const visited = Object.values(tours).flatMap((tour) =>
    tour.map(([route]) => route.split('?')[0]),
  );
  expect(new Set(visited)).toEqual(new Set(declared));
});

describeInBrowser('every page of the console', (stage) => {
  let day: Awaited<ReturnType<typeof addBusyDay>>;
  beforeAll(async () => {
    day = await addBusyDay(stage);
  });

  function toPath(route: string) {
    const ids = {
      lines: day.lineId,
      plans: day.planId,
      dispatch: day.brokenId,
      history: day.drivenId,
    };
    return route.replace(':id', ids[route.split('/')[1]]).replace(':date', day.comingDate);
  }

  /** A page is seen at every size. A dialog has one width, so each language sees it in one window. */
  async function check(tour: ConsoleTour, name: string, { isPage, withAxe }) {
    const { page, language } = tour;
    const own = language === 'ar' ? usual : wide;
    const others = isPage || process.env.SCREENS ? [zoomed, own === usual ? wide : usual] : [];
    for (const size of [...others, own]) {
      await page.setViewportSize(size);
      await tour.rest();
      const where = `${language}-${size.width}/${name}`;
      const faults = [
        ...(await listTextFaults(page)).filter(
          (fault) => size !== zoomed || !fault.startsWith('overflow: the table'),
        ),
        ...(withAxe && size === own ? await listAccessFaults(page) : []),
      ];
      stage.faults.push(...faults.map((fault) => `${where}: ${fault}`));
      if (process.env.SCREENS) await stage.screenshot(page, `console/${where}`);
    }
  }

  async function start(language: Language, as?: typeof day.partner) {
    const page = await stage.open('/console/nowhere', { as, language });
    watchConsoleErrors(page, stage.faults);
    if (!process.env.SCREENS) await page.evaluate(skipMapPixels);
    await page.locator('main').waitFor();
    return new ConsoleTour(page, language);
  }

  async function visitAll(tour: ConsoleTour, role: string, turn: number) {
    let count = 0;
    for (const [route, ...steps] of tours[role]) {
      await tour.goTo(toPath(route));
      for (const step of [null, ...steps]) {
        await step?.(tour.page);
        const name = `${role}-${String(++count).padStart(2, '0')}${route.replace(/\W+/g, '-')}`;
        // Axe is the slow check, and the languages share their markup, so they take it in turns.
        await check(tour, name, { isPage: !step, withAxe: count % 2 === turn });
      }
    }
  }

  it('signing in', async () => {
    await Promise.all(
      languages.map(async (language) =>
        check(await start(language), 'sign-in', { isPage: true, withAxe: true }),
      ),
    );
  });

  it.each(Object.keys(tours))(
    'as the %s',
    async (role) => {
      // One after the other, since each sign-in takes the latest code.
      const opened = [await start('ar', day[role]), await start('en', day[role])];
      await Promise.all(opened.map((tour, turn) => visitAll(tour, role, turn)));
    },
    600_000,
  );
});
