import type { Prisma } from '../generated/prisma/client';

/** For columns that only this server writes, from the type that it reads back. */
export const fromJson = <Value>(stored: Prisma.JsonValue): Value => stored as Value;

export const toJson = (value: object): Prisma.InputJsonValue => value as Prisma.InputJsonValue;
