import { useFormat, useText } from '@fleet/client';
import { type DriverTrip, type TripStopView, straightM } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Callout,
  Column,
  IconButton,
  MapPage,
  Row,
  ListHeading,
  StopTimeline,
  Text,
  isolated,
} from '../../../components';
import { currentStop, listAboard, listBoarding } from '../../../driving/stop-work';
import { useServerNow } from '../../../hooks/useServerNow';
import { useSharing } from '../../../location/sharing';
import { useAppNavigation } from '../../../navigation/types';
import { queueAction, queueFare } from '../../../outbox/app-outbox';
import { openDirections } from '../../../platform/links';
import { dueMs } from '../../../trips/ride-progress';
import { fitAhead, tripMap } from '../../../trips/trip-map';
import { ScanPassButton } from '../../Booking/ScanPassButton';
import { ChatButton } from '../../Chat/ChatButton';
import { messages } from '../messages';
import { MoreActions } from './MoreActions';
import { NextStepButton, StartButton } from './NextAction';
import { StopPassengers } from './StopPassengers';
import { TripTotals } from './TripTotals';
import { TripBadges } from '../../../trips/badges';
import { useTripTitle } from '../../../trips/useTripTitle';
import { LocationBlocked, SharingBadge } from './location';
import { FailedActions, QueuedBadge } from './queue';

function StopHeading({ trip, stop }: { trip: DriverTrip; stop: TripStopView }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const fix = useSharing((state) => state.fix);
  const isCurrent = trip.state === 'started' && stop === currentStop(trip);
  const name = format.name(stop.name);
  const place = { number: stop.order + 1, total: trip.stops.length };
  const facts = [
    t('due', { time: format.time(new Date(dueMs(stop, trip))) }),
    isCurrent && fix && !stop.arrivedAt && format.distance(straightM(fix, stop)),
    isCurrent && t('aboard', { aboard: listAboard(trip).length, capacity: trip.capacity }),
  ];
  return (
    <Row>
      <Column grow gap={0}>
        <Text variant="strong" color="lines">
          {t(!isCurrent ? 'otherStop' : stop.arrivedAt ? 'atStop' : 'nextStop', place)}
        </Text>
        <Text role="heading" variant={name.length > 32 ? 'cardTitle' : 'headline'}>
          {name}
        </Text>
        <Text color="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      </Column>
      <IconButton
        icon="navigate"
        color="lines"
        label={t('navigate')}
        onPress={() => openDirections(stop, 'drive')}
      />
    </Row>
  );
}

export function DriverPanel({ trip }: { trip: DriverTrip }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const titleOf = useTripTitle();
  const navigation = useAppNavigation();
  const nowMs = useServerNow();
  const { fix, block } = useSharing();
  const current = currentStop(trip);
  // Looking at another stop lasts only until the vehicle moves on.
  const [looking, setLooking] = useState<{ at: string; from: string }>();
  const stop =
    trip.stops.find(({ stopId }) => looking?.from === current.stopId && stopId === looking.at) ??
    current;
  const running = trip.state === 'started';
  const over = trip.state === 'completed' || trip.state === 'cancelled';
  const map = tripMap(trip, stop.order, nowMs);

  function trafficAt(each: TripStopView): string {
    const on = listBoarding(trip, each).length;
    const off = trip.passengers.filter(({ toOrder }) => toOrder === each.order).length;
    return [on && t('gettingOn', { number: on }), off && t('gettingOff', { number: off })]
      .filter(Boolean)
      .join(' · ');
  }

  function board(memberRef: string): void {
    queueAction('mark', {
      tripId: trip.id,
      stopId: current.stopId,
      memberRefs: [memberRef],
      status: 'picked_up',
    });
  }

  function footer(): ReactElement {
    if (over) return <Button label={t('backToTrips')} onPress={() => navigation.goBack()} />;
    if (!running) return <StartButton trip={trip} />;
    if (stop === current) return <NextStepButton trip={trip} />;
    return <Button label={t('backToCurrent')} onPress={() => setLooking(undefined)} />;
  }

  return (
    <MapPage
      rest={0.64}
      map={running && fix ? { ...map, vehicle: fix, fit: fitAhead(fix, [stop]) } : map}
      actions={<ChatButton round threadId={trip.requestId ?? trip.id} title={titleOf(trip)} />}
      footer={footer()}
      scrollKey={`${stop.stopId} ${trip.state} ${block}`}
    >
      {!over && <LocationBlocked />}
      <FailedActions trip={trip} />
      {over ? (
        <Text role="heading" variant="headline">
          {t(trip.state === 'completed' ? 'ended' : 'cancelled')}
        </Text>
      ) : null}
      {trip.state === 'completed' && !looking && <TripTotals trip={trip} />}
      {(!over || looking) && <StopHeading trip={trip} stop={stop} />}
      <Row wrap gap={6}>
        {running && !block && <SharingBadge />}
        <QueuedBadge trip={trip} />
        <TripBadges trip={trip} />
      </Row>
      {(!over || looking) && <StopPassengers trip={trip} stop={stop} />}
      {running && trip.passengers.some(({ kind }) => kind === 'booking') && (
        <ScanPassButton trip={trip} onBoard={board} onCash={queueFare} />
      )}
      {trip.note ? <Callout icon="megaphone" text={isolated(trip.note)} /> : null}
      <MoreActions trip={trip} />
      <Column gap={4}>
        <ListHeading>{titleOf(trip)}</ListHeading>
        <StopTimeline
          chosenId={over && !looking ? null : stop.stopId}
          onChoose={(at) => setLooking({ at, from: current.stopId })}
          stops={trip.stops.map((each) => ({
            id: each.stopId,
            title: format.name(each.name),
            detail: trafficAt(each),
            time: format.time(new Date(dueMs(each, trip))),
            state: over || each.order < current.order ? 'passed' : 'ahead',
          }))}
        />
      </Column>
    </MapPage>
  );
}
