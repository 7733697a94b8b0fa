-- CreateTable
CREATE TABLE "Child" (
    "id" UUID NOT NULL,
    "parentId" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "school" TEXT NOT NULL,

    CONSTRAINT "Child_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE UNIQUE INDEX "Child_parentId_name_key" ON "Child"("parentId", "name");
ALTER TABLE "Child" ADD FOREIGN KEY ("parentId") REFERENCES "User";
