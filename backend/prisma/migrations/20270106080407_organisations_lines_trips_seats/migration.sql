-- CreateEnum
CREATE TYPE "LineKind" AS ENUM ('employee', 'university', 'school', 'private');

-- CreateEnum
CREATE TYPE "LineStatus" AS ENUM ('proposed', 'active', 'paused', 'archived');

-- CreateEnum
CREATE TYPE "Direction" AS ENUM ('toSite', 'toHome');

-- CreateEnum
CREATE TYPE "OfferState" AS ENUM ('none', 'offered', 'accepted', 'declined');

-- CreateEnum
CREATE TYPE "BookingAudience" AS ENUM ('closed', 'company', 'public');

-- CreateEnum
CREATE TYPE "FarePayer" AS ENUM ('employer', 'rider');

-- CreateEnum
CREATE TYPE "MemberState" AS ENUM ('pending', 'waitlisted', 'active', 'left', 'removed', 'declined');

-- CreateEnum
CREATE TYPE "CompanyKind" AS ENUM ('company', 'university', 'school');

-- CreateEnum
CREATE TYPE "VehicleCategory" AS ENUM ('sedan', 'suv', 'van', 'minibus', 'bus', 'pickupTruck', 'truck');

-- CreateEnum
CREATE TYPE "CompanyRequestState" AS ENUM ('pending', 'accepted', 'declined', 'removed');

-- CreateEnum
CREATE TYPE "SeatState" AS ENUM ('held', 'waiting', 'skipped', 'missed', 'cancelled', 'released');

-- CreateEnum
CREATE TYPE "StrikeKind" AS ENUM ('lateCancel', 'noShow');

-- CreateEnum
CREATE TYPE "PaymentState" AS ENUM ('pending', 'paid', 'failed', 'refunded');

-- CreateEnum
CREATE TYPE "CalendarKind" AS ENUM ('holiday', 'extraDay', 'shiftedHours');

-- CreateEnum
CREATE TYPE "TripState" AS ENUM ('scheduled', 'started', 'completed', 'cancelled');

-- CreateEnum
CREATE TYPE "TripCancelCause" AS ENUM ('timetable', 'holiday', 'dispatcher', 'notRun');

-- CreateEnum
CREATE TYPE "TripEndCause" AS ENUM ('driver', 'cutShort', 'forgotten');

-- CreateEnum
CREATE TYPE "PickupStatus" AS ENUM ('pending', 'picked_up', 'no_show', 'dropped');

-- CreateEnum
CREATE TYPE "TripIssueKind" AS ENUM ('breakdown', 'conflict', 'forgotten', 'notRun', 'endRefused', 'doubleBooked', 'overCapacity', 'skippedStop', 'speeding', 'offRoute', 'riderProblem');

