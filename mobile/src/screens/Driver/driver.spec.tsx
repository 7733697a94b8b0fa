import { chatApi, drivingApi, paymentsApi, trackingApi } from '@fleet/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { refusal, server } from '../../../test/fake-server';
import { aPassenger, aTrip, aUser, inS } from '../../../test/fixtures';
import { cut, layOut, openApp, press, restore, type } from '../../../test/open-app';
import { phone } from '../../../test/phone';
import { applyAction } from '../../driving/apply-action';
import { queuedRoutes } from '../../outbox/entries';

async function openPanel(trip = aTrip({ state: 'started' }), serverAheadS = 0) {
  const driver = aUser({ roles: ['driver'] });
  let held = trip;
  for (const [kind, route] of Object.entries(queuedRoutes)) {
    server.on(route, ({ body }) => void (held = applyAction(held, { kind, body })));
  }
  server
    .on(drivingApi.trips, () => ({ trips: [held], serverTime: inS(serverAheadS) }))
    .on(trackingApi.send)
    .on(trackingApi.sendBacklog)
    .on(chatApi.send, ({ body }) => ({
      ...body,
      number: 1,
      senderId: driver.id,
      role: 'driver',
      sentAt: inS(0),
    }));
  await openApp(driver);
  await press(/Heliopolis/);
  await layOut();
  return trip;
}

const arrivals = () => server.writes.flatMap(({ route }) => route.socketEvent ?? []);

it('acceptance check 8: denied location blocks Start, with a settings link', async () => {
  phone.locationAllowed = false;
  await openPanel(aTrip());
  await press('Start trip');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(arrivals()).toEqual([]);
  expect(phone.locationTask).toBeUndefined();
});

it('acceptance check 9: a mark and a message queue offline, then arrive in order', async () => {
  const trip = await openPanel();
  await cut();
  await press('No show: Salma');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  await press('Chat');
  await type('Message', 'Nobody at Roxy');
  await press('Send');
  expect(screen.getByText('Nobody at Roxy')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(arrivals()).toEqual([]);

  await restore();
  await waitFor(() => expect(arrivals()).toEqual(['pickup', 'message']));
  expect(server.bodiesOf(drivingApi.mark)).toMatchObject([
    { memberRefs: [trip.passengers[0].memberRef], status: 'no_show' },
  ]);
  expect(screen.queryByText('Queued', { includeHiddenElements: true })).toBeNull();
});

it("shares a point every 5 s on the server's clock, detects arrival, and stops with the trip", async () => {
  const trip = await openPanel(aTrip({ passengers: [] }), 600);
  await press('Start trip');
  await waitFor(() => expect(phone.locationTask).toBeDefined());
  const { lat: latitude, lng: longitude } = trip.stops[0];
  const everySecond = Array.from({ length: 11 }, (_, s) => Date.now() - (10 - s) * 1000);
  for (const timestamp of everySecond)
    await act(() => phone.report({ latitude, longitude, speed: 0, timestamp }));

  await screen.findByText('At stop 1 of 3');
  const points = server.bodiesOf(trackingApi.send);
  expect(points).toHaveLength(3);
  expect((Date.parse(points[2].at) - everySecond[10]) / 60_000).toBeCloseTo(10, 0);

  await press('End the trip here');
  await press('Road closed', 'radio');
  await press('End trip');
  await waitFor(() => expect(phone.locationTask).toBeUndefined());
  expect(server.bodiesOf(drivingApi.end)).toMatchObject([{ note: 'Road closed' }]);
});

it('offers No show only after the planned time and a wait', async () => {
  await openPanel(aTrip({ state: 'started' }, Date.now() + 120_000));
  expect(await screen.findByRole('button', { name: 'No show: Salma' })).toBeDisabled();
  expect(screen.getByText(/No show can be marked from/)).toBeOnTheScreen();
});

it('shows a refused mark as failed, takes it off the list, and sends the next', async () => {
  await openPanel();
  server.on(drivingApi.mark, () => Promise.reject(refusal('passengerUnknown')));
  await cut();
  await press('Picked up: Salma');
  await press('I am at the stop');
  await restore();
  await screen.findByText('This passenger is not on the trip.');
  await waitFor(() => expect(arrivals()).toEqual(['stop']));
  expect(screen.getByRole('button', { name: 'Picked up: Salma' })).toBeEnabled();
  await press('Dismiss');
  expect(screen.queryByText('Failed: mark')).toBeNull();
});

it('boards everyone in one tap, undoes it, and records a cash fare', async () => {
  const payer = aPassenger('Nour', { kind: 'booking', payer: 'rider', farePiastres: 2500 });
  await openPanel(aTrip({ state: 'started', passengers: [aPassenger('Salma'), payer] }));
  await press('I am at the stop');
  await press('All boarded');
  await press('Take EGP 25: Nour');
  await screen.findByText(/EGP 25 taken/);
  await press('Undo for all');
  await screen.findByText(/0 of 14 aboard/);
  expect(server.bodiesOf(paymentsApi.collectFare)).toMatchObject([{ seatId: payer.memberRef }]);
});

it('keeps an open dialog and its text when the bus moves on to the next stop', async () => {
  const trip = await openPanel(aTrip({ state: 'started', passengers: [] }));
  await press('I am at the stop');
  await press('Add a walk-on');
  await type('First name (optional)', 'Nour');
  await act(() => phone.report({ latitude: trip.stops[0].lat - 0.003, longitude: 31.3, speed: 8 }));
  await screen.findByText('Next stop · 2 of 3', { includeHiddenElements: true });
  expect(screen.getByLabelText('First name (optional)')).toHaveDisplayValue('Nour');
});

it('refuses a message over 500 characters without losing it', async () => {
  await openPanel();
  await press('Chat');
  await type('Message', 'x'.repeat(501));
  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
