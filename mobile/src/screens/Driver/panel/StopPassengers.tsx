import { useFormat, useText } from '@fleet/client';
import { type DriverTrip, type Passenger, type TripStopView, noShowFromMs } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Card, Text } from '../../../components';
import {
  currentStop,
  listAlighting,
  listBoarding,
  listLeftUnmarked,
} from '../../../driving/stop-work';
import { useServerNow } from '../../../hooks/useServerNow';
import { messages } from '../messages';
import { PassengerRow } from './PassengerRow';

export function StopPassengers({
  trip,
  stop,
}: {
  trip: DriverTrip;
  stop: TripStopView;
}): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const nowMs = useServerNow();
  const running = trip.state === 'started';
  const alighting = listAlighting(trip, stop);
  const boarding = listBoarding(trip, stop);
  const unmarked = running && stop === currentStop(trip) ? listLeftUnmarked(trip, stop) : [];
  const noShowAtMs = noShowFromMs(stop, trip.delayS);
  const mustWait =
    running && nowMs < noShowAtMs && boarding.some(({ status }) => status === 'pending');

  const rows = (passengers: Passenger[]): ReactElement[] =>
    passengers.map((passenger) => (
      <PassengerRow
        key={passenger.memberRef}
        trip={trip}
        passenger={passenger}
        stopId={stop.stopId}
        alighting={passengers === alighting}
        nowMs={nowMs}
      />
    ));

  return (
    <>
      {alighting.length + boarding.length === 0 && <Text color="secondary">{t('nobody')}</Text>}
      {alighting.length > 0 && (
        <Card compact title={`${t('alighting')} · ${alighting.length}`}>
          {rows(alighting)}
        </Card>
      )}
      {boarding.length > 0 && (
        <Card compact title={`${t('boarding')} · ${boarding.length}`}>
          {rows(boarding)}
          {mustWait && (
            <Text variant="detail">
              {t('noShowFrom', { time: format.time(new Date(noShowAtMs)) })}
            </Text>
          )}
        </Card>
      )}
      {unmarked.length > 0 && (
        <Card compact title={t('unmarked')}>
          {rows(unmarked)}
        </Card>
      )}
    </>
  );
}
