-- CreateEnum
CREATE TYPE "PinSource" AS ENUM ('none', 'area', 'street', 'exact', 'file', 'admin', 'rider');

-- CreateEnum
CREATE TYPE "PlanState" AS ENUM ('queued', 'running', 'ready', 'failed');

-- CreateTable
CREATE TABLE "StaffMember" (
    "id" UUID NOT NULL,
    "companyId" UUID NOT NULL,
    "siteId" UUID NOT NULL,
    "shiftId" UUID NOT NULL,
    "staffNo" TEXT,
    "name" TEXT NOT NULL,
    "phone" TEXT,
    "email" TEXT,
    "address" TEXT NOT NULL,
    "searchKey" TEXT NOT NULL,
    "lat" DOUBLE PRECISION,
    "lng" DOUBLE PRECISION,
    "pinSource" "PinSource" NOT NULL,
    "filePin" TEXT,
    "fromDate" DATE,
    "leavesOn" DATE,
    "userId" UUID,
    "childId" UUID,
    "invited" BOOLEAN NOT NULL DEFAULT true,

    CONSTRAINT "StaffMember_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "RosterUpload" (
    "id" UUID NOT NULL,
    "siteId" UUID NOT NULL,
    "fileName" TEXT NOT NULL,
    "grid" JSONB NOT NULL,
    "createdAt" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "RosterUpload_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "ShiftRotation" (
    "siteId" UUID NOT NULL,
    "shiftIds" UUID[],
    "fromDate" DATE NOT NULL,

    CONSTRAINT "ShiftRotation_pkey" PRIMARY KEY ("siteId")
);

-- CreateTable
CREATE TABLE "SitePlanSettings" (
    "siteId" UUID NOT NULL,
    "settings" JSONB NOT NULL,

    CONSTRAINT "SitePlanSettings_pkey" PRIMARY KEY ("siteId")
);

-- CreateTable
CREATE TABLE "Plan" (
    "id" UUID NOT NULL,
    "companyId" UUID NOT NULL,
    "siteId" UUID NOT NULL,
    "number" INTEGER NOT NULL,
    "state" "PlanState" NOT NULL DEFAULT 'queued',
    "createdAt" TIMESTAMPTZ(3) NOT NULL,
    "revision" INTEGER NOT NULL DEFAULT 0,
    "fewestChanges" BOOLEAN NOT NULL,
    "estimated" BOOLEAN NOT NULL,
    "maxWalkM" INTEGER NOT NULL,
    "maxRideMin" INTEGER NOT NULL,
    "searchS" INTEGER NOT NULL,
    "inputs" JSONB NOT NULL,
    "start" JSONB NOT NULL,
    "before" JSONB NOT NULL,
    "result" JSONB,
    "figures" JSONB,
    "clustering" JSONB,
    "curve" JSONB NOT NULL DEFAULT '[]',
    "stopping" BOOLEAN NOT NULL DEFAULT false,
    "attempt" INTEGER NOT NULL DEFAULT 0,
    "heartbeatAt" TIMESTAMPTZ(3),

    CONSTRAINT "Plan_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "PlanUndo" (
    "planId" UUID NOT NULL,
    "revision" INTEGER NOT NULL,
    "result" JSONB NOT NULL,

    CONSTRAINT "PlanUndo_pkey" PRIMARY KEY ("planId","revision")
);

-- CreateTable
CREATE TABLE "PlanApproval" (
    "planId" UUID NOT NULL,
    "number" INTEGER NOT NULL,
    "lineId" UUID NOT NULL,
    "startsOn" DATE NOT NULL,
    "vehicleType" TEXT NOT NULL,
    "rotation" JSONB,
    "rotatedTo" DATE,

    CONSTRAINT "PlanApproval_pkey" PRIMARY KEY ("planId","number")
);

-- CreateIndex
CREATE INDEX "StaffMember_siteId_pinSource_idx" ON "StaffMember"("siteId", "pinSource");

-- CreateIndex
CREATE INDEX "StaffMember_shiftId_idx" ON "StaffMember"("shiftId");

-- CreateIndex
CREATE INDEX "StaffMember_phone_idx" ON "StaffMember"("phone");

-- CreateIndex
CREATE INDEX "StaffMember_email_idx" ON "StaffMember"("email");

-- CreateIndex
CREATE INDEX "StaffMember_userId_idx" ON "StaffMember"("userId");

-- CreateIndex
CREATE INDEX "Plan_state_idx" ON "Plan"("state");

-- CreateIndex
CREATE UNIQUE INDEX "Plan_siteId_number_key" ON "Plan"("siteId", "number");

-- CreateIndex
CREATE UNIQUE INDEX "PlanApproval_lineId_key" ON "PlanApproval"("lineId");

-- AddForeignKey
ALTER TABLE "PlanUndo" ADD CONSTRAINT "PlanUndo_planId_fkey" FOREIGN KEY ("planId") REFERENCES "Plan"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- AddForeignKey
ALTER TABLE "PlanApproval" ADD CONSTRAINT "PlanApproval_planId_fkey" FOREIGN KEY ("planId") REFERENCES "Plan"("id") ON DELETE RESTRICT ON UPDATE CASCADE;

ALTER TABLE "StaffMember"
  ADD FOREIGN KEY ("siteId") REFERENCES "Site" ("id"),
  ADD FOREIGN KEY ("shiftId") REFERENCES "Shift" ("id"),
  ADD FOREIGN KEY ("userId") REFERENCES "User" ("id"),
  ADD CHECK (("pinSource" = 'none') = ("lat" IS NULL) AND ("lat" IS NULL) = ("lng" IS NULL));
ALTER TABLE "RosterUpload" ADD FOREIGN KEY ("siteId") REFERENCES "Site" ("id") ON DELETE CASCADE;
ALTER TABLE "ShiftRotation" ADD FOREIGN KEY ("siteId") REFERENCES "Site" ("id") ON DELETE CASCADE;
ALTER TABLE "SitePlanSettings" ADD FOREIGN KEY ("siteId") REFERENCES "Site" ("id") ON DELETE CASCADE;
ALTER TABLE "Plan" ADD FOREIGN KEY ("siteId") REFERENCES "Site" ("id");
ALTER TABLE "PlanApproval" ADD FOREIGN KEY ("lineId") REFERENCES "Line" ("id");
