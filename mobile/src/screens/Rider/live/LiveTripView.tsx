import { useText } from '@fleet/client';
import type { LiveTrip } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Callout,
  Card,
  Column,
  ListRow,
  MapPage,
  Row,
  ListHeading,
  Text,
  isolated,
} from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import { useAppNavigation } from '../../../navigation/types';
import { callPhone, openDirections } from '../../../platform/links';
import { rideProgress } from '../../../trips/ride-progress';
import { tripMap } from '../../../trips/trip-map';
import { ChatButton } from '../../Chat/ChatButton';
import { ProblemDialog, RateDialog } from './feedback';
import { LiveStops } from './LiveStops';
import { messages } from './messages';
import { SignalBadge, TripStateBadge, TripBadges } from '../../../trips/badges';
import { CrewRow } from '../../../trips/CrewRow';
import { RideHeadline } from '../../../trips/RideHeadline';
import { useTripTitle } from '../../../trips/useTripTitle';

/** Serves a line's rider, a guardian, the rider of a vehicle request, and a dispatcher with no ride. */
export function LiveTripView({
  trip,
  childId,
}: {
  trip: LiveTrip;
  childId?: string;
}): ReactElement {
  const t = useText(messages);
  const titleOf = useTripTitle();
  const navigation = useAppNavigation();
  const nowMs = useServerNow();
  const [dialog, setDialog] = useState<'rate' | 'problem'>();
  const { position, driverPhone, lineId } = trip;
  const ride = trip.rides.find((each) => each.childId === (childId ?? null)) ?? trip.rides.at(0);
  const stage = ride && rideProgress(trip, ride, position, nowMs).stage;
  const close = (): void => setDialog(undefined);
  const isWaiting = stage === 'scheduled' || stage === 'coming' || stage === 'atStop';
  const lostTheBus = stage === 'passed' || stage === 'missed' || stage === 'cancelled';

  return (
    <MapPage
      rest={0.5}
      map={tripMap(trip, (stage === 'aboard' ? ride?.alight : ride?.board)?.order, nowMs)}
      footer={
        <Row gap={8}>
          <ChatButton grow threadId={trip.requestId ?? trip.id} title={titleOf(trip)} />
          {driverPhone ? (
            <Button
              grow
              kind="secondary"
              icon="call"
              label={t('call')}
              name={t('callDriver')}
              onPress={() => callPhone(driverPhone)}
            />
          ) : null}
          {lineId && stage === 'scheduled' && !ride?.isBooking ? (
            <Button
              grow
              kind="secondary"
              label={t('notRiding')}
              onPress={() =>
                navigation.replace('LineDetail', {
                  lineId,
                  childId: ride?.childId ?? undefined,
                  skipDate: trip.serviceDate,
                })
              }
            />
          ) : null}
          {trip.canRate && <Button grow label={t('rate')} onPress={() => setDialog('rate')} />}
        </Row>
      }
    >
      <Column gap={6}>
        <Row wrap gap={6}>
          {trip.state === 'started' ? (
            <SignalBadge position={position} />
          ) : (
            <TripStateBadge trip={trip} />
          )}
          <TripBadges trip={trip} position={position} />
        </Row>
        {ride ? (
          <RideHeadline trip={trip} ride={ride} position={position} />
        ) : (
          <Text role="heading" variant="headline">
            {titleOf(trip)}
          </Text>
        )}
      </Column>
      {trip.note ? <Callout icon="megaphone" text={isolated(trip.note)} /> : null}
      {ride && lostTheBus && lineId && !ride.childId ? (
        <Button
          icon="search"
          label={t('nextBus')}
          onPress={() => navigation.navigate('OtherTrips', { seatId: ride.memberRef })}
        />
      ) : null}
      {ride?.isBooking && (
        <ListRow
          icon="qr-code"
          title={t('pass')}
          onPress={() => navigation.navigate('Booking', { bookingId: ride.memberRef })}
        />
      )}
      <Card compact>
        <CrewRow crew={trip} />
      </Card>
      <Column gap={0}>
        <ListHeading>{ride ? titleOf(trip) : t('stops')}</ListHeading>
        <LiveStops trip={trip} ride={ride} />
      </Column>
      {ride && (
        <Card compact>
          {isWaiting && (
            <ListRow
              bare
              icon="walk"
              title={t('walkThere')}
              onPress={() => openDirections(ride.board, 'walk')}
            />
          )}
          {lineId && !ride.isBooking ? (
            <ListRow
              bare
              icon="git-commit"
              title={t('lineDetails')}
              onPress={() =>
                navigation.navigate('LineDetail', { lineId, childId: ride.childId ?? undefined })
              }
            />
          ) : null}
          <ListRow
            bare
            icon="flag"
            accent="warning"
            title={t('report')}
            onPress={() => setDialog('problem')}
          />
        </Card>
      )}
      {dialog === 'rate' && <RateDialog tripId={trip.id} onClose={close} />}
      {dialog === 'problem' && <ProblemDialog tripId={trip.id} onClose={close} />}
    </MapPage>
  );
}
