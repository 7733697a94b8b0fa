import { useErrorText, useText, words } from '@fleet/client';
import { driversApi, vehiclesApi } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { joinDetails, SelectField, useAllPages } from '../../kit';
import { messages } from './messages';

/** The `vehicleId` and `driverId` of a form, from the partner's own fleet. Busy ones name their lines. */
export function CrewFields(): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const errorText = useErrorText();
  const vehicles = useAllPages(vehiclesApi.list);
  const drivers = useAllPages(driversApi.list);
  const whyEmpty = ({ error, isPending }: { error: unknown; isPending: boolean }): string =>
    error ? errorText(error) : isPending ? word('loading') : t('noCrew');
  return (
    <>
      <SelectField
        name="vehicleId"
        label={t('vehicle')}
        searchable
        nothingFoundMessage={whyEmpty(vehicles)}
        data={vehicles.data
          ?.filter(({ active }) => active)
          .map(({ id, plate, seats, lines }) => ({
            value: id,
            label: joinDetails([plate, word('seats', { count: seats }), ...lines]),
          }))}
      />
      <SelectField
        name="driverId"
        label={t('driver')}
        searchable
        nothingFoundMessage={whyEmpty(drivers)}
        data={drivers.data?.map(({ id, name, lines }) => ({
          value: id,
          label: joinDetails([name, ...lines]),
        }))}
      />
    </>
  );
}
