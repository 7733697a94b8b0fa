import { useFormat, useText, words } from '@fleet/client';
import { type Direction, type LineView, directions, timeAtStop } from '@fleet/contracts';
import { Fragment, type ReactElement } from 'react';
import { Card, ValueRow } from '../../../components';
import { messages } from './messages';
import { serverToday } from '../../../api/server-clock';
import { listDepartures } from './ways';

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
  const today = serverToday();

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
