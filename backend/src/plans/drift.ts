import { straightM } from '@fleet/contracts';
import type { LatLng, PlanDetail, PlanInputs } from '@fleet/contracts';
import { byId } from '../common/collections';

const isSameSpot = (a: LatLng | null, b: LatLng | null): boolean =>
  a && b ? straightM(a, b) < 1 : a === b;

/** Compares what a plan was made from with the site as it is now. */
export function findDrift(
  planned: PlanInputs,
  now: PlanInputs,
): { counts: PlanDetail['drift']; staleIds: Set<string> } {
  const hoursOf = ({ shifts, rotationFrom }: PlanInputs, shiftId: string): string => {
    const shift = shifts.find(({ id }) => id === shiftId);
    const weeks = shift ? [shift, ...shift.rotatesWith] : [];
    const cycle = weeks.map(({ startTime, endTime }) => [startTime, endTime]);
    return String([cycle, shift?.days.toSorted(), weeks.length > 1 && rotationFrom]);
  };
  const hasSiteMoved = !isSameSpot(planned.site, now.site);
  const retimed = new Set(
    planned.shifts
      .filter(({ id }) => hasSiteMoved || hoursOf(planned, id) !== hoursOf(now, id))
      .map(({ id }) => id),
  );
  const present = byId(now.people);
  const stale = planned.people.filter(({ id, shiftId, home }) => {
    const person = present.get(id);
    return person?.shiftId !== shiftId || retimed.has(shiftId) || !isSameSpot(person.home, home);
  });
  const left = stale.filter(({ id }) => !present.has(id)).length;
  const joined = now.people.length - (planned.people.length - left);
  return {
    counts: { joined, left, changed: stale.length - left },
    staleIds: new Set(stale.map(({ id }) => id)),
  };
}
