import type { LineMember, Prisma } from '../generated/prisma/client';

type Place = Pick<LineMember, 'validFrom' | 'validTo' | 'everyWeeks'>;

const weekMs = 7 * 86_400_000;

/** Weeks start on Saturday, when Egypt's crews change. 3 January 1970 was one. */
const weekOf = (date: Date): number => Math.floor((date.getTime() - Date.UTC(1970, 0, 3)) / weekMs);

export function ridesOn({ validFrom, validTo, everyWeeks }: Place, date: Date): boolean {
  const isValid = validFrom <= date && (!validTo || date <= validTo);
  return isValid && (weekOf(date) - weekOf(validFrom)) % everyWeeks === 0;
}

export const stillValid = (today: Date): Prisma.LineMemberWhereInput => ({
  OR: [{ validTo: null }, { validTo: { gte: today } }],
});

/** The most members who ride the line on any one day from today. */
export async function countPlaces(
  db: Prisma.TransactionClient,
  lineId: string,
  today: Date,
): Promise<number> {
  const places = await db.lineMember.findMany({
    where: { lineId, state: 'active', ...stillValid(today) },
  });
  const weeks = Math.max(1, ...places.map(({ everyWeeks }) => everyWeeks));
  const peaks = places.flatMap(({ validFrom }) =>
    Array.from(
      { length: weeks },
      (_, week) => new Date(Math.max(+validFrom, +today) + week * weekMs),
    ),
  );
  return Math.max(0, ...peaks.map((date) => places.filter((place) => ridesOn(place, date)).length));
}
