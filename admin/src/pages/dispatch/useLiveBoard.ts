import { useEndpoint, useMe, useNow, useRoom, useServerEvent } from '@fleet/client';
import {
  dispatchApi,
  fleetRoom,
  locationEvent,
  rankTrips,
  type AlertKind,
  type Board,
  type BoardPosition,
  type BoardQuery,
  type BoardTrip,
} from '@fleet/contracts';
import { useMemo, useState } from 'react';
import type { Loadable } from '../../kit';

export type LiveTrip = BoardTrip & { alerts: AlertKind[] };

export interface LiveBoard extends Omit<Board, 'trips'> {
  /** Exceptions first. */
  trips: LiveTrip[];
  /** On the server's clock, which a desk's may be minutes away from. */
  nowMs: number;
}

const REDRAW_EVERY_S = 2;

const newer = (a: BoardPosition | null | undefined, b: BoardPosition): BoardPosition =>
  a && a.at > b.at ? a : b;

/** The board with the socket's positions laid over it. They are drawn in batches, however many arrive. */
export function useLiveBoard(query: BoardQuery): Loadable<LiveBoard> {
  const { managedCompanyId, partnerId, roles } = useMe();
  // The operator is in no fleet's room, and so polls as often as vehicles report.
  const refetchInterval = roles.includes('operator') ? 5000 : 20_000;
  const {
    data: board,
    dataUpdatedAt,
    error,
    refetch,
  } = useEndpoint(dispatchApi.board, { query }, { refetchInterval });
  const [heard] = useState(() => new Map<string, BoardPosition>());
  const deskMs = useNow(REDRAW_EVERY_S);
  useRoom(managedCompanyId ? fleetRoom(managedCompanyId) : null);
  useRoom(partnerId && roles.includes('partner') ? fleetRoom(partnerId) : null);
  useServerEvent(locationEvent, (update) =>
    heard.set(update.tripId, newer(heard.get(update.tripId), update)),
  );

  const data = useMemo(() => {
    if (!board) return undefined;
    const nowMs = Date.parse(board.serverTime) + Math.max(0, deskMs - dataUpdatedAt);
    const trips = board.trips.map((trip) => {
      const update = trip.state === 'started' && heard.get(trip.id);
      return update ? { ...trip, position: newer(trip.position, update) } : trip;
    });
    return { ...board, nowMs, trips: rankTrips(trips, nowMs) };
  }, [board, dataUpdatedAt, deskMs, heard]);
  return { data, error, refetch };
}
