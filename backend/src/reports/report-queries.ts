import { type IncidentKind, type MonthQuery, onTimeWithinS } from '@fleet/contracts';
import { type Actor, isOperator, managesPartner } from '../common/actor';
import { Prisma } from '../generated/prisma/client';

/** The month's trips that this person oversees, each with its outcome and how late it was. */
function monthTrips(actor: Actor, { month, lineId }: MonthQuery): Prisma.Sql {
  const first = `${month.slice(0, 7)}-01`;
  const partnerId = managesPartner(actor, actor.partnerId) ? actor.partnerId : null;
  return Prisma.sql`
    SELECT t.*,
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
      AND (${isOperator(actor)}::boolean
        OR t."companyId" = ${actor.managedCompanyId}::uuid
        OR t."partnerId" = ${partnerId}::uuid)`;
}

/** Selects `TripFacts`, in order of time. */
export const tripFactsSql = (actor: Actor, query: MonthQuery): Prisma.Sql => Prisma.sql`
  SELECT t."lineId", t.name, t."companyId", t."partnerId", t."vehicleId", t."driverId",
    t."serviceDate"::text AS date, t.direction::text, t."plannedStartAt", t.outcome, t."lateS",
    t."departureId" IS NULL AS extra, t."ratePiastres", t.capacity, marks.*,
    (SELECT count(*)::int FROM "Seat" WHERE "tripId" = t.id AND state IN ('held', 'missed')) AS expected
  FROM (${monthTrips(actor, query)}) t, LATERAL (
    SELECT count(*) FILTER (WHERE status IN ('picked_up', 'dropped'))::int AS boarded,
      count(*) FILTER (WHERE status = 'no_show')::int AS "noShows"
    FROM "PickupEvent" WHERE "tripId" = t.id AND current
  ) marks
  ORDER BY t."plannedStartAt", t.id`;

const incidents: Record<IncidentKind, { where: Prisma.Sql; columns: Prisma.Sql }> = {
  late: {
    // Those aboard a late or broken-down bus, those it never reached, and members left without one.
    where: Prisma.sql`t.direction = 'toSite' AND (
      (t."lateS" > ${onTimeWithinS} AND mark.status IN ('picked_up', 'dropped'))
      OR (t.outcome = 'cutShort' AND s.state = 'held')
      OR (t.outcome IN ('cancelled', 'notRun') AND s.state = 'released' AND s."memberId" IS NOT NULL))`,
    columns: Prisma.sql`t."plannedEndAt" AS "plannedAt", t."lateS",
      CASE t.outcome WHEN 'run' THEN 'late' WHEN 'cutShort' THEN 'cutShort' ELSE 'noBus' END AS cause`,
  },
  noShows: {
    where: Prisma.sql`mark.status = 'no_show'`,
    columns: Prisma.sql`s."boardAt" AS "plannedAt", NULL::int AS "lateS", 'noShow' AS cause`,
  },
};

/** Selects `RiderIncident`s, newest first. Only its own company gets a roster row's name and number. */
export const incidentsSql = (
  actor: Actor,
  query: MonthQuery,
  kind: IncidentKind,
): Prisma.Sql => Prisma.sql`
  SELECT s.id AS "seatId", t."serviceDate"::text AS date, t.name AS "lineName",
    coalesce(staff.name, s.name) AS name, staff."staffNo" AS "staffNumber", ${incidents[kind].columns}
  FROM (${monthTrips(actor, query)}) t
  JOIN "Seat" s ON s."tripId" = t.id
  LEFT JOIN "PickupEvent" mark ON mark."tripId" = t.id AND mark."memberRef" = s.id AND mark.current
  LEFT JOIN "LineMember" member ON member.id = s."memberId"
  LEFT JOIN "StaffMember" staff
    ON staff.id = member."staffId" AND staff."companyId" = ${actor.managedCompanyId}::uuid
  WHERE ${incidents[kind].where}
  ORDER BY t."plannedStartAt" DESC, t.id, s.seq`;
