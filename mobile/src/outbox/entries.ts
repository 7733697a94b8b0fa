import { type BodyOf, type TextValues, chatApi, drivingApi } from '@fleet/contracts';

/** What can wait in the outbox, and the route that each goes out by. */
export const queuedRoutes = {
  start: drivingApi.start,
  mark: drivingApi.mark,
  walkOn: drivingApi.addWalkOn,
  passStop: drivingApi.passStop,
  breakdown: drivingApi.reportBreakdown,
  end: drivingApi.end,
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

export type ActionKind = Exclude<EntryKind, 'message'>;

export const isAction = (entry: Entry): entry is Entry<ActionKind> => entry.kind !== 'message';
