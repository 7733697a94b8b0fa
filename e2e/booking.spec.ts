import {
  addServiceDays,
  bookingsApi,
  cairoDate,
  drivingApi,
  languages,
  linesApi,
  passCodeOf,
  paymentsApi,
} from '@fleet/contracts';
import { waitFor } from '@fleet/backend/testing';
import type { Page } from 'playwright-core';
import { describeInBrowser } from './support';
import { openLine, soon } from './support/booking';

const texts = {
  en: {
    tile: /^Seat booking/,
    find: 'Find seats',
    leaveAfter: 'Leave after',
    live: /At your stop in/,
    seats: /seats? left/,
    full: /Full · waitlist/,
    confirm: 'Confirm booking',
    held: 'Seat confirmed',
    repeat: 'Repeat every week',
    datesBooked: /\d+ dates booked/,
    gap: 'Full, on the waitlist',
    join: 'Join the waitlist',
    first: 'Number 1 on the waitlist',
    cancel: 'Cancel booking',
    cancelled: 'Cancelled',
    again: /^Book again/,
    booked: 'Your seat is booked',
    driver: /^Driver/,
    scan: 'Scan a pass',
    code: 'Pass code',
    check: 'Check',
    boarded: 'Mona is on board',
    used: 'Already used by Mona',
    other: 'This pass is not for this trip',
    cash: /^Took EGP 25/,
    oneRider: '1 rider',
    settings: 'Booking settings',
    cutOff: /^Free cancelling/,
  },
  ar: {
    tile: /^حجز مقعد/,
    find: 'ابحث عن مقعد',
    leaveAfter: 'أتحرك بعد',
    live: /يصل محطتك خلال/,
    seats: /باقي/,
    full: /مكتمل/,
    confirm: 'تأكيد الحجز',
    held: 'المقعد مؤكد',
    repeat: 'كرّر كل أسبوع',
    datesBooked: /\d+ يومًا محجوزًا/,
    gap: 'مكتمل، في قائمة الانتظار',
    join: 'انضم لقائمة الانتظار',
    first: 'ترتيبك 1 في قائمة الانتظار',
    cancel: 'إلغاء الحجز',
    cancelled: 'ملغي',
    again: /^احجز مرة أخرى/,
    booked: 'تم حجز مقعدك',
    driver: /^سائق/,
    scan: 'امسح تذكرة',
    code: 'كود التذكرة',
    check: 'تحقّق',
    boarded: 'تم تسجيل ركوب Mona',
    used: 'التذكرة مستخدمة من قبل: Mona',
    other: 'هذه التذكرة ليست لهذه الرحلة',
    cash: /^استلمت 25/,
    oneRider: 'راكب واحد',
    settings: 'إعدادات الحجز',
    cutOff: /^إلغاء مجاني/,
  },
};

const inDays = (days: number) => addServiceDays(cairoDate(new Date()), days);
const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

