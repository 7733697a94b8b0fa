import { addServiceDays, firstName } from '@fleet/contracts';
import type { PlannedLine, ServiceDate } from '@fleet/contracts';
import type { StaffMember } from '../generated/prisma/client';
import type { CreatedLine } from '../lines/line-draft';
import type { Placement } from '../members/roster-seats.service';
import { fromDbDate } from '../prisma/db-dates';
import { isApproximate } from '../roster/locate-homes';
import type { FullSite } from '../roster/own-sites';

type Holding = Omit<Placement, 'lineId' | 'stopId'> & { fromDate: ServiceDate };

/**
 * Who holds a place that is given from a date, and for how long. It is null for someone who will
 * have left by then. A pupil's has no account until it has a Child.
 */
export function holdingOf(
  person: StaffMember,
  { company }: FullSite,
  date: ServiceDate,
): Holding | null {
  const { id, name, userId, childId } = person;
  const ownStart = person.fromDate && fromDbDate(person.fromDate);
  const fromDate = ownStart && ownStart > date ? ownStart : date;
  const toDate = person.leavesOn && addServiceDays(fromDbDate(person.leavesOn), -1);
  if (toDate && toDate < fromDate) return null;
  return {
    staffId: id,
    name: firstName(name),
    approximate: isApproximate(person),
    childId,
    userId: company.kind === 'school' && !childId ? null : userId,
    fromDate,
    toDate,
  };
}

export function placementsOf(
  { toSite, toHome }: PlannedLine,
  { id: lineId, stopIds }: Omit<CreatedLine, 'code'>,
  holdings: Map<string, Holding | null>,
): Placement[] {
  const homeStopIds = new Map(
    toHome.stops.flatMap(({ riders }, index) =>
      riders.map(({ id }) => [id, stopIds.toHome[index + 1]]),
    ),
  );
  return toSite.stops.flatMap(({ riders }, index) =>
    riders.flatMap(({ id, walkM }) => {
      const holding = holdings.get(id);
      const stops = { stopId: stopIds.toSite[index], homeStopId: homeStopIds.get(id) };
      return holding ? { ...holding, ...stops, lineId, walkM } : [];
    }),
  );
}
