-- AlterTable
ALTER TABLE "LineMember" ADD COLUMN     "approximate" BOOLEAN NOT NULL DEFAULT false;
