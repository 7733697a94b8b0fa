-- AlterTable
ALTER TABLE "User" ADD COLUMN     "listedByEmail" BOOLEAN NOT NULL DEFAULT false,
ADD COLUMN     "listedName" TEXT;
