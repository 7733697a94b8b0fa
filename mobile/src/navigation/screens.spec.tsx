import { FleetProvider } from '@fleet/client';
import { childrenApi, historyApi, roles, vehiclesApi } from '@fleet/contracts';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { server } from '../../test/fake-server';
import { aPassenger, aTrip, aUser, inS } from '../../test/fixtures';
import { signIn } from '../../test/open-app';
import { client } from '../api/client';
import { CompanyTabScreen } from '../screens/Company/CompanyTabScreen';
import { ParentTabScreen } from '../screens/Parent/ParentTabScreen';
import { PartnerTabScreen } from '../screens/Partner/PartnerTabScreen';
import { screens } from './screens';

const Stack = createNativeStackNavigator();
const id = '00000000-0000-4000-8000-000000000001';
const ids =
  'bookingId seatId threadId planId staffId tripId childId vehicleId requestId lineId fromStopId toStopId'.split(
    ' ',
  );
const params = {
  ...Object.fromEntries(ids.map((name) => [name, id])),
  plate: 'ق ط ر 1234',
  fromLabel: 'Home',
  toLabel: 'Work',
  query: { fromLat: 30, fromLng: 31, toLat: 30.1, toLng: 31.1, at: inS(0) },
};

const all = { ...screens, CompanyTabScreen, ParentTabScreen, PartnerTabScreen };

async function open(name: string) {
  await signIn(aUser({ roles: [...roles], companyId: id, managedCompanyId: id, partnerId: id }));
  render(
    <FleetProvider client={client}>
      <SafeAreaProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={name} component={all[name]} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaProvider>
    </FleetProvider>,
  );
  await act(async () => undefined);
}

// The tabs are drawn with the whole app in the rider's and driver's tests.
it.each(Object.keys(all).filter((name) => name !== 'Tabs'))(
  '%s draws in Arabic with its native modules, though the server has nothing for it',
  async (name) => {
    client.language.setState('ar');
    await open(name);
    expect((await screen.findAllByText(/\p{Script=Arabic}/u)).length).toBeGreaterThan(0);
  },
);

it("lists a parent's children", async () => {
  server.on(childrenApi.list, [{ id, name: 'Laila Adel', school: 'Nile School' }]);
  await open('Child');
  expect(await screen.findByText('Nile School')).toBeTruthy();
  expect(await screen.findByText('Not on a line')).toBeTruthy();
});

it("lists a partner's vehicles", async () => {
  server.on(vehiclesApi.list, {
    total: 1,
    items: [{ id, plate: '1234', category: 'van', seats: 14, lines: ['Maadi'] }],
  });
  await open('PartnerTabScreen');
  expect(await screen.findByText('Van · 14 seats')).toBeTruthy();
});

it('replays a trip on the native map', async () => {
  const points = [{ lat: 30.09, lng: 31.31, speedKmh: 40, heading: 0, at: inS(0) }];
  const figures = { maxSpeedKmh: 83, distanceM: 1200, startedAt: inS(0), endedAt: inS(60) };
  server.on(historyApi.replay, {
    ...aTrip(),
    ...figures,
    points,
    passengers: [aPassenger('Salma', { status: 'no_show' })],
  });
  await open('TripReplay');
  expect(await screen.findByText('83 km/h')).toBeTruthy();
  expect(screen.getByText('No show')).toBeTruthy();
});
