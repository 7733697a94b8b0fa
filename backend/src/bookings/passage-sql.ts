import { Prisma } from '../generated/prisma/client';

/** Who a seat is for: the caller or, with `childId`, their child. */
export interface Rider {
  userId: string;
  childId: string | null;
}

/**
 * Whether the rider may book line `l` on a date, by default that of trip `t`. Ids may be SQL.
 * Members may always take another run of their own line. School lines take only children, and
 * only those whom that school has approved.
 */
export function mayBook(
  { userId, childId }: Record<keyof Rider, Prisma.Sql | string | null>,
  date = Prisma.sql`t."serviceDate"`,
): Prisma.Sql {
  const isApproved = Prisma.sql`m.state = 'active' AND (m."validTo" IS NULL OR m."validTo" >= ${date})`;
  return Prisma.sql`CASE WHEN ${childId}::uuid IS NOT NULL THEN l.kind = 'school' AND EXISTS (
      SELECT FROM "LineMember" m JOIN "Line" own ON own.id = m."lineId"
      WHERE m."userId" = ${userId}::uuid AND m."childId" = ${childId}::uuid AND ${isApproved}
        AND (own.id = l.id OR l.audience <> 'closed' AND own."companyId" = l."companyId"))
    ELSE l.kind <> 'school' AND (l.audience = 'public'
      OR l.audience = 'company' AND EXISTS (
        SELECT FROM "User" u WHERE u.id = ${userId}::uuid AND l."companyId" IN (u."companyId", u."managedCompanyId"))
      OR EXISTS (SELECT FROM "LineMember" m WHERE m."userId" = ${userId}::uuid AND m."childId" IS NULL
        AND m."lineId" = l.id AND ${isApproved})) END`;
}

/** A `Passage`, from trip `t`, its stops `board` and `alight`, and `passageJoins`. */
export const passageJson = Prisma.sql`json_build_object(
  'tripId', t.id, 'lineId', l.id, 'departureId', t."departureId", 'lineName', t.name,
  'driverId', t."driverId", 'partnerId', t."partnerId", 'companyId', t."companyId",
  'direction', t.direction, 'serviceDate', t."serviceDate", 'tripState', t.state,
  'plannedStartAt', t."plannedStartAt", 'delayS', t."delayS", 'board', board, 'alight', alight,
  'progress', CASE WHEN t.state <> 'scheduled' THEN (
    SELECT json_build_object('at', at, 'nextOrder', "nextOrder", 'lateS', "lateS",
      'etaS', "etaS" -> board."order")
    FROM "TripProgress" WHERE "tripId" = t.id) END,
  'seatsLeft', (SELECT seats_left(load, board."order", alight."order") FROM "TripLoad" load WHERE "tripId" = t.id),
  'rules', json_build_object(
    'audience', l.audience, 'payer', l.payer, 'baseFarePiastres', l."baseFarePiastres",
    'farePerKmPiastres', l."farePerKmPiastres", 'freeCancelMin', l."freeCancelMin",
    'strikeLimit', l."strikeLimit", 'strikeWindowDays', l."strikeWindowDays",
    'restrictionDays', l."restrictionDays"))`;

/** Joins trip `t` to its line and to two of its stops, given as SQL for their ids. */
export function passageJoins(fromStopId: Prisma.Sql, toStopId: Prisma.Sql): Prisma.Sql {
  return Prisma.sql`JOIN "Line" l ON l.id = t."lineId"
    JOIN "TripStop" board ON board."tripId" = t.id AND board."stopId" = ${fromStopId}
    JOIN "TripStop" alight ON alight."tripId" = t.id AND alight."stopId" = ${toStopId}
      AND alight."order" > board."order"`;
}

/** Seat `s` with its trip, line and stops, under the names that `passageJson` reads. */
export const seatPassages = Prisma.sql`"Seat" s JOIN "Trip" t ON t.id = s."tripId"
  JOIN "Line" l ON l.id = t."lineId"
  JOIN "TripStop" board ON board."tripId" = t.id AND board."order" = s."fromOrder"
  JOIN "TripStop" alight ON alight."tripId" = t.id AND alight."order" = s."toOrder"`;

/** Sorts waiting seats as the ledger serves them: members, then the bumped, then by arrival. */
export function waitlistOrder(alias: string): Prisma.Sql {
  const seat = Prisma.raw(alias);
  return Prisma.sql`(${seat}."memberId" IS NULL, NOT ${seat}.bumped, ${seat}.seq)`;
}
