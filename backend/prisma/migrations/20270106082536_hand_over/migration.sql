-- AlterTable
ALTER TABLE "Trip" ADD COLUMN     "handedOverAt" TIMESTAMPTZ(3);

-- AlterTable
ALTER TABLE "TripProgress" DROP COLUMN "nearOrder",
DROP COLUMN "settled";
