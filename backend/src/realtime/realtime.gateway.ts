import {
  type Ack,
  type CatchUpDto,
  type Endpoint,
  type Room,
  type RoomDto,
  ackEvent,
  catchUpCommand,
  evictedEvent,
  roomCommands,
  staleEvent,
  userRoom,
} from '@fleet/contracts';
import { Logger } from '@nestjs/common';
import { type OnGatewayConnection, type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { SessionsService } from '../auth/sessions.service';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Admission } from '../http/admission';
import { maxBodyBytes, readInput } from '../http/call';
import { EndpointDirectory } from '../http/endpoint-directory';
import { toErrorBody } from '../http/error-body';
import { RedisService } from '../redis/redis.service';
import { CatchUpTurns } from './catch-up-turns';
import { Lanes } from './lanes';
import { joinOtherServers } from './other-servers';
import { Realtime } from './realtime.service';

type Events = DefaultEventsMap;
type SignedInSocket = Socket<
  Events,
  Events,
  Events,
  { actor: Actor; expiresAtMs: number; rechecksBefore: number }
>;

interface Command {
  endpoint: Endpoint;
  handle(call: object, socket: SignedInSocket): unknown;
}

const maxRooms = 2000;
const briefS = 20;

@WebSocketGateway({
  transports: ['websocket'],
  maxHttpBufferSize: maxBodyBytes,
  serveClient: false,
})
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  private readonly commands = new Map<string, Command>();
  /** Apart, so that a phone out of a tunnel does not wait for thousands that missed a few seconds. */
  private readonly turns = { brief: new CatchUpTurns(), long: new CatchUpTurns() };
  /** A rush of handshakes must leave the database's connections, and the processor, to the points. */
  private readonly handshakes = new Lanes(4);
  /** Tells whether access may have changed while it was being read. */
  private recheckCount = 0;
  private readonly logger = new Logger(RealtimeGateway.name);

  constructor(
    private readonly realtime: Realtime,
    private readonly sessions: SessionsService,
    private readonly admission: Admission,
    private readonly directory: EndpointDirectory,
    private readonly redis: RedisService,
  ) {}

  afterInit(server: Server): void {
    const hasOthers = joinOtherServers(server, this.redis, () => this.catchUpAll(server));
    this.realtime.attach(server);

    for (const command of [...this.directory.list(), ...this.listOwnCommands()]) {
      if (command.endpoint.socketEvent) this.commands.set(command.endpoint.socketEvent, command);
    }

    server.on('recheck', (rooms: Room[]) => this.recheck(server, rooms));
    this.realtime.rechecks.on('rooms', (rooms) => {
      this.recheck(server, rooms);
      if (hasOthers) server.serverSideEmit('recheck', rooms);
    });

    server.use((socket, next) => {
      this.handshakes
        .run(() => this.signIn(socket))
        .then(
          () => next(),
          (error: unknown) => next(new Error(toErrorBody(error, 'en').code)),
        );
    });
  }

  private async signIn(socket: SignedInSocket): Promise<void> {
    if (socket.conn.readyState !== 'open') throw new ApiError('unreachable');
    const rechecksBefore = this.recheckCount;
    const signIn = await this.sessions.authenticate(String(socket.handshake.auth.token));
    socket.data = { ...signIn, rechecksBefore };
  }

  async handleConnection(socket: SignedInSocket): Promise<void> {
    const expiry = setTimeout(() => socket.disconnect(true), socket.data.expiresAtMs - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));
    socket.onAny((event: string, ...args: unknown[]) => void this.answer(socket, event, args));
    await this.enter(socket, userRoom(socket.data.actor.id), socket.data.rechecksBefore);
  }

  /** A recheck that came between reading the socket's access and now did not find it in the room. */
  private async enter(socket: SignedInSocket, room: Room, rechecksBefore: number): Promise<void> {
    await socket.join(room);
    if (this.recheckCount !== rechecksBefore)
      await this.recheckOrClose(socket, userRoom(socket.data.actor.id));
  }

  private listOwnCommands(): Command[] {
    const join = async ({ body }: { body: RoomDto }, socket: SignedInSocket): Promise<void> => {
      if (socket.rooms.size > maxRooms) throw new ApiError('tooLarge');
      const rechecksBefore = this.recheckCount;
      const allowed = await this.realtime.mayJoin(socket.data.actor, body.room);
      if (!allowed) throw new ApiError('forbidden');
      await this.enter(socket, body.room as Room, rechecksBefore);
    };
    const leave = async ({ body }: { body: RoomDto }, socket: SignedInSocket): Promise<void> => {
      // Its own room is how a socket is found when its access changes.
      if (body.room !== userRoom(socket.data.actor.id)) await socket.leave(body.room);
    };
    const catchUp = ({ body }: { body: CatchUpDto }): { waitMs: number } => ({
      waitMs: this.turns[body.awayS > briefS ? 'long' : 'brief'].take(),
    });
    return [
      { endpoint: roomCommands.join, handle: join },
      { endpoint: roomCommands.leave, handle: leave },
      { endpoint: catchUpCommand, handle: catchUp },
    ];
  }

  private async answer(socket: SignedInSocket, event: string, args: unknown[]): Promise<void> {
    const reply = args.find((arg) => typeof arg === 'function');
    const payload = args[0] === reply ? undefined : args[0];
    const ack = await this.run(socket, event, payload);
    const { clientId } = Object(payload) as { clientId?: unknown };
    if (reply) reply(ack);
    else {
      const echoed = typeof clientId === 'string' ? clientId : undefined;
      socket.emit(ackEvent.name, { ...ack, event, clientId: echoed });
    }
  }

  private async run(socket: SignedInSocket, event: string, payload: unknown): Promise<Ack> {
    const { actor } = socket.data;
    try {
      const command = this.commands.get(event);
      if (!command) throw new ApiError('notFound');
      await this.admission.admit(command.endpoint, actor, socket.handshake.address);
      const call = { actor, params: {}, body: readInput(command.endpoint.body, payload) };
      return { ok: true, data: await command.handle(call, socket) };
    } catch (error) {
      return { ok: false, error: toErrorBody(error, actor.language) };
    }
  }

  private recheck(server: Server, rooms: Room[]): void {
    const { adapter, sockets } = server.sockets;
    this.recheckCount++;
    for (const room of rooms) {
      for (const id of adapter.rooms.get(room) ?? [])
        void this.recheckOrClose(sockets.get(id) as SignedInSocket, room);
    }
  }

  /** Events and evictions from the other servers were missed while Redis was away. */
  private catchUpAll(server: Server): void {
    for (const socket of server.sockets.sockets.values() as Iterable<SignedInSocket>) {
      const catchUp = async (): Promise<void> => {
        if (socket.connected) await this.recheckOrClose(socket, userRoom(socket.data.actor.id));
        socket.emit(staleEvent.name, { paths: ['/'] });
      };
      setTimeout(() => void catchUp(), this.turns.long.take()).unref();
    }
  }

  /** Unsure means out: the client reconnects and asks for its rooms again. */
  private recheckOrClose(socket: SignedInSocket, changed: Room): Promise<void> {
    return this.recheckSocket(socket, changed).catch((error: unknown) => {
      this.logger.warn(error);
      socket.disconnect(true);
    });
  }

  private async recheckSocket(socket: SignedInSocket, changed: Room): Promise<void> {
    const ownRoom = userRoom(socket.data.actor.id);
    if (changed === ownRoom) {
      const actor = await this.sessions.findActor(socket.data.actor.sessionId);
      if (!actor) return void socket.disconnect(true);
      socket.data.actor = actor;
    }
    for (const room of changed === ownRoom ? [...socket.rooms] : [changed]) {
      if (room === ownRoom || room === socket.id) continue;
      if (await this.realtime.mayJoin(socket.data.actor, room)) continue;
      await socket.leave(room);
      socket.emit(evictedEvent.name, { room });
    }
  }
}
