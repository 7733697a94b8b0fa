import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  companiesApi,
  examplePlanSettings,
  linesApi,
  longestWalkM,
  partnersApi,
  plansApi,
  sitesApi,
} from '@fleet/contracts';
import type { Page } from 'playwright-core';
import readXlsxFile from 'read-excel-file/node';
import { button } from './line';
import { listScreenFaults } from './support/screen-faults';
import { describeInBrowser } from './support/stage';

const roster = join(__dirname, '../samples/cairo-office-30.csv');

describeInBrowser('the planning studio', (stage) => {
  let admin, siteId: string;

  const stat = (page: Page, name: string) =>
    page.getByRole('group', { name, exact: true }).innerText();
  const shownPlan = (page: Page) =>
    admin.call(plansApi.get, { params: { id: /plans\/([\w-]+)/.exec(page.url())[1] } });

  async function download(page: Page, press: () => Promise<void>) {
    const [file] = await Promise.all([page.waitForEvent('download'), press()]);
    expect(file.suggestedFilename()).toMatch(/\.xlsx$/);
    const [{ data }] = await readXlsxFile(await file.path());
    return data;
  }
  const expectSound = async (page: Page) => expect(await listScreenFaults(page)).toEqual([]);

  beforeAll(async () => {
    const operator = await stage.sample('operator');
    admin = await stage.person({ name: 'Mona Adel' });
    await operator.call(companiesApi.create, {
      body: {
        name: 'Nile Software',
        kind: 'company',
        city: 'cairo',
        admin: { name: 'Mona Adel', contact: admin.contact },
      },
    });
    await operator.call(partnersApi.create, {
      body: {
        name: 'Delta Coaches',
        city: 'cairo',
        admin: { name: 'Hany Samir', contact: 'delta@example.com' },
      },
    });
    const place = { lat: 30.0735, lng: 31.0175, label: 'Smart Village' };
    siteId = (await admin.call(sitesApi.create, { body: { name: 'Smart Village', place } })).id;
    // Long enough that the test stops the search itself, however slow the machine.
    const body = { ...examplePlanSettings, searchS: 300 };
    await admin.call(plansApi.saveSettings, { params: { siteId }, body });
  });

  it('acceptance check 11: 30 imported staff get proposed lines, with every walk at most 800 m', async () => {
    const page = await stage.open('/console/roster', { as: admin });
    const template = await download(page, () => button(page, 'Download a template').click());
    expect(template.map((row) => row.slice(0, 2))).toEqual([['Name', 'Home address']]);
    await expectSound(page);
    await page.locator('input[type=file]').setInputFiles(roster);
    await button(page, 'Save roster').waitFor();
    expect(await stat(page, 'New')).toContain('30');
    await expectSound(page);
    await button(page, 'Save roster').click();
    await page.getByRole('link', { name: 'Plan lines' }).click();
    await button(page, 'Plan lines').click();

    await page.getByRole('img', { name: 'Cost a day as the search goes on' }).waitFor();
    await expectSound(page);
    await page.reload();
    await button(page, 'Stop and keep the best').click();
    await button(page, 'Approve all lines').waitFor();

    const plan = await shownPlan(page);
    expect(plan.figures.placed).toBeGreaterThanOrEqual(27);
    expect(plan.figures.placed + plan.unplaced.length).toBe(30);
    expect(Math.max(...plan.lines.map(longestWalkM))).toBeLessThanOrEqual(800);
    const rows = page.getByRole('region', { name: 'Proposed lines' }).locator('tbody tr');
    expect(await rows.count()).toBe(plan.lines.length);
  });

  it('moves a dragged stop, exports the plan, and has sound tabs and dialogs', async () => {
    const [{ id }] = (await admin.call(plansApi.list, { params: { siteId } })).items;
    const page = await stage.open(`/console/plans/${id}?line=1`, { as: admin });
    const stops = async () => (await shownPlan(page)).lines[0].toSite.stops;
    const [before] = await stops();
    const pin = page.locator('.map-pin').first();
    await pin.hover();
    const { x, y } = await pin.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 12, y + 32, { steps: 4 });
    await page.mouse.up();
    await button(page, 'Undo').waitFor();
    const after = (await stops()).find(({ riders }) => riders[0].id === before.riders[0].id);
    expect(after.lat).toBeLessThan(before.lat);
    await button(page, 'Undo').click();
    await button(page, 'Undo').waitFor({ state: 'detached' });

    await button(page, 'Compare and export').click();
    const item = page.getByRole('menuitem', { name: 'Export to Excel' });
    const rows = await download(page, () => item.click());
    expect(rows).toHaveLength(31);
    expect(rows.map(([name]) => name)).toContain('أحمد سامي');

    await page.goto(`${stage.url}/console/roster?tab=addresses`);
    await button(page, 'This is the place').waitFor();
    await expectSound(page);
    await page.getByRole('tab', { name: 'People' }).click();
    await button(page, 'Add a person').click();
    await page.getByRole('dialog').waitFor();
    await expectSound(page);

    await page.goto(`${stage.url}/console/plans/${id}?line=1`);
    const panel = page.getByRole('region', { name: 'Line 1', exact: true });
    await panel.locator('button[aria-haspopup=menu]').first().click();
    await page.getByRole('menuitem', { name: 'Move to another line' }).click();
    await page.getByRole('dialog').waitFor();
    await expectSound(page);
  });

  it('shows what an edit breaks, undoes it, and offers the approved lines to a partner', async () => {
    const [{ id }] = (await admin.call(plansApi.list, { params: { siteId } })).items;
    const page = await stage.open(`/console/plans/${id}?line=1`, { as: admin });
    const panel = page.getByRole('region', { name: 'Line 1', exact: true });
    await panel.getByLabel('Vehicle').click();
    await page.getByRole('option', { name: /Sedan/ }).click();
    await panel.getByText(/riders, 4 seats/).waitFor();
    await button(page, 'Undo').click();
    await panel.getByText(/riders, 4 seats/).waitFor({ state: 'detached' });

    await button(page, 'Approve all lines').click();
    await page.getByRole('dialog').getByLabel('Offer to').click();
    await page.getByRole('option', { name: 'Delta Coaches' }).click();
    await button(page, 'Approve').click();
    await panel.getByRole('link', { name: 'Open the line' }).waitFor();

    const plan = await shownPlan(page);
    const { items } = await admin.call(linesApi.list);
    expect(items.map((line) => line.offerState)).toEqual(plan.lines.map(() => 'offered'));
    await page.getByRole('link', { name: 'Print slips' }).click();
    await page.getByRole('article').first().waitFor();
    expect(await page.getByRole('article').count()).toBe(plan.figures.placed);
    await expectSound(page);
  });

  it('takes a roster on the phone, where importing it again changes nothing, and shows the lines', async () => {
    const page = await stage.open('/app/', { as: admin });
    await page.getByRole('button', { name: /^Company/ }).click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /^Import staff/ }).click();
    await (
      await chooser
    ).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: readFileSync(roster) });
    await button(page, 'Save roster').click();
    await page.getByText('0 added, 0 changed').waitFor();
    await page.getByRole('button', { name: /^Plan 1/ }).click();
    await page.getByRole('button', { name: /^Line 1/ }).waitFor();
  });
});
