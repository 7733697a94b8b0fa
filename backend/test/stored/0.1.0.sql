-- The database as version 0.1.0 left it, dumped by pg_dump. Its people are made up.
-- Never edit it: add a file for a later version.
SET check_function_bodies = false;
CREATE TYPE public."BookingAudience" AS ENUM (
    'closed',
    'company',
    'public'
);
CREATE TYPE public."CalendarKind" AS ENUM (
    'holiday',
    'extraDay',
    'shiftedHours'
);
CREATE TYPE public."City" AS ENUM (
    'cairo',
    'alexandria'
);
CREATE TYPE public."CompanyKind" AS ENUM (
    'company',
    'university',
    'school'
);
CREATE TYPE public."CompanyRequestState" AS ENUM (
    'pending',
    'accepted',
    'declined',
    'removed'
);
CREATE TYPE public."Direction" AS ENUM (
    'toSite',
    'toHome'
);
CREATE TYPE public."FarePayer" AS ENUM (
    'employer',
    'rider'
);
CREATE TYPE public."Language" AS ENUM (
    'ar',
    'en'
);
CREATE TYPE public."LineKind" AS ENUM (
    'employee',
    'university',
    'school',
    'private'
);
CREATE TYPE public."LineStatus" AS ENUM (
    'proposed',
    'active',
    'paused',
    'archived'
);
CREATE TYPE public."MemberState" AS ENUM (
    'pending',
    'waitlisted',
    'active',
    'left',
    'removed',
    'declined'
);
CREATE TYPE public."OfferState" AS ENUM (
    'none',
    'offered',
    'accepted',
    'declined'
);
CREATE TYPE public."PaymentState" AS ENUM (
    'pending',
    'paid',
    'failed',
    'refunded'
);
CREATE TYPE public."PickupStatus" AS ENUM (
    'pending',
    'picked_up',
    'no_show',
    'dropped'
);
CREATE TYPE public."PinSource" AS ENUM (
    'none',
    'area',
    'street',
    'exact',
    'file',
    'admin',
    'rider'
);
CREATE TYPE public."PlanState" AS ENUM (
    'queued',
    'running',
    'ready',
    'failed'
);
CREATE TYPE public."RentalState" AS ENUM (
    'submitted',
    'offered',
    'accepted',
    'declined'
);
CREATE TYPE public."Role" AS ENUM (
    'rider',
    'parent',
    'driver',
    'companyAdmin',
    'partner',
    'operator'
);
CREATE TYPE public."SeatState" AS ENUM (
    'held',
    'waiting',
    'skipped',
    'missed',
    'cancelled',
    'released'
);
CREATE TYPE public."StrikeKind" AS ENUM (
    'lateCancel',
    'noShow'
);
CREATE TYPE public."TripCancelCause" AS ENUM (
    'timetable',
    'holiday',
    'dispatcher',
    'notRun'
);
CREATE TYPE public."TripEndCause" AS ENUM (
    'driver',
    'cutShort',
    'forgotten',
    'dispatcher'
);
CREATE TYPE public."TripIssueKind" AS ENUM (
    'breakdown',
    'conflict',
    'forgotten',
    'notRun',
    'endRefused',
    'doubleBooked',
    'overCapacity',
    'skippedStop',
    'speeding',
    'offRoute',
    'riderProblem'
);
CREATE TYPE public."TripState" AS ENUM (
    'scheduled',
    'started',
    'completed',
    'cancelled'
);
CREATE TYPE public."VehicleCategory" AS ENUM (
    'sedan',
    'suv',
    'van',
    'minibus',
    'bus',
    'pickupTruck',
    'truck'
);
CREATE TYPE public."VehicleRequestState" AS ENUM (
    'submitted',
    'quoted',
    'confirmed',
    'assigned',
    'in_progress',
    'completed',
    'cancelled',
    'expired'
);
CREATE FUNCTION public.claim_seat(trip_id uuid, from_stop_id uuid, to_stop_id uuid, user_id uuid, child_id uuid, rider_name text, fare_piastres integer, fare_payer public."FarePayer", may_wait boolean, client_id uuid, recurring_id uuid, asked_at timestamp with time zone, OUT id uuid, OUT state text, OUT refusal text) RETURNS record
    LANGUAGE plpgsql
    AS $$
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
CREATE FUNCTION public.current_stop(stop_id uuid) RETURNS uuid
    LANGUAGE plpgsql STABLE
    AS $$
DECLARE
  next_id uuid := (SELECT "replacedById" FROM "Stop" WHERE id = stop_id);
BEGIN
  RETURN CASE WHEN next_id IS NULL THEN stop_id ELSE current_stop(next_id) END;
END $$;
CREATE FUNCTION public.recount_seats() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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
CREATE TABLE public."TripLoad" (
    "tripId" uuid NOT NULL,
    seats integer NOT NULL,
    taken integer[],
    open boolean DEFAULT true NOT NULL,
    CONSTRAINT "TripLoad_not_overbooked" CHECK ((seats >= ALL (taken)))
);
CREATE FUNCTION public.seats_left(load public."TripLoad", from_order integer, to_order integer) RETURNS integer
    LANGUAGE plpgsql IMMUTABLE
    AS $$
DECLARE
  fullest int := 0;
BEGIN
  FOR stretch IN from_order + 1 .. to_order LOOP
    fullest := greatest(fullest, load.taken[stretch]);
  END LOOP;
  RETURN load.seats - fullest;
