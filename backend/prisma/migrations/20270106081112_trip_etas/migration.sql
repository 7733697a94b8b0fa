-- AlterEnum
ALTER TYPE "TripEndCause" ADD VALUE 'dispatcher';

-- AlterTable
ALTER TABLE "Trip" DROP COLUMN "revision";

-- AlterTable
ALTER TABLE "TripProgress" ADD COLUMN     "etaS" JSONB NOT NULL DEFAULT '[]';
