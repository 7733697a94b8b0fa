import { randomId } from '@fleet/client';
import type { TripActionDto } from '@fleet/contracts';

/** What a driver's phone would send with an action, for a dispatcher who acts in their place. */
export function newTripAction(tripId: string, serverNowMs: number): TripActionDto {
  return { tripId, clientId: randomId(), at: new Date(serverNowMs).toISOString(), seq: Date.now() };
}
