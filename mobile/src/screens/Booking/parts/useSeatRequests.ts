import type { Journey, JourneyDto, SeatRequestDto } from '@fleet/contracts';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

export function journeyOf({ tripId, board, alight }: Journey): JourneyDto {
  return { tripId, fromStopId: board.stopId, toStopId: alight.stopId };
}

interface SeatRequests {
  /** Asking for the same trip again repeats its client id, so a retry or double tap books once. */
  requestFor(journey: Journey): SeatRequestDto;
  /** Call once a booking is made, so that booking the same trip later is a new request. */
  forget(): void;
}

export function useSeatRequests(): SeatRequests {
  const [clientIds] = useState(() => new Map<string, string>());
  return {
    requestFor(journey) {
      const clientId = clientIds.get(journey.tripId) ?? randomUUID();
      clientIds.set(journey.tripId, clientId);
      return { ...journeyOf(journey), clientId };
    },
    forget: () => clientIds.clear(),
  };
}
