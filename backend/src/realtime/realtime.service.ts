import { EventEmitter } from 'node:events';
import { type Room, type ServerEvent, staleEvent } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import type { Server } from 'socket.io';
import type { Actor } from '../common/actor';
import { PrismaService } from '../prisma/prisma.service';

/** Whether this person may be in the room with this id. */
export type RoomRule = (actor: Actor, id: string) => Promise<boolean> | boolean;

/** How features reach open sockets. Inside a transaction, nothing goes out until it commits. */
@Injectable()
export class Realtime {
  /** The gateway listens here for rooms whose sockets need their access checked again. */
  readonly rechecks = new EventEmitter<{ rooms: [Room[]] }>();
  private readonly rules = new Map<string, RoomRule>();
  private server?: Server;

  constructor(private readonly prisma: PrismaService) {}

  /** On this server. */
  get socketCount(): number {
    return this.server?.sockets.sockets.size ?? 0;
  }

  attach(server: Server): void {
    this.server = server;
  }

  /** Opens the rooms `kind:<uuid>` to those whom the rule admits. Any other room is closed. */
  defineRoom(kind: string, rule: RoomRule): void {
    if (this.rules.has(kind)) throw new Error(`The room kind ${kind} is defined twice.`);
    this.rules.set(kind, rule);
  }

  async mayJoin(actor: Actor, room: string): Promise<boolean> {
    const [kind, id, ...rest] = room.split(':');
    const rule = this.rules.get(kind);
    return rule !== undefined && rest.length === 0 && isUUID(id) && rule(actor, id);
  }

  /** A socket in several of the rooms gets the event once. */
  emit<Payload>(event: ServerEvent<Payload>, rooms: Room[], payload: NoInfer<Payload>): void {
    // To Socket.IO, no rooms means everyone.
    if (rooms.length === 0) return;
    this.prisma.afterCommit(() => void this.server?.to(rooms).emit(event.name, payload));
  }

  /** Makes clients in these rooms fetch again from routes that start with these paths. */
  refresh(rooms: Room[], paths: string[]): void {
    this.emit(staleEvent, rooms, { paths });
  }

  /** Evicts, on every server, whoever has lost access. A `user:` room rechecks all of theirs. */
  recheck(rooms: Room[]): void {
    if (rooms.length) this.prisma.afterCommit(() => void this.rechecks.emit('rooms', rooms));
  }
}
