import { chatApi, tripControlApi, tripsApi } from '@fleet/contracts';
import { addLine, button, shown, stops } from './line';
import { describeInBrowser, waitFor } from './support';

describeInBrowser('the driver', (stage) => {
  it('acceptance check 8: denied location blocks Start, with a settings link', async () => {
    const { addTrip, openPanel, driver } = await addLine(stage);
    const params = { id: await addTrip() };
    const page = await openPanel({ permissions: [] });
    await button(page, 'Start trip').click();
    await shown(page, 'a trip cannot run without it').waitFor();
    await button(page, 'Open settings').click();
    await shown(page, 'allow Location for this site').waitFor();
    await button(page, 'OK').click();
    expect((await driver.call(tripsApi.get, { params })).state).toBe('scheduled');

    await page.context().grantPermissions(['geolocation']);
    await button(page, 'Start trip').click();
    await waitFor(async () => (await driver.call(tripsApi.get, { params })).state === 'started');
  });

  it('acceptance check 9: a mark and a message queue offline, then arrive in order', async () => {
    const { addTrip, openPanel, join, dispatcher } = await addLine(stage);
    const rider = await join('Salma Adel');
    const params = { id: await addTrip(-120) };
    const page = await openPanel();
    const sent = [];
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) => sent.push(/"(pickup|message)"/.exec(payload)?.[1])),
    );
    await button(page, 'Start trip').click();
    await waitFor(async () => (await rider.call(tripsApi.get, { params })).position);

    await page.context().setOffline(true);
    await shown(page, 'You are offline').waitFor();
    await button(page, 'No show: Salma').click();
    await shown(page, /^Queued$/).waitFor();
    await button(page, 'Chat').click();
    for (const text of ['Nobody at Roxy', '<b>Moving on</b>']) {
      await page.getByLabel('Message').fill(text);
      await button(page, 'Send').click();
      await shown(page, text).waitFor();
    }
    expect(
      await page
        .getByText(/^Queued$/)
        .filter({ visible: true })
        .count(),
    ).toBe(2);
    expect(await rider.call(chatApi.list, { params })).toEqual([]);

    await page.context().setOffline(false);
    await page
      .getByText(/· Sent$/)
      .nth(1)
      .waitFor();
    expect(sent.filter(Boolean)).toEqual(['pickup', 'message', 'message']);
    const messages = await rider.call(chatApi.list, { params });
    expect(messages.map(({ text }) => text)).toEqual(['Nobody at Roxy', '<b>Moving on</b>']);
    const { passengers } = await dispatcher.call(tripControlApi.inspect, { params });
    expect(passengers).toMatchObject([{ name: 'Salma', status: 'no_show' }]);
    expect(await page.getByText(/^Queued$/).count()).toBe(0);
  });

  it('drives a whole trip by the one big button, and the rider rates it', async () => {
    const { addTrip, openPanel, join, dispatcher } = await addLine(stage);
    const rider = await join('Salma Adel');
    await join('Omar Said');
    const params = { id: await addTrip() };
    const watching = await stage.open('/app/', { as: rider });
    await button(watching, /Pickup at/).click();
    const page = await openPanel({
      geolocation: { latitude: stops[0].lat, longitude: stops[0].lng },
    });

    await button(page, 'Start trip').click();
    await button(page, 'All boarded').click();
    await button(page, 'Undo: Omar').click();
    await button(page, 'Picked up: Omar').click();
    await button(page, 'Add a walk-on').click();
    await page.getByLabel('First name (optional)').fill('Nour');
    await button(page, 'Add').click();
    await shown(page, '3 of 14 aboard').waitFor();
    await shown(watching, /On board|Arriving in/).waitFor();
    for (let stop = 1; stop < stops.length; stop++) {
      await button(page, 'On to the next stop').click();
      await button(page, 'I am at the stop').click();
    }
    await button(page, 'All dropped').click();
    await button(page, 'End trip').click();
    await shown(page, 'Trip complete').waitFor();

    await button(watching, 'Rate this trip').click();
    await watching.getByRole('radio', { name: '5 stars' }).click();
    await button(watching, 'Send').click();
    await shown(watching, 'Thank you for your rating').waitFor();
    const trip = await dispatcher.call(tripControlApi.inspect, { params });
    expect(trip.state).toBe('completed');
    expect(trip.passengers.map(({ name, status }) => `${name} ${status}`).sort()).toEqual([
      'Nour dropped',
      'Omar dropped',
      'Salma dropped',
    ]);
  });
});
