import { randomUUID } from 'node:crypto';
import { membersApi, requestsApi } from '@fleet/contracts';
import type { Stage } from '../support';
import { Tour } from './tour';
import { type World, atFirstStop, names, stops } from './world';

export async function tourNewcomer(stage: Stage, world: World) {
  const tour = await Tour.open(stage);
  await tour.tap('Send code');
  await tour.see('SignInScreen', 'Your daily ride');
  await tour.fill('Mobile number or email', '01112345678');
  await tour.tap('Send code');
  await tour.see('CodeScreen', 'Enter the code');
  await tour.fill('Code', await stage.codeFor('01112345678'));
  await tour.see('NameScreen', 'What is your name?');
  await tour.fill('Full name', names.rider);
  await tour.tap('Continue');
  await tour.see('CityGateScreen', 'Where do you ride?');
  await tour.tap(/^Somewhere else/);
  await tour.see('NotAvailableScreen', 'Not available yet');
  await tour.tap('Back', /^Cairo/);
  await tour.see('HomeScreen empty', 'No lines yet');
  await tour.seeQuestion('ServiceTiles', tour.button(/^Cab/));
  await tour.tap('Enter a code');
  await tour.see('JoinLineScreen', 'Join a line');
  await tour.fill('Line or company code', world.joinCode);
  await tour.see('CompanyRequestPage', 'This is a company code');
  await tour.tap('Back');
  await tour.fill('Line or company code', world.line.code);
  await tour.radio(/^Roxy/).click();
  await tour.see('LinePreview', 'Join this line');
  await tour.tap('Join this line', 'Change stop');
  await tour.see('ChangeStopDialog', 'Save stop');
  await tour.tap('Close', 'Not riding');
  await tour.see('SkipDialog', 'Free my seat');
  await tour.tap(/^To:/);
  await tour.see('DateChooser', /^28$/);
  await tour.tap(/^To:/, 'Free my seat');
  await tour.see('MyLine', 'Ride after all');
  await tour.seeQuestion('MyLine leaving', tour.button('Leave this line'));
  await world.fillFirstTrip();
  await tour.tap(/^Ride after all/);
  await tour.see('SkipsCard', 'Someone else has your seat');
  await tour.tap('OK', 'Back');
  await tour.see('HomeScreen with a line', 'Next trip');
  await tour.tap(/^Menu/);
  await tour.see('MenuDrawer', 'Sign out');
  await tour.tap('My trips');
  await tour.see('MyTripsScreen', 'On the waitlist');
  await tour.offline(async () => {
    await tour.tap(/Way home/);
    await tour.see('LiveTripScreen offline', 'That did not load');
  });
  await tour.tap('Back');
  await tour.tap('Back', /^Menu/, 'Profile');
  await tour.see('ProfileScreen', 'Push alerts');
  await tour.seeQuestion('ProfileScreen deleting', tour.button('Delete account'));
  await tour.tap(/^Mobile number/);
  await tour.see('PhoneDialog', 'New mobile number');
  await tour.tap('Close', 'Back', /^Heliopolis/);
  const params = { id: world.line.id };
  const [{ id: memberId }] = (await world.partner.call(membersApi.list, { params })).items;
  await world.partner.call(membersApi.remove, { params: { ...params, memberId } });
  await tour.see('LineDetailScreen', 'You are not on this line');
}

export async function tourBooking(stage: Stage) {
  const tour = await Tour.open(stage, {
    as: await stage.person({ name: names.rider }),
    ...atFirstStop,
  });
  await tour.tap(/^Seat booking/, /^From/);
  await tour.see('PlaceChooser', 'Choose on the map');
  await tour.fill('Search for a place', 'Nasr');
  await tour.see('PlaceSearch', /Nasr City/);
  await tour.tap('Choose on the map', 'Use my location');
  await tour.see('PinPicker', /Roxy|Heliopolis/);
  await tour.tap('Use this place');
  await tour.choosePlace(/^To/, stops[3]);
  await tour.radio('Leave after').click();
  await tour.see('BookingSearchScreen', 'Where to?');
  await tour.tap(/^Time/);
  await tour.see('TimeChooser', 'Minute');
  await tour.tap('Done', 'Find seats');
  await tour.see('OffersScreen', 'Nearest alternatives');
  await tour.page
    .getByRole('button', { name: /seats left/ })
    .first()
    .click();
  await tour.see('ConfirmBookingScreen', 'If your plans change');
  await tour.tap('Confirm booking');
  await tour.see('BookingScreen', 'Boarding pass');
  await tour.seeQuestion('BookingActions', tour.button('Cancel booking'));
  await tour.tap('Move to another trip');
  await tour.see('OtherTripsScreen', /seats left/);
  await tour.seeQuestion('OtherTripsScreen moving', tour.button(/seats left/));
  await tour.tap('Back', 'Back');
  await tour.see('HomeScreen with a booking', 'Book again');
  await tour.seeQuestion('UsualCommuteCard', tour.button(/^Book again/));
  await tour.tap(/^Seat booking/);
  await tour.choosePlace(/^From/, stops[0]);
  await tour.choosePlace(/^To/, stops[3]);
  await tour.radio('Leave after').click();
  await tour.tap('Find seats', /seats left/);
  await tour.page.getByRole('switch').click();
  await tour.tap('Confirm booking');
  await tour.see('MyBookingsScreen recurring', /dates booked/);
  await tour.seeQuestion('RecurringCard', tour.button('Stop repeating'));
  await tour.radio('Coming').click();
  await tour.see('MyBookingsScreen', 'Seat confirmed');
}

export async function tourRequests(stage: Stage, world: World) {
  const rider = await stage.person({ name: names.rider });
  const tour = await Tour.open(stage, { as: rider });
  await tour.tap(/^Request a vehicle/);
  await tour.choosePlace(/^Pickup(:|$)/, stops[0]);
  await tour.choosePlace(/^Drop-off/, stops[3]);
  await tour.radio('Later').click();
  await tour.see('RequestVehicleScreen', /by road/);
  await tour.tap('Send request');
  await tour.button('Cancel request').waitFor();
  const [{ id }] = (await rider.call(requestsApi.mine, { query: {} })).items;
  await world.operator.call(requestsApi.quote, {
    params: { id },
    body: { pricePiastres: 125_000 },
  });
  await tour.see('RequestStatus', 'Confirm the price');
  await tour.seeQuestion('RequestStatus cancelling', tour.button('Cancel request'));
  await tour.tap('Back', /^Menu/, 'My requests');
  await tour.see('MyRequestsScreen', /^Sedan/);
  await rider.call(requestsApi.create, {
    body: {
      clientId: randomUUID(),
      category: 'truck',
      pickup: stops[0],
      dropoff: stops[1],
      cargoNote: 'Desks',
    },
  });
  await tour.button(/^Truck/).waitFor();
  await tour.offline(async () => {
    await tour.tap(/^Truck/);
    await tour.see('RequestStatusScreen offline', 'That did not load');
  });
}
