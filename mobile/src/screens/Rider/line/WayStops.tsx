import { useFormat, useText } from '@fleet/client';
import { type Way, timeAtStop } from '@fleet/contracts';
import { type ReactElement } from 'react';
import { StopTimeline } from '../../../components';
import { messages } from './messages';
import { findDepartTime } from './ways';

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
