-- DropIndex
DROP INDEX "PlanApproval_lineId_key";

-- AlterTable
ALTER TABLE "LineMember" DROP COLUMN "everyWeeks";

-- CreateTable
CREATE TABLE "FormerRoute" (
    "lineId" UUID NOT NULL,
    "lastDate" DATE NOT NULL,
    "stops" JSONB NOT NULL,
    "times" JSONB NOT NULL,

    CONSTRAINT "FormerRoute_pkey" PRIMARY KEY ("lineId","lastDate")
);

-- CreateIndex
CREATE INDEX "PlanApproval_lineId_idx" ON "PlanApproval"("lineId");

-- AddForeignKey
ALTER TABLE "FormerRoute" ADD CONSTRAINT "FormerRoute_lineId_fkey" FOREIGN KEY ("lineId") REFERENCES "Line"("id") ON DELETE CASCADE ON UPDATE CASCADE;

-- A stop if the trip calls at it, else the first of those that replaced it at which the trip does.
CREATE FUNCTION stop_on_trip(trip_id uuid, stop_id uuid) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
  WHILE stop_id IS NOT NULL
    AND NOT EXISTS (SELECT FROM "TripStop" WHERE "tripId" = trip_id AND "stopId" = stop_id)
  LOOP
    stop_id := (SELECT "replacedById" FROM "Stop" WHERE id = stop_id);
  END LOOP;
  RETURN stop_id;
END $$;
