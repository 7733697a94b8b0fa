import {
  type BodyOf,
  type DriverTrip,
  type TextValues,
  chatApi,
  drivingApi,
  paymentsApi,
} from '@fleet/contracts';

/** What can wait in the outbox, and the route that each goes out by. */
export const queuedRoutes = {
  start: drivingApi.start,
  mark: drivingApi.mark,
  walkOn: drivingApi.addWalkOn,
  passStop: drivingApi.passStop,
  breakdown: drivingApi.reportBreakdown,
  end: drivingApi.end,
  fare: paymentsApi.collectFare,
  message: chatApi.send,
};

export type EntryKind = keyof typeof queuedRoutes;

export type EntryBody<Kind extends EntryKind> = BodyOf<(typeof queuedRoutes)[Kind]>;

export type Entry<Kinds extends EntryKind = EntryKind> = {
  [Kind in Kinds]: {
    kind: Kind;
    /** Rises with each entry on this device, whatever the clock does. */
    seq: number;
    body: EntryBody<Kind>;
    /** Why the server refused it. Until then it is queued. */
    failure?: { code: string; values?: TextValues; message: string };
  };
}[Kinds];

/** The kinds that name their trip and are stamped with a time and an order. */
export type ActionKind = Exclude<EntryKind, 'message' | 'fare'>;

export type DriverEntry = Entry<ActionKind | 'fare'>;

export const isAction = (entry: Entry): entry is DriverEntry => entry.kind !== 'message';

export function isOnTrip(entry: DriverEntry, trip: DriverTrip): boolean {
  if (entry.kind !== 'fare') return entry.body.tripId === trip.id;
  return trip.passengers.some(({ memberRef }) => memberRef === entry.body.seatId);
}
