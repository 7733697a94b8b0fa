enum VehicleRequestState {
  submitted
  quoted
  confirmed
  assigned
  in_progress
  completed
  cancelled
  expired
}

/// A one-time ride or haul. Its id is also its chat thread.
model VehicleRequest {
  id       String              @id @default(uuid()) @db.Uuid
  /// Null, with the places blanked, once the account is deleted.
  userId   String?             @db.Uuid
  /// Made by the phone, so that sending the form again adds nothing.
  clientId String              @db.Uuid
  city     City
  category VehicleCategory
  state    VehicleRequestState @default(submitted)

  /// { lat, lng, label }.
  pickup     Json
  dropoff    Json
  when       DateTime @db.Timestamptz(3)
  passengers Int?
  cargoNote  String?

  distanceM         Int
  estimatePiastres  Int
  pricePiastres     Int?
  /// Fixed with the quote, and owed only if the rider cancels after a vehicle is assigned.
  cancelFeePiastres Int?

  partnerId String? @db.Uuid
  tripId    String? @unique @db.Uuid

  createdAt DateTime  @db.Timestamptz(3)
  /// Set while it waits for a quote, a confirmation or a vehicle.
  expiresAt DateTime? @db.Timestamptz(3)

  @@unique([userId, clientId])
  @@index([state, city, when])
  @@index([partnerId, when])
  @@index([expiresAt])
}

/// The operator's own figures for a category. Without a row, the example applies.
model RequestRate {
  category          VehicleCategory @id
  seats             Int
  basePiastres      Int
  kmPiastres        Int
  cancelFeePiastres Int
}

enum RentalState {
  submitted
  offered
  accepted
  declined
}

model RentalRequest {
  id            String          @id @default(uuid()) @db.Uuid
  companyId     String          @db.Uuid
  category      VehicleCategory
  count         Int
  startDate     DateTime        @db.Date
  months        Int
  state         RentalState     @default(submitted)
  /// The offer, for one vehicle.
  monthPiastres Int?
  offerNote     String?
  createdAt     DateTime        @db.Timestamptz(3)

  @@index([companyId, createdAt])
}

model CarShareProfile {
  userId     String   @id @db.Uuid
  companyId  String   @db.Uuid
  /// A Site.
  officeId   String   @db.Uuid
  lat        Float
  lng        Float
  homeLabel  String
  arriveTime String
  leaveTime  String
  canDrive   Boolean
  groupId    String?  @db.Uuid
  savedAt    DateTime @db.Timestamptz(3)

  group CarShareGroup? @relation(fields: [groupId], references: [id], onDelete: SetNull)

  @@index([companyId])
  @@index([groupId])
}

/// With neither a driver nor a plate it is only a suggestion to the company, unseen by its members.
model CarShareGroup {
  id        String   @id @default(uuid()) @db.Uuid
  companyId String   @db.Uuid
  /// The member whose car it is.
  driverId  String?  @db.Uuid
  /// The company's vehicle.
  plate     String?
  model     String?
  /// A day's road distance there and back: everyone alone, and together.
  soloM     Int
  sharedM   Int
  createdAt DateTime @db.Timestamptz(3)

  members CarShareProfile[]

  @@index([companyId, createdAt])
}

/// What a company reckons that a car costs. Without a row, the example applies.
model CarShareRate {
  companyId  String @id @db.Uuid
  kmPiastres Int
}
