import { type IncidentKind, type MonthQuery, onTimeWithinS } from '@fleet/contracts';
import type { Actor } from '../common/actor';
import { Prisma } from '../generated/prisma/client';
import { overseenBy } from '../trips/trip-access';

/** The month's trips that this person oversees, each with its outcome and how late it was. */
function monthTrips(actor: Actor, { month, lineId }: MonthQuery): Prisma.Sql {
  const first = `${month.slice(0, 7)}-01`;
  const owners = overseenBy(actor);
  return Prisma.sql`
    SELECT t.id, t."lineId", t."departureId", t.name, t."companyId", t."partnerId", t."vehicleId",
      t."driverId", t."serviceDate", t.direction, t."plannedStartAt", t."plannedEndAt", t."ratePiastres",
      t.capacity,
      CASE
        WHEN t."endCause" = 'cutShort' THEN 'cutShort'
        WHEN t.state = 'completed' THEN 'run'
        WHEN t."cancelCause" = 'notRun' THEN 'notRun'
        WHEN t.state = 'cancelled' THEN 'cancelled'
        ELSE 'upcoming'
      END AS outcome,
      round(extract(epoch FROM CASE
        WHEN t.state <> 'completed' OR t."endCause" = 'cutShort' THEN NULL
        WHEN t.direction = 'toHome' THEN coalesce(
          (SELECT "departedAt" FROM "TripStop" WHERE "tripId" = t.id AND "order" = 0),
          t."startedAt"
        ) - t."plannedStartAt"
        -- The end of a forgotten trip is when the server closed it, not when it arrived.
        ELSE coalesce(
          (SELECT "arrivedAt" FROM "TripStop" WHERE "tripId" = t.id ORDER BY "order" DESC LIMIT 1),
          CASE WHEN t."endCause" = 'driver' THEN t."endedAt" END
        ) - t."plannedEndAt"
      END))::int AS "lateS"
    FROM "Trip" t
    WHERE t."serviceDate" >= ${first}::date
      AND t."serviceDate" < (${first}::date + interval '1 month')::date
      AND ${lineId ? Prisma.sql`t."lineId" = ${lineId}::uuid` : Prisma.sql`t."lineId" IS NOT NULL`}
      AND (t.state <> 'cancelled' OR t."cancelCause" IN ('dispatcher', 'notRun'))
      AND (${owners === null}::boolean
        OR t."companyId" = ${owners?.companyId ?? null}::uuid
        OR t."partnerId" = ${owners?.partnerId ?? null}::uuid)`;
}

/** Selects `TripFacts`, in order of time. */
export const tripFactsSql = (actor: Actor, query: MonthQuery): Prisma.Sql => Prisma.sql`
  SELECT t."lineId", t.name, t."companyId", t."partnerId", t."vehicleId", t."driverId",
    t."serviceDate"::text AS date, t.direction::text, t."plannedStartAt", t.outcome, t."lateS",
    t."departureId" IS NULL AS extra, t."ratePiastres", t.capacity, marks.*,
    CASE WHEN t.outcome = 'run' AND marks.boarded + marks."noShows" = 0
      THEN EXISTS (SELECT FROM "Seat" WHERE "tripId" = t.id AND state IN ('held', 'missed'))
      ELSE false
    END AS unmarked
  FROM (${monthTrips(actor, query)}) t, LATERAL (
    SELECT count(*) FILTER (WHERE status IN ('picked_up', 'dropped'))::int AS boarded,
      count(*) FILTER (WHERE status = 'no_show')::int AS "noShows"
    FROM "PickupEvent" WHERE "tripId" = t.id AND current
  ) marks
  ORDER BY t."plannedStartAt", t.id`;

const markedSeats = (statuses: Prisma.Sql): Prisma.Sql => Prisma.sql`
  SELECT s.* FROM "PickupEvent" mark JOIN "Seat" s ON s.id = mark."memberRef" AND s."tripId" = t.id
  WHERE mark."tripId" = t.id AND mark.current AND mark.status IN (${statuses})`;

/** For each kind, the trips worth looking into, and the seats of one such trip `t`. */
const incidents: Record<IncidentKind, Record<'trips' | 'seats' | 'columns', Prisma.Sql>> = {
  late: {
    trips: Prisma.sql`direction = 'toSite'
      AND ("lateS" > ${onTimeWithinS} OR outcome IN ('cutShort', 'cancelled', 'notRun'))`,
    // Those aboard a late or broken-down bus, those it never reached, and members left without one.
    seats: Prisma.sql`${markedSeats(Prisma.sql`'picked_up', 'dropped'`)} AND t.outcome = 'run'
      UNION ALL
      SELECT * FROM "Seat" WHERE "tripId" = t.id AND t.outcome <> 'run' AND CASE t.outcome
        WHEN 'cutShort' THEN state = 'held'
        ELSE state = 'released' AND "memberId" IS NOT NULL
      END`,
    columns: Prisma.sql`t."plannedEndAt" AS "plannedAt", t."lateS",
      CASE t.outcome WHEN 'run' THEN 'late' WHEN 'cutShort' THEN 'cutShort' ELSE 'noBus' END AS cause`,
  },
  noShows: {
    trips: Prisma.sql`true`,
    seats: markedSeats(Prisma.sql`'no_show'`),
    columns: Prisma.sql`s."boardAt" AS "plannedAt", NULL::int AS "lateS", 'noShow' AS cause`,
  },
};

/**
 * Selects `RiderIncident`s, newest first, each with their `total`. Only its own company gets a roster
 * row's name and number. `OFFSET 0` makes PostgreSQL go trip by trip; left to choose, it reads every
 * seat and mark that was ever stored.
 */
export const incidentsSql = (
  actor: Actor,
  query: MonthQuery,
  kind: IncidentKind,
): Prisma.Sql => Prisma.sql`
  SELECT s.id AS "seatId", t."serviceDate"::text AS date, t.name AS "lineName",
    coalesce(staff.name, s.name) AS name, staff."staffNo" AS "staffNumber", ${incidents[kind].columns},
    count(*) OVER ()::int AS total
  FROM (SELECT * FROM (${monthTrips(actor, query)}) t WHERE ${incidents[kind].trips} OFFSET 0) t
  CROSS JOIN LATERAL (${incidents[kind].seats} OFFSET 0) s
  LEFT JOIN "LineMember" member ON member.id = s."memberId"
  LEFT JOIN "StaffMember" staff
    ON staff.id = member."staffId" AND staff."companyId" = ${actor.managedCompanyId}::uuid
  ORDER BY t."plannedStartAt" DESC, t.id, s.seq`;
