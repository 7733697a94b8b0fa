import { useFormat, useText, words } from '@fleet/client';
import {
  type DepartureView,
  type Direction,
  type LineView,
  type Way,
  cairoDate,
  directions,
  timeAtStop,
} from '@fleet/contracts';
import { Fragment, type ReactElement } from 'react';
import { Card, type MapContent, StopTimeline, ValueRow } from '../../../components';
import { messages } from './messages';

/** The departures that members ride, today or from a later date. */
function listDepartures(way: Way): DepartureView[] {
  const today = cairoDate(new Date());
  return way.departures.filter(
    ({ forMembers, validTo }) => forMembers && (validTo ?? today) >= today,
  );
}

/** The first departure's time as it stands today, with any dated change. */
function findDepartTime(way: Way): string | undefined {
  const today = cairoDate(new Date());
  const departure = listDepartures(way).at(0);
  const change = departure?.changes.findLast(
    ({ fromDate, toDate }) => fromDate <= today && (toDate ?? today) >= today,
  );
  return (change ?? departure)?.departTime;
}

export function wayMap(way: Way, myStopId: string | null | undefined): MapContent {
  return {
    routes: [{ id: 'way', path: way.path }],
    stops: way.stops.map((stop) => ({ ...stop, look: stop.id === myStopId ? 'mine' : 'plain' })),
  };
}

interface WayStopsProps {
  way: Way;
  myStopId: string | null | undefined;
  /** Offers the stops before the site, since nobody boards there on the way in. */
  onChoose?: (stopId: string) => void;
}

export function WayStops({ way, myStopId, onChoose }: WayStopsProps): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const departTime = findDepartTime(way);
  return (
    <StopTimeline
      chosenId={onChoose && myStopId}
      onChoose={onChoose}
      stops={way.stops.map((stop, index) => ({
        id: stop.id,
        title: format.name(stop.name),
        time: departTime && timeAtStop({ departTime }, stop),
        tag: !onChoose && stop.id === myStopId ? t('myStop') : undefined,
        fixed: index === way.stops.length - 1,
      }))}
    />
  );
}

/** Each direction's days, and its time at the rider's stop or else at the first. */
export function ScheduleCard({
  line,
  myStopId,
}: {
  line: LineView;
  myStopId?: string;
}): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const today = cairoDate(new Date());

  function rows(direction: Direction): ReactElement[] {
    const way = line.ways[direction];
    const stop = way.stops.find(({ id }) => id === myStopId) ?? way.stops[0];
    return listDepartures(way).map((departure) => (
      <Fragment key={departure.id}>
        <ValueRow
          label={`${word(direction)} · ${format.weekdays(departure.days)}`}
          value={timeAtStop(departure, stop)}
        />
        {departure.changes
          .filter(({ toDate }) => (toDate ?? today) >= today)
          .map((change) => (
            <ValueRow
              key={change.id}
              color="warning"
              label={t(change.toDate ? 'changedBetween' : 'changedFrom', {
                from: format.date(change.fromDate),
                to: format.date(change.toDate ?? today),
              })}
              value={timeAtStop(change, stop)}
            />
          ))}
      </Fragment>
    ));
  }

  return <Card title={t('schedule')}>{directions.flatMap(rows)}</Card>;
}
