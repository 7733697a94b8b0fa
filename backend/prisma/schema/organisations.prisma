enum CompanyKind {
  company
  university
  school
}

enum VehicleCategory {
  sedan
  suv
  van
  minibus
  bus
  pickupTruck
  truck
}

model Company {
  id       String      @id @default(uuid()) @db.Uuid
  name     String
  kind     CompanyKind @default(company)
  city     City
  joinCode String      @unique

  sites    Site[]
  requests CompanyRequest[]

  @@unique([city, name])
}

/// A workplace, campus or school.
model Site {
  id        String @id @default(uuid()) @db.Uuid
  companyId String @db.Uuid
  name      String
  address   String
  lat       Float
  lng       Float

  company Company @relation(fields: [companyId], references: [id])
  shifts  Shift[]

  @@unique([companyId, name])
}

model Shift {
  id        String @id @default(uuid()) @db.Uuid
  siteId    String @db.Uuid
  name      String
  /// HH:mm in Cairo. An end at or before the start falls on the next day.
  startTime String
  endTime   String
  /// The days on which it starts, 0 for Sunday.
  days      Int[]

  site Site @relation(fields: [siteId], references: [id], onDelete: Cascade)

  @@unique([siteId, name])
}

enum CompanyRequestState {
  pending
  accepted
  declined
  removed
}

/// Someone who typed the company's code. It stays after a refusal, so that they cannot ask again.
model CompanyRequest {
  id          String              @id @default(uuid()) @db.Uuid
  companyId   String              @db.Uuid
  userId      String              @db.Uuid
  note        String?
  state       CompanyRequestState @default(pending)
  requestedAt DateTime            @db.Timestamptz(3)

  company Company @relation(fields: [companyId], references: [id])

  @@unique([userId, companyId])
  @@index([companyId, state, requestedAt])
}

model Partner {
  id            String  @id @default(uuid()) @db.Uuid
  name          String
  city          City
  dispatchPhone String?

  vehicles Vehicle[]

  @@unique([city, name])
}

model Vehicle {
  id         String          @id @default(uuid()) @db.Uuid
  partnerId  String          @db.Uuid
  plate      String
  category   VehicleCategory
  model      String?
  seats      Int
  capacityKg Int?
  active     Boolean         @default(true)

  partner Partner @relation(fields: [partnerId], references: [id])

  @@unique([partnerId, plate])
}
