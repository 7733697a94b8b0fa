import { randomUUID } from 'node:crypto';
import { chatApi, drivingApi, membersApi, passCodeOf, tripControlApi } from '@fleet/contracts';
import type { Stage } from '../support';
import { Tour } from './tour';
import { type World, atFirstStop, names } from './world';

export async function tourTrip(stage: Stage, world: World) {
  const rider = await world.addMember(names.rider);
  await world.addMember('عبد الرحمن محمود');
  const tripId = await world.addRun(world.line, 120);
  const seat = await world.addBooking(tripId, 'Nour El Din Hassan');
  const note = 'Road works on the 6th of October Bridge, so we are taking Salah Salem.';
  await world.partner.call(tripControlApi.delay, {
    body: { tripIds: [tripId], delayMin: 5, note },
  });
  const riding = await Tour.open(stage, { as: rider });
  await riding.tap(/Pickup at/);
  await riding.see('LiveTripView scheduled', 'Road works');

  const driving = await Tour.open(stage, { as: world.driver, ...atFirstStop, permissions: [] });
  await driving.see('RolePickerScreen', 'Where do you want to start?');
  await driving.tap(/^Driver/);
  await driving.see('DriverTabScreen', /\d riders/);
  await driving.tap(/\d riders/, 'Start trip');
  await driving.see('DriverPanel without location', 'Location is needed');
  await driving.seeQuestion('LocationBlocked', driving.button('Open settings'));
  await driving.page.context().grantPermissions(['geolocation']);
  await driving.tap('Start trip');
  await driving.see('DriverPanel at a stop', 'All boarded');
  await riding.see('LiveTripView running', 'At your stop now');
  await driving.tap('Scan a pass');
  await driving.fill('Pass code', passCodeOf(seat.id));
  await driving.tap('Check');
  await driving.see('ScanPassDialog', 'is on board');
  await driving.tap(/^Took/, 'Close', 'Add a walk-on');
  await driving.see('WalkOnDialog', 'First name');
  await driving.tap('Close', 'End the trip here');
  await driving.see('EndEarlyDialog', 'Road closed');
  await driving.tap('Close');
  await driving.seeQuestion('MoreActions', driving.button('Report a breakdown'));

  const text = 'أنا أمام البوابة الرئيسية للنادي، والأتوبيس لونه أبيض.';
  await world.driver.call(chatApi.send, {
    body: { threadId: tripId, clientId: randomUUID(), text },
  });
  await riding.tap(/^Chat/, 'Two minutes, please wait');
  await riding.see('ChatScreen', /Sent$/);
  await riding.fill('Message', 'I am crossing the road');
  await riding.seeQuestion('useDiscardGuard', riding.button('Back'));
  await riding.tap('Send', 'Back', 'Report a problem');
  await riding.see('ProblemDialog', 'What went wrong?');
  await riding.tap('Close', 'Back');
  await riding.see('HomeScreen running', 'At your stop now');

  await driving.tap('All boarded', 'On to the next stop');
  await driving.see('DriverPanel on the way', 'I am at the stop');
  await driving.tap('I am at the stop', 'Go on to the next stop', 'Go on to the next stop');
  await driving.tap('I am at the stop');
  await riding.tap(/On board|Arriving/);
  await driving.tap('All dropped', 'End trip');
  await driving.see('DriverPanel finished', 'Trip complete');
  await riding.see('LiveTripView finished', 'Rate this trip');
  await riding.tap('Rate this trip');
  await riding.radio('4 stars').click();
  await riding.see('RateDialog', 'How was your trip?');
  await riding.tap('Close', 'Back', /^Menu/, /^Inbox/);
  await riding.see('InboxScreen', 'Mark all as read');

  await driving.tap('Back to your trips');
  const params = { id: await world.addRun(world.line, 5 * 3600) };
  await driving.tap(/Scheduled/);
  const body = { vehicleId: world.vehicle.id, driverId: world.schoolDriver.user.id };
  await driving.expecting(/404.*\/unread/, async () => {
    await world.partner.call(tripControlApi.swap, { params, body });
    await driving.see('DriverTripScreen', 'no longer on your list');
  });

  const tour = await Tour.open(stage, { as: world.partner, maps: true });
  await tour.tap(/^Partner/);
  await tour.see('PartnerTabScreen', '4 seats');
  await tour.tap(/^Van/);
  await tour.see('VehicleTripsScreen', 'Completed');
  await tour.tap(/Completed/);
  await tour.see('TripReplayScreen', 'Max speed');
}

export async function tourParent(stage: Stage, world: World) {
  const { schoolLine, partner, schoolDriver: driver } = world;
  const tour = await Tour.open(stage, { as: await stage.person({ name: names.rider }) });
  await tour.tap(/^Menu/, 'Add a child');
  await tour.fill("Child's name", names.child);
  await tour.fill('School', names.school);
  await tour.fill('Line code', schoolLine.code);
  await tour.see('AddChildScreen', 'Add a child');
  await tour.tap('Choose the stop');
  await tour.radio(/^Roxy/).click();
  await tour.see('AddChildScreen stops', 'Where do they board?');
  await tour.tap('Ask the school');
  await tour.see('ChildScreen waiting', 'Waiting for the school');

  const params = { id: schoolLine.id };
  const [{ id: memberId }] = (await partner.call(membersApi.list, { params })).items;
  await partner.call(membersApi.decide, {
    params: { ...params, memberId },
    body: { approve: true },
  });
  const tripId = await world.addRun(schoolLine);
  const step = (seq: number) => ({
    tripId,
    seq,
    clientId: randomUUID(),
    at: new Date().toISOString(),
  });
  await driver.call(drivingApi.start, { body: step(100) });
  const {
    passengers,
    stops: [{ stopId }],
  } = await partner.call(tripControlApi.inspect, { params: { id: tripId } });
  await driver.call(drivingApi.mark, {
    body: { ...step(101), stopId, memberRefs: [passengers[0].memberRef], status: 'picked_up' },
  });
  await tour.see('ChildScreen aboard', /^Boarded at/);
  await tour.seeQuestion('ChildScreen removing', tour.button('Remove this child'));
  await tour.tap('Back');
  await tour.page.getByRole('tab', { name: 'Parent' }).click();
  await tour.see('ParentTabScreen', /^Boarded at/);
}
