import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { rentalsApi } from '@fleet/contracts';
import type { Stage } from '../support';
import { Tour } from './tour';
import { type World, names, stops } from './world';

export async function tourCompany(stage: Stage, world: World) {
  await world.shareCar(await world.addColleague('Abd El Rahman Samy'));
  await world.shareCar(await world.addColleague('منة الله عادل'));
  const rows = readFileSync(join(__dirname, '../../samples/cairo-office-30.csv'), 'utf8').split(
    '\n',
  );
  const invited = await stage.person({ name: 'Mona Adel' });
  const roster = [
    `${rows[0]},email`,
    `${rows[2]},${invited.contact}`,
    ...rows.slice(3, 12),
    'Sherif Anwar,Nowhere,Night',
  ];

  const tour = await Tour.open(stage, { as: world.admin });
  await tour.tap(/^Company/);
  const [chooser] = await Promise.all([
    tour.page.waitForEvent('filechooser'),
    tour.tap(/^Import staff/),
  ]);
  await chooser.setFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(roster.join('\n')),
  });
  await tour.see('PreviewDialog', 'Save roster');
  await tour.tap('Save roster', 'Plan lines');
  await tour.button('Approve all lines').waitFor({ timeout: 120_000 });
  await tour.tap(/^Line 1/);
  await tour.see('CompanyPlanScreen', 'Approve all lines');
  await tour.tap('Approve all lines');
  await tour.radio(names.partner).click();
  await tour.see('ApproveDialog', 'First day');
  await tour.tap('Approve', 'Back');
  await tour.see('CompanyTabScreen', /^Approved$/);

  await tour.tap(/^Rental/, 'Request a rental');
  await tour.see('NewRentalScreen', 'Contract months');
  await tour.tap('Send request');
  await tour.button('Withdraw').waitFor();
  const [{ id }] = (await world.admin.call(rentalsApi.list, { query: {} })).items;
  const offer = { monthPiastres: 4_250_000, note: 'Driver, fuel and tolls are included.' };
  await world.operator.call(rentalsApi.offer, { params: { id }, body: offer });
  await tour.see('RentalsScreen', 'Whole contract');
  await tour.seeQuestion('RentalCard', tour.button('Accept'));
  await tour.tap('Back', /^CarShare groups/, 'Assign a vehicle');
  await tour.see('VehicleDialog', 'Make and model');
  await tour.fill('Plate', 'س ع د 7305');
  await tour.fill('Make and model', 'Toyota Corolla Cross Hybrid');
  await tour.tap('Save');
  await tour.see('CarShareGroupsScreen', 'Take the vehicle back');
  await tour.seeQuestion('ManagedGroup', tour.button('Take the vehicle back'));
  await tour.page.close();

  const staff = await Tour.open(stage, { as: invited });
  await staff.see('HomeScreen invited', 'has a seat for you');
  await staff.tap('Accept', /^Confirm your home/);
  await staff.fill('Search for a place', 'Shehab');
  await staff.page.getByRole('listitem').first().click();
  await staff.see('HomePinScreen', 'This is my home');
  await staff.tap('This is my home', /^CarShare/);
  await staff.see('CarShareScreen', 'Opt in');
  await staff.tap('Opt in');
  await staff.choosePlace(/^Home/, stops[0]);
  await staff.see('CarShareProfileScreen', 'Arrive at');
  await staff.tap('Save');
  await staff.seeQuestion('NextSteps', staff.button('Leave CarShare'));
}
