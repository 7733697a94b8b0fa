import {
  type Ack,
  type Endpoint,
  type Room,
  type RoomDto,
  ackEvent,
  evictedEvent,
  roomCommands,
  userRoom,
} from '@fleet/contracts';
import { Logger } from '@nestjs/common';
import { type OnGatewayConnection, type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import { createAdapter } from '@socket.io/redis-adapter';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { SessionsService } from '../auth/sessions.service';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Admission } from '../http/admission';
import { maxBodyBytes, readInput } from '../http/call';
import { EndpointDirectory } from '../http/endpoint-directory';
import { toErrorBody } from '../http/error-body';
import { RedisService } from '../redis/redis.service';
import { Realtime } from './realtime.service';

type Events = DefaultEventsMap;
type SignedInSocket = Socket<Events, Events, Events, { actor: Actor; expiresAtMs: number }>;

interface Command {
  endpoint: Endpoint;
  handle(call: object, socket: SignedInSocket): unknown;
}

const maxRooms = 2000;

@WebSocketGateway({
  transports: ['websocket'],
  maxHttpBufferSize: maxBodyBytes,
  serveClient: false,
})
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  private readonly commands = new Map<string, Command>();
  private readonly logger = new Logger(RealtimeGateway.name);

  constructor(
    private readonly realtime: Realtime,
    private readonly sessions: SessionsService,
    private readonly admission: Admission,
    private readonly directory: EndpointDirectory,
    private readonly redis: RedisService,
  ) {}

  afterInit(server: Server): void {
    const [publisher, subscriber] = [this.redis.connect(), this.redis.connect()];
    if (publisher && subscriber) server.adapter(createAdapter(publisher, subscriber));
    this.realtime.attach(server);

    for (const command of [...this.directory.list(), ...this.listRoomCommands()]) {
      if (command.endpoint.socketEvent) this.commands.set(command.endpoint.socketEvent, command);
    }

    server.on('recheck', (rooms: Room[]) => this.recheck(server, rooms));
    this.realtime.rechecks.on('rooms', (rooms) => {
      this.recheck(server, rooms);
      if (publisher) server.serverSideEmit('recheck', rooms);
    });

    server.use((socket, next) => {
      this.sessions.authenticate(String(socket.handshake.auth.token)).then(
        (signIn) => {
          socket.data = signIn;
          next();
        },
        (error: unknown) => next(new Error(toErrorBody(error, 'en').code)),
      );
    });
  }

  async handleConnection(socket: SignedInSocket): Promise<void> {
    const expiry = setTimeout(() => socket.disconnect(true), socket.data.expiresAtMs - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));
    socket.onAny((event: string, ...args: unknown[]) => void this.answer(socket, event, args));
    await socket.join(userRoom(socket.data.actor.id));
  }

  private listRoomCommands(): Command[] {
    const join = async ({ body }: { body: RoomDto }, socket: SignedInSocket): Promise<void> => {
      if (socket.rooms.size > maxRooms) throw new ApiError('tooLarge');
      const allowed = await this.realtime.mayJoin(socket.data.actor, body.room);
      if (!allowed) throw new ApiError('forbidden');
      await socket.join(body.room);
    };
    const leave = async ({ body }: { body: RoomDto }, socket: SignedInSocket): Promise<void> => {
      // Its own room is how a socket is found when its access changes.
      if (body.room !== userRoom(socket.data.actor.id)) await socket.leave(body.room);
    };
    return [
      { endpoint: roomCommands.join, handle: join },
      { endpoint: roomCommands.leave, handle: leave },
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
    for (const room of rooms) {
      for (const id of adapter.rooms.get(room) ?? []) {
        const socket = sockets.get(id) as SignedInSocket;
        this.recheckSocket(socket, room).catch((error: unknown) => {
          // Unsure means out: the client reconnects and asks for its rooms again.
          this.logger.warn(error);
          socket.disconnect(true);
        });
      }
    }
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
