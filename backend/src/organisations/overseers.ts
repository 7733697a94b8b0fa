import { idsOf } from '../common/collections';
import type { Prisma } from '../generated/prisma/client';

type Db = Prisma.TransactionClient;

const listIds = async (db: Db, where: Prisma.UserWhereInput): Promise<string[]> =>
  idsOf(await db.user.findMany({ where, select: { id: true } }));

export const listOperatorIds = (db: Db): Promise<string[]> =>
  listIds(db, { roles: { has: 'operator' } });

/** The company's admins if there is a company, else the partner's. */
export async function listAdminIds(
  db: Db,
  { companyId, partnerId }: { companyId?: string | null; partnerId?: string | null },
): Promise<string[]> {
  if (companyId) return listIds(db, { managedCompanyId: companyId });
  return partnerId ? listIds(db, { partnerId, roles: { has: 'partner' } }) : [];
}
