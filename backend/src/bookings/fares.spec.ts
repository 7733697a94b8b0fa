import { fareFor } from './fares';

it('charges a flat fare as it was set', () => {
  expect(fareFor({ baseFarePiastres: 1275, farePerKmPiastres: 0 }, 23_400)).toBe(1275);
});

it.each([
  [1000, 650],
  [1160, 650],
  [1170, 700],
  [20_000, 3500],
])('rounds a ride of %i m to half a pound', (rideM, fare) => {
  expect(fareFor({ baseFarePiastres: 500, farePerKmPiastres: 150 }, rideM)).toBe(fare);
});
