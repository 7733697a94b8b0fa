import { randomInt } from 'node:crypto';
import type { Prisma } from '../generated/prisma/client';

/** No 0, O, 1, I or L, which people mistake for each other. */
const alphabet = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A code that no line or company has. One box takes both kinds, so they must not clash. */
export async function newJoinCode(db: Prisma.TransactionClient): Promise<string> {
  const code = Array.from({ length: 6 }, () => alphabet[randomInt(alphabet.length)]).join('');
  const uses =
    (await db.line.count({ where: { code } })) +
    (await db.company.count({ where: { joinCode: code } }));
  return uses ? newJoinCode(db) : code;
}
