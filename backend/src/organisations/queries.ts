import { ApiError } from '../common/api-error';
import { Prisma } from '../generated/prisma/client';

/** Prisma passes `%` and `_` on to ILIKE, where they would be wildcards. */
export function containing(text: string | null | undefined): Prisma.StringFilter<never> {
  return { contains: (text ?? '').replace(/[\\%_]/g, '\\$&'), mode: 'insensitive' };
}

/** Turns a broken unique constraint into a refusal beside the form's field. */
export async function orTaken<Row>(write: Promise<Row>, refusal: ApiError): Promise<Row> {
  try {
    return await write;
  } catch (error) {
    throw error instanceof Prisma.PrismaClientKnownRequestError && error.code === 'P2002'
      ? refusal
      : error;
  }
}

export const nameTaken = (name: string): ApiError =>
  ApiError.atField('name', 'nameTaken', { name });

type Crew = { vehicleId: string } | { driverId: string };

/** Whether a line, a departure or a trip still counts on this vehicle or driver. */
export async function isInUse(db: Prisma.TransactionClient, crew: Crew): Promise<boolean> {
  const lines = await db.line.count({
    where: {
      status: { not: 'archived' },
      OR: [crew, { departures: { some: { ...crew, removedAt: null } } }],
    },
  });
  return (
    lines > 0 ||
    (await db.trip.count({ where: { ...crew, state: { in: ['scheduled', 'started'] } } })) > 0
  );
}

/** For each of a partner's vehicles or drivers, the names of the lines that it is assigned to. */
export async function listLineNames(
  db: Prisma.TransactionClient,
  partnerId: string,
  by: 'vehicleId' | 'driverId',
): Promise<Map<string | null, string[]>> {
  const lines = await db.line.findMany({
    where: { partnerId, status: { not: 'archived' } },
    select: { name: true, vehicleId: true, driverId: true },
    orderBy: { name: 'asc' },
  });
  const names = new Map<string | null, string[]>();
  for (const line of lines) names.set(line[by], [...(names.get(line[by]) ?? []), line.name]);
  return names;
}
