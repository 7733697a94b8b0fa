import { idsOf } from '../common/collections';
import type { Prisma } from '../generated/prisma/client';

export async function listOperatorIds(db: Prisma.TransactionClient): Promise<string[]> {
  return idsOf(
    await db.user.findMany({ where: { roles: { has: 'operator' } }, select: { id: true } }),
  );
}
