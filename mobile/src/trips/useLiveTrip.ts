import { queryKeyOf, useClient, useEndpoint, useRoom, useServerEvent } from '@fleet/client';
import {
  type LiveTrip,
  type LocationUpdate,
  locationEvent,
  pickupEvent,
  trackingApi,
  tripRoom,
  tripsApi,
} from '@fleet/contracts';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { Fetched } from '../components';

/** Points can arrive out of order, and the marker never goes back in time. */
function newer(
  held: LocationUpdate | null | undefined,
  heard: LocationUpdate | null | undefined,
): LocationUpdate | null {
  if (!held || !heard) return held ?? heard ?? null;
  return Date.parse(heard.at) >= Date.parse(held.at) ? heard : held;
}

/** A trip with its newest position, kept current over the socket and readable offline. */
export function useLiveTrip(tripId: string | undefined): Fetched<LiveTrip> {
  const client = useClient();
  // A screen that another covers keeps what it has, and catches up when it shows again.
  const isShown = useIsFocused();
  const query = useEndpoint(tripsApi.get, tripId ? { params: { id: tripId } } : null, {
    enabled: isShown,
  });
  // The position is cached apart, so that a point does not save the whole route again.
  const queryKey = queryKeyOf(trackingApi.send, { tripId });
  const heard = useQuery<LocationUpdate | null>({ queryKey, queryFn: skipToken }).data;

  useRoom(tripId && isShown ? tripRoom(tripId) : null);
  useServerEvent(locationEvent, (update) => {
    if (update.tripId !== tripId) return;
    client.queries.setQueryData<LocationUpdate | null>(queryKey, (held) => newer(held, update));
  });
  useServerEvent(pickupEvent, (update) => {
    if (update.tripId === tripId) client.refetch([tripsApi.mine.path]);
  });

  const { data: trip, error, refetch } = query;
  const position = trip?.state === 'started' ? newer(trip.position, heard) : null;
  return { data: trip && { ...trip, position }, error, refetch };
}
