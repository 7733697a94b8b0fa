import type { LiveLink } from '@fleet/client';
import { type LocationDto, Refusal, maxPointsPerBatch, trackingApi } from '@fleet/contracts';
import { createStore } from 'zustand/vanilla';
import type { DeviceStore } from '../storage/types';
import { type Entry, type EntryBody, type EntryKind, queuedRoutes } from './entries';
import { Stuck, isServerFault } from './stuck';

interface StoredPoint {
  seq: number;
  body: LocationDto;
}

export interface OutboxOptions {
  userId: string;
  store: DeviceStore;
  link: Pick<LiveLink, 'send' | 'status'>;
  /** Runs just before an acknowledged entry leaves the queue, so that screens never show a gap. */
  onDelivered(entry: Entry, result: unknown): void;
}

const seqKey = 'fleet/lastSeq';
const retryMs = { first: 1000, max: 8000 };

const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && !error.isTemporary;

/**
 * One person's unsent marks, messages and points. Each is on disk before it is tried, and stays
 * there until the server acknowledges it. Entries go one at a time, in the order they were made.
 */
export class Outbox {
  /** Queued and failed entries, oldest first. */
  readonly entries = createStore<Entry[]>(() => []);
  private points: StoredPoint[];
  private newestSentSeq = 0;
  private failures = 0;
  private isSending = false;
  private isClosed = false;
  private retry?: ReturnType<typeof setTimeout>;
  private readonly stuck = new Stuck();
  private readonly unsubscribe: () => void;

  constructor(private readonly options: OutboxOptions) {
    const { store, link } = options;
    this.entries.setState(store.list<Entry>(this.keyOf('entries')), true);
    this.points = store.list<StoredPoint>(this.keyOf('points'));
    this.unsubscribe = link.status.subscribe(() => this.wake());
    this.wake();
  }

  add<Kind extends EntryKind>(kind: Kind, makeBody: (seq: number) => EntryBody<Kind>): void {
    const seq = this.nextSeq();
    const entry = { kind, seq, body: makeBody(seq) } as Entry;
    this.options.store.save(this.keyOf('entries', seq), entry);
    this.entries.setState((entries) => [...entries, entry], true);
    this.wake();
  }

  addPoint(body: LocationDto): void {
    const point = { seq: this.nextSeq(), body };
    this.options.store.save(this.keyOf('points', point.seq), point);
    this.points.push(point);
    this.wake();
  }

  remove({ seq }: Entry): void {
    this.options.store.remove(this.keyOf('entries', seq));
    this.entries.setState((entries) => entries.filter((entry) => entry.seq !== seq), true);
  }

  /** At sign-out. What is unsent stays on disk for this person's next sign-in. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retry);
    this.unsubscribe();
  }

  /** When the account is deleted, nothing of it stays on the phone. */
  erase(): void {
    this.close();
    for (const list of ['entries', 'points'] as const)
      this.options.store.removeAll(this.keyOf(list));
  }

  private wake(): void {
    if (this.isSending || !this.canSend) return;
    clearTimeout(this.retry);
    this.isSending = true;
    void this.sendAll();
  }

  private get canSend(): boolean {
    return !this.isClosed && this.options.link.status.getState() === 'online';
  }

  private get queued(): Entry[] {
    return this.entries.getState().filter((entry) => !entry.failure);
  }

  private async sendAll(): Promise<void> {
    this.stuck.passed.clear();
    try {
      // Taking turns keeps the marker current, and never lets points starve the marks.
      while (this.canSend && (this.nextEntry || this.oldestPoint || this.newestPoint)) {
        await this.sendNewestPoint();
        if (this.canSend) await this.sendOldest();
        if (this.stuck.passed.size === 0) this.failures = 0;
      }
      if (this.stuck.passed.size) this.retryLater();
    } catch {
      this.retryLater();
    } finally {
      this.isSending = false;
    }
  }

