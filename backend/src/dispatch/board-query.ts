import type { BoardTrip, CityName, ServiceDate } from '@fleet/contracts';
import { Prisma } from '../generated/prisma/client';
import { type Overseen, onTheList } from '../trips/trip-access';

/** A board trip, less what the service adds, and with what it needs for that. */
export type TripRow = Omit<
  BoardTrip,
  'driverName' | 'stopNames' | 'expected' | 'boarded' | 'position' | 'offRoute' | 'issues'
> & { more: [routeId: string, isOneOff: boolean, driverName: string, displayName: string | null] };

export interface BoardScope {
  /** Null for a whole city. */
  owners: Overseen | null;
  city: CityName;
  date: ServiceDate;
  isToday: boolean;
}

const openIssuesKeptDays = 7;

const iso = (column: string): Prisma.Sql =>
  Prisma.raw(`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** An array, so that PostgreSQL looks each id up, however many it guesses that there are. */
function shownIds({ owners, city, date, isToday }: BoardScope): Prisma.Sql {
  const isOwn = owners
    ? Prisma.sql`("partnerId" = ${owners.partnerId}::uuid OR "companyId" = ${owners.companyId}::uuid)`
    : Prisma.sql`city = ${city}::text::"City"`;
  // A trip that left the timetable is gone, unlike one cancelled for the day.
  const own = Prisma.sql`SELECT id FROM "Trip" WHERE ${isOwn} AND "cancelCause" IS DISTINCT FROM 'timetable'`;
  const onTheDate = Prisma.sql`${own} AND "serviceDate" = ${date}::date`;
  if (!isToday) return Prisma.sql`ARRAY(${onTheDate})`;
  // A night shift's trip home belongs to yesterday.
  return Prisma.sql`ARRAY(${onTheDate}
    UNION ${own} AND state = 'started'
    UNION ${own} AND state = 'scheduled' AND "serviceDate" = ${date}::date - 1
    UNION ${own} AND "serviceDate" BETWEEN ${date}::date - ${openIssuesKeptDays}::int AND ${date}::date
      AND id IN (SELECT "tripId" FROM "TripIssue" WHERE "resolvedAt" IS NULL))`;
}

/** Each of these gives one JSON text. Built from Prisma's rows, 1,200 trips took ten times as long. */
const asJson = (rows: Prisma.Sql): Prisma.Sql =>
  Prisma.sql`SELECT array_to_json(ARRAY(SELECT row FROM (${rows}) row))::text AS json`;

export const selectTrips = (scope: BoardScope): Prisma.Sql =>
  asJson(Prisma.sql`
    SELECT trip.id, "lineId", "requestId", trip.name, trip.city, direction, state, simulated, school,
      "delayS", note, "serviceDate", capacity, "vehicleId", "driverId",
      ${iso('"plannedStartAt"')} AS "plannedStartAt", ${iso('"plannedEndAt"')} AS "plannedEndAt",
      ${iso('"startedAt"')} AS "startedAt", ${iso('"endedAt"')} AS "endedAt",
      company.name AS "companyName", partner.name AS "partnerName", plate, category AS "vehicleCategory",
      controllable, CASE WHEN controllable THEN driver.phone END AS "driverPhone",
      json_build_array("routeId", "riderId" IS NOT NULL, coalesce(driver.name, ''), driver."displayName") AS more
    FROM "Trip" trip
    LEFT JOIN "Company" company ON company.id = trip."companyId"
    LEFT JOIN "Partner" partner ON partner.id = trip."partnerId"
    LEFT JOIN "Vehicle" vehicle ON vehicle.id = trip."vehicleId"
    LEFT JOIN "User" driver ON driver.id = trip."driverId",
    LATERAL (SELECT (trip."partnerId" = ${scope.owners?.partnerId ?? null}::uuid) IS TRUE AS controllable) rights
    WHERE trip.id = ANY(${shownIds(scope)}) ORDER BY trip."plannedStartAt", trip.id`);

export const selectExpected = (scope: BoardScope): Prisma.Sql =>
  asJson(Prisma.sql`
    SELECT "tripId", count(*) FROM "Seat"
    WHERE "tripId" = ANY(${shownIds(scope)}) AND state = ANY(${onTheList.state.in}::"SeatState"[])
    GROUP BY "tripId"`);

export const selectBoarded = (scope: BoardScope): Prisma.Sql =>
  asJson(Prisma.sql`
    SELECT "tripId", count(*) FROM "PickupEvent"
    WHERE "tripId" = ANY(${shownIds(scope)}) AND current AND status IN ('picked_up', 'dropped')
    GROUP BY "tripId"`);

export const selectPositions = (scope: BoardScope): Prisma.Sql =>
  asJson(Prisma.sql`
    SELECT "tripId", ${iso('at')} AS at, lat, lng, "speedKmh", heading, "nextOrder", "atStop", "offRoute", "lateS", "etaS"
    FROM "TripProgress" WHERE "tripId" = ANY(${shownIds(scope)}) AND at IS NOT NULL`);

export const selectIssues = (scope: BoardScope): Prisma.Sql =>
  asJson(Prisma.sql`
    SELECT "tripId", id, kind, detail, note, ${iso('at')} AS at FROM "TripIssue"
    WHERE "tripId" = ANY(${shownIds(scope)}) AND "resolvedAt" IS NULL ORDER BY at DESC`);
