import { endpoint } from './endpoint';
import type { ErrorBody } from './error-shape';
import { IsText, IsWhole } from './fields';

export interface ServerEvent<Payload> {
  name: string;
  /** Carries the type only. */
  readonly payload?: Payload;
}

export function serverEvent<Payload>(name: string): ServerEvent<Payload> {
  return { name };
}

/** `kind:id`, such as `trip:…`. Every socket is in its own `user:` room without asking. */
export type Room = `${string}:${string}`;

export const userRoom = (userId: string): Room => `user:${userId}`;

/** The answer to every event that a client sends. */
export type Ack<Result = unknown> = { ok: true; data: Result } | { ok: false; error: ErrorBody };

/** Carries the answer to a client that gave no acknowledgement callback. */
export const ackEvent = serverEvent<Ack & { event: string; clientId?: string }>('ack');

/** What was fetched from routes that start with these paths has changed. */
export const staleEvent = serverEvent<{ paths: string[] }>('stale');

/** The socket has lost the right to be in this room. */
export const evictedEvent = serverEvent<{ room: Room }>('evicted');

export class RoomDto {
  @IsText({ max: 80 }) room!: string;
}

const roomCommand = { method: 'POST', access: 'signedIn', body: RoomDto } as const;

/** Served over the socket only. */
export const roomCommands = {
  join: endpoint({
    ...roomCommand,
    path: '/rooms/join',
    socketEvent: 'join',
    summary: 'Start receiving the events of a room',
  }).returns(),
  leave: endpoint({
    ...roomCommand,
    path: '/rooms/leave',
    socketEvent: 'leave',
    summary: 'Stop receiving the events of a room',
  }).returns(),
};

export class CatchUpDto {
  /** How long the client was without a connection. */
  @IsWhole({ min: 0, max: 3600 }) awayS!: number;
}

/** Served over the socket only. */
export const catchUpCommand = endpoint({
  method: 'POST',
  access: 'signedIn',
  path: '/catch-up',
  socketEvent: 'catchUp',
  body: CatchUpDto,
  summary: 'Ask how long to wait before fetching what was missed while disconnected',
}).returns<{ waitMs: number }>();

/**
 * The wait before another try to connect. When a server dies all its phones come back at once, so
 * those that only watch spread over the longest wait, and let the drivers in first.
 */
export function reconnectWaitMs(failures: number, isUrgent: boolean): number {
  const [firstMs, longestMs] = [500, 5000];
  const backoffMs = Math.min(longestMs, firstMs * 2 ** failures);
  return backoffMs / 2 + Math.random() * ((isUrgent ? backoffMs : longestMs) - backoffMs / 2);
}
