import { tourCompany } from './phone/company-tour';
import { tourBooking, tourNewcomer, tourRequests } from './phone/rider-tours';
import { Tour } from './phone/tour';
import { tourParent, tourTrip } from './phone/trip-tours';
import { listViews } from './phone/views';
import { type World, buildWorld } from './phone/world';
import { describeInBrowser } from './support';

// With SCREENS=1, each view is saved in e2e/screenshots/app.
describeInBrowser('every screen of the phone app', (stage) => {
  let world: World;
  beforeAll(async () => {
    world = await buildWorld(stage);
  });

  it('for a newcomer who joins a line', () => tourNewcomer(stage, world));
  it('for someone who books a seat', () => tourBooking(stage));
  it('for a driver, a rider and their partner, through one trip', () => tourTrip(stage, world));
  it('for a parent', () => tourParent(stage, world));
  it('for a company admin, and someone on the roster', () => tourCompany(stage, world));
  it('for someone who requests a vehicle', () => tourRequests(stage, world));

  it('and leaves none out', () => {
    expect(listViews().filter((view) => !Tour.seen.has(view))).toEqual([]);
  });
});
