import {
  type Ack,
  type BodyOf,
  type Endpoint,
  Refusal,
  type ResultOf,
  type Room,
  type ServerEvent,
  catchUpCommand,
  reconnectWaitMs,
  roomCommands,
} from '@fleet/contracts';
import { type Socket, io } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { unreachable } from './http';
import type { Session } from './session';

/** `connecting` is only the first try after signing in; after a failure it is `offline`. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

const ackTimeoutMs = 10_000;

/** A connection that ends sooner counts as a failed try, so an overloaded server gets more air. */
const steadyMs = 30_000;

const isHousekeeping = (endpoint: Endpoint): boolean =>
  [catchUpCommand, ...Object.values(roomCommands)].some((command) => command === endpoint);

export function openSocket(serverUrl: string): Socket {
  return io(serverUrl || undefined, {
    transports: ['websocket'],
    autoConnect: false,
    // Socket.IO gives up after a refused handshake or a server's disconnect, so we do the retrying.
    reconnection: false,
    forceNew: true,
    timeout: ackTimeoutMs,
  });
}

/** The one socket. It reconnects with backoff, with a fresh token, and rejoins its rooms. */
export class LiveLink {
  readonly status = createStore<ConnectionStatus>(() => 'connecting');
  private readonly holders = new Map<Room, number>();
  private isWanted = false;
  private failures = 0;
  private connectedMs = Infinity;
  private wroteMs = 0;
  private token = '';
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly socket: Socket,
    private readonly session: Session,
  ) {
    socket.on('connect', () => {
      this.connectedMs = Date.now();
      for (const room of this.holders.keys()) this.ask('join', room);
      this.status.setState('online');
    });
    socket.on('connect_error', ({ message }) => this.onLost(message === 'signedOut'));
    socket.on('disconnect', (reason) => {
      if (Date.now() - this.connectedMs >= steadyMs) this.failures = 0;
      this.connectedMs = Infinity;
      this.onLost(reason === 'io server disconnect');
    });
  }

  open(): void {
    this.isWanted = true;
    this.failures = 0;
    this.status.setState('connecting');
    this.reconnect();
  }

  close(): void {
    this.isWanted = false;
    clearTimeout(this.retry);
    this.socket.disconnect();
  }

  /** Skips the backoff, when the network or the app has just come back. */
  reconnect(): void {
    clearTimeout(this.retry);
    if (!this.isWanted || this.socket.connected) return;
    this.session.getToken().then(
      (token) => {
        if (!this.isWanted || this.socket.connected) return;
        this.token = token;
        this.socket.auth = { token };
        this.socket.disconnect().connect();
      },
      () => this.onLost(false),
    );
  }

  /** Drops a connection that the device knows is dead, without waiting for a missed heartbeat. */
  drop(): void {
    this.socket.disconnect();
  }

  /** Stays in a room until the returned function is called. */
  join(room: Room): () => void {
    const holders = this.holders.get(room) ?? 0;
    this.holders.set(room, holders + 1);
    if (holders === 0) this.ask('join', room);
    return () => {
      const left = (this.holders.get(room) ?? 1) - 1;
      if (left > 0) return void this.holders.set(room, left);
      this.holders.delete(room);
      this.ask('leave', room);
    };
  }

  on<Payload>(event: ServerEvent<Payload>, listener: (payload: Payload) => void): () => void {
    this.socket.on(event.name, listener);
    return () => void this.socket.off(event.name, listener);
  }

  /** Only an ack means sent. Nothing is buffered: without a connection it throws `unreachable`. */
  async send<E extends Endpoint & { socketEvent: string }>(
    endpoint: E,
    body: BodyOf<E>,
  ): Promise<ResultOf<E>> {
    if (!isHousekeeping(endpoint)) this.wroteMs = Date.now();
    if (!this.socket.connected) throw unreachable();
    const ack: Ack<ResultOf<E>> = await this.socket
      .timeout(ackTimeoutMs)
      .emitWithAck(endpoint.socketEvent, body)
      .catch(() => {
        this.drop();
        throw unreachable();
      });
    if (!ack.ok) throw new Refusal(ack.error);
    return ack.data;
  }

  /** A refused room shows on the screen's own fetch. After any other failure, it starts afresh. */
  private ask(command: keyof typeof roomCommands, room: Room): void {
    this.send(roomCommands[command], { room }).catch((refusal: Refusal) => {
      if (refusal.isTemporary && refusal.code !== 'unreachable') this.drop();
    });
  }

  private onLost(wasRefused: boolean): void {
    if (!this.isWanted) return;
    if (wasRefused) this.session.discardToken(this.token);
    // A token running out is routine, so it is not shown as being offline.
    const isRoutine = wasRefused && this.status.getState() !== 'offline';
    this.status.setState(isRoutine ? 'connecting' : 'offline');
    const isUrgent = wasRefused || Date.now() - this.wroteMs < steadyMs;
    clearTimeout(this.retry);
    this.retry = setTimeout(() => this.reconnect(), reconnectWaitMs(this.failures++, isUrgent));
  }
}
