import type { ClusteringCost, PlannedLine, PlanResult, PlanShift } from './plan.types';

export interface PlanFigures {
  lineCount: number;
  approvedCount: number;
  placed: number;
  unplaced: number;
  seats: number;
  dayPiastres: number;
  monthPiastres: number;
  riderDayPiastres: number;
  longestRideS: number;
  longestWalkM: number;
}

const WEEKS_A_MONTH = 52 / 12;

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

const maxOf = <T>(items: T[], valueOf: (item: T) => number): number =>
  items.reduce((most, item) => Math.max(most, valueOf(item)), 0);

export const longestRideS = (line: PlannedLine): number =>
  Math.max(line.toSite.rideS, line.toHome.rideS);

export const longestWalkM = (line: PlannedLine): number =>
  maxOf([...line.toSite.stops, ...line.toHome.stops], ({ riders }) =>
    maxOf(riders, ({ walkM }) => walkM),
  );

export const riderIdsOf = (line: PlannedLine): string[] =>
  line.toSite.stops.flatMap(({ riders }) => riders.map(({ id }) => id));

/** An average month of the shift's working days, before holidays. */
export function monthPiastres(line: PlannedLine, shifts: PlanShift[]): number {
  const daysAWeek = shifts.find(({ id }) => id === line.shiftId)?.days.length ?? 0;
  return Math.round(line.dayPiastres * daysAWeek * WEEKS_A_MONTH);
}

export function planFigures({ lines, unplaced }: PlanResult, shifts: PlanShift[]): PlanFigures {
  const placed = sumOf(lines, (line) => line.riderCount);
  const dayPiastres = sumOf(lines, (line) => line.dayPiastres);
  return {
    lineCount: lines.length,
    approvedCount: lines.filter((line) => line.approved).length,
    placed,
    unplaced: unplaced.length,
    seats: sumOf(lines, (line) => line.seats),
    dayPiastres,
    monthPiastres: sumOf(lines, (line) => monthPiastres(line, shifts)),
    riderDayPiastres: placed === 0 ? 0 : Math.round(dayPiastres / placed),
    longestRideS: maxOf(lines, longestRideS),
    longestWalkM: maxOf(lines, longestWalkM),
  };
}

/** The share saved on each rider, which stays fair if the two plans place different numbers. */
export function savingShare(
  figures: PlanFigures,
  clustering: ClusteringCost | null,
): number | null {
  if (!clustering?.dayPiastres || figures.placed === 0) return null;
  return 1 - figures.dayPiastres / figures.placed / (clustering.dayPiastres / clustering.placed);
}

/** Piastres would claim a precision that a plan does not have. */
export const wholePounds = (piastres: number): number => Math.round(piastres / 100) * 100;