END $$;
CREATE TABLE public."AuditEntry" (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    "actorId" uuid,
    action text NOT NULL,
    "labelAr" text NOT NULL,
    "labelEn" text NOT NULL,
    "subjectId" text,
    "companyId" uuid,
    "partnerId" uuid,
    details jsonb NOT NULL
);
CREATE SEQUENCE public."AuditEntry_seq_seq"
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public."AuditEntry_seq_seq" OWNED BY public."AuditEntry".seq;
CREATE TABLE public."CalendarDay" (
    id uuid NOT NULL,
    city public."City",
    "companyId" uuid,
    kind public."CalendarKind" NOT NULL,
    name text NOT NULL,
    "fromDate" date NOT NULL,
    "toDate" date NOT NULL,
    "toSiteShiftMin" integer DEFAULT 0 NOT NULL,
    "toHomeShiftMin" integer DEFAULT 0 NOT NULL,
    "updatedAt" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."CarShareGroup" (
    id uuid NOT NULL,
    "companyId" uuid NOT NULL,
    "driverId" uuid,
    plate text,
    model text,
    "soloM" integer NOT NULL,
    "sharedM" integer NOT NULL,
    "createdAt" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."CarShareProfile" (
    "userId" uuid NOT NULL,
    "companyId" uuid NOT NULL,
    "officeId" uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "homeLabel" text NOT NULL,
    "arriveTime" text NOT NULL,
    "leaveTime" text NOT NULL,
    "canDrive" boolean NOT NULL,
    "groupId" uuid,
    "savedAt" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."CarShareRate" (
    "companyId" uuid NOT NULL,
    "kmPiastres" integer NOT NULL
);
CREATE TABLE public."Child" (
    id uuid NOT NULL,
    "parentId" uuid NOT NULL,
    name text NOT NULL,
    school text NOT NULL
);
CREATE TABLE public."Company" (
    id uuid NOT NULL,
    name text NOT NULL,
    kind public."CompanyKind" DEFAULT 'company'::public."CompanyKind" NOT NULL,
    city public."City" NOT NULL,
    "joinCode" text NOT NULL
);
CREATE TABLE public."CompanyRequest" (
    id uuid NOT NULL,
    "companyId" uuid NOT NULL,
    "userId" uuid NOT NULL,
    note text,
    state public."CompanyRequestState" DEFAULT 'pending'::public."CompanyRequestState" NOT NULL,
    "requestedAt" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."Departure" (
    id uuid NOT NULL,
    "lineId" uuid NOT NULL,
    direction public."Direction" NOT NULL,
    days integer[],
    "departTime" text NOT NULL,
    "dayOffset" integer DEFAULT 0 NOT NULL,
    "validFrom" date,
    "validTo" date,
    "vehicleId" uuid,
    "driverId" uuid,
    "forMembers" boolean DEFAULT true NOT NULL,
    "removedAt" timestamp(3) with time zone
);
CREATE TABLE public."DepartureChange" (
    id uuid NOT NULL,
    "departureId" uuid NOT NULL,
    "fromDate" date NOT NULL,
    "toDate" date,
    "departTime" text NOT NULL,
    "dayOffset" integer DEFAULT 0 NOT NULL
);
CREATE TABLE public."JobLease" (
    name text NOT NULL,
    "dueAt" timestamp(3) with time zone NOT NULL,
    "heldUntil" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."Line" (
    id uuid NOT NULL,
    code text NOT NULL,
    name text NOT NULL,
    kind public."LineKind" NOT NULL,
    status public."LineStatus" DEFAULT 'proposed'::public."LineStatus" NOT NULL,
    city public."City" NOT NULL,
    "companyId" uuid,
    "siteId" uuid,
    "shiftId" uuid,
    "planId" uuid,
    "requiresApproval" boolean DEFAULT false NOT NULL,
    "createdAt" timestamp(3) with time zone NOT NULL,
    "partnerId" uuid,
    "offerState" public."OfferState" DEFAULT 'none'::public."OfferState" NOT NULL,
    "ratePiastres" integer,
    "vehicleId" uuid,
    "driverId" uuid,
    seats integer NOT NULL,
    audience public."BookingAudience" DEFAULT 'closed'::public."BookingAudience" NOT NULL,
    payer public."FarePayer" DEFAULT 'rider'::public."FarePayer" NOT NULL,
    "baseFarePiastres" integer DEFAULT 0 NOT NULL,
    "farePerKmPiastres" integer DEFAULT 0 NOT NULL,
    "freeCancelMin" integer DEFAULT 60 NOT NULL,
    "strikeLimit" integer DEFAULT 3 NOT NULL,
    "strikeWindowDays" integer DEFAULT 30 NOT NULL,
    "restrictionDays" integer DEFAULT 7 NOT NULL,
    CONSTRAINT "Line_runs_with_a_crew" CHECK (((status <> 'active'::public."LineStatus") OR (num_nonnulls("partnerId", "vehicleId", "driverId") = 3)))
);
CREATE TABLE public."LineMember" (
    id uuid NOT NULL,
    "lineId" uuid NOT NULL,
    state public."MemberState" NOT NULL,
    "userId" uuid,
    "childId" uuid,
    "staffId" uuid,
    name text NOT NULL,
    "stopId" uuid NOT NULL,
    "homeStopId" uuid,
    "walkM" integer,
    "validFrom" date NOT NULL,
    "validTo" date,
    "everyWeeks" integer DEFAULT 1 NOT NULL,
    "joinedAt" timestamp(3) with time zone NOT NULL,
    seq integer NOT NULL
);
CREATE SEQUENCE public."LineMember_seq_seq"
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public."LineMember_seq_seq" OWNED BY public."LineMember".seq;
CREATE TABLE public."LocationFix" (
    "tripId" uuid NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "speedKmh" double precision,
    heading double precision
);
CREATE TABLE public."MemberSkip" (
    id uuid NOT NULL,
    "memberId" uuid NOT NULL,
    "fromDate" date NOT NULL,
    "toDate" date NOT NULL,
    direction public."Direction"
);
CREATE TABLE public."Message" (
    "threadId" uuid NOT NULL,
    number integer NOT NULL,
    "clientId" uuid NOT NULL,
    "senderId" uuid,
    role text NOT NULL,
    text text NOT NULL,
    "sentAt" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."Notification" (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    kind text NOT NULL,
    "values" jsonb NOT NULL,
    "subjectType" text,
    "subjectId" text,
    "onceKey" text,
    "createdAt" timestamp(3) with time zone NOT NULL,
    seq bigint NOT NULL,
    "readAt" timestamp(3) with time zone,
    "pushBy" timestamp(3) with time zone
);
CREATE SEQUENCE public."Notification_seq_seq"
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public."Notification_seq_seq" OWNED BY public."Notification".seq;
CREATE TABLE public."Partner" (
    id uuid NOT NULL,
    name text NOT NULL,
    city public."City" NOT NULL,
    "dispatchPhone" text
);
CREATE TABLE public."Payment" (
    id uuid NOT NULL,
    "seatId" uuid,
    "requestId" uuid,
    "amountPiastres" integer NOT NULL,
    state public."PaymentState" NOT NULL,
    "providerRef" text NOT NULL,
    "partnerId" uuid,
    "collectedById" uuid,
    "createdAt" timestamp(3) with time zone NOT NULL,
    "paidAt" timestamp(3) with time zone
);
CREATE TABLE public."PickupEvent" (
    id uuid NOT NULL,
    "tripId" uuid NOT NULL,
    "stopId" uuid NOT NULL,
    "memberRef" uuid NOT NULL,
    status public."PickupStatus" NOT NULL,
    at timestamp(3) with time zone NOT NULL,
    current boolean NOT NULL,
    "clientId" uuid NOT NULL,
    "authorId" uuid NOT NULL,
    source text NOT NULL,
    seq double precision NOT NULL
);
CREATE TABLE public."Plan" (
    id uuid NOT NULL,
    "companyId" uuid NOT NULL,
    "siteId" uuid NOT NULL,
    number integer NOT NULL,
    state public."PlanState" DEFAULT 'queued'::public."PlanState" NOT NULL,
    "createdAt" timestamp(3) with time zone NOT NULL,
    revision integer DEFAULT 0 NOT NULL,
    "fewestChanges" boolean NOT NULL,
    estimated boolean NOT NULL,
    "maxWalkM" integer NOT NULL,
    "maxRideMin" integer NOT NULL,
    "searchS" integer NOT NULL,
    inputs jsonb NOT NULL,
    start jsonb NOT NULL,
    before jsonb NOT NULL,
    result jsonb,
    figures jsonb,
    clustering jsonb,
    curve jsonb DEFAULT '[]'::jsonb NOT NULL,
    stopping boolean DEFAULT false NOT NULL,
    attempt integer DEFAULT 0 NOT NULL,
    "heartbeatAt" timestamp(3) with time zone
);
CREATE TABLE public."PlanApproval" (
    "planId" uuid NOT NULL,
    number integer NOT NULL,
    "lineId" uuid NOT NULL,
    "startsOn" date NOT NULL,
    "vehicleType" text NOT NULL,
    rotation jsonb,
    "rotatedTo" date
);
CREATE TABLE public."PlanUndo" (
    "planId" uuid NOT NULL,
    revision integer NOT NULL,
    result jsonb NOT NULL
);
CREATE TABLE public."PushTicket" (
    id text NOT NULL,
    token text NOT NULL,
    "sentAt" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."RecurringBooking" (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "childId" uuid,
    "lineId" uuid NOT NULL,
    direction public."Direction" NOT NULL,
    "fromStopId" uuid NOT NULL,
    "toStopId" uuid NOT NULL,
    days integer[],
    "fromDate" date NOT NULL,
    "clientId" uuid NOT NULL,
    "createdAt" timestamp(3) with time zone NOT NULL,
    "endedAt" timestamp(3) with time zone,
    "departureId" uuid NOT NULL
);
CREATE TABLE public."RecurringDate" (
    "recurringId" uuid NOT NULL,
    date date NOT NULL,
    outcome text NOT NULL
);
CREATE TABLE public."RentalRequest" (
    id uuid NOT NULL,
    "companyId" uuid NOT NULL,
    category public."VehicleCategory" NOT NULL,
    count integer NOT NULL,
    "startDate" date NOT NULL,
    months integer NOT NULL,
    state public."RentalState" DEFAULT 'submitted'::public."RentalState" NOT NULL,
    "monthPiastres" integer,
    "offerNote" text,
    "createdAt" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."RequestRate" (
    category public."VehicleCategory" NOT NULL,
    seats integer NOT NULL,
    "basePiastres" integer NOT NULL,
    "kmPiastres" integer NOT NULL,
    "cancelFeePiastres" integer NOT NULL
);
CREATE TABLE public."RosterUpload" (
    id uuid NOT NULL,
    "siteId" uuid NOT NULL,
    "fileName" text NOT NULL,
    grid jsonb NOT NULL,
    "createdAt" timestamp(3) with time zone NOT NULL
);
CREATE TABLE public."SavedPlace" (
    "userId" uuid NOT NULL,
    kind text NOT NULL,
    label text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);
CREATE TABLE public."Seat" (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "tripId" uuid NOT NULL,
    state public."SeatState" NOT NULL,
    "fromOrder" integer NOT NULL,
    "toOrder" integer NOT NULL,
    "boardAt" timestamp(3) with time zone NOT NULL,
    "alightAt" timestamp(3) with time zone NOT NULL,
    "memberId" uuid,
    "userId" uuid,
    "childId" uuid,
    name text NOT NULL,
    seq bigint NOT NULL,
    "createdAt" timestamp(3) with time zone NOT NULL,
    bumped boolean DEFAULT false NOT NULL,
    "promotedAt" timestamp(3) with time zone,
    "boardedAt" timestamp(3) with time zone,
    "clientId" uuid,
    "recurringId" uuid,
    "farePiastres" integer DEFAULT 0 NOT NULL,
    payer public."FarePayer",
    strike public."StrikeKind",
    "struckAt" timestamp(3) with time zone,
    CONSTRAINT "Seat_goes_forward" CHECK (((0 <= "fromOrder") AND ("fromOrder" < "toOrder")))
);
CREATE SEQUENCE public."Seat_seq_seq"
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public."Seat_seq_seq" OWNED BY public."Seat".seq;
CREATE TABLE public."Session" (
    id uuid NOT NULL,
    "userId" uuid NOT NULL,
    "deviceId" uuid NOT NULL,
    generation integer DEFAULT 0 NOT NULL,
    "expiresAt" timestamp(3) with time zone NOT NULL,
    "pushToken" text
);
CREATE TABLE public."Shift" (
    id uuid NOT NULL,
    "siteId" uuid NOT NULL,
    name text NOT NULL,
    "startTime" text NOT NULL,
    "endTime" text NOT NULL,
    days integer[]
);
CREATE TABLE public."ShiftRotation" (
    "siteId" uuid NOT NULL,
    "shiftIds" uuid[],
    "fromDate" date NOT NULL
);
CREATE TABLE public."SignInCode" (
    contact text NOT NULL,
    hash text,
    tries integer NOT NULL,
    "sentAt" timestamp(3) with time zone NOT NULL,
    "windowStart" timestamp(3) with time zone NOT NULL,
    "windowSends" integer NOT NULL
);
CREATE TABLE public."Site" (
    id uuid NOT NULL,
    "companyId" uuid NOT NULL,
    name text NOT NULL,
    address text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);
CREATE TABLE public."SitePlanSettings" (
    "siteId" uuid NOT NULL,
    settings jsonb NOT NULL
);
CREATE TABLE public."StaffMember" (
    id uuid NOT NULL,
    "companyId" uuid NOT NULL,
    "siteId" uuid NOT NULL,
    "shiftId" uuid NOT NULL,
    "staffNo" text,
    name text NOT NULL,
    phone text,
    email text,
    address text NOT NULL,
    "searchKey" text NOT NULL,
    lat double precision,
    lng double precision,
    "pinSource" public."PinSource" NOT NULL,
    "filePin" text,
    "fromDate" date,
    "leavesOn" date,
    "userId" uuid,
    "childId" uuid,
    invited boolean DEFAULT true NOT NULL,
    CONSTRAINT "StaffMember_check" CHECK (((("pinSource" = 'none'::public."PinSource") = (lat IS NULL)) AND ((lat IS NULL) = (lng IS NULL))))
);
CREATE TABLE public."Stop" (
    id uuid NOT NULL,
    "lineId" uuid NOT NULL,
    direction public."Direction" NOT NULL,
    "order" integer NOT NULL,
    "nameAr" text NOT NULL,
    "nameEn" text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "offsetS" integer NOT NULL,
    "alongM" integer NOT NULL,
    path jsonb NOT NULL,
    "removedAt" timestamp(3) with time zone,
    "replacedById" uuid
);
CREATE TABLE public."ThreadRead" (
    "userId" uuid NOT NULL,
    "threadId" uuid NOT NULL,
    number integer NOT NULL
);
CREATE TABLE public."Trip" (
    id uuid NOT NULL,
    "lineId" uuid,
    "departureId" uuid,
    "requestId" uuid,
    "riderId" uuid,
    "companyId" uuid,
    "partnerId" uuid NOT NULL,
    city public."City" NOT NULL,
    name text NOT NULL,
    school boolean DEFAULT false NOT NULL,
    direction public."Direction",
    "serviceDate" date NOT NULL,
    state public."TripState" DEFAULT 'scheduled'::public."TripState" NOT NULL,
    simulated boolean DEFAULT false NOT NULL,
    "forMembers" boolean DEFAULT false NOT NULL,
    "plannedStartAt" timestamp(3) with time zone NOT NULL,
    "plannedEndAt" timestamp(3) with time zone NOT NULL,
    "delayS" integer DEFAULT 0 NOT NULL,
    "plannedDistanceM" integer NOT NULL,
    "routeId" text NOT NULL,
    "ratePiastres" integer,
    "driverId" uuid NOT NULL,
    "vehicleId" uuid NOT NULL,
    capacity integer NOT NULL,
    "crewPinned" boolean DEFAULT false NOT NULL,
    "formerDriverIds" uuid[] DEFAULT ARRAY[]::uuid[],
    "startedAt" timestamp(3) with time zone,
    "endedAt" timestamp(3) with time zone,
    "endCause" public."TripEndCause",
    "cancelCause" public."TripCancelCause",
    note text,
    "maxSpeedKmh" double precision DEFAULT 0 NOT NULL,
    "distanceM" integer DEFAULT 0 NOT NULL,
    "handedOverAt" timestamp(3) with time zone
);
CREATE TABLE public."TripAction" (
    "clientId" uuid NOT NULL,
    "tripId" uuid NOT NULL,
    conflict boolean NOT NULL
);
CREATE TABLE public."TripIssue" (
    id uuid NOT NULL,
    "tripId" uuid NOT NULL,
    kind public."TripIssueKind" NOT NULL,
    key text NOT NULL,
    detail text,
    note text,
    "reporterId" uuid,
    at timestamp(3) with time zone NOT NULL,
    "resolvedAt" timestamp(3) with time zone,
    "resolvedById" uuid
);
CREATE TABLE public."TripProgress" (
    "tripId" uuid NOT NULL,
    at timestamp(3) with time zone,
    lat double precision,
    lng double precision,
    "speedKmh" double precision,
    heading double precision,
    "nextOrder" integer DEFAULT 0 NOT NULL,
    "atStop" boolean DEFAULT false NOT NULL,
    "lateS" integer DEFAULT 0 NOT NULL,
    "offRoute" boolean DEFAULT false NOT NULL,
    state jsonb NOT NULL,
    "stretchS" integer[],
    "etaS" jsonb DEFAULT '[]'::jsonb NOT NULL,
    "dwellS" integer[] DEFAULT ARRAY[]::integer[]
);
CREATE TABLE public."TripRating" (
    id uuid NOT NULL,
    "tripId" uuid NOT NULL,
    "userId" uuid,
    stars integer NOT NULL,
    comment text
);
CREATE TABLE public."TripRoute" (
    id text NOT NULL,
    path jsonb NOT NULL
);
CREATE TABLE public."TripStop" (
    "tripId" uuid NOT NULL,
    "order" integer NOT NULL,
    "stopId" uuid NOT NULL,
    "nameAr" text NOT NULL,
    "nameEn" text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "alongM" integer NOT NULL,
    "plannedAt" timestamp(3) with time zone NOT NULL,
    "arrivedAt" timestamp(3) with time zone,
    "departedAt" timestamp(3) with time zone,
    skipped boolean DEFAULT false NOT NULL
);
CREATE TABLE public."UnmetDemand" (
    city public."City" NOT NULL,
    date date NOT NULL,
    hour integer NOT NULL,
    "fromLat" double precision NOT NULL,
    "fromLng" double precision NOT NULL,
    "toLat" double precision NOT NULL,
    "toLng" double precision NOT NULL,
    searches integer NOT NULL
);
CREATE TABLE public."User" (
    id uuid NOT NULL,
    "authId" uuid NOT NULL,
    name text DEFAULT ''::text NOT NULL,
    "displayName" text,
    phone text,
    email text,
    roles public."Role"[],
    city public."City",
    language public."Language" DEFAULT 'ar'::public."Language" NOT NULL,
    "companyId" uuid,
    "managedCompanyId" uuid,
    "partnerId" uuid,
    "mutedSubjects" text[] DEFAULT ARRAY[]::text[],
    "wantedPlace" text,
    "isSample" boolean DEFAULT false NOT NULL,
    "createdAt" timestamp(3) with time zone NOT NULL,
    "deletedAt" timestamp(3) with time zone
);
CREATE TABLE public."Vehicle" (
    id uuid NOT NULL,
    "partnerId" uuid NOT NULL,
    plate text NOT NULL,
    category public."VehicleCategory" NOT NULL,
    model text,
    seats integer NOT NULL,
    "capacityKg" integer,
    active boolean DEFAULT true NOT NULL
);
CREATE TABLE public."VehicleRequest" (
    id uuid NOT NULL,
    "userId" uuid,
    "clientId" uuid NOT NULL,
    city public."City" NOT NULL,
    category public."VehicleCategory" NOT NULL,
    state public."VehicleRequestState" DEFAULT 'submitted'::public."VehicleRequestState" NOT NULL,
    pickup jsonb NOT NULL,
    dropoff jsonb NOT NULL,
    "when" timestamp(3) with time zone NOT NULL,
    passengers integer,
    "cargoNote" text,
    "distanceM" integer NOT NULL,
    "estimatePiastres" integer NOT NULL,
    "pricePiastres" integer,
    "cancelFeePiastres" integer,
    "partnerId" uuid,
    "tripId" uuid,
    "createdAt" timestamp(3) with time zone NOT NULL,
    "expiresAt" timestamp(3) with time zone
);
CREATE TABLE public."WalkOn" (
    id uuid NOT NULL,
    "tripId" uuid NOT NULL,
    name text,
    "fromOrder" integer NOT NULL,
    "toOrder" integer NOT NULL
);
CREATE TABLE public."_Migration" (
    name text NOT NULL
);
ALTER TABLE ONLY public."AuditEntry" ALTER COLUMN seq SET DEFAULT nextval('public."AuditEntry_seq_seq"'::regclass);
ALTER TABLE ONLY public."LineMember" ALTER COLUMN seq SET DEFAULT nextval('public."LineMember_seq_seq"'::regclass);
ALTER TABLE ONLY public."Notification" ALTER COLUMN seq SET DEFAULT nextval('public."Notification_seq_seq"'::regclass);
ALTER TABLE ONLY public."Seat" ALTER COLUMN seq SET DEFAULT nextval('public."Seat_seq_seq"'::regclass);
INSERT INTO public."AuditEntry" VALUES
	('8c063b09-6474-4800-8c40-9ad7262906e0', 1, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'line.created', 'رسم خط', 'Drew a line', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"name": "Heliopolis"}'),
	('73348412-8c41-4e88-a836-64174efa173a', 2, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'line.offered', 'عرض خط على شريك', 'Offered a line to a partner', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{"name": "Heliopolis", "partnerId": "4f891680-a3fd-47e3-9540-fdd7d6aecb94", "ratePiastres": 50000}'),
	('701a9b06-2dfe-4811-ab95-7d56b0bff7eb', 3, '2027-01-10 04:30:00+00', '82f1cc09-7b74-4406-ba4f-ac224c526acf', 'line.assigned', 'تعيين مركبة وسائق', 'Assigned a vehicle and driver', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{"name": "Heliopolis", "driverId": "61440e5f-0c49-4c32-a97d-2026a5379d21", "vehicleId": "8b9e4671-c6af-4635-b7a6-70cfee8471e3"}'),
	('057ba045-8790-4308-bd4c-2873f50ec341', 4, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'line.faresChanged', 'تعديل الأجرة وقواعد الحجز', 'Changed fares and booking rules', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{"name": "Heliopolis", "payer": "rider", "audience": "public", "strikeLimit": 3, "freeCancelMin": 60, "restrictionDays": 7, "baseFarePiastres": 2500, "strikeWindowDays": 30, "farePerKmPiastres": 0}'),
	('5ab7569d-2b8f-41f2-94d6-0d2f216b0f35', 5, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'line.timetableChanged', 'تعديل مواعيد خط', 'Changed a timetable', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{"name": "Heliopolis", "fromDate": "2027-01-11", "departTime": "07:10"}'),
	('07e10a42-3135-40a3-ac5a-69248c217bbb', 6, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'calendar.added', 'إضافة إلى التقويم', 'Added to the calendar', 'b363a249-bc9e-4d63-85dc-9418ebae7281', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"name": "Company day"}'),
	('30fb66b4-96da-471b-99be-2d1df4ed4aed', 7, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'rental.submitted', 'طلب إيجار', 'Asked for a rental', 'dc37f428-ecb7-4ba5-a73a-b7d7c8deae61', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"monthPiastres": null}'),
	('b12fb3e0-9924-4103-a935-a75e028cc7e9', 8, '2027-01-10 04:30:00+00', 'eedb1cc8-6f9b-4457-a2c8-c2c3b7ed8cfa', 'requestRate.set', 'تعديل سعر طلب مركبة', 'Changed a request rate', NULL, NULL, NULL, '{"seats": 14, "category": "van", "kmPiastres": 900, "basePiastres": 9000, "cancelFeePiastres": 3000}'),
	('51e83a01-2e31-49d0-8793-2f7134344be2', 9, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'site.saved', 'حفظ موقع', 'Saved a site', 'f108813b-6bd7-4370-ad52-f2aa81254289', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"name": "Office"}'),
	('4577d069-5170-43fd-bd19-b7f5f68e71b1', 10, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'shift.saved', 'حفظ وردية', 'Saved a shift', 'f2ac576a-5189-4753-a940-d6e0d9e453d0', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"days": [0, 1, 2, 3, 4], "name": "08:00-16:00", "endTime": "16:00", "startTime": "08:00"}'),
	('56862c69-a417-485e-a449-f7031a512a05', 11, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'shift.saved', 'حفظ وردية', 'Saved a shift', '1f42ef94-a5a6-460a-8f94-7981c1f98280', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"days": [0, 1, 2, 3, 4], "name": "16:00-00:00", "endTime": "00:00", "startTime": "16:00"}'),
	('e5f52dfd-fcfb-4e88-8d23-ebba5ab9d33b', 12, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'rosterImported', 'استيراد كشف Office', 'Imported the roster of Office', 'f108813b-6bd7-4370-ad52-f2aa81254289', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"added": 6, "changed": 0, "removed": 0, "skipped": 0, "unchanged": 0, "shiftsCreated": 2}'),
	('80430553-7bd4-4ff6-a87a-f02cfd40c8bc', 13, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'planSettingsSaved', 'ضبط أسعار وحدود Office', 'Set the rates and limits of Office', 'f108813b-6bd7-4370-ad52-f2aa81254289', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"Bus": "1800 + 12/km", "SUV": "520 + 4/km", "Van": "700 + 5/km", "Sedan": "400 + 3/km", "Coaster": "1250 + 8.5/km", "Minibus": "1100 + 7.5/km"}'),
	('fcee5aec-539a-4265-a430-ee877faa1fe7', 14, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'planApproved', 'اعتماد خطوط من الخطة 1 في Office', 'Approved lines of plan 1 at Office', '091dd885-38d6-405f-b0c2-8643809d57d1', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"lines": "1, 2", "startsOn": "2027-01-17"}'),
	('ee978b26-609c-45b2-9a88-13c0d2132108', 15, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'line.created', 'رسم خط', 'Drew a line', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{"name": "School bus"}'),
	('ecab4254-cc39-4ae1-b79f-609a33bad1eb', 16, '2027-01-10 04:30:00+00', 'fffce952-1926-4e1b-909a-060a798be6c3', 'line.offered', 'عرض خط على شريك', 'Offered a line to a partner', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{"name": "School bus", "partnerId": "4f891680-a3fd-47e3-9540-fdd7d6aecb94", "ratePiastres": 50000}'),
	('7e41eee9-1039-489a-a9f8-ccfa2d74c352', 17, '2027-01-10 04:30:00+00', '82f1cc09-7b74-4406-ba4f-ac224c526acf', 'line.assigned', 'تعيين مركبة وسائق', 'Assigned a vehicle and driver', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{"name": "School bus", "driverId": "68f5f983-4b5e-4428-ad03-d487858078c8", "vehicleId": "c0f987b4-44b4-41ba-9dbc-48bde4c257be"}');
INSERT INTO public."CalendarDay" VALUES
	('b363a249-bc9e-4d63-85dc-9418ebae7281', NULL, 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'holiday', 'Company day', '2027-03-01', '2027-03-01', 0, 0, '2027-01-10 04:30:00+00');
INSERT INTO public."CarShareGroup" VALUES
	('99b2314e-1127-41f8-add9-7a3ace565fe8', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', NULL, NULL, 132799, 65619, '2027-01-10 04:30:00+00');
INSERT INTO public."CarShareProfile" VALUES
	('d8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 30.09, 31.32, 'Heliopolis', '09:00', '17:00', true, '99b2314e-1127-41f8-add9-7a3ace565fe8', '2027-01-10 04:30:00+00'),
	('f24ce3cd-81dc-4276-8dd7-4faf9133a046', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 30.092, 31.32, 'Heliopolis', '09:00', '17:00', true, '99b2314e-1127-41f8-add9-7a3ace565fe8', '2027-01-10 04:30:00+00');
INSERT INTO public."CarShareRate" VALUES
	('dc3cb67c-1f45-46ae-bd92-20da6c35043a', 1000);
INSERT INTO public."Child" VALUES
	('2f599fea-9475-4502-9479-b7cecddd9dd9', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'Farida', 'Sample School');
INSERT INTO public."Company" VALUES
	('dc3cb67c-1f45-46ae-bd92-20da6c35043a', '6A0733', 'company', 'cairo', '145FBD');
INSERT INTO public."CompanyRequest" VALUES
	('9409aca2-3bb2-4306-bbea-3f41088fc652', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'Finance', 'pending', '2027-01-10 04:30:00+00');
INSERT INTO public."Departure" VALUES
	('4a3c57ba-6874-41a2-9d46-6de5fd1ae0ca', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toSite', '{0,1}', '07:00', 0, NULL, '2027-01-11', NULL, NULL, true, NULL),
	('06a3305c-63a5-4929-a8cd-d8c5600aca7f', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toHome', '{0,1}', '17:00', 0, NULL, '2027-01-11', NULL, NULL, true, NULL),
	('c89f0005-0495-485b-bbc1-2fa257872be3', '879d46c1-016e-459c-868f-b371b2719754', 'toSite', '{0,1,2,3,4}', '07:16', 0, '2027-01-17', NULL, NULL, NULL, true, NULL),
	('099cc144-8c16-428d-a486-c379d104caef', '879d46c1-016e-459c-868f-b371b2719754', 'toHome', '{0,1,2,3,4}', '16:15', 0, '2027-01-17', NULL, NULL, NULL, true, NULL),
	('a21e2539-e17f-4912-b31c-bc8d7fe4833c', '94440f52-ea80-45d3-a503-7b6ef9817aaf', 'toSite', '{0,1,2,3,4}', '15:23', 0, '2027-01-17', NULL, NULL, NULL, true, NULL),
	('b20f5772-d3b9-4d2c-843a-b4107ae607a8', '94440f52-ea80-45d3-a503-7b6ef9817aaf', 'toHome', '{0,1,2,3,4}', '00:15', 1, '2027-01-17', NULL, NULL, NULL, true, NULL),
	('4c04778c-490e-40ad-8ea0-2112f24d395d', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toSite', '{1}', '07:00', 0, NULL, '2027-01-11', NULL, NULL, true, NULL);
INSERT INTO public."DepartureChange" VALUES
	('fe4988cd-b92c-4842-a2e1-e941cb0b25d0', '4a3c57ba-6874-41a2-9d46-6de5fd1ae0ca', '2027-01-11', NULL, '07:10', 0),
	('c5cc8ad1-c1b2-4ecf-af2e-55a1b100ec78', 'c89f0005-0495-485b-bbc1-2fa257872be3', '2027-01-17', '2027-01-23', '15:16', 0),
	('cdd40211-dbca-4b51-8f1a-ce9061cce9a1', 'c89f0005-0495-485b-bbc1-2fa257872be3', '2027-01-31', '2027-02-06', '15:16', 0),
	('e411e29e-0a3b-418c-99a4-c693dd09fcf9', 'c89f0005-0495-485b-bbc1-2fa257872be3', '2027-02-14', '2027-02-20', '15:16', 0),
	('bcf06551-4919-4c2b-a7af-08aee96c83de', '099cc144-8c16-428d-a486-c379d104caef', '2027-01-17', '2027-01-23', '00:15', 1),
	('c908b653-7d9c-45ff-be5d-105faace04cb', '099cc144-8c16-428d-a486-c379d104caef', '2027-01-31', '2027-02-06', '00:15', 1),
	('bb7d3dc0-9255-4d20-9301-6c7f87225f3c', '099cc144-8c16-428d-a486-c379d104caef', '2027-02-14', '2027-02-20', '00:15', 1),
	('e494cd67-e4fb-4acd-83d2-0a6cff3ae64a', 'a21e2539-e17f-4912-b31c-bc8d7fe4833c', '2027-01-17', '2027-01-23', '07:23', 0),
	('d9741448-595e-4af6-9f34-be8263e23ee4', 'a21e2539-e17f-4912-b31c-bc8d7fe4833c', '2027-01-31', '2027-02-06', '07:23', 0),
	('95e9d0d1-fdbe-4cb3-87d2-f7f30435cfdf', 'a21e2539-e17f-4912-b31c-bc8d7fe4833c', '2027-02-14', '2027-02-20', '07:23', 0),
	('cfa5c67e-4f1b-4911-9105-c751cb9f2b70', 'b20f5772-d3b9-4d2c-843a-b4107ae607a8', '2027-01-17', '2027-01-23', '16:15', 0),
	('0d0406b0-acd5-4038-bed2-ac96d4998b6e', 'b20f5772-d3b9-4d2c-843a-b4107ae607a8', '2027-01-31', '2027-02-06', '16:15', 0),
	('f037690f-5a41-4c80-991d-303a783445aa', 'b20f5772-d3b9-4d2c-843a-b4107ae607a8', '2027-02-14', '2027-02-20', '16:15', 0);
INSERT INTO public."JobLease" VALUES
	('renew-recurring-bookings', '2027-01-06 10:42:52.63+00', '1970-01-01 00:00:00+00'),
	('send-pushes', '2027-01-06 10:33:08.633+00', '1970-01-01 00:00:00+00');
INSERT INTO public."Line" VALUES
	('b4a42705-299b-430b-a875-2ced6bfd58b2', 'YK24Q8', 'Heliopolis', 'employee', 'active', 'cairo', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, NULL, NULL, false, '2027-01-10 04:30:00+00', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'accepted', 50000, '8b9e4671-c6af-4635-b7a6-70cfee8471e3', '61440e5f-0c49-4c32-a97d-2026a5379d21', 14, 'public', 'rider', 2500, 0, 60, 3, 30, 7),
	('879d46c1-016e-459c-868f-b371b2719754', '5QF3BC', '1 · Mosaddak Street, Dokki', 'employee', 'proposed', 'cairo', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 'f2ac576a-5189-4753-a940-d6e0d9e453d0', '091dd885-38d6-405f-b0c2-8643809d57d1', false, '2027-01-10 04:30:00+00', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'offered', 26625, NULL, NULL, 4, 'closed', 'rider', 0, 0, 60, 3, 30, 7),
	('94440f52-ea80-45d3-a503-7b6ef9817aaf', 'ZUTQFZ', '2 · El Batal Ahmed Abdel Aziz Street, Mohandessin', 'employee', 'proposed', 'cairo', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', '1f42ef94-a5a6-460a-8f94-7981c1f98280', '091dd885-38d6-405f-b0c2-8643809d57d1', false, '2027-01-10 04:30:00+00', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'offered', 25933, NULL, NULL, 4, 'closed', 'rider', 0, 0, 60, 3, 30, 7),
	('a390e720-fd2c-47de-8948-a7150b4c7754', 'FW57XY', 'School bus', 'school', 'active', 'cairo', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, NULL, NULL, false, '2027-01-10 04:30:00+00', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'accepted', 50000, 'c0f987b4-44b4-41ba-9dbc-48bde4c257be', '68f5f983-4b5e-4428-ad03-d487858078c8', 14, 'closed', 'rider', 0, 0, 60, 3, 30, 7);
INSERT INTO public."LineMember" VALUES
	('73996f5f-3031-4991-a989-1cd295976b0f', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'active', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', NULL, NULL, 'سلمى', '53fd354b-8a41-4ab7-a478-2b254acf8401', 'c692e73f-74a4-4553-af14-3879bcf089f2', NULL, '2027-01-10', NULL, 1, '2027-01-10 04:30:00+00', 1),
	('b3a83390-96af-4396-895a-d4e8f0aea873', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'active', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', NULL, NULL, 'Omar', '29e261a4-d295-400f-8f82-f8e379496fb8', '06c4f778-b855-42eb-bd72-03edf3addcd8', NULL, '2027-01-10', NULL, 1, '2027-01-10 04:30:00+00', 2),
	('da92597d-e0a4-4925-8ba6-39a0608530a3', '879d46c1-016e-459c-868f-b371b2719754', 'active', NULL, NULL, 'bd1deaed-bdb8-4ed4-b670-bfe82b13e749', 'Person1', 'd36d30e2-624c-47f5-91ce-bdff0a7343bf', '1a6386e4-1cca-4dc5-abf5-febafab8a5ed', 428, '2027-01-17', NULL, 1, '2027-01-10 04:30:00+00', 3),
	('3758d824-cafb-4c76-97cd-7846ff1df57a', '879d46c1-016e-459c-868f-b371b2719754', 'active', NULL, NULL, '68f9b8ba-25d1-4c9a-9517-ad5266d4845a', 'Person2', 'd36d30e2-624c-47f5-91ce-bdff0a7343bf', '1a6386e4-1cca-4dc5-abf5-febafab8a5ed', 761, '2027-01-17', NULL, 1, '2027-01-10 04:30:00+00', 4),
	('bd7ba2cb-9814-422f-bac5-33b09336a0bf', '879d46c1-016e-459c-868f-b371b2719754', 'active', NULL, NULL, 'e9c4e3f7-6707-4931-a177-cc3ebb7e377f', 'Person3', 'a46fee28-26e5-4851-9632-551d64be1c09', '2b0ff132-2398-42b0-9aa4-f13384d15c00', 466, '2027-01-17', NULL, 1, '2027-01-10 04:30:00+00', 5),
	('4bf15d54-af0d-4825-b1fa-acd15eb5bba4', '94440f52-ea80-45d3-a503-7b6ef9817aaf', 'active', NULL, NULL, '4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec', 'Person4', 'ca176925-9f02-4389-825a-4b84e3044f5b', '38f4f2d1-6af0-489c-82cc-a3c11e062b1d', 797, '2027-01-17', NULL, 1, '2027-01-10 04:30:00+00', 6),
	('c449bb32-dd8c-49f6-9fcd-f95fffadf7b8', '94440f52-ea80-45d3-a503-7b6ef9817aaf', 'active', NULL, NULL, 'dd353134-e878-4bc4-b80e-5f3cdb812582', 'Person5', 'ca176925-9f02-4389-825a-4b84e3044f5b', '38f4f2d1-6af0-489c-82cc-a3c11e062b1d', 341, '2027-01-17', NULL, 1, '2027-01-10 04:30:00+00', 7),
	('3dda8f5d-260e-49d5-a134-ba37a3a24e22', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'pending', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', '2f599fea-9475-4502-9479-b7cecddd9dd9', NULL, 'Farida', '0d56750e-9819-4f03-b2ef-42a076dc9e4c', '30a19eb8-581b-4abc-a54d-d004bfdd2e5c', NULL, '2027-01-10', NULL, 1, '2027-01-10 04:30:00+00', 8);
INSERT INTO public."LocationFix" VALUES
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:05+00', 30.093, 31.315, 20, 180),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:10+00', 30.0927, 31.315, 21, 180),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:15+00', 30.0924, 31.315, 22, 180),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:20+00', 30.0921, 31.315, 23, 180),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:25+00', 30.0918, 31.315, 24, 180),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:30+00', 30.0915, 31.315, 25, 180),
	('a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:05+00', 30.0735, 31.0175, 20, 180),
	('a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:10+00', 30.0732, 31.0175, 21, 180),
	('a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:15+00', 30.0729, 31.0175, 22, 180),
	('a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:20+00', 30.072599999999998, 31.0175, 23, 180),
	('a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:25+00', 30.0723, 31.0175, 24, 180),
	('a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:30+00', 30.072, 31.0175, 25, 180);
INSERT INTO public."MemberSkip" VALUES
	('4ab48aab-1512-44a8-a4dc-14b2d923733e', '73996f5f-3031-4991-a989-1cd295976b0f', '2027-01-11', '2027-01-11', 'toHome');
INSERT INTO public."Message" VALUES
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', 1, 'a39a3b72-879e-4f39-b7d1-22f1205fce46', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'rider', 'أنا عند المحطة, I''m here 🚌', '2027-01-10 05:00:30+00'),
	('a557b170-f119-41a7-80fd-f7595c7cef91', 1, '0caa7161-e114-44ae-a35a-41d8b4d0c22b', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'rider', 'أنا عند المحطة, I''m here 🚌', '2027-01-10 15:00:30+00');
INSERT INTO public."Notification" VALUES
	('bb0e6d97-7d7d-4183-9a7a-ae0cb4c3c4c1', '82f1cc09-7b74-4406-ba4f-ac224c526acf', 'lineOffered', '{"line": "Heliopolis", "company": "6A0733"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 1, NULL, NULL),
	('ff0aa87c-57cd-4416-8f64-4782af069cc4', 'fffce952-1926-4e1b-909a-060a798be6c3', 'lineAccepted', '{"line": "Heliopolis", "partner": "A85FF7"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 2, NULL, NULL),
	('fd5e3d71-7646-4466-8a91-d21ffc133323', 'fffce952-1926-4e1b-909a-060a798be6c3', 'memberJoined', '{"line": "Heliopolis"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 3, NULL, NULL),
	('a8a0013b-64d7-4b38-a210-963958f266e3', 'fffce952-1926-4e1b-909a-060a798be6c3', 'memberJoined', '{"line": "Heliopolis"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 4, NULL, NULL),
	('ef0e9ad0-b60d-4acc-9fa0-597dd75466a5', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'tripRetimed', '{"date": "2027-01-11", "note": "", "time": "07:10", "trip": "Heliopolis"}', 'trip', 'a55ae62f-e042-4b9d-8444-0aded8c82d2f', NULL, '2027-01-10 04:30:00+00', 5, NULL, NULL),
	('8b91ed95-aeb9-4ede-829b-258328bece7c', 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', 'tripRetimed', '{"date": "2027-01-11", "note": "", "time": "07:10", "trip": "Heliopolis"}', 'trip', 'a55ae62f-e042-4b9d-8444-0aded8c82d2f', NULL, '2027-01-10 04:30:00+00', 6, NULL, NULL),
	('1e266dbf-24d0-4869-803d-9258e019f1f0', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', 'tripRetimed', '{"date": "2027-01-11", "note": "", "time": "07:21", "trip": "Heliopolis"}', 'trip', 'a55ae62f-e042-4b9d-8444-0aded8c82d2f', NULL, '2027-01-10 04:30:00+00', 7, NULL, NULL),
	('dc464f30-e57f-4408-8d23-04b0db5a89ba', 'fffce952-1926-4e1b-909a-060a798be6c3', 'companyRequested', '{}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 8, NULL, NULL),
	('1a768a0d-28b5-4b2a-92e5-5c2f9527a6d5', 'eedb1cc8-6f9b-4457-a2c8-c2c3b7ed8cfa', 'rentalRequested', '{"date": "2027-03-01", "company": "6A0733"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 9, NULL, NULL),
	('d6b407eb-7038-4b15-b220-56f3c39bac39', 'eedb1cc8-6f9b-4457-a2c8-c2c3b7ed8cfa', 'requestNeedsQuote', '{"date": "2027-01-12", "time": "12:00"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 10, NULL, NULL),
	('7d7298de-cedd-4e36-8f61-554cf3a3336d', '82f1cc09-7b74-4406-ba4f-ac224c526acf', 'lineOffered', '{"line": "1 · Mosaddak Street, Dokki", "company": "6A0733"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 11, NULL, NULL),
	('8cbf9d53-8d65-48e8-822d-72732af0d56f', '82f1cc09-7b74-4406-ba4f-ac224c526acf', 'lineOffered', '{"line": "2 · El Batal Ahmed Abdel Aziz Street, Mohandessin", "company": "6A0733"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 12, NULL, NULL),
	('100ac0a6-c0e2-427e-8e09-bdaad04698e2', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'carShareMatched', '{}', 'carShare', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', NULL, '2027-01-10 04:30:00+00', 13, NULL, NULL),
	('718389b0-9d6f-48e5-84a1-1a2f78ed4383', 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', 'carShareMatched', '{}', 'carShare', 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', NULL, '2027-01-10 04:30:00+00', 14, NULL, NULL),
	('3a3df693-f282-4031-831b-1fc73dfb8599', '82f1cc09-7b74-4406-ba4f-ac224c526acf', 'lineOffered', '{"line": "School bus", "company": "6A0733"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 15, NULL, NULL),
	('82f7949d-2a0e-4f2a-8ece-d5f753ff86a1', 'fffce952-1926-4e1b-909a-060a798be6c3', 'lineAccepted', '{"line": "School bus", "partner": "A85FF7"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 16, NULL, NULL),
	('8a8e9fc9-4c2d-4d3a-8fa6-997c77c2892b', 'fffce952-1926-4e1b-909a-060a798be6c3', 'memberApplied', '{"line": "School bus"}', NULL, NULL, NULL, '2027-01-10 04:30:00+00', 17, NULL, NULL),
	('46f24f4d-c7f9-4af9-aa60-964189a9a156', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'tripStarted', '{"date": "2027-01-10", "note": "", "time": "07:00", "trip": "Heliopolis"}', 'trip', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'started:67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:00+00', 18, NULL, NULL),
	('0471ebdd-4fe9-482a-b881-6eb07fa86e4e', 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', 'tripStarted', '{"date": "2027-01-10", "note": "", "time": "07:00", "trip": "Heliopolis"}', 'trip', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'started:67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:00+00', 19, NULL, NULL),
	('e3c65fbb-1940-4d7d-88e6-e1d9d1f21c22', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', 'tripStarted', '{"date": "2027-01-10", "note": "", "time": "07:11", "trip": "Heliopolis"}', 'trip', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'started:67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:00+00', 20, NULL, NULL),
	('0078e7fd-3c55-44f5-86a6-93bb1cd5f600', '61440e5f-0c49-4c32-a97d-2026a5379d21', 'newMessage', '{"title": "Heliopolis"}', 'chat', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'chat:67fda1ac-3f04-464c-8fde-17deb6f175f6:14996310', '2027-01-10 05:00:30+00', 21, NULL, NULL),
	('ed975afe-3de5-40f8-824a-e755028ac44c', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'tripStarted', '{"date": "2027-01-10", "note": "", "time": "17:00", "trip": "Heliopolis"}', 'trip', 'a557b170-f119-41a7-80fd-f7595c7cef91', 'started:a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:00+00', 22, NULL, NULL),
	('1ead3d21-430a-458b-8b7d-54e8c32acf83', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', 'tripStarted', '{"date": "2027-01-10", "note": "", "time": "17:00", "trip": "Heliopolis"}', 'trip', 'a557b170-f119-41a7-80fd-f7595c7cef91', 'started:a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:00+00', 23, NULL, NULL),
	('278850c4-ff4a-4dda-af9f-ed97b3824cd3', '61440e5f-0c49-4c32-a97d-2026a5379d21', 'newMessage', '{"title": "Heliopolis"}', 'chat', 'a557b170-f119-41a7-80fd-f7595c7cef91', 'chat:a557b170-f119-41a7-80fd-f7595c7cef91:14996610', '2027-01-10 15:00:30+00', 24, NULL, NULL);
INSERT INTO public."Partner" VALUES
	('4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'A85FF7', 'cairo', NULL);
INSERT INTO public."Payment" VALUES
	('6c63adca-3a8f-4826-97c9-3d546ca6b3f3', 'c5de0ea7-752c-40b2-9ba5-fbbd4e67a859', NULL, 2500, 'paid', 'seat:c5de0ea7-752c-40b2-9ba5-fbbd4e67a859', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '61440e5f-0c49-4c32-a97d-2026a5379d21', '2027-01-10 05:00:30+00', '2027-01-10 05:00:30+00');
INSERT INTO public."PickupEvent" VALUES
	('c2d79105-b3cb-45be-8276-d47a36c79822', '67fda1ac-3f04-464c-8fde-17deb6f175f6', '53fd354b-8a41-4ab7-a478-2b254acf8401', 'c84b0fe3-7719-47fb-85f2-14991f421dc7', 'picked_up', '2027-01-10 05:00:30+00', true, 'c84b0fe3-7719-47fb-85f2-14991f421dc7', '61440e5f-0c49-4c32-a97d-2026a5379d21', '928a349a-1b1a-4834-b5d4-5f899ae1f122', 3),
	('4b9c9be8-1fa4-46d8-adc4-4f482ba8bf33', '67fda1ac-3f04-464c-8fde-17deb6f175f6', '53fd354b-8a41-4ab7-a478-2b254acf8401', '3dda90bd-84cf-4b50-b603-de283d7ebed7', 'picked_up', '2027-01-10 05:00:00+00', false, 'a4326d76-5760-4bba-9a74-d934ef4dd469', '61440e5f-0c49-4c32-a97d-2026a5379d21', '928a349a-1b1a-4834-b5d4-5f899ae1f122', 2),
	('0f57e000-f104-4ac4-8a47-67e5c54965b5', '67fda1ac-3f04-464c-8fde-17deb6f175f6', '53fd354b-8a41-4ab7-a478-2b254acf8401', 'c5de0ea7-752c-40b2-9ba5-fbbd4e67a859', 'picked_up', '2027-01-10 05:00:00+00', false, 'a4326d76-5760-4bba-9a74-d934ef4dd469', '61440e5f-0c49-4c32-a97d-2026a5379d21', '928a349a-1b1a-4834-b5d4-5f899ae1f122', 2),
	('c3cd005a-207a-4715-81fb-e77ce362b9d7', '67fda1ac-3f04-464c-8fde-17deb6f175f6', '6e297bec-6f22-4d1a-8bb8-a2e1bce2bfd1', '3dda90bd-84cf-4b50-b603-de283d7ebed7', 'dropped', '2027-01-10 05:00:30+00', true, '5d7de8d9-c9cf-42fa-a34b-d9cb15604e43', '61440e5f-0c49-4c32-a97d-2026a5379d21', '928a349a-1b1a-4834-b5d4-5f899ae1f122', 4),
	('319244a2-58cc-4641-b1c0-7fe3762eb46c', '67fda1ac-3f04-464c-8fde-17deb6f175f6', '6e297bec-6f22-4d1a-8bb8-a2e1bce2bfd1', 'c5de0ea7-752c-40b2-9ba5-fbbd4e67a859', 'dropped', '2027-01-10 05:00:30+00', true, '5d7de8d9-c9cf-42fa-a34b-d9cb15604e43', '61440e5f-0c49-4c32-a97d-2026a5379d21', '928a349a-1b1a-4834-b5d4-5f899ae1f122', 4),
	('5944ac24-125f-4ee4-8cbf-69c70faebb7d', 'a557b170-f119-41a7-80fd-f7595c7cef91', '2bbfca35-92ec-4a51-a3d7-9b97daf78c8d', '52c5a4f1-d79c-4318-b59c-4139196e910e', 'picked_up', '2027-01-10 15:00:00+00', true, 'e4487fa5-8f82-402f-beef-5bacfc3ffb09', '61440e5f-0c49-4c32-a97d-2026a5379d21', '928a349a-1b1a-4834-b5d4-5f899ae1f122', 7),
	('527c729d-76df-4a55-b220-75e305a21276', 'a557b170-f119-41a7-80fd-f7595c7cef91', '2bbfca35-92ec-4a51-a3d7-9b97daf78c8d', '25c896ca-a259-4164-89d3-da63a9c1cfe7', 'picked_up', '2027-01-10 15:00:00+00', true, 'e4487fa5-8f82-402f-beef-5bacfc3ffb09', '61440e5f-0c49-4c32-a97d-2026a5379d21', '928a349a-1b1a-4834-b5d4-5f899ae1f122', 7),
	('cd3d7f72-6318-45d2-a73d-1903befd0b07', 'a557b170-f119-41a7-80fd-f7595c7cef91', '2bbfca35-92ec-4a51-a3d7-9b97daf78c8d', 'a7391a3e-8062-415d-a419-da58c217249e', 'picked_up', '2027-01-10 15:00:30+00', true, 'a7391a3e-8062-415d-a419-da58c217249e', '61440e5f-0c49-4c32-a97d-2026a5379d21', '928a349a-1b1a-4834-b5d4-5f899ae1f122', 8);
INSERT INTO public."Plan" VALUES
	('091dd885-38d6-405f-b0c2-8643809d57d1', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 1, 'ready', '2027-01-10 04:30:00+00', 4, false, true, 800, 90, 1, '{"site": {"lat": 30.0735, "lng": 31.0175}, "people": [{"id": "947ffd0a-c2ef-4840-ae99-99f86efbfa7d", "home": {"lat": 30.038, "lng": 31.205}, "name": "Person0 Sample", "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "household": null, "approximate": false}, {"id": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749", "home": {"lat": 30.041333333333334, "lng": 31.205}, "name": "Person1 Sample", "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "household": null, "approximate": false}, {"id": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a", "home": {"lat": 30.044666666666668, "lng": 31.205}, "name": "Person2 Sample", "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "household": null, "approximate": false}, {"id": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f", "home": {"lat": 30.048000000000002, "lng": 31.205}, "name": "Person3 Sample", "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "household": null, "approximate": false}, {"id": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec", "home": {"lat": 30.051333333333332, "lng": 31.205}, "name": "Person4 Sample", "shiftId": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "household": null, "approximate": false}, {"id": "dd353134-e878-4bc4-b80e-5f3cdb812582", "home": {"lat": 30.054666666666666, "lng": 31.205}, "name": "Person5 Sample", "shiftId": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "household": null, "approximate": false}], "shifts": [{"id": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "days": [0, 1, 2, 3, 4], "name": "08:00-16:00", "endTime": "16:00", "startTime": "08:00", "rotatesWith": [{"endTime": "00:00", "startTime": "16:00"}]}, {"id": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "days": [0, 1, 2, 3, 4], "name": "16:00-00:00", "endTime": "00:00", "startTime": "16:00", "rotatesWith": [{"endTime": "16:00", "startTime": "08:00"}]}], "settings": {"dwellS": 60, "searchS": 1, "maxWalkM": 800, "maxRideMin": 90, "vehicleTypes": [{"name": "Sedan", "seats": 4, "onHand": null, "kmPiastres": 300, "dayPiastres": 40000}, {"name": "SUV", "seats": 7, "onHand": null, "kmPiastres": 400, "dayPiastres": 52000}, {"name": "Van", "seats": 14, "onHand": null, "kmPiastres": 500, "dayPiastres": 70000}, {"name": "Minibus", "seats": 28, "onHand": null, "kmPiastres": 750, "dayPiastres": 110000}, {"name": "Coaster", "seats": 33, "onHand": null, "kmPiastres": 850, "dayPiastres": 125000}, {"name": "Bus", "seats": 50, "onHand": null, "kmPiastres": 1200, "dayPiastres": 180000}], "forbiddenStops": [], "leaveMarginMin": 15, "preferredStops": [], "arrivalMarginMin": 10}, "rotationFrom": "2027-01-10"}', '[]', '[]', '{"lines": [{"seats": 4, "lineId": "879d46c1-016e-459c-868f-b371b2719754", "locked": false, "number": 1, "toHome": {"legs": [{"path": "kvpvDkbi|DdKrJtz@orAnvAgbC_jA_yFwQ_yFfEolFhGkiC`@{PrNsNfE{m@tk@o]", "distanceM": 20629, "durationS": 1734.2001017431255}, {"path": "qblvDghn}D`WkOfa@{EBRZfT", "distanceM": 1453, "durationS": 285.15351775236064}], "rideS": 2019, "stops": [{"lat": 30.04985, "lng": 31.207875, "name": {"ar": "البطل أحمد عبد العزيز، العجوزة", "en": "El Batal Ahmed Abdel Aziz Street, Agouza"}, "time": "16:43", "riders": [{"id": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f", "walkM": 466}]}, {"lat": 30.040364, "lng": 31.2080988, "name": {"ar": "مصدق، الدقي", "en": "Mosaddak Street, Dokki"}, "time": "16:48", "riders": [{"id": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749", "walkM": 428}, {"id": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a", "walkM": 761}]}], "siteTime": "16:15", "distanceM": 22082}, "toSite": {"legs": [{"path": "ggjvDsin}D[gTCSga@zEaWjO", "distanceM": 1453, "durationS": 285.15351775236064}, {"path": "qblvDghn}Duk@n]gEzm@sNrNa@zPiGjiCgEnlFvQ~xF~iA~xFovAfbCuz@nrAeKsJ", "distanceM": 20629, "durationS": 1734.2001017431257}], "rideS": 2019, "stops": [{"lat": 30.040364, "lng": 31.2080988, "name": {"ar": "مصدق، الدقي", "en": "Mosaddak Street, Dokki"}, "time": "07:16", "riders": [{"id": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749", "walkM": 428}, {"id": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a", "walkM": 761}]}, {"lat": 30.04985, "lng": 31.207875, "name": {"ar": "البطل أحمد عبد العزيز، العجوزة", "en": "El Batal Ahmed Abdel Aziz Street, Agouza"}, "time": "07:20", "riders": [{"id": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f", "walkM": 466}]}], "siteTime": "07:50", "distanceM": 22082}, "lowFill": null, "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "approved": true, "riderCount": 3, "dayPiastres": 53249, "vehicleType": "Sedan"}, {"seats": 4, "lineId": "94440f52-ea80-45d3-a503-7b6ef9817aaf", "locked": false, "number": 2, "toHome": {"legs": [{"path": "kvpvDkbi|DdKrJtz@orAnvAgbC_jA_yFwQ_yFfEolFhGkiC`@{PrNsNfE{m@lBkA", "distanceM": 19777, "durationS": 1606.374122131742}], "rideS": 1606, "stops": [{"lat": 30.05645, "lng": 31.203375, "name": {"ar": "البطل أحمد عبد العزيز، المهندسين", "en": "El Batal Ahmed Abdel Aziz Street, Mohandessin"}, "time": "00:41", "riders": [{"id": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec", "walkM": 797}, {"id": "dd353134-e878-4bc4-b80e-5f3cdb812582", "walkM": 341}]}], "siteTime": "00:15", "distanceM": 19777}, "toSite": {"legs": [{"path": "ykmvDclm}DmBjAgEzm@sNrNa@zPiGjiCgEnlFvQ~xF~iA~xFovAfbCuz@nrAeKsJ", "distanceM": 19777, "durationS": 1606.3741221317423}], "rideS": 1606, "stops": [{"lat": 30.05645, "lng": 31.203375, "name": {"ar": "البطل أحمد عبد العزيز، المهندسين", "en": "El Batal Ahmed Abdel Aziz Street, Mohandessin"}, "time": "15:23", "riders": [{"id": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec", "walkM": 797}, {"id": "dd353134-e878-4bc4-b80e-5f3cdb812582", "walkM": 341}]}], "siteTime": "15:50", "distanceM": 19777}, "lowFill": "onlyLine", "shiftId": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "approved": true, "riderCount": 2, "dayPiastres": 51866, "vehicleType": "Sedan"}], "unplaced": [{"id": "947ffd0a-c2ef-4840-ae99-99f86efbfa7d", "reason": "takenOff"}]}', '{"seats": 8, "placed": 5, "unplaced": 1, "lineCount": 2, "dayPiastres": 105115, "longestRideS": 2019, "longestWalkM": 797, "approvedCount": 2, "monthPiastres": 2277491, "riderDayPiastres": 21023}', '{"placed": 6, "lineCount": 2, "dayPiastres": 106413}', '[{"elapsedS": 0.9, "dayPiastres": 105286}, {"elapsedS": 1.3, "dayPiastres": 105115}, {"elapsedS": 1.6, "dayPiastres": 105115}, {"elapsedS": 1.8, "dayPiastres": 105115}]', false, 1, '2027-01-10 04:30:00+00'),
	('3e3ed8d3-9630-47ea-844a-c0fe8a57cc0a', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 2, 'ready', '2027-01-10 04:30:00+00', 3, false, true, 800, 90, 1, '{"site": {"lat": 30.0735, "lng": 31.0175}, "people": [{"id": "947ffd0a-c2ef-4840-ae99-99f86efbfa7d", "home": {"lat": 30.038, "lng": 31.205}, "name": "Person0 Sample", "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "household": null, "approximate": false}, {"id": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749", "home": {"lat": 30.041333333333334, "lng": 31.205}, "name": "Person1 Sample", "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "household": null, "approximate": false}, {"id": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a", "home": {"lat": 30.044666666666668, "lng": 31.205}, "name": "Person2 Sample", "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "household": null, "approximate": false}, {"id": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f", "home": {"lat": 30.048000000000002, "lng": 31.205}, "name": "Person3 Sample", "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "household": null, "approximate": false}, {"id": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec", "home": {"lat": 30.051333333333332, "lng": 31.205}, "name": "Person4 Sample", "shiftId": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "household": null, "approximate": false}, {"id": "dd353134-e878-4bc4-b80e-5f3cdb812582", "home": {"lat": 30.054666666666666, "lng": 31.205}, "name": "Person5 Sample", "shiftId": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "household": null, "approximate": false}], "shifts": [{"id": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "days": [0, 1, 2, 3, 4], "name": "08:00-16:00", "endTime": "16:00", "startTime": "08:00", "rotatesWith": [{"endTime": "00:00", "startTime": "16:00"}]}, {"id": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "days": [0, 1, 2, 3, 4], "name": "16:00-00:00", "endTime": "00:00", "startTime": "16:00", "rotatesWith": [{"endTime": "16:00", "startTime": "08:00"}]}], "settings": {"dwellS": 60, "searchS": 1, "maxWalkM": 800, "maxRideMin": 90, "vehicleTypes": [{"name": "Sedan", "seats": 4, "onHand": null, "kmPiastres": 300, "dayPiastres": 40000}, {"name": "SUV", "seats": 7, "onHand": null, "kmPiastres": 400, "dayPiastres": 52000}, {"name": "Van", "seats": 14, "onHand": null, "kmPiastres": 500, "dayPiastres": 70000}, {"name": "Minibus", "seats": 28, "onHand": null, "kmPiastres": 750, "dayPiastres": 110000}, {"name": "Coaster", "seats": 33, "onHand": null, "kmPiastres": 850, "dayPiastres": 125000}, {"name": "Bus", "seats": 50, "onHand": null, "kmPiastres": 1200, "dayPiastres": 180000}], "forbiddenStops": [], "leaveMarginMin": 15, "preferredStops": [], "arrivalMarginMin": 10}, "rotationFrom": "2027-01-10"}', '[]', '[{"stop": {"lat": 30.040364, "lng": 31.2080988, "name": {"ar": "مصدق، الدقي", "en": "Mosaddak Street, Dokki"}}, "time": "07:16", "lineId": "879d46c1-016e-459c-868f-b371b2719754", "lineName": "1 · Mosaddak Street, Dokki", "personId": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749"}, {"stop": {"lat": 30.040364, "lng": 31.2080988, "name": {"ar": "مصدق، الدقي", "en": "Mosaddak Street, Dokki"}}, "time": "07:16", "lineId": "879d46c1-016e-459c-868f-b371b2719754", "lineName": "1 · Mosaddak Street, Dokki", "personId": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a"}, {"stop": {"lat": 30.04985, "lng": 31.207875, "name": {"ar": "البطل أحمد عبد العزيز، العجوزة", "en": "El Batal Ahmed Abdel Aziz Street, Agouza"}}, "time": "07:20", "lineId": "879d46c1-016e-459c-868f-b371b2719754", "lineName": "1 · Mosaddak Street, Dokki", "personId": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f"}, {"stop": {"lat": 30.05645, "lng": 31.203375, "name": {"ar": "البطل أحمد عبد العزيز، المهندسين", "en": "El Batal Ahmed Abdel Aziz Street, Mohandessin"}}, "time": "15:23", "lineId": "94440f52-ea80-45d3-a503-7b6ef9817aaf", "lineName": "2 · El Batal Ahmed Abdel Aziz Street, Mohandessin", "personId": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec"}, {"stop": {"lat": 30.05645, "lng": 31.203375, "name": {"ar": "البطل أحمد عبد العزيز، المهندسين", "en": "El Batal Ahmed Abdel Aziz Street, Mohandessin"}}, "time": "15:23", "lineId": "94440f52-ea80-45d3-a503-7b6ef9817aaf", "lineName": "2 · El Batal Ahmed Abdel Aziz Street, Mohandessin", "personId": "dd353134-e878-4bc4-b80e-5f3cdb812582"}]', '{"lines": [{"seats": 4, "lineId": null, "locked": false, "number": 1, "toHome": {"legs": [{"path": "kvpvDkbi|DdKrJtz@orAnvAgbC_jA_yFwQ_yFfEolFhGkiC`@{PrNsNfE{m@tk@o]", "distanceM": 20629, "durationS": 1734.2001017431255}, {"path": "qblvDghn}D`WkOfa@{EBRZfT", "distanceM": 1453, "durationS": 285.15351775236064}], "rideS": 2019, "stops": [{"lat": 30.04985, "lng": 31.207875, "name": {"ar": "البطل أحمد عبد العزيز، العجوزة", "en": "El Batal Ahmed Abdel Aziz Street, Agouza"}, "time": "16:43", "riders": [{"id": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f", "walkM": 466}]}, {"lat": 30.040364, "lng": 31.2080988, "name": {"ar": "مصدق، الدقي", "en": "Mosaddak Street, Dokki"}, "time": "16:48", "riders": [{"id": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749", "walkM": 428}, {"id": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a", "walkM": 761}]}], "siteTime": "16:15", "distanceM": 22082}, "toSite": {"legs": [{"path": "ggjvDsin}D[gTCSga@zEaWjO", "distanceM": 1453, "durationS": 285.15351775236064}, {"path": "qblvDghn}Duk@n]gEzm@sNrNa@zPiGjiCgEnlFvQ~xF~iA~xFovAfbCuz@nrAeKsJ", "distanceM": 20629, "durationS": 1734.2001017431257}], "rideS": 2019, "stops": [{"lat": 30.040364, "lng": 31.2080988, "name": {"ar": "مصدق، الدقي", "en": "Mosaddak Street, Dokki"}, "time": "07:16", "riders": [{"id": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749", "walkM": 428}, {"id": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a", "walkM": 761}]}, {"lat": 30.04985, "lng": 31.207875, "name": {"ar": "البطل أحمد عبد العزيز، العجوزة", "en": "El Batal Ahmed Abdel Aziz Street, Agouza"}, "time": "07:20", "riders": [{"id": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f", "walkM": 466}]}], "siteTime": "07:50", "distanceM": 22082}, "lowFill": null, "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "approved": false, "riderCount": 3, "dayPiastres": 53249, "vehicleType": "Sedan"}, {"seats": 4, "lineId": null, "locked": false, "number": 2, "toHome": {"legs": [{"path": "kvpvDkbi|DdKrJtz@orAnvAgbC_jA_yFwQ_yFfEolFhGkiC`@{PrNsNfE{m@lBkA", "distanceM": 19777, "durationS": 1606.374122131742}], "rideS": 1606, "stops": [{"lat": 30.05645, "lng": 31.203375, "name": {"ar": "البطل أحمد عبد العزيز، المهندسين", "en": "El Batal Ahmed Abdel Aziz Street, Mohandessin"}, "time": "00:41", "riders": [{"id": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec", "walkM": 797}, {"id": "dd353134-e878-4bc4-b80e-5f3cdb812582", "walkM": 341}]}], "siteTime": "00:15", "distanceM": 19777}, "toSite": {"legs": [{"path": "ykmvDclm}DmBjAgEzm@sNrNa@zPiGjiCgEnlFvQ~xF~iA~xFovAfbCuz@nrAeKsJ", "distanceM": 19777, "durationS": 1606.3741221317423}], "rideS": 1606, "stops": [{"lat": 30.05645, "lng": 31.203375, "name": {"ar": "البطل أحمد عبد العزيز، المهندسين", "en": "El Batal Ahmed Abdel Aziz Street, Mohandessin"}, "time": "15:23", "riders": [{"id": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec", "walkM": 797}, {"id": "dd353134-e878-4bc4-b80e-5f3cdb812582", "walkM": 341}]}], "siteTime": "15:50", "distanceM": 19777}, "lowFill": "onlyLine", "shiftId": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "approved": false, "riderCount": 2, "dayPiastres": 51866, "vehicleType": "Sedan"}], "unplaced": [{"id": "947ffd0a-c2ef-4840-ae99-99f86efbfa7d", "reason": "takenOff"}]}', '{"seats": 8, "placed": 5, "unplaced": 1, "lineCount": 2, "dayPiastres": 105115, "longestRideS": 2019, "longestWalkM": 797, "approvedCount": 0, "monthPiastres": 2277491, "riderDayPiastres": 21023}', '{"placed": 6, "lineCount": 2, "dayPiastres": 106413}', '[{"elapsedS": 0.3, "dayPiastres": 105115}, {"elapsedS": 0.6, "dayPiastres": 105115}, {"elapsedS": 0.9, "dayPiastres": 105115}, {"elapsedS": 1, "dayPiastres": 105115}]', false, 1, '2027-01-10 04:30:00+00');
INSERT INTO public."PlanApproval" VALUES
	('091dd885-38d6-405f-b0c2-8643809d57d1', 1, '879d46c1-016e-459c-868f-b371b2719754', '2027-01-17', 'Sedan', '{"weeks": [{"toHome": {"dayOffset": 0, "departTime": "16:15"}, "toSite": {"dayOffset": 0, "departTime": "07:16"}}, {"toHome": {"dayOffset": 1, "departTime": "00:15"}, "toSite": {"dayOffset": 0, "departTime": "15:16"}}], "fromDate": "2027-01-10"}', '2027-02-21'),
	('091dd885-38d6-405f-b0c2-8643809d57d1', 2, '94440f52-ea80-45d3-a503-7b6ef9817aaf', '2027-01-17', 'Sedan', '{"weeks": [{"toHome": {"dayOffset": 1, "departTime": "00:15"}, "toSite": {"dayOffset": 0, "departTime": "15:23"}}, {"toHome": {"dayOffset": 0, "departTime": "16:15"}, "toSite": {"dayOffset": 0, "departTime": "07:23"}}], "fromDate": "2027-01-10"}', '2027-02-21');
INSERT INTO public."PlanUndo" VALUES
	('3e3ed8d3-9630-47ea-844a-c0fe8a57cc0a', 2, '{"lines": [{"seats": 4, "lineId": null, "locked": false, "number": 1, "toHome": {"legs": [{"path": "kvpvDkbi|DdKrJtz@orAnvAgbC_jA_yFwQ_yFfEolFhGkiC`@{PrNsNfE{m@tk@o]", "distanceM": 20629, "durationS": 1734.2001017431255}, {"path": "qblvDghn}D`WkOfa@{EBRZfT", "distanceM": 1453, "durationS": 285.15351775236064}], "rideS": 2019, "stops": [{"lat": 30.04985, "lng": 31.207875, "name": {"ar": "البطل أحمد عبد العزيز، العجوزة", "en": "El Batal Ahmed Abdel Aziz Street, Agouza"}, "time": "16:43", "riders": [{"id": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f", "walkM": 466}]}, {"lat": 30.040364, "lng": 31.2080988, "name": {"ar": "مصدق، الدقي", "en": "Mosaddak Street, Dokki"}, "time": "16:48", "riders": [{"id": "947ffd0a-c2ef-4840-ae99-99f86efbfa7d", "walkM": 537}, {"id": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749", "walkM": 428}, {"id": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a", "walkM": 761}]}], "siteTime": "16:15", "distanceM": 22082}, "toSite": {"legs": [{"path": "ggjvDsin}D[gTCSga@zEaWjO", "distanceM": 1453, "durationS": 285.15351775236064}, {"path": "qblvDghn}Duk@n]gEzm@sNrNa@zPiGjiCgEnlFvQ~xF~iA~xFovAfbCuz@nrAeKsJ", "distanceM": 20629, "durationS": 1734.2001017431257}], "rideS": 2019, "stops": [{"lat": 30.040364, "lng": 31.2080988, "name": {"ar": "مصدق، الدقي", "en": "Mosaddak Street, Dokki"}, "time": "07:16", "riders": [{"id": "947ffd0a-c2ef-4840-ae99-99f86efbfa7d", "walkM": 537}, {"id": "bd1deaed-bdb8-4ed4-b670-bfe82b13e749", "walkM": 428}, {"id": "68f9b8ba-25d1-4c9a-9517-ad5266d4845a", "walkM": 761}]}, {"lat": 30.04985, "lng": 31.207875, "name": {"ar": "البطل أحمد عبد العزيز، العجوزة", "en": "El Batal Ahmed Abdel Aziz Street, Agouza"}, "time": "07:20", "riders": [{"id": "e9c4e3f7-6707-4931-a177-cc3ebb7e377f", "walkM": 466}]}], "siteTime": "07:50", "distanceM": 22082}, "lowFill": null, "shiftId": "f2ac576a-5189-4753-a940-d6e0d9e453d0", "approved": false, "riderCount": 4, "dayPiastres": 53249, "vehicleType": "Sedan"}, {"seats": 4, "lineId": null, "locked": false, "number": 2, "toHome": {"legs": [{"path": "kvpvDkbi|DdKrJtz@orAnvAgbC_jA_yFwQ_yFfEolFhGkiC`@{PrNsNfE{m@lBkA", "distanceM": 19777, "durationS": 1606.374122131742}], "rideS": 1606, "stops": [{"lat": 30.05645, "lng": 31.203375, "name": {"ar": "البطل أحمد عبد العزيز، المهندسين", "en": "El Batal Ahmed Abdel Aziz Street, Mohandessin"}, "time": "00:41", "riders": [{"id": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec", "walkM": 797}, {"id": "dd353134-e878-4bc4-b80e-5f3cdb812582", "walkM": 341}]}], "siteTime": "00:15", "distanceM": 19777}, "toSite": {"legs": [{"path": "ykmvDclm}DmBjAgEzm@sNrNa@zPiGjiCgEnlFvQ~xF~iA~xFovAfbCuz@nrAeKsJ", "distanceM": 19777, "durationS": 1606.3741221317423}], "rideS": 1606, "stops": [{"lat": 30.05645, "lng": 31.203375, "name": {"ar": "البطل أحمد عبد العزيز، المهندسين", "en": "El Batal Ahmed Abdel Aziz Street, Mohandessin"}, "time": "15:23", "riders": [{"id": "4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec", "walkM": 797}, {"id": "dd353134-e878-4bc4-b80e-5f3cdb812582", "walkM": 341}]}], "siteTime": "15:50", "distanceM": 19777}, "lowFill": "onlyLine", "shiftId": "1f42ef94-a5a6-460a-8f94-7981c1f98280", "approved": false, "riderCount": 2, "dayPiastres": 51866, "vehicleType": "Sedan"}], "unplaced": []}');
INSERT INTO public."PushTicket" VALUES
	('5f28f459-c662-434e-90fe-5335fa66597b', 'ExponentPushToken[fixture]', '2027-01-10 04:30:00+00'),
	('afac9957-30d5-490d-ac9c-27f2c7d6857c', 'ExponentPushToken[fixture]', '2027-01-10 04:30:00+00'),
	('d292cfc8-1c81-4c7e-9723-8e4b7ec8111e', 'ExponentPushToken[fixture]', '2027-01-10 05:00:00+00'),
	('9d8bf23e-905d-4b60-92b6-026975058de7', 'ExponentPushToken[fixture]', '2027-01-10 15:00:00+00');
INSERT INTO public."RecurringBooking" VALUES
	('5a61668f-bf5c-45ea-adc2-ddd0ed9e6dfa', 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', NULL, 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toSite', '53fd354b-8a41-4ab7-a478-2b254acf8401', '6e297bec-6f22-4d1a-8bb8-a2e1bce2bfd1', '{1}', '2027-01-11', '6171f108-5bb2-45c1-bc22-4451d450e9f7', '2027-01-10 04:30:00+00', NULL, '4a3c57ba-6874-41a2-9d46-6de5fd1ae0ca');
INSERT INTO public."RecurringDate" VALUES
	('5a61668f-bf5c-45ea-adc2-ddd0ed9e6dfa', '2027-01-11', 'booked');
INSERT INTO public."RentalRequest" VALUES
	('dc37f428-ecb7-4ba5-a73a-b7d7c8deae61', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'van', 1, '2027-03-01', 1, 'submitted', NULL, NULL, '2027-01-10 04:30:00+00');
INSERT INTO public."RequestRate" VALUES
	('van', 14, 9000, 900, 3000);
INSERT INTO public."RosterUpload" VALUES
	('d39a247a-fd23-4db6-b1b5-d06d8db4b8e6', 'f108813b-6bd7-4370-ad52-f2aa81254289', '', '{"rows": [{"row": 2, "cells": ["0", "Person0 Sample", "01000000010", "House 0", "8-4", "30.038", "31.205"]}, {"row": 3, "cells": ["1", "Person1 Sample", "01000000011", "House 1", "8-4", "30.041333333333334", "31.205"]}, {"row": 4, "cells": ["2", "Person2 Sample", "01000000012", "House 2", "8-4", "30.044666666666668", "31.205"]}, {"row": 5, "cells": ["3", "Person3 Sample", "01000000013", "House 3", "8-4", "30.048000000000002", "31.205"]}, {"row": 6, "cells": ["4", "Person4 Sample", "01000000014", "House 4", "4-12", "30.051333333333332", "31.205"]}, {"row": 7, "cells": ["5", "Person5 Sample", "01000000015", "House 5", "4-12", "30.054666666666666", "31.205"]}], "headings": ["staff no", "name", "phone", "home address", "shift", "lat", "lng"]}', '2027-01-10 04:30:00+00'),
	('dd41a7be-e1bc-4285-a833-a64a4ce32311', 'f108813b-6bd7-4370-ad52-f2aa81254289', '', '{"rows": [{"row": 2, "cells": ["0", "Person0 Sample", "01000000010", "House 0", "8-4", "30.038", "31.205"]}, {"row": 3, "cells": ["1", "Person1 Sample", "01000000011", "House 1", "8-4", "30.041333333333334", "31.205"]}, {"row": 4, "cells": ["2", "Person2 Sample", "01000000012", "House 2", "8-4", "30.044666666666668", "31.205"]}, {"row": 5, "cells": ["3", "Person3 Sample", "01000000013", "House 3", "8-4", "30.048000000000002", "31.205"]}, {"row": 6, "cells": ["4", "Person4 Sample", "01000000014", "House 4", "4-12", "30.051333333333332", "31.205"]}, {"row": 7, "cells": ["5", "Person5 Sample", "01000000015", "House 5", "4-12", "30.054666666666666", "31.205"]}], "headings": ["staff no", "name", "phone", "home address", "shift", "lat", "lng"]}', '2027-01-10 04:30:00+00');
INSERT INTO public."SavedPlace" VALUES
	('f24ce3cd-81dc-4276-8dd7-4faf9133a046', 'home', 'Roxy', 30.093, 31.315);
INSERT INTO public."Seat" VALUES
	('05cd0157-06f7-40d3-bb75-3116661b976e', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'held', 1, 3, '2027-01-10 05:11:53+00', '2027-01-10 05:52:57+00', 'b3a83390-96af-4396-895a-d4e8f0aea873', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', NULL, 'Omar', 5, '2027-01-10 04:30:00+00', false, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL),
	('8d944805-3579-493a-a3a0-999ec5ab8f35', 'dbea0591-f55d-4c26-9cc4-3b455a616161', 'held', 0, 2, '2027-01-11 15:00:00+00', '2027-01-11 15:46:09+00', 'b3a83390-96af-4396-895a-d4e8f0aea873', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', NULL, 'Omar', 8, '2027-01-10 04:30:00+00', false, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL),
	('5e9c298f-e69c-4454-8757-a7913700fb2e', 'a55ae62f-e042-4b9d-8444-0aded8c82d2f', 'held', 0, 3, '2027-01-11 05:10:00+00', '2027-01-11 06:02:57+00', NULL, 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', NULL, 'Mona', 10, '2027-01-10 04:30:00+00', false, NULL, NULL, NULL, '5a61668f-bf5c-45ea-adc2-ddd0ed9e6dfa', 2500, 'rider', NULL, NULL),
	('8ed22d7c-61d1-42a6-a938-6d8f50bed8a4', 'a55ae62f-e042-4b9d-8444-0aded8c82d2f', 'held', 1, 3, '2027-01-11 05:21:53+00', '2027-01-11 06:02:57+00', 'b3a83390-96af-4396-895a-d4e8f0aea873', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', NULL, 'Omar', 7, '2027-01-10 04:30:00+00', false, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL),
	('29cdae09-e2a7-4e57-87c3-a4e7b325d275', 'dbea0591-f55d-4c26-9cc4-3b455a616161', 'skipped', 0, 3, '2027-01-11 15:00:00+00', '2027-01-11 15:59:42+00', '73996f5f-3031-4991-a989-1cd295976b0f', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', NULL, 'سلمى', 4, '2027-01-10 04:30:00+00', false, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL),
	('96586f3a-1dac-40e3-8ab4-0977e916f4bd', 'a55ae62f-e042-4b9d-8444-0aded8c82d2f', 'held', 0, 3, '2027-01-11 05:10:00+00', '2027-01-11 06:02:57+00', '73996f5f-3031-4991-a989-1cd295976b0f', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', NULL, 'سلمى', 3, '2027-01-10 04:30:00+00', false, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL),
	('3dda90bd-84cf-4b50-b603-de283d7ebed7', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'held', 0, 3, '2027-01-10 05:00:00+00', '2027-01-10 05:52:57+00', '73996f5f-3031-4991-a989-1cd295976b0f', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', NULL, 'سلمى', 1, '2027-01-10 04:30:00+00', false, NULL, '2027-01-10 05:00:00+00', NULL, NULL, 0, NULL, NULL, NULL),
	('c5de0ea7-752c-40b2-9ba5-fbbd4e67a859', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'held', 0, 3, '2027-01-10 05:00:00+00', '2027-01-10 05:52:57+00', NULL, 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', NULL, 'Mona', 9, '2027-01-10 04:30:00+00', false, NULL, '2027-01-10 05:00:00+00', 'eec0dbf1-d297-466b-91fa-b1712dc05cee', NULL, 2500, 'rider', NULL, NULL),
	('52c5a4f1-d79c-4318-b59c-4139196e910e', 'a557b170-f119-41a7-80fd-f7595c7cef91', 'held', 0, 3, '2027-01-10 15:00:00+00', '2027-01-10 15:59:42+00', '73996f5f-3031-4991-a989-1cd295976b0f', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', NULL, 'سلمى', 2, '2027-01-10 04:30:00+00', false, NULL, '2027-01-10 15:00:00+00', NULL, NULL, 0, NULL, NULL, NULL),
	('25c896ca-a259-4164-89d3-da63a9c1cfe7', 'a557b170-f119-41a7-80fd-f7595c7cef91', 'held', 0, 2, '2027-01-10 15:00:00+00', '2027-01-10 15:46:09+00', 'b3a83390-96af-4396-895a-d4e8f0aea873', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', NULL, 'Omar', 6, '2027-01-10 04:30:00+00', false, NULL, '2027-01-10 15:00:00+00', NULL, NULL, 0, NULL, NULL, NULL);
INSERT INTO public."Session" VALUES
	('859751d5-6497-4c96-b7b9-928b34ce82fa', 'fffce952-1926-4e1b-909a-060a798be6c3', 'e331afc4-e552-4a58-9032-42b698fe461f', 0, '2027-04-10 04:30:00+00', NULL),
	('ae2af0bd-5cd7-4497-ba58-d8738b84415f', '82f1cc09-7b74-4406-ba4f-ac224c526acf', '8e515991-6e66-48c1-b98e-c75d8c3c0bf2', 0, '2027-04-10 04:30:00+00', NULL),
	('928a349a-1b1a-4834-b5d4-5f899ae1f122', '61440e5f-0c49-4c32-a97d-2026a5379d21', '36bbf597-d6ce-4660-afa6-895c183efbab', 0, '2027-04-10 04:30:00+00', NULL),
	('91195601-1966-404c-9c6d-f10b38d2960d', 'eedb1cc8-6f9b-4457-a2c8-c2c3b7ed8cfa', 'b80b4f56-c29c-4c5e-bcb3-90b507465653', 0, '2027-04-10 04:30:00+00', NULL),
	('53868bc7-7393-420d-9f37-70480ff1b7ae', '93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', '5d95d35d-e4a1-42aa-8d86-e78bc7ea9d20', 0, '2027-04-10 04:30:00+00', NULL),
	('a3fa4d12-667d-4b91-9add-9a975a7d419e', 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', '79ab140d-dfbe-46ad-86b2-30035d31e308', 0, '2027-04-10 04:30:00+00', NULL),
	('063118fc-a967-4603-94e9-ca131b87fa80', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', '4a0a0494-3d75-4888-9c05-32a759bd1b6b', 0, '2027-04-10 04:30:00+00', 'ExponentPushToken[fixture]'),
	('229c3c77-3d04-4eaf-b04a-47e830c6ae5b', '68f5f983-4b5e-4428-ad03-d487858078c8', '2cdeee85-f28e-4ce0-bb90-5218291c84fd', 0, '2027-04-10 04:30:00+00', NULL),
	('c31485a3-9901-4d60-ba1b-e5c039a7181d', 'f24ce3cd-81dc-4276-8dd7-4faf9133a046', 'a87184a2-e303-4205-bfe6-97d5c59fcf55', 0, '2027-04-10 15:00:30+00', NULL);
INSERT INTO public."Shift" VALUES
	('f2ac576a-5189-4753-a940-d6e0d9e453d0', 'f108813b-6bd7-4370-ad52-f2aa81254289', '08:00-16:00', '08:00', '16:00', '{0,1,2,3,4}'),
	('1f42ef94-a5a6-460a-8f94-7981c1f98280', 'f108813b-6bd7-4370-ad52-f2aa81254289', '16:00-00:00', '16:00', '00:00', '{0,1,2,3,4}');
INSERT INTO public."ShiftRotation" VALUES
	('f108813b-6bd7-4370-ad52-f2aa81254289', '{f2ac576a-5189-4753-a940-d6e0d9e453d0,1f42ef94-a5a6-460a-8f94-7981c1f98280}', '2027-01-10');
INSERT INTO public."SignInCode" VALUES
	('+201000000001', NULL, 0, '2027-01-10 15:00:30+00', '2027-01-10 15:00:30+00', 1);
INSERT INTO public."Site" VALUES
	('f108813b-6bd7-4370-ad52-f2aa81254289', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'Office', 'Smart Village', 30.0735, 31.0175);
INSERT INTO public."SitePlanSettings" VALUES
	('f108813b-6bd7-4370-ad52-f2aa81254289', '{"dwellS": 60, "searchS": 1, "maxWalkM": 800, "maxRideMin": 90, "vehicleTypes": [{"name": "Sedan", "seats": 4, "onHand": null, "kmPiastres": 300, "dayPiastres": 40000}, {"name": "SUV", "seats": 7, "onHand": null, "kmPiastres": 400, "dayPiastres": 52000}, {"name": "Van", "seats": 14, "onHand": null, "kmPiastres": 500, "dayPiastres": 70000}, {"name": "Minibus", "seats": 28, "onHand": null, "kmPiastres": 750, "dayPiastres": 110000}, {"name": "Coaster", "seats": 33, "onHand": null, "kmPiastres": 850, "dayPiastres": 125000}, {"name": "Bus", "seats": 50, "onHand": null, "kmPiastres": 1200, "dayPiastres": 180000}], "forbiddenStops": [], "leaveMarginMin": 15, "preferredStops": [], "arrivalMarginMin": 10}');
INSERT INTO public."StaffMember" VALUES
	('947ffd0a-c2ef-4840-ae99-99f86efbfa7d', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 'f2ac576a-5189-4753-a940-d6e0d9e453d0', '0', 'Person0 Sample', '+201000000010', NULL, 'House 0', 'person0sample 0 201000000010 house0', 30.038, 31.205, 'file', '30.03800, 31.20500', NULL, NULL, NULL, NULL, true),
	('bd1deaed-bdb8-4ed4-b670-bfe82b13e749', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 'f2ac576a-5189-4753-a940-d6e0d9e453d0', '1', 'Person1 Sample', '+201000000011', NULL, 'House 1', 'person1sample 1 201000000011 house1', 30.041333333333334, 31.205, 'file', '30.04133, 31.20500', NULL, NULL, NULL, NULL, true),
	('68f9b8ba-25d1-4c9a-9517-ad5266d4845a', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 'f2ac576a-5189-4753-a940-d6e0d9e453d0', '2', 'Person2 Sample', '+201000000012', NULL, 'House 2', 'person2sample 2 201000000012 house2', 30.044666666666668, 31.205, 'file', '30.04467, 31.20500', NULL, NULL, NULL, NULL, true),
	('e9c4e3f7-6707-4931-a177-cc3ebb7e377f', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', 'f2ac576a-5189-4753-a940-d6e0d9e453d0', '3', 'Person3 Sample', '+201000000013', NULL, 'House 3', 'person3sample 3 201000000013 house3', 30.048000000000002, 31.205, 'file', '30.04800, 31.20500', NULL, NULL, NULL, NULL, true),
	('4390f2d0-d092-4f7d-ab5b-f38ae1b5f2ec', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', '1f42ef94-a5a6-460a-8f94-7981c1f98280', '4', 'Person4 Sample', '+201000000014', NULL, 'House 4', 'person4sample 4 201000000014 house4', 30.051333333333332, 31.205, 'file', '30.05133, 31.20500', NULL, NULL, NULL, NULL, true),
	('dd353134-e878-4bc4-b80e-5f3cdb812582', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', 'f108813b-6bd7-4370-ad52-f2aa81254289', '1f42ef94-a5a6-460a-8f94-7981c1f98280', '5', 'Person5 Sample', '+201000000015', NULL, 'House 5', 'person5sample 5 201000000015 house5', 30.054666666666666, 31.205, 'file', '30.05467, 31.20500', NULL, NULL, NULL, NULL, true);
INSERT INTO public."Stop" VALUES
	('53fd354b-8a41-4ab7-a478-2b254acf8401', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toSite', 0, 'Roxy', 'Roxy', 30.093, 31.315, 0, 0, '[]', NULL, NULL),
	('29e261a4-d295-400f-8f82-f8e379496fb8', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toSite', 1, 'Abbassia', 'Abbassia', 30.068, 31.28, 713, 4721, '[{"lat": 30.093, "lng": 31.315}, {"lat": 30.09, "lng": 31.307}, {"lat": 30.08, "lng": 31.293}, {"lat": 30.072, "lng": 31.28}, {"lat": 30.068, "lng": 31.28}]', NULL, NULL),
	('31b5588d-df66-46e1-bfe5-9b1c93b70b2f', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toSite', 2, 'Ramses', 'Ramses', 30.063, 31.247, 1198, 8724, '[{"lat": 30.068, "lng": 31.28}, {"lat": 30.071797, "lng": 31.278986}, {"lat": 30.070894, "lng": 31.274471}, {"lat": 30.069, "lng": 31.265}, {"lat": 30.062, "lng": 31.248}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.063, "lng": 31.247}]', NULL, NULL),
	('6e297bec-6f22-4d1a-8bb8-a2e1bce2bfd1', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toSite', 3, 'Smart Village', 'Smart Village', 30.0735, 31.0175, 3177, 33239, '[{"lat": 30.063, "lng": 31.247}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.055, "lng": 31.239}, {"lat": 30.054371, "lng": 31.238119}, {"lat": 30.058, "lng": 31.2295}, {"lat": 30.0595, "lng": 31.2215}, {"lat": 30.061, "lng": 31.2128}, {"lat": 30.0615, "lng": 31.208}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.060671, "lng": 31.190144}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.071545, "lng": 31.015637}, {"lat": 30.0735, "lng": 31.0175}]', NULL, NULL),
	('2bbfca35-92ec-4a51-a3d7-9b97daf78c8d', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toHome', 0, 'Smart Village', 'Smart Village', 30.0735, 31.0175, 0, 0, '[]', NULL, NULL),
	('e7b44c84-1dc0-4488-b6a2-0385413eb0a0', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toHome', 1, 'Ramses', 'Ramses', 30.063, 31.247, 2231, 24515, '[{"lat": 30.0735, "lng": 31.0175}, {"lat": 30.071545, "lng": 31.015637}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.060671, "lng": 31.190144}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.0615, "lng": 31.208}, {"lat": 30.061, "lng": 31.2128}, {"lat": 30.0595, "lng": 31.2215}, {"lat": 30.058, "lng": 31.2295}, {"lat": 30.054371, "lng": 31.238119}, {"lat": 30.055, "lng": 31.239}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.063, "lng": 31.247}]', NULL, NULL),
	('06c4f778-b855-42eb-bd72-03edf3addcd8', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toHome', 2, 'Abbassia', 'Abbassia', 30.068, 31.28, 2769, 28518, '[{"lat": 30.063, "lng": 31.247}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.062, "lng": 31.248}, {"lat": 30.069, "lng": 31.265}, {"lat": 30.070894, "lng": 31.274471}, {"lat": 30.071797, "lng": 31.278986}, {"lat": 30.068, "lng": 31.28}]', NULL, NULL),
	('c692e73f-74a4-4553-af14-3879bcf089f2', 'b4a42705-299b-430b-a875-2ced6bfd58b2', 'toHome', 3, 'Roxy', 'Roxy', 30.093, 31.315, 3582, 33239, '[{"lat": 30.068, "lng": 31.28}, {"lat": 30.072, "lng": 31.28}, {"lat": 30.08, "lng": 31.293}, {"lat": 30.09, "lng": 31.307}, {"lat": 30.093, "lng": 31.315}]', NULL, NULL),
	('d36d30e2-624c-47f5-91ce-bdff0a7343bf', '879d46c1-016e-459c-868f-b371b2719754', 'toSite', 0, 'مصدق، الدقي', 'Mosaddak Street, Dokki', 30.040364, 31.2080988, 0, 0, '[]', NULL, NULL),
	('a46fee28-26e5-4851-9632-551d64be1c09', '879d46c1-016e-459c-868f-b371b2719754', 'toSite', 1, 'البطل أحمد عبد العزيز، العجوزة', 'El Batal Ahmed Abdel Aziz Street, Agouza', 30.04985, 31.207875, 285, 1453, '[{"lat": 30.04036, "lng": 31.2081}, {"lat": 30.0405, "lng": 31.2115}, {"lat": 30.04052, "lng": 31.2116}, {"lat": 30.046, "lng": 31.2105}, {"lat": 30.04985, "lng": 31.20788}]', NULL, NULL),
	('fa818151-3f55-4d7b-8c9e-b7029a6f3c57', '879d46c1-016e-459c-868f-b371b2719754', 'toSite', 2, 'Office', 'Office', 30.0735, 31.0175, 2019, 22082, '[{"lat": 30.04985, "lng": 31.20788}, {"lat": 30.057, "lng": 31.203}, {"lat": 30.058, "lng": 31.1955}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.06067, "lng": 31.19014}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.07155, "lng": 31.01564}, {"lat": 30.0735, "lng": 31.0175}]', NULL, NULL),
	('deee8133-68fa-4649-8fb0-75e22f677bb2', '879d46c1-016e-459c-868f-b371b2719754', 'toHome', 0, 'Office', 'Office', 30.0735, 31.0175, 0, 0, '[]', NULL, NULL),
	('2b0ff132-2398-42b0-9aa4-f13384d15c00', '879d46c1-016e-459c-868f-b371b2719754', 'toHome', 1, 'البطل أحمد عبد العزيز، العجوزة', 'El Batal Ahmed Abdel Aziz Street, Agouza', 30.04985, 31.207875, 1734, 20629, '[{"lat": 30.0735, "lng": 31.0175}, {"lat": 30.07155, "lng": 31.01564}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.06067, "lng": 31.19014}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.058, "lng": 31.1955}, {"lat": 30.057, "lng": 31.203}, {"lat": 30.04985, "lng": 31.20788}]', NULL, NULL),
	('1a6386e4-1cca-4dc5-abf5-febafab8a5ed', '879d46c1-016e-459c-868f-b371b2719754', 'toHome', 2, 'مصدق، الدقي', 'Mosaddak Street, Dokki', 30.040364, 31.2080988, 2019, 22082, '[{"lat": 30.04985, "lng": 31.20788}, {"lat": 30.046, "lng": 31.2105}, {"lat": 30.04052, "lng": 31.2116}, {"lat": 30.0405, "lng": 31.2115}, {"lat": 30.04036, "lng": 31.2081}]', NULL, NULL),
	('ca176925-9f02-4389-825a-4b84e3044f5b', '94440f52-ea80-45d3-a503-7b6ef9817aaf', 'toSite', 0, 'البطل أحمد عبد العزيز، المهندسين', 'El Batal Ahmed Abdel Aziz Street, Mohandessin', 30.05645, 31.203375, 0, 0, '[]', NULL, NULL),
	('3425c0eb-0376-45db-8ce3-22732798a822', '94440f52-ea80-45d3-a503-7b6ef9817aaf', 'toSite', 1, 'Office', 'Office', 30.0735, 31.0175, 1606, 19777, '[{"lat": 30.05645, "lng": 31.20338}, {"lat": 30.057, "lng": 31.203}, {"lat": 30.058, "lng": 31.1955}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.06067, "lng": 31.19014}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.07155, "lng": 31.01564}, {"lat": 30.0735, "lng": 31.0175}]', NULL, NULL),
	('6cbb8b24-6d97-4451-9612-88d82f8742b7', '94440f52-ea80-45d3-a503-7b6ef9817aaf', 'toHome', 0, 'Office', 'Office', 30.0735, 31.0175, 0, 0, '[]', NULL, NULL),
	('38f4f2d1-6af0-489c-82cc-a3c11e062b1d', '94440f52-ea80-45d3-a503-7b6ef9817aaf', 'toHome', 1, 'البطل أحمد عبد العزيز، المهندسين', 'El Batal Ahmed Abdel Aziz Street, Mohandessin', 30.05645, 31.203375, 1606, 19777, '[{"lat": 30.0735, "lng": 31.0175}, {"lat": 30.07155, "lng": 31.01564}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.06067, "lng": 31.19014}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.058, "lng": 31.1955}, {"lat": 30.057, "lng": 31.203}, {"lat": 30.05645, "lng": 31.20338}]', NULL, NULL),
	('0d56750e-9819-4f03-b2ef-42a076dc9e4c', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toSite', 0, 'Roxy', 'Roxy', 30.093, 31.315, 0, 0, '[]', NULL, NULL),
	('519706fa-9f20-4568-ac56-2987f109ecbe', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toSite', 1, 'Abbassia', 'Abbassia', 30.068, 31.28, 713, 4721, '[{"lat": 30.093, "lng": 31.315}, {"lat": 30.09, "lng": 31.307}, {"lat": 30.08, "lng": 31.293}, {"lat": 30.072, "lng": 31.28}, {"lat": 30.068, "lng": 31.28}]', NULL, NULL),
	('b613a72d-97d3-4dd1-905f-d87e7ff5fa0a', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toSite', 2, 'Ramses', 'Ramses', 30.063, 31.247, 1198, 8724, '[{"lat": 30.068, "lng": 31.28}, {"lat": 30.071797, "lng": 31.278986}, {"lat": 30.070894, "lng": 31.274471}, {"lat": 30.069, "lng": 31.265}, {"lat": 30.062, "lng": 31.248}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.063, "lng": 31.247}]', NULL, NULL),
	('e537b489-1e01-4aaa-b62e-1b3f4357af70', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toSite', 3, 'Smart Village', 'Smart Village', 30.0735, 31.0175, 3177, 33239, '[{"lat": 30.063, "lng": 31.247}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.055, "lng": 31.239}, {"lat": 30.054371, "lng": 31.238119}, {"lat": 30.058, "lng": 31.2295}, {"lat": 30.0595, "lng": 31.2215}, {"lat": 30.061, "lng": 31.2128}, {"lat": 30.0615, "lng": 31.208}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.060671, "lng": 31.190144}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.071545, "lng": 31.015637}, {"lat": 30.0735, "lng": 31.0175}]', NULL, NULL),
	('d3ced257-faa7-4e65-a901-a9f91fec8992', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toHome', 0, 'Smart Village', 'Smart Village', 30.0735, 31.0175, 0, 0, '[]', NULL, NULL),
	('0f7beca6-cfe1-4661-90ae-66f7d91195fd', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toHome', 1, 'Ramses', 'Ramses', 30.063, 31.247, 2231, 24515, '[{"lat": 30.0735, "lng": 31.0175}, {"lat": 30.071545, "lng": 31.015637}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.060671, "lng": 31.190144}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.0615, "lng": 31.208}, {"lat": 30.061, "lng": 31.2128}, {"lat": 30.0595, "lng": 31.2215}, {"lat": 30.058, "lng": 31.2295}, {"lat": 30.054371, "lng": 31.238119}, {"lat": 30.055, "lng": 31.239}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.063, "lng": 31.247}]', NULL, NULL),
	('19d321cc-0a8a-43cf-ab1a-9d2619a01e84', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toHome', 2, 'Abbassia', 'Abbassia', 30.068, 31.28, 2769, 28518, '[{"lat": 30.063, "lng": 31.247}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.062, "lng": 31.248}, {"lat": 30.069, "lng": 31.265}, {"lat": 30.070894, "lng": 31.274471}, {"lat": 30.071797, "lng": 31.278986}, {"lat": 30.068, "lng": 31.28}]', NULL, NULL),
	('30a19eb8-581b-4abc-a54d-d004bfdd2e5c', 'a390e720-fd2c-47de-8948-a7150b4c7754', 'toHome', 3, 'Roxy', 'Roxy', 30.093, 31.315, 3582, 33239, '[{"lat": 30.068, "lng": 31.28}, {"lat": 30.072, "lng": 31.28}, {"lat": 30.08, "lng": 31.293}, {"lat": 30.09, "lng": 31.307}, {"lat": 30.093, "lng": 31.315}]', NULL, NULL);
INSERT INTO public."ThreadRead" VALUES
	('61440e5f-0c49-4c32-a97d-2026a5379d21', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 1),
	('61440e5f-0c49-4c32-a97d-2026a5379d21', 'a557b170-f119-41a7-80fd-f7595c7cef91', 1);
INSERT INTO public."Trip" VALUES
	('dbea0591-f55d-4c26-9cc4-3b455a616161', 'b4a42705-299b-430b-a875-2ced6bfd58b2', '06a3305c-63a5-4929-a8cd-d8c5600aca7f', NULL, NULL, 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'cairo', 'Heliopolis', false, 'toHome', '2027-01-11', 'scheduled', false, true, '2027-01-11 15:00:00+00', '2027-01-11 15:59:42+00', 0, 33239, 'ZYMS-tFTwHDE_TzbduRgVoONlWQ', 50000, '61440e5f-0c49-4c32-a97d-2026a5379d21', '8b9e4671-c6af-4635-b7a6-70cfee8471e3', 14, false, '{}', NULL, NULL, NULL, NULL, NULL, 0, 0, NULL),
	('a55ae62f-e042-4b9d-8444-0aded8c82d2f', 'b4a42705-299b-430b-a875-2ced6bfd58b2', '4a3c57ba-6874-41a2-9d46-6de5fd1ae0ca', NULL, NULL, 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'cairo', 'Heliopolis', false, 'toSite', '2027-01-11', 'scheduled', false, true, '2027-01-11 05:10:00+00', '2027-01-11 06:02:57+00', 0, 33239, 'rcA7NWGY2W0OvRtxAGx8u552ee4', 50000, '61440e5f-0c49-4c32-a97d-2026a5379d21', '8b9e4671-c6af-4635-b7a6-70cfee8471e3', 14, false, '{}', NULL, NULL, NULL, NULL, NULL, 0, 0, NULL),
	('a93bc346-4f79-425e-b2d8-18022cbf8279', 'a390e720-fd2c-47de-8948-a7150b4c7754', '4c04778c-490e-40ad-8ea0-2112f24d395d', NULL, NULL, 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'cairo', 'School bus', true, 'toSite', '2027-01-11', 'scheduled', false, true, '2027-01-11 05:00:00+00', '2027-01-11 05:52:57+00', 0, 33239, 'Z5UeUsu2eq8kuL0Rt53sy__5iu0', 50000, '68f5f983-4b5e-4428-ad03-d487858078c8', 'c0f987b4-44b4-41ba-9dbc-48bde4c257be', 14, false, '{}', NULL, NULL, NULL, NULL, NULL, 0, 0, NULL),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', 'b4a42705-299b-430b-a875-2ced6bfd58b2', '4a3c57ba-6874-41a2-9d46-6de5fd1ae0ca', NULL, NULL, 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'cairo', 'Heliopolis', false, 'toSite', '2027-01-10', 'completed', false, true, '2027-01-10 05:00:00+00', '2027-01-10 05:52:57+00', 0, 33239, 'rcA7NWGY2W0OvRtxAGx8u552ee4', 50000, '61440e5f-0c49-4c32-a97d-2026a5379d21', '8b9e4671-c6af-4635-b7a6-70cfee8471e3', 14, false, '{}', '2027-01-10 05:00:00+00', '2027-01-10 05:00:30+00', 'driver', NULL, NULL, 25, 167, NULL),
	('a557b170-f119-41a7-80fd-f7595c7cef91', 'b4a42705-299b-430b-a875-2ced6bfd58b2', '06a3305c-63a5-4929-a8cd-d8c5600aca7f', NULL, NULL, 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'cairo', 'Heliopolis', false, 'toHome', '2027-01-10', 'started', false, true, '2027-01-10 15:00:00+00', '2027-01-10 15:59:42+00', 0, 33239, 'ZYMS-tFTwHDE_TzbduRgVoONlWQ', 50000, '61440e5f-0c49-4c32-a97d-2026a5379d21', '8b9e4671-c6af-4635-b7a6-70cfee8471e3', 14, false, '{}', '2027-01-10 15:00:00+00', NULL, NULL, NULL, NULL, 0, 0, NULL);
INSERT INTO public."TripAction" VALUES
	('ecded170-61f3-4203-9280-9e9bba35d2c3', '67fda1ac-3f04-464c-8fde-17deb6f175f6', false),
	('a4326d76-5760-4bba-9a74-d934ef4dd469', '67fda1ac-3f04-464c-8fde-17deb6f175f6', false),
	('c84b0fe3-7719-47fb-85f2-14991f421dc7', '67fda1ac-3f04-464c-8fde-17deb6f175f6', false),
	('5d7de8d9-c9cf-42fa-a34b-d9cb15604e43', '67fda1ac-3f04-464c-8fde-17deb6f175f6', false),
	('85b152ad-bf5b-4479-9516-7fa019060757', '67fda1ac-3f04-464c-8fde-17deb6f175f6', false),
	('d7130e5b-820f-4804-b0e8-e597aad8b922', 'a557b170-f119-41a7-80fd-f7595c7cef91', false),
	('e4487fa5-8f82-402f-beef-5bacfc3ffb09', 'a557b170-f119-41a7-80fd-f7595c7cef91', false),
	('a7391a3e-8062-415d-a419-da58c217249e', 'a557b170-f119-41a7-80fd-f7595c7cef91', false);
INSERT INTO public."TripIssue" VALUES
	('f94374da-792a-467c-b2fe-742b3ee6266b', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'riderProblem', '5a6d3aa5-a978-4b16-b384-e8ba332022b2', 'vehicle', 'No air conditioning', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', '2027-01-10 05:00:30+00', NULL, NULL);
INSERT INTO public."TripLoad" VALUES
	('dbea0591-f55d-4c26-9cc4-3b455a616161', 14, '{1,1}', true),
	('a55ae62f-e042-4b9d-8444-0aded8c82d2f', 14, '{2,3,3}', true),
	('a93bc346-4f79-425e-b2d8-18022cbf8279', 14, '{}', true),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', 14, '{2,3,3}', false),
	('a557b170-f119-41a7-80fd-f7595c7cef91', 14, '{2,2,1}', true);
INSERT INTO public."TripProgress" VALUES
	('a557b170-f119-41a7-80fd-f7595c7cef91', '2027-01-10 15:00:30+00', 30.072, 31.0175, 25, 180, 1, false, 18, false, '{"recent": [{"lat": 30.0735, "lng": 31.0175, "atMs": 1799593205000, "heading": 180, "speedKmh": 20}, {"lat": 30.0732, "lng": 31.0175, "atMs": 1799593210000, "heading": 180, "speedKmh": 21}, {"lat": 30.0729, "lng": 31.0175, "atMs": 1799593215000, "heading": 180, "speedKmh": 22}, {"lat": 30.072599999999998, "lng": 31.0175, "atMs": 1799593220000, "heading": 180, "speedKmh": 23}, {"lat": 30.0723, "lng": 31.0175, "atMs": 1799593225000, "heading": 180, "speedKmh": 24}, {"lat": 30.072, "lng": 31.0175, "atMs": 1799593230000, "heading": 180, "speedKmh": 25}], "driverId": "61440e5f-0c49-4c32-a97d-2026a5379d21", "markerMs": 1799593230000, "progress": {"atStop": false, "isAway": false, "setOff": null, "reached": {"lat": 30.072, "lng": 31.0175, "atMs": 1799593230000, "alongM": 128.67982039059436}, "nextOrder": 1}, "announced": {"nearOrder": 0}, "canLearnMore": true}', '{0,2231,538,813}', '[null, 1917, 2379, 3078]', '{0,0,0,0}'),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', '2027-01-10 05:00:30+00', 30.0915, 31.315, 25, 180, 1, false, 27, false, '{"recent": [{"lat": 30.093, "lng": 31.315, "atMs": 1799557205000, "heading": 180, "speedKmh": 20}, {"lat": 30.0927, "lng": 31.315, "atMs": 1799557210000, "heading": 180, "speedKmh": 21}, {"lat": 30.0924, "lng": 31.315, "atMs": 1799557215000, "heading": 180, "speedKmh": 22}, {"lat": 30.0921, "lng": 31.315, "atMs": 1799557220000, "heading": 180, "speedKmh": 23}, {"lat": 30.0918, "lng": 31.315, "atMs": 1799557225000, "heading": 180, "speedKmh": 24}, {"lat": 30.0915, "lng": 31.315, "atMs": 1799557230000, "heading": 180, "speedKmh": 25}], "driverId": "61440e5f-0c49-4c32-a97d-2026a5379d21", "markerMs": 1799557230000, "progress": {"atStop": false, "isAway": true, "setOff": null, "reached": {"lat": 30.0918, "lng": 31.315, "atMs": 1799557225000, "alongM": 53.06285799798243}, "nextOrder": 1}, "announced": {"nearOrder": 0}, "canLearnMore": true}', '{0,713,485,1979}', '[null, 619, 1036, 2738]', '{0,0,0,0}');
INSERT INTO public."TripRating" VALUES
	('b6c240bd-d302-48b7-b9f3-b16696821935', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 4, 'Good');
INSERT INTO public."TripRoute" VALUES
	('rcA7NWGY2W0OvRtxAGx8u552ee4', '[{"lat": 30.093, "lng": 31.315}, {"lat": 30.093, "lng": 31.315}, {"lat": 30.09, "lng": 31.307}, {"lat": 30.08, "lng": 31.293}, {"lat": 30.072, "lng": 31.28}, {"lat": 30.068, "lng": 31.28}, {"lat": 30.068, "lng": 31.28}, {"lat": 30.071797, "lng": 31.278986}, {"lat": 30.070894, "lng": 31.274471}, {"lat": 30.069, "lng": 31.265}, {"lat": 30.062, "lng": 31.248}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.063, "lng": 31.247}, {"lat": 30.063, "lng": 31.247}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.055, "lng": 31.239}, {"lat": 30.054371, "lng": 31.238119}, {"lat": 30.058, "lng": 31.2295}, {"lat": 30.0595, "lng": 31.2215}, {"lat": 30.061, "lng": 31.2128}, {"lat": 30.0615, "lng": 31.208}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.060671, "lng": 31.190144}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.071545, "lng": 31.015637}, {"lat": 30.0735, "lng": 31.0175}]'),
	('ZYMS-tFTwHDE_TzbduRgVoONlWQ', '[{"lat": 30.0735, "lng": 31.0175}, {"lat": 30.0735, "lng": 31.0175}, {"lat": 30.071545, "lng": 31.015637}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.060671, "lng": 31.190144}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.0615, "lng": 31.208}, {"lat": 30.061, "lng": 31.2128}, {"lat": 30.0595, "lng": 31.2215}, {"lat": 30.058, "lng": 31.2295}, {"lat": 30.054371, "lng": 31.238119}, {"lat": 30.055, "lng": 31.239}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.063, "lng": 31.247}, {"lat": 30.063, "lng": 31.247}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.062, "lng": 31.248}, {"lat": 30.069, "lng": 31.265}, {"lat": 30.070894, "lng": 31.274471}, {"lat": 30.071797, "lng": 31.278986}, {"lat": 30.068, "lng": 31.28}, {"lat": 30.068, "lng": 31.28}, {"lat": 30.072, "lng": 31.28}, {"lat": 30.08, "lng": 31.293}, {"lat": 30.09, "lng": 31.307}, {"lat": 30.093, "lng": 31.315}]'),
	('Z5UeUsu2eq8kuL0Rt53sy__5iu0', '[{"lat": 30.093, "lng": 31.315}, {"lat": 30.093, "lng": 31.315}, {"lat": 30.09, "lng": 31.307}, {"lat": 30.08, "lng": 31.293}, {"lat": 30.072, "lng": 31.28}, {"lat": 30.068, "lng": 31.28}, {"lat": 30.068, "lng": 31.28}, {"lat": 30.071797, "lng": 31.278986}, {"lat": 30.070894, "lng": 31.274471}, {"lat": 30.069, "lng": 31.265}, {"lat": 30.062, "lng": 31.248}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.063, "lng": 31.247}, {"lat": 30.063, "lng": 31.247}, {"lat": 30.063077, "lng": 31.247308}, {"lat": 30.061794, "lng": 31.247735}, {"lat": 30.055, "lng": 31.239}, {"lat": 30.054371, "lng": 31.238119}, {"lat": 30.058, "lng": 31.2295}, {"lat": 30.0595, "lng": 31.2215}, {"lat": 30.061, "lng": 31.2128}, {"lat": 30.0615, "lng": 31.208}, {"lat": 30.0605, "lng": 31.193}, {"lat": 30.060671, "lng": 31.190144}, {"lat": 30.062, "lng": 31.168}, {"lat": 30.063, "lng": 31.13}, {"lat": 30.06, "lng": 31.09}, {"lat": 30.048, "lng": 31.05}, {"lat": 30.062, "lng": 31.029}, {"lat": 30.071545, "lng": 31.015637}, {"lat": 30.0735, "lng": 31.0175}]');
INSERT INTO public."TripStop" VALUES
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', 1, '29e261a4-d295-400f-8f82-f8e379496fb8', 'Abbassia', 'Abbassia', 30.068, 31.28, 4721, '2027-01-10 05:11:53+00', NULL, NULL, false),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', 2, '31b5588d-df66-46e1-bfe5-9b1c93b70b2f', 'Ramses', 'Ramses', 30.063, 31.247, 8724, '2027-01-10 05:19:58+00', NULL, NULL, false),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', 3, '6e297bec-6f22-4d1a-8bb8-a2e1bce2bfd1', 'Smart Village', 'Smart Village', 30.0735, 31.0175, 33239, '2027-01-10 05:52:57+00', NULL, NULL, false),
	('a557b170-f119-41a7-80fd-f7595c7cef91', 1, 'e7b44c84-1dc0-4488-b6a2-0385413eb0a0', 'Ramses', 'Ramses', 30.063, 31.247, 24515, '2027-01-10 15:37:11+00', NULL, NULL, false),
	('a557b170-f119-41a7-80fd-f7595c7cef91', 2, '06c4f778-b855-42eb-bd72-03edf3addcd8', 'Abbassia', 'Abbassia', 30.068, 31.28, 28518, '2027-01-10 15:46:09+00', NULL, NULL, false),
	('a557b170-f119-41a7-80fd-f7595c7cef91', 3, 'c692e73f-74a4-4553-af14-3879bcf089f2', 'Roxy', 'Roxy', 30.093, 31.315, 33239, '2027-01-10 15:59:42+00', NULL, NULL, false),
	('dbea0591-f55d-4c26-9cc4-3b455a616161', 0, '2bbfca35-92ec-4a51-a3d7-9b97daf78c8d', 'Smart Village', 'Smart Village', 30.0735, 31.0175, 0, '2027-01-11 15:00:00+00', NULL, NULL, false),
	('dbea0591-f55d-4c26-9cc4-3b455a616161', 1, 'e7b44c84-1dc0-4488-b6a2-0385413eb0a0', 'Ramses', 'Ramses', 30.063, 31.247, 24515, '2027-01-11 15:37:11+00', NULL, NULL, false),
	('dbea0591-f55d-4c26-9cc4-3b455a616161', 2, '06c4f778-b855-42eb-bd72-03edf3addcd8', 'Abbassia', 'Abbassia', 30.068, 31.28, 28518, '2027-01-11 15:46:09+00', NULL, NULL, false),
	('dbea0591-f55d-4c26-9cc4-3b455a616161', 3, 'c692e73f-74a4-4553-af14-3879bcf089f2', 'Roxy', 'Roxy', 30.093, 31.315, 33239, '2027-01-11 15:59:42+00', NULL, NULL, false),
	('a55ae62f-e042-4b9d-8444-0aded8c82d2f', 0, '53fd354b-8a41-4ab7-a478-2b254acf8401', 'Roxy', 'Roxy', 30.093, 31.315, 0, '2027-01-11 05:10:00+00', NULL, NULL, false),
	('a55ae62f-e042-4b9d-8444-0aded8c82d2f', 1, '29e261a4-d295-400f-8f82-f8e379496fb8', 'Abbassia', 'Abbassia', 30.068, 31.28, 4721, '2027-01-11 05:21:53+00', NULL, NULL, false),
	('a55ae62f-e042-4b9d-8444-0aded8c82d2f', 2, '31b5588d-df66-46e1-bfe5-9b1c93b70b2f', 'Ramses', 'Ramses', 30.063, 31.247, 8724, '2027-01-11 05:29:58+00', NULL, NULL, false),
	('a55ae62f-e042-4b9d-8444-0aded8c82d2f', 3, '6e297bec-6f22-4d1a-8bb8-a2e1bce2bfd1', 'Smart Village', 'Smart Village', 30.0735, 31.0175, 33239, '2027-01-11 06:02:57+00', NULL, NULL, false),
	('a93bc346-4f79-425e-b2d8-18022cbf8279', 0, '0d56750e-9819-4f03-b2ef-42a076dc9e4c', 'Roxy', 'Roxy', 30.093, 31.315, 0, '2027-01-11 05:00:00+00', NULL, NULL, false),
	('a93bc346-4f79-425e-b2d8-18022cbf8279', 1, '519706fa-9f20-4568-ac56-2987f109ecbe', 'Abbassia', 'Abbassia', 30.068, 31.28, 4721, '2027-01-11 05:11:53+00', NULL, NULL, false),
	('a93bc346-4f79-425e-b2d8-18022cbf8279', 2, 'b613a72d-97d3-4dd1-905f-d87e7ff5fa0a', 'Ramses', 'Ramses', 30.063, 31.247, 8724, '2027-01-11 05:19:58+00', NULL, NULL, false),
	('a93bc346-4f79-425e-b2d8-18022cbf8279', 3, 'e537b489-1e01-4aaa-b62e-1b3f4357af70', 'Smart Village', 'Smart Village', 30.0735, 31.0175, 33239, '2027-01-11 05:52:57+00', NULL, NULL, false),
	('67fda1ac-3f04-464c-8fde-17deb6f175f6', 0, '53fd354b-8a41-4ab7-a478-2b254acf8401', 'Roxy', 'Roxy', 30.093, 31.315, 0, '2027-01-10 05:00:00+00', '2027-01-10 05:00:05+00', '2027-01-10 05:00:25+00', false),
	('a557b170-f119-41a7-80fd-f7595c7cef91', 0, '2bbfca35-92ec-4a51-a3d7-9b97daf78c8d', 'Smart Village', 'Smart Village', 30.0735, 31.0175, 0, '2027-01-10 15:00:00+00', '2027-01-10 15:00:05+00', '2027-01-10 15:00:20.542+00', false);
INSERT INTO public."UnmetDemand" VALUES
	('cairo', '2027-01-10', 6, 29.96, 31.26, 30.02, 31.45, 1);
INSERT INTO public."User" VALUES
	('fffce952-1926-4e1b-909a-060a798be6c3', '7b67ad14-00f9-430e-add2-2e09bcbd3213', 'Test Person', NULL, NULL, 'b70dba21-71d6-4564-b0d5-326d5a3830e1@example.com', '{rider,companyAdmin}', 'cairo', 'en', NULL, 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, '{}', NULL, false, '2027-01-10 04:30:00+00', NULL),
	('82f1cc09-7b74-4406-ba4f-ac224c526acf', '8533e05d-e233-469b-969a-5af88818eb0f', 'Test Person', NULL, NULL, 'fe543d97-850f-4562-a10c-36e068888ade@example.com', '{rider,partner}', 'cairo', 'en', NULL, NULL, '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{}', NULL, false, '2027-01-10 04:30:00+00', NULL),
	('61440e5f-0c49-4c32-a97d-2026a5379d21', 'bd5e5177-a0ac-4c51-937b-4086168e370b', 'Hossam Fathy', NULL, NULL, 'f91914d0-264e-4342-afa8-a1e2ed56f1f7@example.com', '{rider,driver}', 'cairo', 'en', NULL, NULL, '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{}', NULL, false, '2027-01-10 04:30:00+00', NULL),
	('eedb1cc8-6f9b-4457-a2c8-c2c3b7ed8cfa', '7844f31c-cc8c-4ceb-b5ec-9d9a8018ade8', 'Sample Operator', NULL, NULL, '6416b696-d742-481a-929d-14cb12d5dcaa@example.com', '{rider,operator}', 'cairo', 'en', NULL, NULL, NULL, '{}', NULL, false, '2027-01-10 04:30:00+00', NULL),
	('93e2c9ea-19c2-40bb-bfc9-4f0cc46b98ed', '3a11a7e1-1484-4d91-b1ca-84cde609e1e0', 'Omar Sample', NULL, NULL, 'e2305c7a-00c7-40e3-a73e-d2c4ce2e046b@example.com', '{rider}', 'cairo', 'en', NULL, NULL, NULL, '{}', NULL, false, '2027-01-10 04:30:00+00', NULL),
	('f24ce3cd-81dc-4276-8dd7-4faf9133a046', '7f61d2de-dd7f-4ec2-b7c0-12f36d4ecb14', 'Mona Sample', NULL, '+201000000001', NULL, '{rider}', 'cairo', 'en', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, NULL, '{}', NULL, false, '2027-01-10 04:30:00+00', NULL),
	('68f5f983-4b5e-4428-ad03-d487858078c8', '60bb9399-9b9b-4e2c-a2db-d97bea328550', 'Hossam Fathy', NULL, NULL, 'da7c05cb-c5e0-44a8-95a0-efb97a00936d@example.com', '{rider,driver}', 'cairo', 'en', NULL, NULL, '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '{}', NULL, false, '2027-01-10 04:30:00+00', NULL),
	('d8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', 'fc0ae790-6954-4863-a5ad-e08f85993c5e', 'سلمى عادل', NULL, NULL, 'e320a005-a522-42de-9265-b77e0e7d0c41@example.com', '{rider,parent}', 'cairo', 'en', 'dc3cb67c-1f45-46ae-bd92-20da6c35043a', NULL, NULL, '{}', NULL, false, '2027-01-10 04:30:00+00', NULL),
	('0b69be5f-a859-44b4-8c09-01c44244a7b8', '51d4f2b7-bde4-4c77-ab8c-12d90bc7390e', '', NULL, NULL, NULL, '{}', NULL, 'en', NULL, NULL, NULL, '{}', NULL, false, '2027-01-10 04:30:00+00', '2027-01-10 04:30:00+00');
INSERT INTO public."Vehicle" VALUES
	('8b9e4671-c6af-4635-b7a6-70cfee8471e3', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', 'FCE6A0', 'van', NULL, 14, NULL, true),
	('c0f987b4-44b4-41ba-9dbc-48bde4c257be', '4f891680-a3fd-47e3-9540-fdd7d6aecb94', '16211F', 'van', NULL, 14, NULL, true);
INSERT INTO public."VehicleRequest" VALUES
	('523dd9dc-e8f0-4207-8d32-72a6ded48040', 'd8227df0-d17b-4cd2-8d3d-ac9c0d54dbdb', '543c8209-745a-4e39-981d-d3c5cd456384', 'cairo', 'van', 'submitted', '{"lat": 30.093, "lng": 31.315, "label": "Roxy"}', '{"lat": 30.068, "lng": 31.28, "label": "Abbassia"}', '2027-01-12 10:00:00+00', 2, NULL, 4721, 13200, NULL, NULL, NULL, NULL, '2027-01-10 04:30:00+00', '2027-01-13 10:00:00+00');
INSERT INTO public."WalkOn" VALUES
	('c84b0fe3-7719-47fb-85f2-14991f421dc7', '67fda1ac-3f04-464c-8fde-17deb6f175f6', 'Guest', 0, 3),
	('a7391a3e-8062-415d-a419-da58c217249e', 'a557b170-f119-41a7-80fd-f7595c7cef91', 'Guest', 0, 3);
INSERT INTO public."_Migration" VALUES
	('20270106072550_people'),
	('20270106080407_organisations_lines_trips_seats'),
	('20270106081112_trip_etas'),
	('20270106081239_planning'),
	('20270106081459_seat_claims'),
	('20270106082536_hand_over'),
	('20270106082808_services'),
	('20270106083153_children'),
	('20270106085326_dwell_times');
SELECT pg_catalog.setval('public."AuditEntry_seq_seq"', 17, true);
SELECT pg_catalog.setval('public."LineMember_seq_seq"', 8, true);
SELECT pg_catalog.setval('public."Notification_seq_seq"', 24, true);
SELECT pg_catalog.setval('public."Seat_seq_seq"', 16, true);
ALTER TABLE ONLY public."AuditEntry"
    ADD CONSTRAINT "AuditEntry_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."CalendarDay"
    ADD CONSTRAINT "CalendarDay_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."CarShareGroup"
    ADD CONSTRAINT "CarShareGroup_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."CarShareProfile"
    ADD CONSTRAINT "CarShareProfile_pkey" PRIMARY KEY ("userId");
ALTER TABLE ONLY public."CarShareRate"
    ADD CONSTRAINT "CarShareRate_pkey" PRIMARY KEY ("companyId");
ALTER TABLE ONLY public."Child"
    ADD CONSTRAINT "Child_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."CompanyRequest"
    ADD CONSTRAINT "CompanyRequest_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Company"
    ADD CONSTRAINT "Company_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."DepartureChange"
    ADD CONSTRAINT "DepartureChange_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Departure"
    ADD CONSTRAINT "Departure_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."JobLease"
    ADD CONSTRAINT "JobLease_pkey" PRIMARY KEY (name);
ALTER TABLE ONLY public."LineMember"
    ADD CONSTRAINT "LineMember_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Line"
    ADD CONSTRAINT "Line_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."LocationFix"
    ADD CONSTRAINT "LocationFix_pkey" PRIMARY KEY ("tripId", at);
ALTER TABLE ONLY public."MemberSkip"
    ADD CONSTRAINT "MemberSkip_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Message"
    ADD CONSTRAINT "Message_pkey" PRIMARY KEY ("threadId", number);
ALTER TABLE ONLY public."Notification"
    ADD CONSTRAINT "Notification_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Partner"
    ADD CONSTRAINT "Partner_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Payment"
    ADD CONSTRAINT "Payment_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."PickupEvent"
    ADD CONSTRAINT "PickupEvent_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."PlanApproval"
    ADD CONSTRAINT "PlanApproval_pkey" PRIMARY KEY ("planId", number);
ALTER TABLE ONLY public."PlanUndo"
    ADD CONSTRAINT "PlanUndo_pkey" PRIMARY KEY ("planId", revision);
ALTER TABLE ONLY public."Plan"
    ADD CONSTRAINT "Plan_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."PushTicket"
    ADD CONSTRAINT "PushTicket_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."RecurringBooking"
    ADD CONSTRAINT "RecurringBooking_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."RecurringDate"
    ADD CONSTRAINT "RecurringDate_pkey" PRIMARY KEY ("recurringId", date);
ALTER TABLE ONLY public."RentalRequest"
    ADD CONSTRAINT "RentalRequest_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."RequestRate"
    ADD CONSTRAINT "RequestRate_pkey" PRIMARY KEY (category);
ALTER TABLE ONLY public."RosterUpload"
    ADD CONSTRAINT "RosterUpload_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."SavedPlace"
    ADD CONSTRAINT "SavedPlace_pkey" PRIMARY KEY ("userId", kind);
ALTER TABLE ONLY public."Seat"
    ADD CONSTRAINT "Seat_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Session"
    ADD CONSTRAINT "Session_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."ShiftRotation"
    ADD CONSTRAINT "ShiftRotation_pkey" PRIMARY KEY ("siteId");
ALTER TABLE ONLY public."Shift"
    ADD CONSTRAINT "Shift_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."SignInCode"
    ADD CONSTRAINT "SignInCode_pkey" PRIMARY KEY (contact);
ALTER TABLE ONLY public."SitePlanSettings"
    ADD CONSTRAINT "SitePlanSettings_pkey" PRIMARY KEY ("siteId");
ALTER TABLE ONLY public."Site"
    ADD CONSTRAINT "Site_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."StaffMember"
    ADD CONSTRAINT "StaffMember_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Stop"
    ADD CONSTRAINT "Stop_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."ThreadRead"
    ADD CONSTRAINT "ThreadRead_pkey" PRIMARY KEY ("userId", "threadId");
ALTER TABLE ONLY public."TripAction"
    ADD CONSTRAINT "TripAction_pkey" PRIMARY KEY ("tripId", "clientId");
ALTER TABLE ONLY public."TripIssue"
    ADD CONSTRAINT "TripIssue_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."TripLoad"
    ADD CONSTRAINT "TripLoad_pkey" PRIMARY KEY ("tripId");
ALTER TABLE ONLY public."TripProgress"
    ADD CONSTRAINT "TripProgress_pkey" PRIMARY KEY ("tripId");
ALTER TABLE ONLY public."TripRating"
    ADD CONSTRAINT "TripRating_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."TripRoute"
    ADD CONSTRAINT "TripRoute_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."TripStop"
    ADD CONSTRAINT "TripStop_pkey" PRIMARY KEY ("tripId", "order");
ALTER TABLE ONLY public."Trip"
    ADD CONSTRAINT "Trip_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."UnmetDemand"
    ADD CONSTRAINT "UnmetDemand_pkey" PRIMARY KEY (city, date, hour, "fromLat", "fromLng", "toLat", "toLng");
ALTER TABLE ONLY public."User"
    ADD CONSTRAINT "User_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."VehicleRequest"
    ADD CONSTRAINT "VehicleRequest_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."Vehicle"
    ADD CONSTRAINT "Vehicle_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."WalkOn"
    ADD CONSTRAINT "WalkOn_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."_Migration"
    ADD CONSTRAINT "_Migration_pkey" PRIMARY KEY (name);
CREATE INDEX "AuditEntry_companyId_seq_idx" ON public."AuditEntry" USING btree ("companyId", seq);
CREATE INDEX "AuditEntry_partnerId_seq_idx" ON public."AuditEntry" USING btree ("partnerId", seq);
CREATE INDEX "AuditEntry_seq_idx" ON public."AuditEntry" USING btree (seq);
CREATE INDEX "CalendarDay_toDate_idx" ON public."CalendarDay" USING btree ("toDate");
CREATE INDEX "CarShareGroup_companyId_createdAt_idx" ON public."CarShareGroup" USING btree ("companyId", "createdAt");
CREATE INDEX "CarShareProfile_companyId_idx" ON public."CarShareProfile" USING btree ("companyId");
CREATE INDEX "CarShareProfile_groupId_idx" ON public."CarShareProfile" USING btree ("groupId");
CREATE UNIQUE INDEX "Child_parentId_name_key" ON public."Child" USING btree ("parentId", name);
CREATE INDEX "CompanyRequest_companyId_state_requestedAt_idx" ON public."CompanyRequest" USING btree ("companyId", state, "requestedAt");
CREATE UNIQUE INDEX "CompanyRequest_userId_companyId_key" ON public."CompanyRequest" USING btree ("userId", "companyId");
CREATE UNIQUE INDEX "Company_city_name_key" ON public."Company" USING btree (city, name);
CREATE UNIQUE INDEX "Company_joinCode_key" ON public."Company" USING btree ("joinCode");
CREATE INDEX "DepartureChange_departureId_idx" ON public."DepartureChange" USING btree ("departureId");
CREATE INDEX "Departure_lineId_idx" ON public."Departure" USING btree ("lineId");
CREATE INDEX "LineMember_childId_idx" ON public."LineMember" USING btree ("childId");
CREATE INDEX "LineMember_lineId_state_idx" ON public."LineMember" USING btree ("lineId", state);
CREATE INDEX "LineMember_staffId_idx" ON public."LineMember" USING btree ("staffId");
CREATE INDEX "LineMember_userId_idx" ON public."LineMember" USING btree ("userId");
CREATE UNIQUE INDEX "Line_code_key" ON public."Line" USING btree (code);
CREATE INDEX "Line_companyId_idx" ON public."Line" USING btree ("companyId");
CREATE INDEX "Line_partnerId_idx" ON public."Line" USING btree ("partnerId");
CREATE INDEX "MemberSkip_memberId_idx" ON public."MemberSkip" USING btree ("memberId");
CREATE INDEX "Message_senderId_idx" ON public."Message" USING btree ("senderId");
CREATE UNIQUE INDEX "Message_threadId_clientId_key" ON public."Message" USING btree ("threadId", "clientId");
CREATE INDEX "Notification_createdAt_idx" ON public."Notification" USING btree ("createdAt");
CREATE INDEX "Notification_pushBy_idx" ON public."Notification" USING btree ("pushBy");
CREATE UNIQUE INDEX "Notification_userId_onceKey_key" ON public."Notification" USING btree ("userId", "onceKey");
CREATE INDEX "Notification_userId_seq_idx" ON public."Notification" USING btree ("userId", seq);
CREATE UNIQUE INDEX "Partner_city_name_key" ON public."Partner" USING btree (city, name);
CREATE INDEX "Payment_partnerId_paidAt_idx" ON public."Payment" USING btree ("partnerId", "paidAt");
CREATE UNIQUE INDEX "Payment_providerRef_key" ON public."Payment" USING btree ("providerRef");
CREATE INDEX "Payment_requestId_idx" ON public."Payment" USING btree ("requestId");
CREATE UNIQUE INDEX "Payment_seatId_key" ON public."Payment" USING btree ("seatId");
CREATE INDEX "PickupEvent_tripId_memberRef_idx" ON public."PickupEvent" USING btree ("tripId", "memberRef");
CREATE UNIQUE INDEX "PlanApproval_lineId_key" ON public."PlanApproval" USING btree ("lineId");
CREATE UNIQUE INDEX "Plan_siteId_number_key" ON public."Plan" USING btree ("siteId", number);
CREATE INDEX "Plan_state_idx" ON public."Plan" USING btree (state);
CREATE INDEX "RecurringBooking_departureId_idx" ON public."RecurringBooking" USING btree ("departureId");
CREATE UNIQUE INDEX "RecurringBooking_userId_clientId_key" ON public."RecurringBooking" USING btree ("userId", "clientId");
CREATE INDEX "RentalRequest_companyId_createdAt_idx" ON public."RentalRequest" USING btree ("companyId", "createdAt");
CREATE INDEX "Seat_memberId_idx" ON public."Seat" USING btree ("memberId");
CREATE INDEX "Seat_strikes" ON public."Seat" USING btree ("userId") WHERE (strike IS NOT NULL);
CREATE UNIQUE INDEX "Seat_tripId_memberId_key" ON public."Seat" USING btree ("tripId", "memberId");
CREATE INDEX "Seat_userId_boardAt_idx" ON public."Seat" USING btree ("userId", "boardAt");
CREATE UNIQUE INDEX "Seat_userId_clientId_key" ON public."Seat" USING btree ("userId", "clientId");
CREATE UNIQUE INDEX "Session_pushToken_key" ON public."Session" USING btree ("pushToken");
CREATE UNIQUE INDEX "Session_userId_deviceId_key" ON public."Session" USING btree ("userId", "deviceId");
CREATE UNIQUE INDEX "Shift_siteId_name_key" ON public."Shift" USING btree ("siteId", name);
CREATE UNIQUE INDEX "Site_companyId_name_key" ON public."Site" USING btree ("companyId", name);
CREATE INDEX "StaffMember_email_idx" ON public."StaffMember" USING btree (email);
CREATE INDEX "StaffMember_phone_idx" ON public."StaffMember" USING btree (phone);
CREATE INDEX "StaffMember_shiftId_idx" ON public."StaffMember" USING btree ("shiftId");
CREATE INDEX "StaffMember_siteId_pinSource_idx" ON public."StaffMember" USING btree ("siteId", "pinSource");
CREATE INDEX "StaffMember_userId_idx" ON public."StaffMember" USING btree ("userId");
CREATE INDEX "Stop_lat_lng_idx" ON public."Stop" USING btree (lat, lng);
CREATE INDEX "Stop_lineId_direction_order_idx" ON public."Stop" USING btree ("lineId", direction, "order");
CREATE INDEX "TripIssue_resolvedAt_idx" ON public."TripIssue" USING btree ("resolvedAt");
CREATE UNIQUE INDEX "TripIssue_tripId_key_key" ON public."TripIssue" USING btree ("tripId", key);
CREATE UNIQUE INDEX "TripRating_tripId_userId_key" ON public."TripRating" USING btree ("tripId", "userId");
CREATE INDEX "TripRating_userId_idx" ON public."TripRating" USING btree ("userId");
CREATE INDEX "Trip_companyId_serviceDate_idx" ON public."Trip" USING btree ("companyId", "serviceDate");
CREATE UNIQUE INDEX "Trip_departureId_serviceDate_key" ON public."Trip" USING btree ("departureId", "serviceDate");
CREATE INDEX "Trip_driverId_plannedStartAt_idx" ON public."Trip" USING btree ("driverId", "plannedStartAt");
CREATE INDEX "Trip_lineId_serviceDate_idx" ON public."Trip" USING btree ("lineId", "serviceDate");
CREATE INDEX "Trip_partnerId_serviceDate_idx" ON public."Trip" USING btree ("partnerId", "serviceDate");
CREATE INDEX "Trip_requestId_idx" ON public."Trip" USING btree ("requestId");
CREATE INDEX "Trip_riderId_idx" ON public."Trip" USING btree ("riderId");
CREATE INDEX "Trip_state_plannedStartAt_idx" ON public."Trip" USING btree (state, "plannedStartAt");
CREATE INDEX "Trip_vehicleId_plannedStartAt_idx" ON public."Trip" USING btree ("vehicleId", "plannedStartAt");
CREATE UNIQUE INDEX "User_authId_key" ON public."User" USING btree ("authId");
CREATE INDEX "User_companyId_idx" ON public."User" USING btree ("companyId");
CREATE UNIQUE INDEX "User_email_key" ON public."User" USING btree (email);
CREATE INDEX "User_managedCompanyId_idx" ON public."User" USING btree ("managedCompanyId");
CREATE INDEX "User_partnerId_idx" ON public."User" USING btree ("partnerId");
CREATE UNIQUE INDEX "User_phone_key" ON public."User" USING btree (phone);
CREATE INDEX "VehicleRequest_expiresAt_idx" ON public."VehicleRequest" USING btree ("expiresAt");
CREATE INDEX "VehicleRequest_partnerId_when_idx" ON public."VehicleRequest" USING btree ("partnerId", "when");
CREATE INDEX "VehicleRequest_state_city_when_idx" ON public."VehicleRequest" USING btree (state, city, "when");
CREATE UNIQUE INDEX "VehicleRequest_tripId_key" ON public."VehicleRequest" USING btree ("tripId");
CREATE UNIQUE INDEX "VehicleRequest_userId_clientId_key" ON public."VehicleRequest" USING btree ("userId", "clientId");
CREATE UNIQUE INDEX "Vehicle_partnerId_plate_key" ON public."Vehicle" USING btree ("partnerId", plate);
CREATE INDEX "WalkOn_tripId_idx" ON public."WalkOn" USING btree ("tripId");
CREATE TRIGGER recount_deleted AFTER DELETE ON public."Seat" REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.recount_seats();
CREATE TRIGGER recount_inserted AFTER INSERT ON public."Seat" REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.recount_seats();
CREATE TRIGGER recount_updated AFTER UPDATE ON public."Seat" REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.recount_seats();
ALTER TABLE ONLY public."AuditEntry"
    ADD CONSTRAINT "AuditEntry_actorId_fkey" FOREIGN KEY ("actorId") REFERENCES public."User"(id) ON UPDATE CASCADE ON DELETE SET NULL;
ALTER TABLE ONLY public."CarShareGroup"
    ADD CONSTRAINT "CarShareGroup_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public."Company"(id);
ALTER TABLE ONLY public."CarShareProfile"
    ADD CONSTRAINT "CarShareProfile_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public."Company"(id);
ALTER TABLE ONLY public."CarShareProfile"
    ADD CONSTRAINT "CarShareProfile_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES public."CarShareGroup"(id) ON UPDATE CASCADE ON DELETE SET NULL;
ALTER TABLE ONLY public."CarShareProfile"
    ADD CONSTRAINT "CarShareProfile_officeId_fkey" FOREIGN KEY ("officeId") REFERENCES public."Site"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."CarShareProfile"
    ADD CONSTRAINT "CarShareProfile_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."CarShareRate"
    ADD CONSTRAINT "CarShareRate_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public."Company"(id);
ALTER TABLE ONLY public."Child"
    ADD CONSTRAINT "Child_parentId_fkey" FOREIGN KEY ("parentId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."CompanyRequest"
    ADD CONSTRAINT "CompanyRequest_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public."Company"(id) ON UPDATE CASCADE ON DELETE RESTRICT;
ALTER TABLE ONLY public."CompanyRequest"
    ADD CONSTRAINT "CompanyRequest_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."DepartureChange"
    ADD CONSTRAINT "DepartureChange_departureId_fkey" FOREIGN KEY ("departureId") REFERENCES public."Departure"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."Departure"
    ADD CONSTRAINT "Departure_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES public."Line"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."LineMember"
    ADD CONSTRAINT "LineMember_homeStopId_fkey" FOREIGN KEY ("homeStopId") REFERENCES public."Stop"(id);
ALTER TABLE ONLY public."LineMember"
    ADD CONSTRAINT "LineMember_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES public."Line"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."LineMember"
    ADD CONSTRAINT "LineMember_stopId_fkey" FOREIGN KEY ("stopId") REFERENCES public."Stop"(id);
ALTER TABLE ONLY public."LineMember"
    ADD CONSTRAINT "LineMember_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."Line"
    ADD CONSTRAINT "Line_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public."Company"(id);
ALTER TABLE ONLY public."Line"
    ADD CONSTRAINT "Line_driverId_fkey" FOREIGN KEY ("driverId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."Line"
    ADD CONSTRAINT "Line_partnerId_fkey" FOREIGN KEY ("partnerId") REFERENCES public."Partner"(id);
ALTER TABLE ONLY public."Line"
    ADD CONSTRAINT "Line_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES public."Vehicle"(id);
ALTER TABLE ONLY public."MemberSkip"
    ADD CONSTRAINT "MemberSkip_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public."LineMember"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."Notification"
    ADD CONSTRAINT "Notification_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."User"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."PickupEvent"
    ADD CONSTRAINT "PickupEvent_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."PlanApproval"
    ADD CONSTRAINT "PlanApproval_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES public."Line"(id);
ALTER TABLE ONLY public."PlanApproval"
    ADD CONSTRAINT "PlanApproval_planId_fkey" FOREIGN KEY ("planId") REFERENCES public."Plan"(id) ON UPDATE CASCADE ON DELETE RESTRICT;
ALTER TABLE ONLY public."PlanUndo"
    ADD CONSTRAINT "PlanUndo_planId_fkey" FOREIGN KEY ("planId") REFERENCES public."Plan"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."Plan"
    ADD CONSTRAINT "Plan_siteId_fkey" FOREIGN KEY ("siteId") REFERENCES public."Site"(id);
ALTER TABLE ONLY public."RecurringBooking"
    ADD CONSTRAINT "RecurringBooking_departureId_fkey" FOREIGN KEY ("departureId") REFERENCES public."Departure"(id);
ALTER TABLE ONLY public."RecurringBooking"
    ADD CONSTRAINT "RecurringBooking_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."RecurringDate"
    ADD CONSTRAINT "RecurringDate_recurringId_fkey" FOREIGN KEY ("recurringId") REFERENCES public."RecurringBooking"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."RentalRequest"
    ADD CONSTRAINT "RentalRequest_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public."Company"(id);
ALTER TABLE ONLY public."RosterUpload"
    ADD CONSTRAINT "RosterUpload_siteId_fkey" FOREIGN KEY ("siteId") REFERENCES public."Site"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."Seat"
    ADD CONSTRAINT "Seat_memberId_fkey" FOREIGN KEY ("memberId") REFERENCES public."LineMember"(id) ON UPDATE CASCADE ON DELETE SET NULL;
ALTER TABLE ONLY public."Seat"
    ADD CONSTRAINT "Seat_recurringId_fkey" FOREIGN KEY ("recurringId") REFERENCES public."RecurringBooking"(id) ON UPDATE CASCADE ON DELETE SET NULL;
ALTER TABLE ONLY public."Seat"
    ADD CONSTRAINT "Seat_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."TripLoad"("tripId") ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."Session"
    ADD CONSTRAINT "Session_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."User"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."ShiftRotation"
    ADD CONSTRAINT "ShiftRotation_siteId_fkey" FOREIGN KEY ("siteId") REFERENCES public."Site"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."Shift"
    ADD CONSTRAINT "Shift_siteId_fkey" FOREIGN KEY ("siteId") REFERENCES public."Site"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."SitePlanSettings"
    ADD CONSTRAINT "SitePlanSettings_siteId_fkey" FOREIGN KEY ("siteId") REFERENCES public."Site"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."Site"
    ADD CONSTRAINT "Site_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public."Company"(id) ON UPDATE CASCADE ON DELETE RESTRICT;
ALTER TABLE ONLY public."StaffMember"
    ADD CONSTRAINT "StaffMember_shiftId_fkey" FOREIGN KEY ("shiftId") REFERENCES public."Shift"(id);
ALTER TABLE ONLY public."StaffMember"
    ADD CONSTRAINT "StaffMember_siteId_fkey" FOREIGN KEY ("siteId") REFERENCES public."Site"(id);
ALTER TABLE ONLY public."StaffMember"
    ADD CONSTRAINT "StaffMember_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."Stop"
    ADD CONSTRAINT "Stop_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES public."Line"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."TripAction"
    ADD CONSTRAINT "TripAction_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."TripIssue"
    ADD CONSTRAINT "TripIssue_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."TripLoad"
    ADD CONSTRAINT "TripLoad_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id) ON DELETE CASCADE;
ALTER TABLE ONLY public."TripProgress"
    ADD CONSTRAINT "TripProgress_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."TripRating"
    ADD CONSTRAINT "TripRating_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."TripStop"
    ADD CONSTRAINT "TripStop_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id) ON UPDATE CASCADE ON DELETE CASCADE;
ALTER TABLE ONLY public."Trip"
    ADD CONSTRAINT "Trip_departureId_fkey" FOREIGN KEY ("departureId") REFERENCES public."Departure"(id);
ALTER TABLE ONLY public."Trip"
    ADD CONSTRAINT "Trip_driverId_fkey" FOREIGN KEY ("driverId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."Trip"
    ADD CONSTRAINT "Trip_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES public."Line"(id);
ALTER TABLE ONLY public."Trip"
    ADD CONSTRAINT "Trip_partnerId_fkey" FOREIGN KEY ("partnerId") REFERENCES public."Partner"(id);
ALTER TABLE ONLY public."Trip"
    ADD CONSTRAINT "Trip_routeId_fkey" FOREIGN KEY ("routeId") REFERENCES public."TripRoute"(id) ON UPDATE CASCADE ON DELETE RESTRICT;
ALTER TABLE ONLY public."Trip"
    ADD CONSTRAINT "Trip_vehicleId_fkey" FOREIGN KEY ("vehicleId") REFERENCES public."Vehicle"(id);
ALTER TABLE ONLY public."User"
    ADD CONSTRAINT "User_companyId_fkey" FOREIGN KEY ("companyId") REFERENCES public."Company"(id);
ALTER TABLE ONLY public."User"
    ADD CONSTRAINT "User_managedCompanyId_fkey" FOREIGN KEY ("managedCompanyId") REFERENCES public."Company"(id);
ALTER TABLE ONLY public."User"
    ADD CONSTRAINT "User_partnerId_fkey" FOREIGN KEY ("partnerId") REFERENCES public."Partner"(id);
ALTER TABLE ONLY public."VehicleRequest"
    ADD CONSTRAINT "VehicleRequest_partnerId_fkey" FOREIGN KEY ("partnerId") REFERENCES public."Partner"(id);
ALTER TABLE ONLY public."VehicleRequest"
    ADD CONSTRAINT "VehicleRequest_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id);
ALTER TABLE ONLY public."VehicleRequest"
    ADD CONSTRAINT "VehicleRequest_userId_fkey" FOREIGN KEY ("userId") REFERENCES public."User"(id);
ALTER TABLE ONLY public."Vehicle"
    ADD CONSTRAINT "Vehicle_partnerId_fkey" FOREIGN KEY ("partnerId") REFERENCES public."Partner"(id) ON UPDATE CASCADE ON DELETE RESTRICT;
ALTER TABLE ONLY public."WalkOn"
    ADD CONSTRAINT "WalkOn_tripId_fkey" FOREIGN KEY ("tripId") REFERENCES public."Trip"(id) ON UPDATE CASCADE ON DELETE CASCADE;
