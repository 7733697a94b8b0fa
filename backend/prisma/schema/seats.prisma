/// The seats taken on each stretch of a trip. A trigger on Seat keeps `taken`, a check holds it
/// within `seats`, and every writer of a trip's seats locks this row first.
model TripLoad {
  tripId   String  @id @db.Uuid
  seats    Int
  /// By stretch, from the first stop on. Stretches past the end of the list are empty.
  taken    Int[]
  /// False once the trip is cancelled or over.
  open     Boolean @default(true)

  ledger Seat[]
}

enum SeatState {
  held
  waiting
  /// The member is not riding.
  skipped
  /// Marked as a no-show, which frees the rest of the way.
  missed
  /// Given up by the rider, or ended with their membership.
  cancelled
  /// Taken back by the service: the trip was cancelled, or it left while they were waiting.
  released
}

enum StrikeKind {
  lateCancel
  noShow
}

/// The ledger: a member's standing seat (with `memberId`) or a booking (without).
model Seat {
  id        String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  tripId    String    @db.Uuid
  state     SeatState
  fromOrder Int
  toOrder   Int
  boardAt   DateTime  @db.Timestamptz(3)
  alightAt  DateTime  @db.Timestamptz(3)
  memberId  String?   @db.Uuid
  /// The rider's account or, with `childId`, the guardian's.
  userId    String?   @db.Uuid
  childId   String?   @db.Uuid
  /// The name that drivers see.
  name      String
  seq       BigInt    @default(autoincrement())
  createdAt DateTime  @db.Timestamptz(3)

  /// It lost its seat to a smaller vehicle, and so waits at the head of the list.
  bumped     Boolean   @default(false)
  promotedAt DateTime? @db.Timestamptz(3)
  boardedAt  DateTime? @db.Timestamptz(3)

  clientId     String?     @db.Uuid
  recurringId  String?     @db.Uuid
  farePiastres Int         @default(0)
  payer        FarePayer?
  strike       StrikeKind?
  struckAt     DateTime?   @db.Timestamptz(3)

  load      TripLoad          @relation(fields: [tripId], references: [tripId], onDelete: Cascade)
  member    LineMember?       @relation(fields: [memberId], references: [id])
  recurring RecurringBooking? @relation(fields: [recurringId], references: [id])

  @@unique([tripId, memberId])
  @@unique([userId, clientId])
  @@index([userId, boardAt])
  @@index([memberId])
}

/// A commute that books itself as new trips appear.
model RecurringBooking {
  id          String    @id @default(uuid()) @db.Uuid
  userId      String    @db.Uuid
  childId     String?   @db.Uuid
  lineId      String    @db.Uuid
  direction   Direction
  fromStopId  String    @db.Uuid
  toStopId    String    @db.Uuid
  departureId String @db.Uuid
  days        Int[]
  fromDate    DateTime  @db.Date
  clientId    String    @db.Uuid
  createdAt   DateTime  @db.Timestamptz(3)
  endedAt     DateTime? @db.Timestamptz(3)

  seats Seat[]
  dates RecurringDate[]

  @@unique([userId, clientId])
  @@index([departureId])
}

/// A date that a recurring booking has dealt with, so that it is tried and reported only once.
model RecurringDate {
  recurringId String   @db.Uuid
  date        DateTime @db.Date
  outcome     String

  recurring RecurringBooking @relation(fields: [recurringId], references: [id], onDelete: Cascade)

  @@id([recurringId, date])
}

/// A rider's saved home or work.
model SavedPlace {
  userId String @db.Uuid
  kind   String
  label  String
  lat    Float
  lng    Float

  @@id([userId, kind])
}

/// Searches that found no seat, by day. Ends are rounded to a grid and no rider is named.
model UnmetDemand {
  city     City
  date     DateTime @db.Date
  hour     Int
  fromLat  Float
  fromLng  Float
  toLat    Float
  toLng    Float
  searches Int

  @@id([city, date, hour, fromLat, fromLng, toLat, toLng])
}

enum PaymentState {
  pending
  paid
  failed
  refunded
}

model Payment {
  id             String       @id @default(uuid()) @db.Uuid
  seatId         String?      @unique @db.Uuid
  requestId      String?      @db.Uuid
  amountPiastres Int
  state          PaymentState
  /// Names what is paid for, such as `seat:<id>`. Being unique, it makes a retry harmless.
  providerRef    String       @unique
  partnerId      String?      @db.Uuid
  /// The driver who took the cash.
  collectedById  String?      @db.Uuid
  createdAt      DateTime     @db.Timestamptz(3)
  paidAt         DateTime?    @db.Timestamptz(3)

  @@index([requestId])
  @@index([partnerId, paidAt])
}
