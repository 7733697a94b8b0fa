enum CalendarKind {
  holiday
  extraDay
  shiftedHours
}

/// A run of service dates that differ from the timetable, for a city or for one company.
model CalendarDay {
  id             String       @id @default(uuid()) @db.Uuid
  city           City?
  companyId      String?      @db.Uuid
  kind           CalendarKind
  name           String
  fromDate       DateTime     @db.Date
  toDate         DateTime     @db.Date
  toSiteShiftMin Int          @default(0)
  toHomeShiftMin Int          @default(0)
  updatedAt      DateTime     @db.Timestamptz(3)

  @@index([toDate])
}

enum TripState {
  scheduled
  started
  completed
  cancelled
}

enum TripCancelCause {
  /// The line, departure or calendar no longer has it. It comes back if they do.
  timetable
  holiday
  dispatcher
  /// Nobody started it.
  notRun
}

enum TripEndCause {
  driver
  dispatcher
  cutShort
  /// Nobody ended it.
  forgotten
}

/// A departure on a date, an extra run of a line (no departure), or a one-off (no line).
model Trip {
  id          String     @id @default(uuid()) @db.Uuid
  lineId      String?    @db.Uuid
  departureId String?    @db.Uuid
  requestId   String?    @db.Uuid
  /// The one rider of a one-off trip, which has no seats.
  riderId     String?    @db.Uuid
  companyId   String?    @db.Uuid
  partnerId   String     @db.Uuid
  city        City
  name        String
  school      Boolean    @default(false)
  direction   Direction?
  serviceDate DateTime   @db.Date
  state       TripState  @default(scheduled)
  simulated   Boolean    @default(false)
  /// Whether the line's members have their standing seats on it.
  forMembers  Boolean    @default(false)

  plannedStartAt   DateTime @db.Timestamptz(3)
  plannedEndAt     DateTime @db.Timestamptz(3)
  /// Announced by the dispatcher. Planned times leave it out.
  delayS           Int      @default(0)
  plannedDistanceM Int
  routeId          String
  /// The line's agreed rate when the trip was last planned.
  ratePiastres     Int?

  /// A User id.
  driverId        String   @db.Uuid
  vehicleId       String   @db.Uuid
  capacity        Int
  /// The dispatcher chose this crew, so changes to the line leave it alone.
  crewPinned      Boolean  @default(false)
  /// Their phones may still hold work on this trip.
  formerDriverIds String[] @default([]) @db.Uuid

  startedAt   DateTime?        @db.Timestamptz(3)
  /// When it last passed to another driver while running.
  handedOverAt DateTime? @db.Timestamptz(3)
  endedAt     DateTime?        @db.Timestamptz(3)
  endCause    TripEndCause?
  cancelCause TripCancelCause?
  /// Why it was delayed, cancelled or cut short, as riders read it.
  note        String?
  maxSpeedKmh Float            @default(0)
  distanceM   Int              @default(0)

  route    TripRoute     @relation(fields: [routeId], references: [id])
  stops    TripStop[]
  progress TripProgress?
  actions  TripAction[]
  pickups  PickupEvent[]
  walkOns  WalkOn[]
  issues   TripIssue[]
  ratings  TripRating[]

  @@unique([departureId, serviceDate])
  @@index([serviceDate, city])
  @@index([lineId, serviceDate])
  @@index([partnerId, serviceDate])
  @@index([companyId, serviceDate])
  @@index([driverId, plannedStartAt])
  @@index([vehicleId, plannedStartAt])
  @@index([state, plannedStartAt])
  @@index([requestId])
  @@index([riderId])
}

/// The road and stops that trips follow. Never edited, and shared by every trip that has the same.
model TripRoute {
  /// A hash of the stops and the road.
  id   String @id
  /// LatLng[].
  path Json

  trips Trip[]
}

model TripStop {
  tripId     String    @db.Uuid
  order      Int
  /// The line's Stop, or an id of its own on a one-off trip.
  stopId     String    @db.Uuid
  nameAr     String
  nameEn     String
  lat        Float
  lng        Float
  alongM     Int
  plannedAt  DateTime  @db.Timestamptz(3)
  arrivedAt  DateTime? @db.Timestamptz(3)
  departedAt DateTime? @db.Timestamptz(3)
  skipped    Boolean   @default(false)

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@id([tripId, order])
}