  private retryLater(): void {
    const waitMs = Math.min(retryMs.max, retryMs.first * 2 ** this.failures++);
    if (!this.isClosed)
      this.retry = setTimeout(() => this.wake(), waitMs * (1 - Math.random() / 2));
  }

  private get nextEntry(): Entry | undefined {
    return this.stuck.findNext(this.queued);
  }

  /** A trip's points wait for its Start. */
  private isStarted({ body: { tripId } }: StoredPoint): boolean {
    return !this.queued.some((entry) => entry.kind === 'start' && entry.body.tripId === tripId);
  }

  private get oldestPoint(): StoredPoint | undefined {
    return this.points.find(
      (point) => !this.stuck.passed.has(point.body.tripId) && this.isStarted(point),
    );
  }

  private get newestPoint(): StoredPoint | undefined {
    const point = this.points.at(-1);
    return point && point.seq > this.newestSentSeq && this.isStarted(point) ? point : undefined;
  }

  /** Riders need where the bus is before where it has been. */
  private async sendNewestPoint(): Promise<void> {
    const point = this.newestPoint;
    if (!point) return;
    // One that the server fails on joins the backlog.
    await this.sendPoints([point], this.options.link.send(trackingApi.send, point.body)).catch(
      (error) => (isServerFault(error) ? undefined : Promise.reject(error)),
    );
    this.newestSentSeq = point.seq;
  }

  private async sendOldest(): Promise<void> {
    const [entry, oldest] = [this.nextEntry, this.oldestPoint];
    // A trip's whole route is on the server before its End is.
    const pointsFirst = oldest && (!entry || (entry.kind === 'end' && oldest.seq < entry.seq));
    if (pointsFirst)
      await this.stuck.attempt(oldest.body.tripId, this.sendBacklog(oldest.body.tripId));
    else if (entry) await this.stuck.attempt(entry.seq, this.sendEntry(entry));
  }

  private async sendEntry(entry: Entry): Promise<void> {
    const { link, store, onDelivered } = this.options;
    try {
      const result = await link.send(queuedRoutes[entry.kind], entry.body);
      if (!this.isClosed) onDelivered(entry, result);
      this.remove(entry);
    } catch (error) {
      if (!isFinal(error)) throw error;
      const { code, values, message } = error;
      const failed = { ...entry, failure: { code, values, message } };
      store.save(this.keyOf('entries', entry.seq), failed);
      this.entries.setState((all) => all.map((each) => (each === entry ? failed : each)), true);
    }
  }

  private sendBacklog(tripId: string): Promise<void> {
    const batch = this.points
      .filter(({ body }) => body.tripId === tripId)
      .slice(0, maxPointsPerBatch);
    const points = batch.map(({ body: { lat, lng, speedKmh, heading, at } }) => ({
      lat,
      lng,
      speedKmh,
      heading,
      at,
    }));
    return this.sendPoints(
      batch,
      this.options.link.send(trackingApi.sendBacklog, { tripId, points }),
    );
  }

  /** Refused points are let go: there is nothing that a driver could do about them. */
  private async sendPoints(batch: StoredPoint[], sending: Promise<void>): Promise<void> {
    await sending.catch((error) => (isFinal(error) ? undefined : Promise.reject(error)));
    const sent = new Set(batch);
    this.points = this.points.filter((point) => !sent.has(point));
    for (const { seq } of batch) this.options.store.remove(this.keyOf('points', seq));
  }

  /** Starts from the clock, so that it also rises across a reinstall. */
  private nextSeq(): number {
    const { store } = this.options;
    const seq = Math.max((store.find<number>(seqKey) ?? 0) + 1, Date.now());
    store.save(seqKey, seq);
    return seq;
  }

  private keyOf(list: 'entries' | 'points', seq?: number): string {
    const name = seq === undefined ? '' : String(seq).padStart(16, '0');
    return `fleet/outbox/${this.options.userId}/${list}/${name}`;
  }
}
