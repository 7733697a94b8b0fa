import { type LatLng, minutesPerDay, straightM } from '@fleet/contracts';
import { minBy } from '../common/collections';

export const groupLimits = { minSize: 2, maxSize: 4, apartM: 3000, apartMinutes: 20 };

export interface Commuter extends LatLng {
  id: string;
  officeId: string;
  arriveMinute: number;
  canDrive: boolean;
}

export interface Group {
  /** Null for a new group. */
  id: string | null;
  members: Commuter[];
  hasCompanyVehicle: boolean;
}

export function canShare(a: Commuter, b: Commuter): boolean {
  const gap = Math.abs(a.arriveMinute - b.arriveMinute);
  return (
    a.officeId === b.officeId &&
    Math.min(gap, minutesPerDay - gap) <= groupLimits.apartMinutes &&
    straightM(a, b) <= groupLimits.apartM
  );
}

export const hasVehicle = ({ members, hasCompanyVehicle }: Group): boolean =>
  hasCompanyVehicle || members.some(({ canDrive }) => canDrive);

const fits = (members: Commuter[], person: Commuter): boolean =>
  members.length < groupLimits.maxSize && members.every((member) => canShare(member, person));

/** Takes each candidate in turn who suits everyone taken so far. */
function gather(candidates: Commuter[]): Commuter[] {
  const members: Commuter[] = [];
  for (const person of candidates) if (fits(members, person)) members.push(person);
  return members;
}

/**
 * Groups people, disturbing as few as it can: a group that still has a vehicle and two members stays
 * together. If members no longer suit each other, the earlier in the list stay. A new group may have
 * no vehicle, but only if no free driver suits any of its members.
 */
export function matchCommuters(people: Commuter[], current: Group[]): Group[] {
  const groups = current
    .map((group) => ({ ...group, members: gather(group.members) }))
    .filter((group) => group.members.length >= groupLimits.minSize && hasVehicle(group));
  const placed = new Set(groups.flatMap(({ members }) => members.map(({ id }) => id)));
  const free = new Set(people.filter(({ id }) => !placed.has(id)));

  const fillRunningGroups = (canDrive: boolean): void => {
    for (const person of free) {
      if (person.canDrive !== canDrive) continue;
      const nearest = minBy(
        groups.filter(({ members }) => fits(members, person)),
        ({ members }) => Math.max(...members.map((member) => straightM(member, person))),
      );
      if (!nearest) continue;
      nearest.members.push(person);
      free.delete(person);
    }
  };
  const startGroups = (canDrive: boolean): void => {
    for (const first of free) {
      if (first.canDrive !== canDrive) continue;
      // Passengers come before other drivers, who can start groups of their own.
      const candidates = [...free]
        .filter((other) => other !== first && canShare(first, other))
        .sort((a, b) => +a.canDrive - +b.canDrive || straightM(first, a) - straightM(first, b));
      const members = gather([first, ...candidates]);
      if (members.length < groupLimits.minSize) continue;
      groups.push({ id: null, members, hasCompanyVehicle: false });
      for (const member of members) free.delete(member);
    }
  };

  fillRunningGroups(false);
  startGroups(true);
  fillRunningGroups(true);
  startGroups(false);
  return groups;
}
