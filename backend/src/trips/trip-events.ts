import type { PickupStatus } from '@fleet/contracts';
import { defineEvent } from '../common/events';

/** These trips are new, or back after being cancelled. */
export const tripsCreated = defineEvent<{ tripIds: string[] }>('tripsCreated');

/** Their stops or times changed. `before` lists each trip's earlier stop ids by order. */
export const tripsReplanned = defineEvent<{ trips: { tripId: string; before: string[] }[] }>(
  'tripsReplanned',
);

export const tripsCancelled = defineEvent<{ tripIds: string[] }>('tripsCancelled');

/** The vehicle or driver changed. `Trip.capacity` is already the new one. */
export const tripCrewsChanged = defineEvent<{ tripIds: string[] }>('tripCrewsChanged');

export const tripStarted = defineEvent<{ tripId: string }>('tripStarted');

export interface StatusChange {
  memberRef: string;
  stopId: string;
  status: PickupStatus;
  previous: PickupStatus;
  at: Date;
}

/** Marks that changed a passenger's status. One that a later mark has overtaken is left out. */
export const tripMarked = defineEvent<{ tripId: string; marks: StatusChange[] }>('tripMarked');

export const tripEnded = defineEvent<{ tripId: string }>('tripEnded');
