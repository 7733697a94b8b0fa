import type { BoardTrip, CityName, ServiceDate } from '@fleet/contracts';
import { Prisma } from '../generated/prisma/client';
import { type Overseen, onTheList } from '../trips/trip-access';

/** A board trip, less what the service adds, and with what it needs for that. */
type TripRow = Omit<
  BoardTrip,
  'driverName' | 'nextStops' | 'expected' | 'boarded' | 'position' | 'offRoute' | 'issues'
> & { routeId: string; isOneOff: boolean; fullName: string; displayName: string | null };

export type TripColumns = { [Field in keyof TripRow]: TripRow[Field][] };

export interface BoardScope {
  /** Null for a whole city. */
  owners: Overseen | null;
  city: CityName;
  date: ServiceDate;
  isToday: boolean;
}

const openIssuesKeptDays = 7;

const iso = (column: string): string => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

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

const tripColumns: Record<keyof TripRow, string> = {
  id: 'trip.id',
  name: 'trip.name',
  direction: 'direction',
  state: 'state',
  simulated: 'simulated',
  delayS: '"delayS"',
  note: 'note',
  serviceDate: '"serviceDate"',
  plannedStartAt: iso('"plannedStartAt"'),
  startedAt: iso('"startedAt"'),
  companyName: 'company.name',
  plate: 'plate',
  controllable: 'controllable',
  routeId: '"routeId"',
  isOneOff: '"riderId" IS NOT NULL',
  fullName: `coalesce(driver.name, '')`,
  displayName: 'driver."displayName"',
};

const fields = Object.entries(tripColumns);
const nameEach = fields.map(([field, value]) => `${value} AS "${field}"`).join();
const listEach = fields
  .map(([field]) => `coalesce(array_agg("${field}"), '{}') AS "${field}"`)
  .join();

/** A list for each column, which PostgreSQL writes in half the time of an object for each trip. */
export const selectTrips = (scope: BoardScope): Prisma.Sql => Prisma.sql`
  SELECT row_to_json(columns)::text AS json FROM (
    SELECT ${Prisma.raw(listEach)} FROM (
      SELECT ${Prisma.raw(nameEach)} FROM "Trip" trip
      LEFT JOIN "Company" company ON company.id = trip."companyId"
      LEFT JOIN "Vehicle" vehicle ON vehicle.id = trip."vehicleId"
      LEFT JOIN "User" driver ON driver.id = trip."driverId",
      LATERAL (SELECT (trip."partnerId" = ${scope.owners?.partnerId ?? null}::uuid) IS TRUE AS controllable) rights
      WHERE trip.id = ANY(${shownIds(scope)}) ORDER BY trip."plannedStartAt", trip.id) trips) columns`;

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
    SELECT "tripId", ${Prisma.raw(iso('at'))} AS at, lat, lng, "speedKmh", heading, "nextOrder", "atStop", "offRoute", "lateS"
    FROM "TripProgress" WHERE "tripId" = ANY(${shownIds(scope)}) AND at IS NOT NULL`);

export const selectIssues = (scope: BoardScope): Prisma.Sql =>
  asJson(Prisma.sql`
    SELECT "tripId", id, kind, detail, note, ${Prisma.raw(iso('at'))} AS at FROM "TripIssue"
    WHERE "tripId" = ANY(${shownIds(scope)}) AND "resolvedAt" IS NULL ORDER BY at DESC`);
