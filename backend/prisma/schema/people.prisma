enum City {
  cairo
  alexandria
}

enum Role {
  rider
  parent
  driver
  companyAdmin
  partner
  operator
}

enum Language {
  ar
  en
}

/// A deleted account keeps its row, emptied, so that trips stay whole and anonymous.
model User {
  id               String    @id @default(uuid()) @db.Uuid
  /// The subject of their access tokens.
  authId           String    @unique @default(uuid()) @db.Uuid
  name             String    @default("")
  displayName      String?
  phone            String?   @unique
  email            String?   @unique
  roles            Role[]
  city             City?
  language         Language  @default(ar)
  /// The company that they ride with.
  companyId        String?   @db.Uuid
  /// The company that they are an admin of.
  managedCompanyId String?   @db.Uuid
  /// The partner that they manage or drive for.
  partnerId        String?   @db.Uuid
  /// The name that their partner typed when it added them as a driver.
  listedName       String?
  /// That partner typed their email address, and not their mobile number.
  listedByEmail    Boolean   @default(false)
  /// Kinds of subject that they want in the inbox but not as a push alert.
  mutedSubjects    String[]  @default([])
  /// A city that is not served yet, where they asked for the service.
  wantedPlace      String?
  isSample         Boolean   @default(false)
  createdAt        DateTime  @db.Timestamptz(3)
  deletedAt        DateTime? @db.Timestamptz(3)

  sessions      Session[]
  notifications Notification[]
  auditEntries  AuditEntry[]

  @@index([companyId])
  @@index([managedCompanyId])
  @@index([partnerId])
}

/// One device's sign-in. Its refresh token is derived from `id` and `generation`, never stored.
model Session {
  id         String   @id @default(uuid()) @db.Uuid
  userId     String   @db.Uuid
  deviceId   String   @db.Uuid
  generation Int      @default(0)
  expiresAt  DateTime @db.Timestamptz(3)
  pushToken  String?  @unique

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@unique([userId, deviceId])
}

/// The latest code sent to a contact, with the counts that limit its use.
model SignInCode {
  contact     String   @id
  /// Null once it has been used.
  hash        String?
  tries       Int
  sentAt      DateTime @db.Timestamptz(3)
  windowStart DateTime @db.Timestamptz(3)
  windowSends Int
}

model Notification {
  id          String    @id @default(uuid()) @db.Uuid
  userId      String    @db.Uuid
  kind        String
  values      Json
  subjectType String?
  subjectId   String?
  /// A person gets one notice for each key.
  onceKey     String?
  createdAt   DateTime  @db.Timestamptz(3)
  seq         BigInt    @default(autoincrement())
  readAt      DateTime? @db.Timestamptz(3)
  /// Set while a push is owed. After this time it would be stale, and is dropped.
  pushBy      DateTime? @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@unique([userId, onceKey])
  @@index([userId, seq])
  @@index([pushBy])
  @@index([createdAt])
}

/// A push that Expo has accepted and whose receipt is still to be read.
model PushTicket {
  id     String   @id
  token  String
  sentAt DateTime @db.Timestamptz(3)
}

model AuditEntry {
  id        String   @id @default(uuid()) @db.Uuid
  seq       BigInt   @default(autoincrement())
  at        DateTime @db.Timestamptz(3)
  actorId   String?  @db.Uuid
  action    String
  labelAr   String
  labelEn   String
  subjectId String?
  companyId String?  @db.Uuid
  partnerId String?  @db.Uuid
  details   Json

  actor User? @relation(fields: [actorId], references: [id])

  @@index([seq])
  @@index([companyId, seq])
  @@index([partnerId, seq])
}

/// Lets one process at a time run a recurring job.
model JobLease {
  name      String   @id
  dueAt     DateTime @db.Timestamptz(3)
  heldUntil DateTime @db.Timestamptz(3)
}
