-- CreateIndex
CREATE INDEX "Trip_serviceDate_city_idx" ON "Trip"("serviceDate", "city");
