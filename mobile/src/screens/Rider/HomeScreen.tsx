import { useEndpoint } from '@fleet/client';
import { membersApi, tripsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Loaded, MapPage } from '../../components';
import { useServerNow } from '../../hooks/useServerNow';
import { MenuButton } from '../../navigation/MenuButton';
import { findNextTrip } from '../../trips/ride-progress';
import { tripMap } from '../../trips/trip-map';
import { useLiveTrip } from '../../trips/useLiveTrip';
import { HomeBookingCard } from '../Booking/HomeBookingCard';
import { HomeRequestCard } from '../Requests/HomeRequestCard';
import { Invitations, UnconfirmedHomes, WaitingRequests } from './home/Invitations';
import { MyLines, NoLinesCard } from './home/lines';
import { NextTripCard } from './home/NextTripCard';
import { ServiceTiles } from './home/ServiceTiles';
import { wayMap } from './line/ways';

export function HomeScreen(): ReactElement {
  const nowMs = useServerNow();
  const memberships = useEndpoint(membersApi.mine);
  // Children have their own tab, and a requested vehicle its own card.
  const places = memberships.data?.filter((place) => !place.childId) ?? [];
  const trips = useEndpoint(tripsApi.mine).data?.filter(
    (trip) => trip.lineId && !trip.ride.childId,
  );
  const next = findNextTrip(trips ?? [], nowMs);
  // Fetching it here also saves it, so that it opens at the stop with no connection.
  const live = useLiveTrip(next?.ride.seatState === 'held' ? next.id : undefined).data;
  const lineMap = places.length ? wayMap(places[0].line.ways.toSite, places[0].stopId) : {};

  const map = live ? tripMap(live, next?.ride.board.order, nowMs) : lineMap;
  return (
    <MapPage map={memberships.isPending ? undefined : map} menu={<MenuButton />}>
      <Invitations />
      {next ? (
        <NextTripCard trip={next} position={live?.position ?? null} />
      ) : (
        <Loaded query={memberships}>
          {() => (places.length ? <MyLines places={places} /> : <NoLinesCard />)}
        </Loaded>
      )}
      <WaitingRequests />
      <UnconfirmedHomes />
      <HomeBookingCard />
      <HomeRequestCard />
      <ServiceTiles />
      {next && <MyLines places={places} />}
    </MapPage>
  );
}
