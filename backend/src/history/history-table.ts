import { type CrewView, type Language, cairoClock } from '@fleet/contracts';
import type { Prisma } from '../generated/prisma/client';
import { fromDbDate } from '../prisma/db-dates';
import type { TableCell } from '../spreadsheets/export-table';

export const headers: Record<Language, string[]> = {
  en: [
    'Date',
    'Trip',
    'Plate',
    'Driver',
    'State',
    'Planned start',
    'Started',
    'Ended',
    'km',
    'Max km/h',
  ],
  ar: [
    'التاريخ',
    'الرحلة',
    'اللوحة',
    'السائق',
    'الحالة',
    'الموعد',
    'البداية',
    'النهاية',
    'كم',
    'أقصى سرعة',
  ],
};

const arabicStates = {
  scheduled: 'لم تبدأ',
  started: 'جارية',
  completed: 'مكتملة',
  cancelled: 'ملغاة',
};

/** An export can hold a hundred thousand trips, so it reads no more of each than it shows. */
export const exportedFields = {
  serviceDate: true,
  name: true,
  state: true,
  plannedStartAt: true,
  startedAt: true,
  endedAt: true,
  distanceM: true,
  maxSpeedKmh: true,
  companyId: true,
  partnerId: true,
  vehicleId: true,
  driverId: true,
} as const;

export function toExportedRow(
  trip: Prisma.TripGetPayload<{ select: typeof exportedFields }>,
  { plate, driverName }: CrewView,
  language: Language,
): TableCell[] {
  return [
    fromDbDate(trip.serviceDate),
    trip.name,
    plate,
    driverName,
    language === 'ar' ? arabicStates[trip.state] : trip.state,
    ...[trip.plannedStartAt, trip.startedAt, trip.endedAt].map((at) => at && cairoClock(at)),
    Math.round(trip.distanceM / 100) / 10,
    Math.round(trip.maxSpeedKmh),
  ];
}
