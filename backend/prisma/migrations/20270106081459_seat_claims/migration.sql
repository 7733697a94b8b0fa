-- DropIndex
DROP INDEX "RecurringBooking_lineId_idx";

-- AlterTable
ALTER TABLE "RecurringBooking" DROP COLUMN "departTime",
ADD COLUMN     "departureId" UUID NOT NULL;

-- CreateIndex
CREATE INDEX "RecurringBooking_departureId_idx" ON "RecurringBooking"("departureId");

ALTER TABLE "RecurringBooking"
  ADD FOREIGN KEY ("userId") REFERENCES "User",
  ADD FOREIGN KEY ("departureId") REFERENCES "Departure";

CREATE INDEX "Seat_strikes" ON "Seat" ("userId") WHERE strike IS NOT NULL;

-- The seats that are free on every stretch from one stop to another.
CREATE FUNCTION seats_left(load "TripLoad", from_order int, to_order int) RETURNS int
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  fullest int := 0;
BEGIN
  FOR stretch IN from_order + 1 .. to_order LOOP
    fullest := greatest(fullest, load.taken[stretch]);
  END LOOP;
  RETURN load.seats - fullest;
END $$;

-- A stop or, if it was removed, the one that its riders were moved to.
CREATE FUNCTION current_stop(stop_id uuid) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
DECLARE
  next_id uuid := (SELECT "replacedById" FROM "Stop" WHERE id = stop_id);
BEGIN
  RETURN CASE WHEN next_id IS NULL THEN stop_id ELSE current_stop(next_id) END;
END $$;

-- Books one seat, or names the error code that says why not. It locks the rider, so that they get
-- no second seat at the same time, and then the trip, so that its count cannot change meanwhile.
CREATE FUNCTION claim_seat(
  trip_id uuid, from_stop_id uuid, to_stop_id uuid, user_id uuid, child_id uuid, rider_name text,
  fare_piastres int, fare_payer "FarePayer", may_wait boolean, client_id uuid, recurring_id uuid,
  asked_at timestamptz, OUT id uuid, OUT state text, OUT refusal text
) LANGUAGE plpgsql AS $$
DECLARE
  load "TripLoad";
  board "TripStop";
  alight "TripStop";
  fits boolean;
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended('rider:' || user_id, 0));
  SELECT s.id, s.state INTO id, state FROM "Seat" s
    WHERE s."userId" = user_id AND s."clientId" = client_id;
  IF FOUND THEN RETURN; END IF;

  SELECT * INTO load FROM "TripLoad" WHERE "tripId" = trip_id FOR NO KEY UPDATE;
  SELECT * INTO board FROM "TripStop" WHERE "tripId" = trip_id AND "stopId" = from_stop_id;
  SELECT * INTO alight FROM "TripStop" WHERE "tripId" = trip_id AND "stopId" = to_stop_id;
  fits := seats_left(load, coalesce(board."order", 0), coalesce(alight."order", 0)) > 0;

  IF (load.open AND board."order" < alight."order") IS NOT TRUE THEN
    refusal := 'tripNotBookable';
  ELSIF EXISTS (
    SELECT FROM "Seat" s
    WHERE s."userId" = user_id AND s."childId" IS NOT DISTINCT FROM child_id
      AND s.state IN ('held', 'waiting')
      AND s."boardAt" BETWEEN board."plannedAt" - interval '1 day' AND alight."plannedAt"
      AND CASE WHEN s."tripId" = trip_id
        THEN s."fromOrder" < alight."order" AND board."order" < s."toOrder"
        ELSE s."boardAt" < alight."plannedAt" AND board."plannedAt" < s."alightAt" END
  ) THEN
    refusal := 'seatClash';
  ELSIF NOT (fits OR may_wait) THEN
    refusal := 'noSeatLeft';
  ELSE
    INSERT INTO "Seat" AS s ("tripId", state, "fromOrder", "toOrder", "boardAt", "alightAt", "userId",
      "childId", name, "createdAt", "clientId", "recurringId", "farePiastres", payer)
    VALUES (trip_id, CASE WHEN fits THEN 'held' ELSE 'waiting' END::"SeatState", board."order",
      alight."order", board."plannedAt", alight."plannedAt", user_id, child_id, rider_name, asked_at,
      client_id, recurring_id, fare_piastres, fare_payer)
    RETURNING s.id, s.state INTO id, state;
  END IF;
END $$;
