import { companyRequestsApi, meApi, membersApi, tripsApi } from '@fleet/contracts';
import type { Page } from 'playwright-core';
import { describeInBrowser, listAccessFaults } from './support';
import { fill, goTo, press, submit } from './support/console';

describeInBrowser('setting up in the console', (stage) => {
  async function signIn(contact: string) {
    const page = await stage.open('/console/');
    await fill(page, { 'Mobile number or email': contact });
    await page.keyboard.press('Enter');
    await fill(page, { Code: await stage.codeFor(contact) });
    await page.keyboard.press('Enter');
    return page;
  }

  /** Follows the sidebar's next step, as someone new would. */
  async function takeStep(page: Page, step: string, button = step) {
    await page.getByRole('navigation').getByRole('link', { name: step }).click();
    await page.getByRole('main').getByRole('link', { name: button, exact: true }).click();
  }

  it('goes from an empty server to a running line', async () => {
    const operator = await stage.open('/console/?sample=operator');
    await takeStep(operator, 'Add a company');
    await submit(operator, {
      Name: 'Nile Textiles',
      "Admin's name": 'Mona Samir',
      "Admin's mobile or email": '٠١٠٠١٢٣٤٥٦٧',
    });
    await operator.getByText('010 0123 4567').waitFor();
    expect(await listAccessFaults(operator)).toEqual([]);
    await takeStep(operator, 'Add a partner');
    await submit(operator, {
      Name: 'Delta Coaches',
      "Admin's name": 'Omar Nabil',
      "Admin's mobile or email": 'omar@example.com',
    });
    expect(await operator.evaluate(() => localStorage.getItem('fleet-console'))).toBeNull();

    const partner = await signIn('omar@example.com');
    await takeStep(partner, 'Add a vehicle');
    await submit(partner, { Plate: 'قطر١٢٣٤', Type: /Minibus/, 'Passenger seats': '٢٨' });
    await takeStep(partner, 'Add a driver');
    await submit(partner, { Name: 'Hossam Fathy', 'Mobile or email': '01112345678' });

    const company = await signIn('01001234567');
    await takeStep(company, 'Add a site');
    await fill(company, { Name: 'Head office', 'Where the buses stop': 'Smart Village' });
    await company.getByRole('option').first().click();
    await submit(company, {});
    await press(company, 'Add shift');
    await submit(company, { Name: 'Night', Starts: '٢٢:٠٠', Ends: '6:00' });
    await company.getByText('06:00 (next day)').waitFor();

    await takeStep(company, 'Plan or draw a line', 'Draw a line');
    await press(company, 'End at Head office');
    for (const place of ['Heliopolis', 'Ramses']) {
      await fill(company, { 'Add a stop': place });
      await company.getByRole('option', { name: place }).first().click();
    }
    await fill(company, { Name: 'Heliopolis 1' });
    await stage.screenshot(company, 'console-draw-line');
    await press(company, 'Create line');
    await press(company, 'Offer to a partner');
    await submit(company, { Partner: /Delta Coaches/, 'Rate for one trip': '650.5' }, 'Send offer');
    await company.getByText('EGP 650.50').waitFor();

    await takeStep(partner, 'Run a line', 'See offers');
    await press(partner, 'Accept and assign');
    await partner.getByRole('dialog').getByText('EGP 650.50').waitFor();
    await submit(partner, { Vehicle: /1234/, Driver: /Hossam/ });
    await partner.getByRole('row', { name: /Heliopolis 1.*Running.*Hossam/ }).waitFor();
    await partner.getByRole('link', { name: /Get started/ }).waitFor({ state: 'detached' });

    await company.reload();
    const code = await company.locator('code').innerText();
    const rider = await stage.person({ name: 'Salma Adel' });
    const { line } = await rider.call(membersApi.lookUp, { body: { code } });
    expect(line.ways.toSite.stops.at(-1).name.en).toBe('Head office');
    await rider.call(membersApi.join, { body: { code, stopId: line.ways.toSite.stops[0].id } });
    await company.getByRole('row', { name: /Salma.*Member/ }).waitFor();
    expect((await rider.call(tripsApi.mine))[0]).toMatchObject({
      name: 'Heliopolis 1',
      plate: 'ق ط ر 1234',
    });
    expect(await listAccessFaults(company)).toEqual([]);

    await goTo(company, 'Join requests');
    await company.getByRole('heading', { name: 'Company code' }).waitFor();
    await rider.call(companyRequestsApi.create, {
      body: { code: await company.locator('code').innerText() },
    });
    await press(company, 'Accept');
    await submit(company, {}, 'Accept');
    expect((await rider.call(meApi.get)).companyId).not.toBeNull();
  }, 300_000);

  it('shows faults beside their fields in Arabic, and asks before losing what was typed', async () => {
    const page = await stage.open('/console/partners?sample=operator', { language: 'ar' });
    await press(page, 'إضافة شريك');
    await fill(page, { الاسم: 'النيل للنقل', 'موبايل المسؤول أو بريده الإلكتروني': '0123' });
    await press(page, 'حفظ');
    await page.getByText('أدخل رقم موبايل مصري أو بريدًا إلكترونيًا.').waitFor();
    await stage.screenshot(page, 'console-faults-ar');

    await page.keyboard.press('Escape');
    await press(page, 'متابعة التعديل');
    expect(await page.getByLabel('الاسم', { exact: true }).inputValue()).toBe('النيل للنقل');
    expect((await page.getByRole('navigation').boundingBox()).x).toBeGreaterThan(1000);
  });

  it('tells a rider that the console is not for them', async () => {
    const page = await stage.open('/console/companies', { as: await stage.person() });
    await page.getByText('This account has no console').waitFor();
    expect(await page.getByRole('navigation').getByRole('link').count()).toBe(0);
  });
});
