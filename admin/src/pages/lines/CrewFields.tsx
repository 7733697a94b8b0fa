import { useErrorText, useText, words } from '@fleet/client';
import { driversApi, vehiclesApi, type VehicleView } from '@fleet/contracts';
import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { joinDetails, kitMessages, SelectField, useAllPages } from '../../kit';
import { messages } from './messages';

/** The `vehicleId` and `driverId` of a form, from the partner's own fleet. Busy ones name their lines. */
export function CrewFields({
  fits = () => true,
}: {
  fits?: (vehicle: VehicleView) => boolean;
}): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const word = useText(words);
  const errorText = useErrorText();
  const vehicles = useAllPages(vehiclesApi.list);
  const drivers = useAllPages(driversApi.list);
  const whyEmpty = ({ error, isPending }: { error: unknown; isPending: boolean }): string =>
    error ? errorText(error) : isPending ? word('loading') : kit('noMatch');
  const usable = vehicles.data?.filter((vehicle) => vehicle.active && fits(vehicle));
  const linkTo = (page: string, text: string): ReactNode => (
    <Anchor component={Link} to={`${page}?add=1`} inherit underline="always">
      {text}
    </Anchor>
  );
  return (
    <>
      <SelectField
        name="vehicleId"
        label={t('vehicle')}
        searchable
        nothingFoundMessage={whyEmpty(vehicles)}
        description={usable?.length === 0 && linkTo('/vehicles', t('noVehicles'))}
        data={usable?.map(({ id, plate, seats, lines }) => ({
          value: id,
          label: joinDetails([plate, word('seats', { count: seats }), ...lines]),
        }))}
      />
      <SelectField
        name="driverId"
        label={t('driver')}
        searchable
        nothingFoundMessage={whyEmpty(drivers)}
        description={drivers.data?.length === 0 && linkTo('/drivers', t('noDrivers'))}
        data={drivers.data?.map(({ id, name, lines }) => ({
          value: id,
          label: joinDetails([name, ...lines]),
        }))}
      />
    </>
  );
}
