import { queryKeyOf } from '@fleet/client';
import { type MessageView, type ResultOf, chatApi, drivingApi } from '@fleet/contracts';
import { create } from 'zustand';
import { client } from '../api/client';
import { serverNowMs } from '../api/server-clock';
import { applyAction } from '../driving/apply-action';
import { randomUUID } from '../platform/ids';
import { deviceStore } from '../storage/device-store';
import { type ActionKind, type Entry, type EntryBody, isAction } from './entries';
import { Outbox } from './outbox';

/** The signed-in person's queued and failed entries. */
export const useOutboxEntries = create<{ entries: Entry[] }>(() => ({ entries: [] }));

let outbox: Outbox | undefined;

export function getOutbox(): Outbox {
  if (!outbox) throw new Error('Nobody is signed in.');
  return outbox;
}

/** Puts a message into its thread's cached history, once and in its place. */
export function keepMessage(message: MessageView): void {
  const key = queryKeyOf(chatApi.list, { params: { id: message.threadId } });
  client.queries.setQueryData<MessageView[]>(key, (held = []) =>
    [...held.filter(({ number }) => number !== message.number), message].sort(
      (a, b) => a.number - b.number,
    ),
  );
  // A fetch that is under way may have left before this message, and would replace it.
  if (client.queries.isFetching({ queryKey: key }))
    void client.queries.invalidateQueries({ queryKey: key });
}

function onDelivered(entry: Entry, result: unknown): void {
  if (!isAction(entry)) return keepMessage(result as MessageView);
  client.queries.setQueryData<ResultOf<typeof drivingApi.trips>>(
    queryKeyOf(drivingApi.trips),
    (held) => held && { ...held, trips: held.trips.map((trip) => applyAction(trip, entry)) },
  );
  // This also cancels a fetch that left before the action and would undo it on screen.
  client.refetch([drivingApi.trips.path]);
}

client.session.state.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id) return;
  outbox?.close();
  const opened =
    user && new Outbox({ userId: user.id, store: deviceStore, link: client.live, onDelivered });
  outbox = opened ?? undefined;
  useOutboxEntries.setState({ entries: opened?.entries.getState() ?? [] });
  opened?.entries.subscribe(
    (entries) => outbox === opened && useOutboxEntries.setState({ entries }),
  );
});

/** Records what the driver did, now, whether or not there is a connection. */
export function queueAction<Kind extends ActionKind>(
  kind: Kind,
  details: Omit<EntryBody<Kind>, 'clientId' | 'at' | 'seq'>,
): void {
  const stamp = { clientId: randomUUID(), at: new Date(serverNowMs()).toISOString() };
  getOutbox().add(kind, (seq) => ({ ...details, ...stamp, seq }) as EntryBody<Kind>);
}

export function queueFare(seatId: string): void {
  getOutbox().add('fare', () => ({ seatId, at: new Date(serverNowMs()).toISOString() }));
}

export function queueMessage(threadId: string, text: string): void {
  getOutbox().add('message', () => ({ threadId, text, clientId: randomUUID() }));
}
