import type { LineMember, Prisma } from '../generated/prisma/client';

type Place = Pick<LineMember, 'validFrom' | 'validTo'>;

export const ridesOn = ({ validFrom, validTo }: Place, date: Date): boolean =>
  validFrom <= date && (!validTo || date <= validTo);

export const stillValid = (today: Date): Prisma.LineMemberWhereInput => ({
  OR: [{ validTo: null }, { validTo: { gte: today } }],
});

/** Places that are held or asked for. */
export function livePlaces(today: Date): Prisma.LineMemberWhereInput {
  return { state: { in: ['pending', 'waitlisted', 'active'] }, ...stillValid(today) };
}

export async function countPlaces(
  db: Prisma.TransactionClient,
  lineId: string,
  today: Date,
): Promise<number> {
  const where = { lineId, state: 'active' as const, ...stillValid(today) };
  return mostRiding(await db.lineMember.findMany({ where }), today);
}

/** The most of these members who ride on any one day from today. */
export function mostRiding(places: Place[], today: Date): number {
  const peaks = places.map(({ validFrom }) => (validFrom > today ? validFrom : today));
  return Math.max(0, ...peaks.map((date) => places.filter((place) => ridesOn(place, date)).length));
}
