import { useFormat, useText } from '@fleet/client';
import type { Ride, TripStopView, TripView } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { StopTimeline, type TimelineStop } from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import { dueMs, findEtaS, hasLeft, isAt } from '../../../trips/ride-progress';
import { accentOf } from '../../../trips/trip-map';
import { messages } from './messages';

/** Each stop with the best time known for it: actual, else expected, else planned. */
export function LiveStops({ trip, ride }: { trip: TripView; ride?: Ride }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const nowMs = useServerNow();
  const { position } = trip;

  function progressAt(stop: TripStopView): Pick<TimelineStop, 'state' | 'time' | 'detail'> {
    const actual = stop.departedAt ?? stop.arrivedAt;
    if (stop.skipped) return { state: 'passed', detail: t('skipped') };
    if (trip.state === 'completed' || hasLeft(position, stop)) {
      return { state: 'passed', time: actual ? format.time(actual) : undefined };
    }
    if (isAt(position, stop)) return { state: 'current', detail: t('here') };
    const etaS = findEtaS(position, stop, nowMs);
    const time = format.time(new Date(etaS === null ? dueMs(stop, trip) : nowMs + etaS * 1000));
    const planned = format.time(stop.plannedAt);
    const isMine = stop.order === ride?.board.order || stop.order === ride?.alight.order;
    return {
      time,
      detail: isMine && time !== planned ? t('planned', { time: planned }) : undefined,
    };
  }

  const tags = ride && { [ride.board.order]: t('yourStop'), [ride.alight.order]: t('getOff') };
  return (
    <StopTimeline
      accent={accentOf(trip)}
      stops={trip.stops.map((stop) => ({
        id: stop.stopId,
        title: format.name(stop.name),
        tag: tags?.[stop.order],
        ...progressAt(stop),
      }))}
    />
  );
}