-- CreateTable
CREATE TABLE "Line" (
    "id" UUID NOT NULL,
    "code" TEXT NOT NULL,
    "name" TEXT NOT NULL,
    "kind" "LineKind" NOT NULL,
    "status" "LineStatus" NOT NULL DEFAULT 'proposed',
    "city" "City" NOT NULL,
    "companyId" UUID,
    "siteId" UUID,
    "shiftId" UUID,
    "planId" UUID,
    "requiresApproval" BOOLEAN NOT NULL DEFAULT false,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "partnerId" UUID,
    "offerState" "OfferState" NOT NULL DEFAULT 'none',
    "ratePiastres" INTEGER,
    "vehicleId" UUID,
    "driverId" UUID,
    "seats" INTEGER NOT NULL,
    "audience" "BookingAudience" NOT NULL DEFAULT 'closed',
    "payer" "FarePayer" NOT NULL DEFAULT 'rider',
    "baseFarePiastres" INTEGER NOT NULL DEFAULT 0,
    "farePerKmPiastres" INTEGER NOT NULL DEFAULT 0,
    "freeCancelMin" INTEGER NOT NULL DEFAULT 60,
    "strikeLimit" INTEGER NOT NULL DEFAULT 3,
    "strikeWindowDays" INTEGER NOT NULL DEFAULT 30,
    "restrictionDays" INTEGER NOT NULL DEFAULT 7,

    CONSTRAINT "Line_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Stop" (
    "id" UUID NOT NULL,
    "lineId" UUID NOT NULL,
    "direction" "Direction" NOT NULL,
    "order" INTEGER NOT NULL,
    "nameAr" TEXT NOT NULL,
    "nameEn" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "offsetS" INTEGER NOT NULL,
    "alongM" INTEGER NOT NULL,
    "path" JSONB NOT NULL,
    "removedAt" TIMESTAMPTZ(3),
    "replacedById" UUID,

    CONSTRAINT "Stop_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Departure" (
    "id" UUID NOT NULL,
    "lineId" UUID NOT NULL,
    "direction" "Direction" NOT NULL,
    "days" INTEGER[],
    "departTime" TEXT NOT NULL,
    "dayOffset" INTEGER NOT NULL DEFAULT 0,
    "validFrom" DATE,
    "validTo" DATE,
    "vehicleId" UUID,
    "driverId" UUID,
    "forMembers" BOOLEAN NOT NULL DEFAULT true,
    "removedAt" TIMESTAMPTZ(3),

    CONSTRAINT "Departure_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "DepartureChange" (
    "id" UUID NOT NULL,
    "departureId" UUID NOT NULL,
    "fromDate" DATE NOT NULL,
    "toDate" DATE,
    "departTime" TEXT NOT NULL,
    "dayOffset" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "DepartureChange_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "LineMember" (
    "id" UUID NOT NULL,
    "lineId" UUID NOT NULL,
    "state" "MemberState" NOT NULL,
    "userId" UUID,
    "childId" UUID,
    "staffId" UUID,
    "name" TEXT NOT NULL,
    "stopId" UUID NOT NULL,
    "homeStopId" UUID,
    "walkM" INTEGER,
    "validFrom" DATE NOT NULL,
    "validTo" DATE,
    "everyWeeks" INTEGER NOT NULL DEFAULT 1,
    "joinedAt" TIMESTAMPTZ(3) NOT NULL,
    "seq" SERIAL NOT NULL,

    CONSTRAINT "LineMember_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "MemberSkip" (
    "id" UUID NOT NULL,
    "memberId" UUID NOT NULL,
    "fromDate" DATE NOT NULL,
    "toDate" DATE NOT NULL,
    "direction" "Direction",

    CONSTRAINT "MemberSkip_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Company" (
    "id" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "kind" "CompanyKind" NOT NULL DEFAULT 'company',
    "city" "City" NOT NULL,
    "joinCode" TEXT NOT NULL,

    CONSTRAINT "Company_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Site" (
    "id" UUID NOT NULL,
    "companyId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "address" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "Site_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Shift" (
    "id" UUID NOT NULL,
    "siteId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "startTime" TEXT NOT NULL,
    "endTime" TEXT NOT NULL,
    "days" INTEGER[],

    CONSTRAINT "Shift_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "CompanyRequest" (
    "id" UUID NOT NULL,
    "companyId" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "note" TEXT,
    "state" "CompanyRequestState" NOT NULL DEFAULT 'pending',
    "requestedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "CompanyRequest_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Partner" (
    "id" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "city" "City" NOT NULL,
    "dispatchPhone" TEXT,

    CONSTRAINT "Partner_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Vehicle" (
    "id" UUID NOT NULL,
    "partnerId" UUID NOT NULL,
    "plate" TEXT NOT NULL,
    "category" "VehicleCategory" NOT NULL,
    "model" TEXT,
    "seats" INTEGER NOT NULL,
    "capacityKg" INTEGER,
    "active" BOOLEAN NOT NULL DEFAULT true,

    CONSTRAINT "Vehicle_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "TripLoad" (
    "tripId" UUID NOT NULL,
    "seats" INTEGER NOT NULL,
    "taken" INTEGER[],
    "open" BOOLEAN NOT NULL DEFAULT true,

    CONSTRAINT "TripLoad_pkey" PRIMARY KEY ("tripId")
);

-- CreateTable
CREATE TABLE "Seat" (
    "id" UUID NOT NULL DEFAULT gen_random_uuid(),
    "tripId" UUID NOT NULL,
    "state" "SeatState" NOT NULL,
    "fromOrder" INTEGER NOT NULL,
    "toOrder" INTEGER NOT NULL,
    "boardAt" TIMESTAMPTZ(3) NOT NULL,
    "alightAt" TIMESTAMPTZ(3) NOT NULL,
    "memberId" UUID,
    "userId" UUID,
    "childId" UUID,
    "name" TEXT NOT NULL,
    "seq" BIGSERIAL NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "bumped" BOOLEAN NOT NULL DEFAULT false,
    "promotedAt" TIMESTAMPTZ(3),
    "boardedAt" TIMESTAMPTZ(3),
    "clientId" UUID,
    "recurringId" UUID,
    "farePiastres" INTEGER NOT NULL DEFAULT 0,
    "payer" "FarePayer",
    "strike" "StrikeKind",
    "struckAt" TIMESTAMPTZ(3),

    CONSTRAINT "Seat_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "RecurringBooking" (
    "id" UUID NOT NULL,
    "userId" UUID NOT NULL,
    "childId" UUID,
    "lineId" UUID NOT NULL,
    "direction" "Direction" NOT NULL,
    "fromStopId" UUID NOT NULL,
    "toStopId" UUID NOT NULL,
    "departTime" TEXT NOT NULL,
    "days" INTEGER[],
    "fromDate" DATE NOT NULL,
    "clientId" UUID NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "endedAt" TIMESTAMPTZ(3),

    CONSTRAINT "RecurringBooking_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "RecurringDate" (
    "recurringId" UUID NOT NULL,
    "date" DATE NOT NULL,
    "outcome" TEXT NOT NULL,

    CONSTRAINT "RecurringDate_pkey" PRIMARY KEY ("recurringId","date")
);

-- CreateTable
CREATE TABLE "SavedPlace" (
    "userId" UUID NOT NULL,
    "kind" TEXT NOT NULL,
    "label" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "SavedPlace_pkey" PRIMARY KEY ("userId","kind")
);

-- CreateTable
CREATE TABLE "UnmetDemand" (
    "city" "City" NOT NULL,
    "date" DATE NOT NULL,
    "hour" INTEGER NOT NULL,
    "fromLat" DOUBLE PRECISION NOT NULL,
    "fromLng" DOUBLE PRECISION NOT NULL,
    "toLat" DOUBLE PRECISION NOT NULL,
    "toLng" DOUBLE PRECISION NOT NULL,
    "searches" INTEGER NOT NULL,

    CONSTRAINT "UnmetDemand_pkey" PRIMARY KEY ("city","date","hour","fromLat","fromLng","toLat","toLng")
);

-- CreateTable
CREATE TABLE "Payment" (
    "id" UUID NOT NULL,
    "seatId" UUID,
    "requestId" UUID,
    "amountPiastres" INTEGER NOT NULL,
    "state" "PaymentState" NOT NULL,
    "providerRef" TEXT NOT NULL,
    "partnerId" UUID,
    "collectedById" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "paidAt" TIMESTAMPTZ(3),

    CONSTRAINT "Payment_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "CalendarDay" (
    "id" UUID NOT NULL,
    "city" "City",
    "companyId" UUID,
    "kind" "CalendarKind" NOT NULL,
    "name" TEXT NOT NULL,
    "fromDate" DATE NOT NULL,
    "toDate" DATE NOT NULL,
    "toSiteShiftMin" INTEGER NOT NULL DEFAULT 0,
    "toHomeShiftMin" INTEGER NOT NULL DEFAULT 0,
    "updatedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "CalendarDay_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Trip" (
    "id" UUID NOT NULL,
    "lineId" UUID,
    "departureId" UUID,
    "requestId" UUID,
    "riderId" UUID,
    "companyId" UUID,
    "partnerId" UUID NOT NULL,
    "city" "City" NOT NULL,
    "name" TEXT NOT NULL,
    "school" BOOLEAN NOT NULL DEFAULT false,
    "direction" "Direction",
    "serviceDate" DATE NOT NULL,
    "state" "TripState" NOT NULL DEFAULT 'scheduled',
    "simulated" BOOLEAN NOT NULL DEFAULT false,
    "forMembers" BOOLEAN NOT NULL DEFAULT false,
    "plannedStartAt" TIMESTAMPTZ(3) NOT NULL,
    "plannedEndAt" TIMESTAMPTZ(3) NOT NULL,
    "delayS" INTEGER NOT NULL DEFAULT 0,
    "plannedDistanceM" INTEGER NOT NULL,
    "routeId" TEXT NOT NULL,
    "ratePiastres" INTEGER,
    "driverId" UUID NOT NULL,
    "vehicleId" UUID NOT NULL,
    "capacity" INTEGER NOT NULL,
    "crewPinned" BOOLEAN NOT NULL DEFAULT false,
    "formerDriverIds" UUID[] DEFAULT ARRAY[]::UUID[],
    "revision" INTEGER NOT NULL DEFAULT 0,
    "startedAt" TIMESTAMPTZ(3),
    "endedAt" TIMESTAMPTZ(3),
    "endCause" "TripEndCause",
    "cancelCause" "TripCancelCause",
    "note" TEXT,
    "maxSpeedKmh" DOUBLE PRECISION NOT NULL DEFAULT 0,
    "distanceM" INTEGER NOT NULL DEFAULT 0,

    CONSTRAINT "Trip_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "TripRoute" (
    "id" TEXT NOT NULL,
    "path" JSONB NOT NULL,

    CONSTRAINT "TripRoute_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "TripStop" (
    "tripId" UUID NOT NULL,
    "order" INTEGER NOT NULL,
    "stopId" UUID NOT NULL,
    "nameAr" TEXT NOT NULL,
    "nameEn" TEXT NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "alongM" INTEGER NOT NULL,
    "plannedAt" TIMESTAMPTZ(3) NOT NULL,
    "arrivedAt" TIMESTAMPTZ(3),
    "departedAt" TIMESTAMPTZ(3),
    "skipped" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "TripStop_pkey" PRIMARY KEY ("tripId","order")
);

-- CreateTable
CREATE TABLE "TripAction" (
    "clientId" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "conflict" BOOLEAN NOT NULL,

    CONSTRAINT "TripAction_pkey" PRIMARY KEY ("tripId","clientId")
);

-- CreateTable
CREATE TABLE "PickupEvent" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "stopId" UUID NOT NULL,
    "memberRef" UUID NOT NULL,
    "status" "PickupStatus" NOT NULL,
    "at" TIMESTAMPTZ(3) NOT NULL,
    "current" BOOLEAN NOT NULL,
    "clientId" UUID NOT NULL,
    "authorId" UUID NOT NULL,
    "source" TEXT NOT NULL,
    "seq" DOUBLE PRECISION NOT NULL,

    CONSTRAINT "PickupEvent_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "WalkOn" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "name" TEXT,
    "fromOrder" INTEGER NOT NULL,
    "toOrder" INTEGER NOT NULL,

    CONSTRAINT "WalkOn_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "LocationFix" (
    "tripId" UUID NOT NULL,
    "at" TIMESTAMPTZ(3) NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "speedKmh" DOUBLE PRECISION,
    "heading" DOUBLE PRECISION,

    CONSTRAINT "LocationFix_pkey" PRIMARY KEY ("tripId","at")
);

-- CreateTable
CREATE TABLE "TripProgress" (
    "tripId" UUID NOT NULL,
    "at" TIMESTAMPTZ(3),
    "lat" DOUBLE PRECISION,
    "lng" DOUBLE PRECISION,
    "speedKmh" DOUBLE PRECISION,
    "heading" DOUBLE PRECISION,
    "nextOrder" INTEGER NOT NULL DEFAULT 0,
    "atStop" BOOLEAN NOT NULL DEFAULT false,
    "lateS" INTEGER NOT NULL DEFAULT 0,
    "offRoute" BOOLEAN NOT NULL DEFAULT false,
    "state" JSONB NOT NULL,
    "stretchS" INTEGER[],
    "nearOrder" INTEGER NOT NULL DEFAULT -1,
    "settled" BOOLEAN NOT NULL DEFAULT false,

    CONSTRAINT "TripProgress_pkey" PRIMARY KEY ("tripId")
);

-- CreateTable
CREATE TABLE "TripIssue" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "kind" "TripIssueKind" NOT NULL,
    "key" TEXT NOT NULL,
    "detail" TEXT,
    "note" TEXT,
    "reporterId" UUID,
    "at" TIMESTAMPTZ(3) NOT NULL,
    "resolvedAt" TIMESTAMPTZ(3),
    "resolvedById" UUID,

    CONSTRAINT "TripIssue_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "TripRating" (
    "id" UUID NOT NULL,
    "tripId" UUID NOT NULL,
    "userId" UUID,
    "stars" INTEGER NOT NULL,
    "comment" TEXT,

    CONSTRAINT "TripRating_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "Message" (
    "threadId" UUID NOT NULL,
    "number" INTEGER NOT NULL,
    "clientId" UUID NOT NULL,
    "senderId" UUID,
    "role" TEXT NOT NULL,
    "text" TEXT NOT NULL,
    "sentAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "Message_pkey" PRIMARY KEY ("threadId","number")
);

-- CreateTable
CREATE TABLE "ThreadRead" (
    "userId" UUID NOT NULL,
    "threadId" UUID NOT NULL,
    "number" INTEGER NOT NULL,

    CONSTRAINT "ThreadRead_pkey" PRIMARY KEY ("userId","threadId")
);

-- CreateIndex
CREATE UNIQUE INDEX "Line_code_key" ON "Line"("code");

-- CreateIndex
CREATE INDEX "Line_companyId_idx" ON "Line"("companyId");

-- CreateIndex
CREATE INDEX "Line_partnerId_idx" ON "Line"("partnerId");

-- CreateIndex
CREATE INDEX "Stop_lineId_direction_order_idx" ON "Stop"("lineId", "direction", "order");

-- CreateIndex
CREATE INDEX "Stop_lat_lng_idx" ON "Stop"("lat", "lng");

-- CreateIndex
CREATE INDEX "Departure_lineId_idx" ON "Departure"("lineId");

-- CreateIndex
CREATE INDEX "DepartureChange_departureId_idx" ON "DepartureChange"("departureId");

-- CreateIndex
CREATE INDEX "LineMember_lineId_state_idx" ON "LineMember"("lineId", "state");

-- CreateIndex
CREATE INDEX "LineMember_userId_idx" ON "LineMember"("userId");

-- CreateIndex
CREATE INDEX "LineMember_childId_idx" ON "LineMember"("childId");

-- CreateIndex
CREATE INDEX "LineMember_staffId_idx" ON "LineMember"("staffId");

-- CreateIndex
CREATE INDEX "MemberSkip_memberId_idx" ON "MemberSkip"("memberId");

-- CreateIndex
CREATE UNIQUE INDEX "Company_joinCode_key" ON "Company"("joinCode");

-- CreateIndex
CREATE UNIQUE INDEX "Company_city_name_key" ON "Company"("city", "name");

-- CreateIndex
CREATE UNIQUE INDEX "Site_companyId_name_key" ON "Site"("companyId", "name");

-- CreateIndex
CREATE UNIQUE INDEX "Shift_siteId_name_key" ON "Shift"("siteId", "name");

-- CreateIndex
CREATE INDEX "CompanyRequest_companyId_state_requestedAt_idx" ON "CompanyRequest"("companyId", "state", "requestedAt");

-- CreateIndex
CREATE UNIQUE INDEX "CompanyRequest_userId_companyId_key" ON "CompanyRequest"("userId", "companyId");

-- CreateIndex
CREATE UNIQUE INDEX "Partner_city_name_key" ON "Partner"("city", "name");

-- CreateIndex
CREATE UNIQUE INDEX "Vehicle_partnerId_plate_key" ON "Vehicle"("partnerId", "plate");

-- CreateIndex
CREATE INDEX "Seat_userId_boardAt_idx" ON "Seat"("userId", "boardAt");

-- CreateIndex
CREATE INDEX "Seat_memberId_idx" ON "Seat"("memberId");

-- CreateIndex
CREATE UNIQUE INDEX "Seat_tripId_memberId_key" ON "Seat"("tripId", "memberId");

-- CreateIndex
CREATE UNIQUE INDEX "Seat_userId_clientId_key" ON "Seat"("userId", "clientId");

-- CreateIndex
CREATE INDEX "RecurringBooking_lineId_idx" ON "RecurringBooking"("lineId");

-- CreateIndex
CREATE UNIQUE INDEX "RecurringBooking_userId_clientId_key" ON "RecurringBooking"("userId", "clientId");

-- CreateIndex
CREATE UNIQUE INDEX "Payment_seatId_key" ON "Payment"("seatId");

-- CreateIndex
CREATE UNIQUE INDEX "Payment_providerRef_key" ON "Payment"("providerRef");

-- CreateIndex
CREATE INDEX "Payment_requestId_idx" ON "Payment"("requestId");

-- CreateIndex
CREATE INDEX "Payment_partnerId_paidAt_idx" ON "Payment"("partnerId", "paidAt");

-- CreateIndex
CREATE INDEX "CalendarDay_toDate_idx" ON "CalendarDay"("toDate");

-- CreateIndex
CREATE INDEX "Trip_lineId_serviceDate_idx" ON "Trip"("lineId", "serviceDate");

-- CreateIndex
CREATE INDEX "Trip_partnerId_serviceDate_idx" ON "Trip"("partnerId", "serviceDate");

-- CreateIndex
CREATE INDEX "Trip_companyId_serviceDate_idx" ON "Trip"("companyId", "serviceDate");

-- CreateIndex
CREATE INDEX "Trip_driverId_plannedStartAt_idx" ON "Trip"("driverId", "plannedStartAt");

-- CreateIndex
CREATE INDEX "Trip_vehicleId_plannedStartAt_idx" ON "Trip"("vehicleId", "plannedStartAt");

-- CreateIndex
CREATE INDEX "Trip_state_plannedStartAt_idx" ON "Trip"("state", "plannedStartAt");

-- CreateIndex
CREATE INDEX "Trip_requestId_idx" ON "Trip"("requestId");

-- CreateIndex
CREATE INDEX "Trip_riderId_idx" ON "Trip"("riderId");

-- CreateIndex
CREATE UNIQUE INDEX "Trip_departureId_serviceDate_key" ON "Trip"("departureId", "serviceDate");

-- CreateIndex
CREATE INDEX "PickupEvent_tripId_memberRef_idx" ON "PickupEvent"("tripId", "memberRef");

-- CreateIndex
CREATE INDEX "WalkOn_tripId_idx" ON "WalkOn"("tripId");

-- CreateIndex
CREATE INDEX "TripIssue_resolvedAt_idx" ON "TripIssue"("resolvedAt");

-- CreateIndex
CREATE UNIQUE INDEX "TripIssue_tripId_key_key" ON "TripIssue"("tripId", "key");

-- CreateIndex
CREATE INDEX "TripRating_userId_idx" ON "TripRating"("userId");

-- CreateIndex
CREATE UNIQUE INDEX "TripRating_tripId_userId_key" ON "TripRating"("tripId", "userId");

-- CreateIndex
CREATE INDEX "Message_senderId_idx" ON "Message"("senderId");

-- CreateIndex
CREATE UNIQUE INDEX "Message_threadId_clientId_key" ON "Message"("threadId", "clientId");

-- AddForeignKey
ALTER TABLE "Stop" ADD CONSTRAINT "Stop_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES "Line"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Departure" ADD CONSTRAINT "Departure_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES "Line"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "DepartureChange" ADD CONSTRAINT "DepartureChange_departureId_fkey" FOREIGN KEY ("departureId") REFERENCES "Departure"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "LineMember" ADD CONSTRAINT "LineMember_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES "Line"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "MemberSkip" ADD CONSTRAINT "MemberSkip_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES "LineMember"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Site" ADD CONSTRAINT "Site_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES "Company"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Shift" ADD CONSTRAINT "Shift_siteId_fkey" FOREIGN KEY ("siteId") REFERENCES "Site"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "CompanyRequest" ADD CONSTRAINT "CompanyRequest_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES "Company"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Vehicle" ADD CONSTRAINT "Vehicle_partnerId_fkey" FOREIGN KEY ("partnerId") REFERENCES "Partner"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Seat" ADD CONSTRAINT "Seat_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "TripLoad"("tripId") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Seat" ADD CONSTRAINT "Seat_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES "LineMember"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Seat" ADD CONSTRAINT "Seat_recurringId_fkey" FOREIGN KEY ("recurringId") REFERENCES "RecurringBooking"("id") ON DELETE SET NULL ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "RecurringDate" ADD CONSTRAINT "RecurringDate_recurringId_fkey" FOREIGN KEY ("recurringId") REFERENCES "RecurringBooking"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "Trip" ADD CONSTRAINT "Trip_routeId_fkey" FOREIGN KEY ("routeId") REFERENCES "TripRoute"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "TripStop" ADD CONSTRAINT "TripStop_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "TripAction" ADD CONSTRAINT "TripAction_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "PickupEvent" ADD CONSTRAINT "PickupEvent_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "WalkOn" ADD CONSTRAINT "WalkOn_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "TripProgress" ADD CONSTRAINT "TripProgress_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "TripIssue" ADD CONSTRAINT "TripIssue_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "TripRating" ADD CONSTRAINT "TripRating_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES "Trip"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- References between features, which Prisma's schema leaves as plain columns.
ALTER TABLE "User"
  ADD FOREIGN KEY ("companyId") REFERENCES "Company",
  ADD FOREIGN KEY ("managedCompanyId") REFERENCES "Company",
  ADD FOREIGN KEY ("partnerId") REFERENCES "Partner";
ALTER TABLE "CompanyRequest" ADD FOREIGN KEY ("userId") REFERENCES "User";
ALTER TABLE "Line"
  ADD FOREIGN KEY ("companyId") REFERENCES "Company",
  ADD FOREIGN KEY ("partnerId") REFERENCES "Partner",
  ADD FOREIGN KEY ("vehicleId") REFERENCES "Vehicle",
  ADD FOREIGN KEY ("driverId") REFERENCES "User",
  ADD CONSTRAINT "Line_runs_with_a_crew" CHECK (
    status <> 'active' OR num_nonnulls("partnerId", "vehicleId", "driverId") = 3
  );
ALTER TABLE "LineMember"
  ADD FOREIGN KEY ("userId") REFERENCES "User",
  ADD FOREIGN KEY ("stopId") REFERENCES "Stop",
  ADD FOREIGN KEY ("homeStopId") REFERENCES "Stop";
ALTER TABLE "Trip"
  ADD FOREIGN KEY ("lineId") REFERENCES "Line",
  ADD FOREIGN KEY ("departureId") REFERENCES "Departure",
  ADD FOREIGN KEY ("partnerId") REFERENCES "Partner",
  ADD FOREIGN KEY ("vehicleId") REFERENCES "Vehicle",
  ADD FOREIGN KEY ("driverId") REFERENCES "User";
ALTER TABLE "TripLoad" ADD FOREIGN KEY ("tripId") REFERENCES "Trip" ON DELETE CASCADE;

-- No stretch of a trip holds more people than seats, whatever the code does.
ALTER TABLE "TripLoad" ADD CONSTRAINT "TripLoad_not_overbooked" CHECK (seats >= ALL (taken));
ALTER TABLE "Seat" ADD CONSTRAINT "Seat_goes_forward" CHECK (0 <= "fromOrder" AND "fromOrder" < "toOrder");

CREATE FUNCTION recount_seats() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The count is a statement of its own, so it sees what the lock's last holder wrote.
  PERFORM FROM "TripLoad" WHERE "tripId" IN (SELECT "tripId" FROM changed)
    ORDER BY "tripId" FOR NO KEY UPDATE;
  UPDATE "TripLoad" load SET taken = ARRAY(
    WITH held AS MATERIALIZED (
      SELECT "fromOrder", "toOrder" FROM "Seat" WHERE "tripId" = load."tripId" AND state = 'held'
    )
    SELECT (SELECT count(*) FROM held WHERE "fromOrder" <= stretch AND stretch < "toOrder")::int
    FROM generate_series(0, (SELECT max("toOrder") - 1 FROM held)) stretch ORDER BY stretch
  ) WHERE "tripId" IN (SELECT "tripId" FROM changed);
  RETURN NULL;
END $$;

CREATE TRIGGER recount_inserted AFTER INSERT ON "Seat" REFERENCING NEW TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION recount_seats();
CREATE TRIGGER recount_updated AFTER UPDATE ON "Seat" REFERENCING NEW TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION recount_seats();
CREATE TRIGGER recount_deleted AFTER DELETE ON "Seat" REFERENCING OLD TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION recount_seats();
