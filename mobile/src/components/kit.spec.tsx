import { FleetProvider, useDtoForm } from '@fleet/client';
import { IsClockTime, IsServiceDate, IsWhole, citiesApi } from '@fleet/contracts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { refusal, server } from '../../test/fake-server';
import { aUser } from '../../test/fixtures';
import { press, signIn, type } from '../../test/open-app';
import { client } from '../api/client';
import { Button, DateField, FormError, Loaded, PlaceChooser, Text, TextField, TimeField } from '.';

async function show(element) {
  await signIn(aUser());
  render(<FleetProvider client={client}>{element}</FleetProvider>);
}

class Outing {
  @IsWhole({ min: 1, max: 14 }) people: number;
  @IsServiceDate() date: string;
  @IsClockTime() time: string;
}

function OutingForm({ save }) {
  const { control, submit } = useDtoForm(Outing);
  return (
    <>
      <TextField control={control} name="people" label="People" />
      <DateField control={control} name="date" label="Date" min="2027-01-30" max="2027-02-10" />
      <TimeField control={control} name="time" label="Time" />
      <FormError control={control} />
      <Button label="Save" onPress={submit(save)} />
    </>
  );
}

it('checks a form by its DTO, takes Arabic digits, and keeps the input when a save fails', async () => {
  const save = jest.fn(() => Promise.reject(refusal('unreachable')));
  await show(<OutingForm save={save} />);
  await type('People', '20');
  await press('Save');
  await screen.findByText('Enter a whole number from 1 to 14.');

  await type('People', '١٢');
  await press('Date');
  expect(screen.getByRole('button', { name: 'Fri 29 Jan' })).toBeDisabled();
  await press('Next month');
  await press('Tue 2 Feb');
  await press('Time');
  await press('17', 'radio');
  await press('45', 'radio');
  await press('Done');
  await press('Save');
  await screen.findByText(/We cannot reach the server/);
  expect(save).toHaveBeenCalledWith({ people: 12, date: '2027-02-02', time: '17:45' });
  expect(screen.getByLabelText('People')).toHaveDisplayValue('١٢');
});

it('shows saved data over an error, and an error with a retry when there is none', async () => {
  const failed = { data: undefined, error: refusal('serverFault'), refetch: jest.fn() };
  const draw = (data) => <Text>{data}</Text>;
  await show(
    <>
      <Loaded query={failed}>{draw}</Loaded>
      <Loaded query={{ ...failed, data: 'Saved' }}>{draw}</Loaded>
    </>,
  );
  await press('Try again');
  expect(failed.refetch).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

describe('choosing a place', () => {
  const maadi = { lat: 29.96, lng: 31.25, label: { en: 'Maadi', ar: 'المعادي' }, match: 'area' };
  const onChange = jest.fn();
  const moveMap = (latitude, longitude) =>
    act(async () =>
      fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitude, longitude }),
    );

  beforeEach(async () => {
    onChange.mockClear();
    server
      .on(citiesApi.search, [maadi])
      .on(citiesApi.describe, { label: maadi.label, served: true });
    await show(<PlaceChooser label="Pickup" value={null} onChange={onChange} />);
    await press('Pickup');
  });

  it('by search', async () => {
    await type('Search for a place', 'maa');
    await press('Maadi');
    expect(onChange).toHaveBeenCalledWith({ lat: 29.96, lng: 31.25, label: 'Maadi' });
  });

  it('by pin, which has to be inside the service area', async () => {
    await press('Choose on the map');
    await moveMap(24.09, 32.9);
    expect(screen.getByText(/outside service area/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this place' })).toBeDisabled();

    await moveMap(29.97, 31.26);
    await screen.findByText('Maadi');
    await press('Use this place');
    expect(onChange).toHaveBeenCalledWith({ lat: 29.97, lng: 31.26, label: 'Maadi' });
  });
});
