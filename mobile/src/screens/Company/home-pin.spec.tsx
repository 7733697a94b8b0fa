import { citiesApi, rosterApi } from '@fleet/contracts';
import { screen } from '@testing-library/react-native';
import { server } from '../../../test/fake-server';
import { aUser } from '../../../test/fixtures';
import { layOut, openApp, press, type } from '../../../test/open-app';

it('never takes the middle of the city for a home, and starts the pin from a search', async () => {
  const street = { lat: 30.055, lng: 31.2 };
  const sent = [];
  server
    .on(rosterApi.myPlaces, [{ id: 'row', companyName: 'Nile', home: null, confirmed: false }])
    .on(citiesApi.search, [{ ...street, label: { en: 'Shehab Street', ar: 'شارع شهاب' } }])
    .on(rosterApi.confirmPin, ({ body }) => void sent.push(body));
  await openApp(aUser());
  await layOut();
  await press(/Confirm your home/);
  await press('Choose on the map');
  expect(screen.getByRole('button', { name: 'This is my home' })).toBeDisabled();

  await press('Back');
  await type('Search for a place', 'Shehab');
  await press('Shehab Street');
  await press('This is my home');
  await screen.findByText(/^Saved/);
  expect(sent).toEqual([street]);
});