/// Every client id that a trip has accepted, so that a repeat changes nothing.
model TripAction {
  clientId String @db.Uuid
  tripId   String @db.Uuid
  /// It was recorded although the trip had been cancelled, swapped or closed.
  conflict Boolean

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@id([tripId, clientId])
}

enum PickupStatus {
  pending
  picked_up
  no_show
  dropped
}

/// One mark. Never deleted: an undo is a later mark.
model PickupEvent {
  id        String       @id @default(uuid()) @db.Uuid
  tripId    String       @db.Uuid
  stopId    String       @db.Uuid
  /// A Seat, a WalkOn, or the trip's own id for the rider of a one-off trip.
  memberRef String       @db.Uuid
  status    PickupStatus
  at        DateTime     @db.Timestamptz(3)
  /// The mark that gives this passenger's status now.
  current   Boolean
  clientId  String       @db.Uuid
  authorId  String       @db.Uuid
  /// The sign-in that made it. `seq` orders the marks of one.
  source    String
  seq       Float

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@index([tripId, memberRef])
}

/// Someone who boarded without a seat.
model WalkOn {
  id        String  @id @db.Uuid
  tripId    String  @db.Uuid
  name      String?
  fromOrder Int
  toOrder   Int

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@index([tripId])
}

/// What a driver's phone reported, one a second at most. Read it through TrackService, which
/// leaves out the impossible: that depends on a fix's neighbours, and they may arrive later.
model LocationFix {
  tripId   String   @db.Uuid
  at       DateTime @db.Timestamptz(3)
  lat      Float
  lng      Float
  speedKmh Float?
  heading  Float?

  @@id([tripId, at])
}

/// Where a trip is now. Made at the start; the position is null until the first point.
model TripProgress {
  tripId    String    @id @db.Uuid
  at        DateTime? @db.Timestamptz(3)
  lat       Float?
  lng       Float?
  speedKmh  Float?
  heading   Float?
  /// The first stop that the vehicle has not left.
  nextOrder Int       @default(0)
  atStop    Boolean   @default(false)
  /// Behind the planned times, an announced delay included. Negative when early.
  lateS     Int       @default(0)
  offRoute  Boolean   @default(false)
  /// Seconds from `at` to each stop, null where it is passed.
  etaS      Json      @default("[]")
  /// The tracker's working memory.
  state     Json
  /// The expected seconds to each stop from the one before, learned from earlier trips.
  stretchS  Int[]
  /// The expected seconds at each stop.
  dwellS    Int[]     @default([])

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)
}

enum TripIssueKind {
  breakdown
  conflict
  forgotten
  notRun
  endRefused
  doubleBooked
  overCapacity
  skippedStop
  speeding
  offRoute
  riderProblem
}

/// Something that a dispatcher should look at.
model TripIssue {
  id           String        @id @default(uuid()) @db.Uuid
  tripId       String        @db.Uuid
  kind         TripIssueKind
  /// Raising the same key again on a trip adds nothing.
  key          String
  /// By kind: the problem's topic, the conflict's cause, the stop's order or the speed.
  detail       String?
  note         String?
  reporterId   String?       @db.Uuid
  at           DateTime      @db.Timestamptz(3)
  resolvedAt   DateTime?     @db.Timestamptz(3)
  resolvedById String?       @db.Uuid

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@unique([tripId, key])
  @@index([resolvedAt])
}

model TripRating {
  id      String  @id @default(uuid()) @db.Uuid
  tripId  String  @db.Uuid
  /// Null once the account is deleted.
  userId  String? @db.Uuid
  stars   Int
  comment String?

  trip Trip @relation(fields: [tripId], references: [id], onDelete: Cascade)

  @@unique([tripId, userId])
  @@index([userId])
}

model Message {
  /// A trip or a vehicle request.
  threadId String   @db.Uuid
  /// Counts from 1 in each thread, in the order of arrival.
  number   Int
  clientId String   @db.Uuid
  /// Null, with an empty text, once the account is deleted.
  senderId String?  @db.Uuid
  /// `driver`, `rider` or `dispatch`.
  role     String
  text     String
  sentAt   DateTime @db.Timestamptz(3)

  @@id([threadId, number])
  @@unique([threadId, clientId])
  @@index([senderId])
}

model ThreadRead {
  userId   String @db.Uuid
  threadId String @db.Uuid
  number   Int

  @@id([userId, threadId])
}
