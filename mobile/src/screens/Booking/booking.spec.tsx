import { randomUUID } from 'node:crypto';
import { FleetProvider } from '@fleet/client';
import { bookingsApi, passTextOf } from '@fleet/contracts';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { refusal, server } from '../../../test/fake-server';
import { aPassenger, aUser, inS } from '../../../test/fixtures';
import { layOut, openApp, press } from '../../../test/open-app';
import { client } from '../../api/client';
import { ScanPassButton } from './ScanPassButton';

jest.mock('expo-camera', () => ({
  CameraView: (props) =>
    jest.requireActual('react').createElement('View', { ...props, testID: 'camera' }),
  useCameraPermissions: () => [{ granted: true }],
}));

const stop = (name: string, inSeconds: number) => ({
  stopId: randomUUID(),
  name: { en: name, ar: name },
  lat: 30.06,
  lng: 31.3,
  at: inS(inSeconds),
});
const journey = {
  tripId: randomUUID(),
  lineId: 'line',
  lineName: 'Nasr Road',
  direction: 'toSite',
  serviceDate: '2027-01-10',
  board: stop('Club', 7200),
  alight: stop('Park', 9000),
  farePiastres: 2500,
  payer: 'rider',
};
const offer = { ...journey, seatsLeft: 2, onItsWay: false };
const rules = { freeCancelMin: 60, strikeLimit: 3, strikeWindowDays: 30, restrictionDays: 7 };
const booking = {
  ...journey,
  id: 'ab12cd34-seat',
  state: 'held',
  tripState: 'scheduled',
  riderName: 'Mona',
  driverName: 'Samir',
  plate: 'ABC 123',
  freeCancelUntil: inS(-60),
};

it('books from a search, repeats the client id on a retry, and warns of a strike', async () => {
  const place = { lat: 30.06, lng: 31.3, label: 'Somewhere' };
  const clientIds = [];
  server
    .on(bookingsApi.places, { home: place, work: place })
    .on(bookingsApi.search, {
      offers: [{ ...offer, walkToM: 150, walkFromM: 0, leaveAt: inS(7080), arriveAt: inS(9000) }],
      alternatives: [],
    })
    .on(bookingsApi.offer, {
      ...offer,
      rules,
      runsOn: [0],
      stops: [journey.board, journey.alight],
      path: [],
      waysBack: [],
    })
    .on(bookingsApi.get, booking)
    .on(bookingsApi.book, ({ body }) => {
      if (clientIds.push(body.legs[0].clientId) === 1) throw refusal('serverFault');
      return [booking];
    });
  await openApp(aUser());
  await layOut();
  await press(/^Seat booking/);
  await press('Find seats');
  await press(/2 seats left/);
  await screen.findByText(/Cancelling is free until/);
  await press('Confirm booking');
  await screen.findByText(/went wrong on our side/);
  await press('Confirm booking');
  await screen.findByText('AB12CD');
  expect(clientIds).toEqual([clientIds[0], clientIds[0]]);

  // Its handler waits for the dialog's answer, so it is not awaited.
  fireEvent.press(screen.getByRole('button', { name: 'Cancel booking' }));
  await screen.findByText(/this counts as a strike/);
  await press('Keep it');
});

it('boards a scanned pass once, however many frames show it', async () => {
  const mona = aPassenger('Mona', { payer: 'rider', farePiastres: 2500 });
  const [onBoard, onCash] = [jest.fn(), jest.fn()];
  render(
    <SafeAreaProvider>
      <FleetProvider client={client}>
        <ScanPassButton trip={{ passengers: [mona] }} onBoard={onBoard} onCash={onCash} />
      </FleetProvider>
    </SafeAreaProvider>,
  );
  await press('Scan a pass');
  const show = (seatId: string) =>
    fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: passTextOf(seatId) });
  show('another-seat');
  await screen.findByText('This pass is not for this trip');
  show(mona.memberRef);
  show(mona.memberRef);
  await press('Took EGP 25 in cash');
  expect(onBoard.mock.calls).toEqual([[mona.memberRef]]);
  expect(onCash.mock.calls).toEqual([[mona.memberRef]]);
});
