-- AlterTable
ALTER TABLE "TripProgress" ADD COLUMN     "dwellS" INTEGER[] DEFAULT ARRAY[]::INTEGER[];
