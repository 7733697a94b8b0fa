enum LineKind {
  employee
  university
  school
  private
}

enum LineStatus {
  proposed
  active
  paused
  archived
}

enum Direction {
  toSite
  toHome
}

enum OfferState {
  none
  offered
  accepted
  declined
}

enum BookingAudience {
  closed
  company
  public
}

enum FarePayer {
  employer
  rider
}

model Line {
  id               String     @id @default(uuid()) @db.Uuid
  code             String     @unique
  name             String
  kind             LineKind
  status           LineStatus @default(proposed)
  city             City
  companyId        String?    @db.Uuid
  siteId           String?    @db.Uuid
  shiftId          String?    @db.Uuid
  planId           String?    @db.Uuid
  requiresApproval Boolean    @default(false)
  createdAt        DateTime   @db.Timestamptz(3)

  partnerId    String?    @db.Uuid
  offerState   OfferState @default(none)
  /// What the company pays the partner for one trip.
  ratePiastres Int?
  vehicleId    String?    @db.Uuid
  /// A User id.
  driverId     String?    @db.Uuid
  /// The planned size until a vehicle is assigned, then that vehicle's seats.
  seats        Int

  audience          BookingAudience @default(closed)
  payer             FarePayer       @default(rider)
  baseFarePiastres  Int             @default(0)
  /// Zero makes the fare flat.
  farePerKmPiastres Int             @default(0)
  freeCancelMin     Int             @default(60)
  strikeLimit       Int             @default(3)
  strikeWindowDays  Int             @default(30)
  restrictionDays   Int             @default(7)

  stops      Stop[]
  departures Departure[]
  members    LineMember[]

  formerRoutes FormerRoute[]

  @@index([companyId])
  @@index([partnerId])
}

/// One kerb of one direction. The site is the last stop to the site and the first going home.
model Stop {
  id           String    @id @default(uuid()) @db.Uuid
  lineId       String    @db.Uuid
  direction    Direction
  order        Int
  nameAr       String
  nameEn       String
  lat          Float
  lng          Float
  /// Both are counted from the direction's first stop.
  offsetS      Int
  alongM       Int
  /// The road from the stop before, as LatLng[]. Empty for the first stop.
  path         Json
  /// A removed stop stays, so that its seats can follow it to the stop that replaced it.
  removedAt    DateTime? @db.Timestamptz(3)
  replacedById String?   @db.Uuid

  line Line @relation(fields: [lineId], references: [id], onDelete: Cascade)

  @@index([lineId, direction, order])
  @@index([lat, lng])
}

/// The stops and times that a re-planned line keeps to until its new ones begin.
model FormerRoute {
  lineId   String   @db.Uuid
  lastDate DateTime @db.Date
  /// Stop[], both ways.
  stops    Json
  times    Json

  line Line @relation(fields: [lineId], references: [id], onDelete: Cascade)

  @@id([lineId, lastDate])
}

model Departure {
  id         String    @id @default(uuid()) @db.Uuid
  lineId     String    @db.Uuid
  direction  Direction
  /// Days of the service date, 0 for Sunday.
  days       Int[]
  /// HH:mm in Cairo, at the first stop.
  departTime String
  /// 1 when the bus leaves on the day after its service date, as a night shift's trip home does.
  dayOffset  Int       @default(0)
  validFrom  DateTime? @db.Date
  /// The last day that it runs.
  validTo    DateTime? @db.Date
  vehicleId  String?   @db.Uuid
  driverId   String?   @db.Uuid
  /// Whether members have their standing seats on it. Other departures are only booked.
  forMembers Boolean   @default(true)
  /// A removed departure makes no more trips, and stays for those that it made.
  removedAt  DateTime? @db.Timestamptz(3)

  line    Line              @relation(fields: [lineId], references: [id], onDelete: Cascade)
  changes DepartureChange[]

  @@index([lineId])
}

/// Another time for a range of service dates. The departure keeps its trips, and they their seats.
model DepartureChange {
  id          String    @id @default(uuid()) @db.Uuid
  departureId String    @db.Uuid
  fromDate    DateTime  @db.Date
  toDate      DateTime? @db.Date
  departTime  String
  dayOffset   Int       @default(0)

  departure Departure @relation(fields: [departureId], references: [id], onDelete: Cascade)

  @@index([departureId])
}

enum MemberState {
  pending
  waitlisted
  active
  left
  removed
  declined
}

/// A person's place on a line. `userId` is the rider's account or, with `childId`, the guardian's.
model LineMember {
  id         String      @id @default(uuid()) @db.Uuid
  lineId     String      @db.Uuid
  state      MemberState
  userId     String?     @db.Uuid
  childId    String?     @db.Uuid
  staffId    String?     @db.Uuid
  /// The name that drivers see.
  name       String
  stopId     String      @db.Uuid
  /// Where they get off going home. Null on a line with no way home.
  homeStopId String?     @db.Uuid
  walkM      Int?
  /// The walk was measured from a home that is known only to its street or district.
  approximate Boolean @default(false)
  validFrom  DateTime    @db.Date
  /// The last day that they ride.
  validTo    DateTime?   @db.Date
  joinedAt   DateTime    @db.Timestamptz(3)
  seq        Int         @default(autoincrement())

  line  Line         @relation(fields: [lineId], references: [id], onDelete: Cascade)
  skips MemberSkip[]
  seats Seat[]

  @@index([lineId, state])
  @@index([userId])
  @@index([childId])
  @@index([staffId])
}

/// "Not riding" for a range of service dates, in one direction or both.
model MemberSkip {
  id        String     @id @default(uuid()) @db.Uuid
  memberId  String     @db.Uuid
  fromDate  DateTime   @db.Date
  toDate    DateTime   @db.Date
  direction Direction?

  member LineMember @relation(fields: [memberId], references: [id], onDelete: Cascade)

  @@index([memberId])
}