describeInBrowser('seat booking', (stage) => {
  describe.each(languages)('in %s', (language) => {
    const t = texts[language];
    const shoot = (page: Page, name: string) =>
      stage.screenshot(page, `booking-${name}-${language}`);

    /** The search form starts at tomorrow, 07:00. */
    async function searchTomorrow(page: Page) {
      await tap(page, t.tile);
      await page.getByRole('radio', { name: t.leaveAfter }).click();
      await shoot(page, 'search');
      await tap(page, t.find);
    }

    it('books a bus that is on its way, and its driver sees the rider', async () => {
      const line = await openLine(stage, { departTime: soon() });
      const page = await stage.open('/app/', { as: await line.addRider(), language });
      await tap(page, t.tile);
      const { tripId, report } = await line.start();
      await tap(page, t.find);
      await see(page, t.live);
      await shoot(page, 'offers');
      await report();
      await tap(page, t.live);
      await tap(page, t.confirm);
      await see(page, t.held);
      await shoot(page, 'live');
      const { trips } = await line.driver.call(drivingApi.trips);
      expect(trips.find(({ id }) => id === tripId).passengers).toMatchObject([{ name: 'Mona' }]);
    });

    it('repeats both ways every week, and names the date that is full', async () => {
      const line = await openLine(stage, { seats: 1, departTime: '07:00' });
      await line.book(await line.addRider('Hany'), inDays(3));
      const rider = await line.addRider();
      const page = await stage.open('/app/', { as: rider, language });
      await searchTomorrow(page);
      await tap(page, t.seats);
      await see(page, t.repeat);
      await shoot(page, 'confirm');
      await page.getByRole('radio', { name: '17:00' }).click();
      await page.getByRole('switch', { name: t.repeat }).click();
      await shoot(page, 'options');
      await tap(page, t.confirm);
      await see(page, t.datesBooked);
      await see(page, t.gap);
      await shoot(page, 'recurring');
      expect((await rider.call(bookingsApi.mine, { query: { when: 'coming' } })).total).toBe(28);
    });

    it('goes from the waitlist to a seat when another rider cancels', async () => {
      const line = await openLine(stage, { seats: 1 });
      const holder = await line.addRider('Hany');
      await line.book(holder, inDays(1));
      const page = await stage.open('/app/', { as: await line.addRider(), language });
      await searchTomorrow(page);
      await tap(page, t.full);
      await tap(page, t.join);
      await see(page, t.first);
      await shoot(page, 'waiting');

      const desk = await stage.open('/console/bookings', { as: line.owner, language });
      await desk.getByRole('button', { name: t.oneRider }).waitFor();
      await shoot(desk, 'load');
      await tap(desk, t.oneRider);
      await see(desk, 'Mona');
      await desk.keyboard.press('Escape');
      await tap(desk, t.settings);
      await desk.getByLabel(t.cutOff).fill('30');
      await shoot(desk, 'settings');
      await desk.keyboard.press('Enter');
      const params = { id: line.id };
      await waitFor(
        async () => (await line.owner.call(linesApi.get, { params })).booking.freeCancelMin === 30,
      );
      await desk.close();

      const other = await stage.open('/app/', { as: holder, language });
      await tap(other, new RegExp(t.held));
      await tap(other, t.cancel);
      await other.getByRole('dialog').getByRole('button', { name: t.cancel }).click();
      await see(other, t.cancelled);
      await see(page, t.held);
    });

    it('boards with a pass while both phones are offline, and records the cash once', async () => {
      const line = await openLine(stage, { departTime: soon() });
      const rider = await line.addRider();
      const seat = await line.book(rider);
      const code = passCodeOf(seat.id);
      const phone = await stage.open('/app/', { as: rider, language });
      await see(phone, t.held);
      await phone.context().setOffline(true);
      await tap(phone, new RegExp(t.held));
      await see(phone, code);
      await shoot(phone, 'pass');

      await line.start();
      const geolocation = { latitude: line.stops[1].lat, longitude: line.stops[0].lng };
      const cab = await stage.open('/app/', {
        as: line.driver,
        language,
        geolocation,
        permissions: ['geolocation'],
      });
      await tap(cab, t.driver);
      await tap(cab, new RegExp(t.oneRider));
      await tap(cab, t.scan);
      await cab.context().setOffline(true);
      for (const [typed, verdict] of [
        ['ABCDEF', t.other],
        [code, t.boarded],
        [code, t.used],
      ]) {
        await cab.getByLabel(t.code).fill(typed);
        await tap(cab, t.check);
        await see(cab, verdict);
      }
      await shoot(cab, 'scan');
      await cab.getByRole('dialog').getByRole('button', { name: t.cash }).click();
      await cab.context().setOffline(false);

      const params = { id: seat.id };
      await waitFor(async () => (await rider.call(bookingsApi.get, { params })).paid);
      const { boarded, serviceDate: date } = await rider.call(bookingsApi.get, { params });
      expect(boarded).toBe(true);
      expect(await line.owner.call(paymentsApi.driverCash, { query: { date } })).toMatchObject([
        { fares: 1, collectedPiastres: 2500 },
      ]);
      const desk = await stage.open(`/console/cash?date=${date}`, { as: line.owner, language });
      await see(desk, 'Samir Fathy');
      await shoot(desk, 'cash');
    });

    it('rebooks the usual commute in two taps from Home', async () => {
      const line = await openLine(stage);
      const rider = await line.addRider();
      await line.book(rider, inDays(1));
      const page = await stage.open('/app/', { as: rider, language });
      await see(page, t.again);
      await shoot(page, 'home');
      await tap(page, t.again);
      await tap(page, t.confirm);
      await see(page, t.booked);
      expect((await rider.call(bookingsApi.mine, { query: { when: 'coming' } })).total).toBe(2);
    });

    it('shows the operator a search that found nothing', async () => {
      const query = {
        fromLat: 30.01,
        fromLng: 31.2,
        toLat: 30.07,
        toLng: 31.02,
        mode: 'leaveAfter' as const,
        date: inDays(1),
        time: '05:00',
      };
      await (await stage.person()).call(bookingsApi.search, { query });
      const desk = await stage.open('/console/demand', {
        as: await stage.sample('operator'),
        language,
      });
      await desk.getByRole('cell', { name: '05:00' }).waitFor();
      await shoot(desk, 'demand');
    });
  });
});
