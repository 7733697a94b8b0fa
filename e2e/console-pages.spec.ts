import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Language, languages } from '@fleet/contracts';
import type { Page } from 'playwright-core';
import { describeInBrowser, listAccessFaults, listTextFaults, watchConsoleErrors } from './support';
import { addBusyDay, rosterFile } from './support/busy-day';
import { ConsoleTour } from './support/console-tour';

/** Opens a dialog or a view. Buttons are found by place, which is the same in both languages. */
type Step = (page: Page) => Promise<unknown>;

const click =
  (selector: string, nth = 0): Step =>
  (page) =>
    page.locator(selector).nth(nth).click();
const headButton = (nth = 0) => click('main header button.mantine-Button-root', nth);
const rowButton = (nth = 0) => click('main tbody button.mantine-Button-root', nth);
const submitEmpty = click('[role=dialog] [type=submit]');

/**
 * For each role, its visits: a route as the console declares it, with any query, and then steps.
 * The page is checked on arrival and after each step.
 */
const tours: Record<string, [route: string, ...steps: Step[]][]> = {
  operator: [
    ['/start'],
    ['/companies', headButton(), submitEmpty],
    ['/partners', click('tbody [aria-haspopup=menu]')],
    ['/cities'],
    ['/requests', rowButton()],
    ['/requests', click('tbody tr:first-child button', -1)],
    ['/request-rates', rowButton()],
    ['/rentals', rowButton()],
    ['/demand'],
    ['/audit'],
  ],
  companyAdmin: [
    ['/sites', click('main section button')],
    ['/sites?add=1'],
    ['/join-requests', rowButton(1)],
    ['/lines', rowButton()],
    ['/lines/new', click('main [type=submit]')],
    ['/lines/:id', click('main th [aria-haspopup=menu]'), click('[role=menuitem]')],
    ['/lines/:id/stops'],
    ['/calendar', headButton(), click('[role=dialog] [aria-haspopup=dialog]')],
    ['/bookings', rowButton()],
    ['/bookings', headButton()],
    ['/rentals', headButton()],
    ['/carshare', rowButton()],
    ['/roster', (page) => page.locator('input[type=file]').setInputFiles(rosterFile)],
    ['/plans', click('nav button')],
    ['/plans/settings'],
    [
      '/plans/:id?line=1',
      click(
        'main header button[data-variant=filled], main header button.mantine-Button-root:not([data-variant])',
        -1,
      ),
    ],
    ['/plans/:id/compare'],
    ['/plans/:id/print'],
  ],
  partner: [
    ['/dispatch', headButton()],
    ['/dispatch/:id', click('main section button.mantine-Button-root', -2)],
    [
      '/dispatch?date=:date',
      click('main [type=checkbox]'),
      click('.board-row .mantine-Button-root'),
    ],
    ['/lines', rowButton()],
    ['/vehicles', headButton()],
    ['/drivers', headButton()],
    ['/requests', rowButton()],
    ['/cash'],
    ['/history'],
    ['/history/:id'],
    ['/reports', click('[role=tab]', 1), click('[role=tab]', 3)],
  ],
};

/** The last is a 1280-wide window at 200 %, where a table may scroll inside its card. */
const sizes = [
  { width: 1920, height: 1080 },
  { width: 640, height: 430 },
  { width: 1280, height: 860 },
];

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

  async function check(tour: ConsoleTour, name: string, language: Language, withAxe: boolean) {
    const { page } = tour;
    const report = (where: string, faults: string[]) =>
      stage.faults.push(...faults.map((fault) => `${where}: ${fault}`));
    for (const size of sizes) {
      await page.setViewportSize(size);
      await tour.rest();
      const where = `${language}-${size.width}/${name}`;
      const faults = await listTextFaults(page);
      report(
        where,
        faults.filter((fault) => size.width > 640 || !fault.startsWith('overflow: the table')),
      );
      if (process.env.SCREENS) await stage.screenshot(page, `console/${where}`);
    }
    if (withAxe) report(`${language}/${name}`, await listAccessFaults(page));
  }

  async function start(language: Language, as?: typeof day.partner) {
    const page = await stage.open('/console/', { as, language });
    watchConsoleErrors(page, stage.faults);
    await page.locator('main h1').waitFor();
    return new ConsoleTour(page);
  }

  it('signing in', async () => {
    for (const language of languages) await check(await start(language), 'sign-in', language, true);
  });

  it.each(Object.keys(tours))('as the %s', async (role) => {
    const opened = [];
    for (const language of languages) opened.push(await start(language, day[role]));
    await Promise.all(
      languages.map(async (language, turn) => {
        const tour = opened[turn];
        let count = 0;
        // Axe is the slow check, and the languages share their markup, so they take it in turns.
        const checkNext = (route: string) =>
          check(
            tour,
            `${role}-${String(++count).padStart(2, '0')}${route.replace(/\W+/g, '-')}`,
            language,
            count % 2 === turn,
          );
        let lastRoute = '';
        for (const [route, ...steps] of tours[role]) {
          await tour.goTo(toPath(route));
          if (route !== lastRoute) await checkNext(route);
          lastRoute = route;
          for (const step of steps) {
            await step(tour.page);
            await tour.rest();
            await checkNext(route);
          }
        }
      }),
    );
  });
});
