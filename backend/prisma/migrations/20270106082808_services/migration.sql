-- CreateEnum
CREATE TYPE "VehicleRequestState" AS ENUM ('submitted', 'quoted', 'confirmed', 'assigned', 'in_progress', 'completed', 'cancelled', 'expired');

-- CreateEnum
CREATE TYPE "RentalState" AS ENUM ('submitted', 'offered', 'accepted', 'declined');

-- CreateTable
CREATE TABLE "VehicleRequest" (
    "id" UUID NOT NULL,
    "userId" UUID,
    "clientId" UUID NOT NULL,
    "city" "City" NOT NULL,
    "category" "VehicleCategory" NOT NULL,
    "state" "VehicleRequestState" NOT NULL DEFAULT 'submitted',
    "pickup" JSONB NOT NULL,
    "dropoff" JSONB NOT NULL,
    "when" TIMESTAMPTZ(3) NOT NULL,
    "passengers" INTEGER,
    "cargoNote" TEXT,
    "distanceM" INTEGER NOT NULL,
    "estimatePiastres" INTEGER NOT NULL,
    "pricePiastres" INTEGER,
    "cancelFeePiastres" INTEGER,
    "partnerId" UUID,
    "tripId" UUID,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "expiresAt" TIMESTAMPTZ(3),

    CONSTRAINT "VehicleRequest_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "RequestRate" (
    "category" "VehicleCategory" NOT NULL,
    "seats" INTEGER NOT NULL,
    "basePiastres" INTEGER NOT NULL,
    "kmPiastres" INTEGER NOT NULL,
    "cancelFeePiastres" INTEGER NOT NULL,

    CONSTRAINT "RequestRate_pkey" PRIMARY KEY ("category")
);

-- CreateTable
CREATE TABLE "RentalRequest" (
    "id" UUID NOT NULL,
    "companyId" UUID NOT NULL,
    "category" "VehicleCategory" NOT NULL,
    "count" INTEGER NOT NULL,
    "startDate" DATE NOT NULL,
    "months" INTEGER NOT NULL,
    "state" "RentalState" NOT NULL DEFAULT 'submitted',
    "monthPiastres" INTEGER,
    "offerNote" TEXT,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "RentalRequest_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "CarShareProfile" (
    "userId" UUID NOT NULL,
    "companyId" UUID NOT NULL,
    "officeId" UUID NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "homeLabel" TEXT NOT NULL,
    "arriveTime" TEXT NOT NULL,
    "leaveTime" TEXT NOT NULL,
    "canDrive" BOOLEAN NOT NULL,
    "groupId" UUID,
    "savedAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "CarShareProfile_pkey" PRIMARY KEY ("userId")
);

-- CreateTable
CREATE TABLE "CarShareGroup" (
    "id" UUID NOT NULL,
    "companyId" UUID NOT NULL,
    "driverId" UUID,
    "plate" TEXT,
    "model" TEXT,
    "soloM" INTEGER NOT NULL,
    "sharedM" INTEGER NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "CarShareGroup_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "CarShareRate" (
    "companyId" UUID NOT NULL,
    "kmPiastres" INTEGER NOT NULL,

    CONSTRAINT "CarShareRate_pkey" PRIMARY KEY ("companyId")
);

-- CreateIndex
CREATE UNIQUE INDEX "VehicleRequest_tripId_key" ON "VehicleRequest"("tripId");

-- CreateIndex
CREATE INDEX "VehicleRequest_state_city_when_idx" ON "VehicleRequest"("state", "city", "when");

-- CreateIndex
CREATE INDEX "VehicleRequest_partnerId_when_idx" ON "VehicleRequest"("partnerId", "when");

-- CreateIndex
CREATE INDEX "VehicleRequest_expiresAt_idx" ON "VehicleRequest"("expiresAt");

-- CreateIndex
CREATE UNIQUE INDEX "VehicleRequest_userId_clientId_key" ON "VehicleRequest"("userId", "clientId");

-- CreateIndex
CREATE INDEX "RentalRequest_companyId_createdAt_idx" ON "RentalRequest"("companyId", "createdAt");

-- CreateIndex
CREATE INDEX "CarShareProfile_companyId_idx" ON "CarShareProfile"("companyId");

-- CreateIndex
CREATE INDEX "CarShareProfile_groupId_idx" ON "CarShareProfile"("groupId");

-- CreateIndex
CREATE INDEX "CarShareGroup_companyId_createdAt_idx" ON "CarShareGroup"("companyId", "createdAt");

-- AddForeignKey
ALTER TABLE "CarShareProfile" ADD CONSTRAINT "CarShareProfile_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES "CarShareGroup"("id") ON DELETE SET NULL ON UPDATE CASCADE;

ALTER TABLE "VehicleRequest"
  ADD FOREIGN KEY ("userId") REFERENCES "User",
  ADD FOREIGN KEY ("partnerId") REFERENCES "Partner",
  ADD FOREIGN KEY ("tripId") REFERENCES "Trip";
ALTER TABLE "RentalRequest" ADD FOREIGN KEY ("companyId") REFERENCES "Company";
ALTER TABLE "CarShareProfile"
  ADD FOREIGN KEY ("userId") REFERENCES "User",
  ADD FOREIGN KEY ("companyId") REFERENCES "Company",
  ADD FOREIGN KEY ("officeId") REFERENCES "Site" ON DELETE CASCADE;
ALTER TABLE "CarShareGroup" ADD FOREIGN KEY ("companyId") REFERENCES "Company";
ALTER TABLE "CarShareRate" ADD FOREIGN KEY ("companyId") REFERENCES "Company";
