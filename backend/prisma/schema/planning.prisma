/// Worst first, which is the order that addresses are reviewed in.
enum PinSource {
  none
  area
  street
  exact
  file
  admin
  rider
}

/// A roster row: the company's own record of a person, who may have no account.
model StaffMember {
  id        String    @id @default(uuid()) @db.Uuid
  companyId String    @db.Uuid
  siteId    String    @db.Uuid
  shiftId   String    @db.Uuid
  staffNo   String?
  name      String
  /// A pupil's is their guardian's.
  phone     String?
  email     String?
  address   String
  /// Name, number, phone and address with their spelling folded, for searching.
  searchKey String
  lat       Float?
  lng       Float?
  pinSource PinSource
  /// The pin as the last file gave it, so that importing it again does not undo a correction.
  filePin   String?
  /// When a start, a move or a change of shift takes effect. The row already holds the new values.
  fromDate  DateTime? @db.Date
  /// The first day on which they no longer ride.
  leavesOn  DateTime? @db.Date
  /// The rider's account or, for a pupil, the guardian's.
  userId    String?   @db.Uuid
  childId   String?   @db.Uuid
  /// False after a refusal, an unlinking or a deleted account, until the admin invites again.
  invited   Boolean   @default(true)

  @@index([siteId, pinSource])
  @@index([shiftId])
  @@index([phone])
  @@index([email])
  @@index([userId])
}

/// An uploaded table, kept for a day while the admin looks at its preview.
model RosterUpload {
  id        String   @id @default(uuid()) @db.Uuid
  siteId    String   @db.Uuid
  fileName  String
  grid      Json
  createdAt DateTime @db.Timestamptz(3)
}

/// Each week, the people of every listed shift move on to the next one.
model ShiftRotation {
  siteId   String   @id @db.Uuid
  shiftIds String[] @db.Uuid
  fromDate DateTime @db.Date
}

model SitePlanSettings {
  siteId   String @id @db.Uuid
  settings Json
}

enum PlanState {
  queued
  running
  ready
  failed
}

/// One planning run. The JSON columns hold the contracts' types of the same names.
model Plan {
  id            String    @id @default(uuid()) @db.Uuid
  companyId     String    @db.Uuid
  siteId        String    @db.Uuid
  number        Int
  state         PlanState @default(queued)
  createdAt     DateTime  @db.Timestamptz(3)
  revision      Int       @default(0)
  fewestChanges Boolean
  estimated     Boolean
  maxWalkM      Int
  maxRideMin    Int
  searchS       Int
  inputs        Json
  /// The lines to start from, and the seats that people held on running lines.
  start         Json
  before        Json
  result        Json?
  figures       Json?
  clustering    Json?
  curve         Json      @default("[]")

  stopping    Boolean   @default(false)
  /// Counts the claims of the present search. Only the latest claimant may write.
  attempt     Int       @default(0)
  /// A search whose process died is claimed again once this is stale.
  heartbeatAt DateTime? @db.Timestamptz(3)

  undos     PlanUndo[]
  approvals PlanApproval[]

  @@unique([siteId, number])
  @@index([state])
}

/// A plan's result as it stood at one revision.
model PlanUndo {
  planId   String @db.Uuid
  revision Int
  result   Json

  plan Plan @relation(fields: [planId], references: [id], onDelete: Cascade)

  @@id([planId, revision])
}

/// The real line that a proposed one became or continued. Its key makes a second approval impossible.
model PlanApproval {
  planId      String    @db.Uuid
  number      Int
  lineId      String    @db.Uuid
  startsOn    DateTime  @db.Date
  vehicleType String
  /// For a rotating crew: its departure times for each week of the cycle.
  rotation    Json?
  /// The first day whose times have not been written to the line yet.
  rotatedTo   DateTime? @db.Date

  plan Plan @relation(fields: [planId], references: [id])

  @@id([planId, number])
  @@index([lineId])
}
