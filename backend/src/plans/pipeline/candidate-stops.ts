import type { City, Kerb } from '@fleet/city';
import { FORBIDDEN_RADIUS_M, straightM, type LatLng, type PlanSettings } from '@fleet/contracts';
import type { PinnedPerson, ShiftTask } from './shift-task';

export interface WalkOption {
  stop: number;
  walkM: number;
}

export interface CandidateStops {
  kerbs: Kerb[];
  /** For each kerb, where the bus going home stops instead. */
  twins: Kerb[];
  /** For each person, the stops whose kerb and twin are both within the walk limit. */
  options: WalkOption[][];
}

/** The travel tables grow with the square of this. */
const MOST_STOPS = 2000;
const KERB_SEARCH_M = 150;

export const kerbKey = ({ lat, lng }: LatLng): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export function findCandidateStops(city: City, task: ShiftTask): CandidateStops {
  const { people, settings } = task;
  const { maxWalkM } = settings;
  const maxStops = Math.min(MOST_STOPS, 200 + Math.ceil(1.2 * people.length));
  const found = city.stopOptions(
    people.map(({ home }) => home),
    { maxWalkM, maxStops },
  );
  const preferred = settings.preferredStops.flatMap((point) =>
    city
      .kerbsNear(point, KERB_SEARCH_M)
      .slice(0, 1)
      .map(({ lat, lng }) => ({ lat, lng, name: { ar: point.name, en: point.name } })),
  );
  const given = [...preferred, ...task.start.flatMap(({ stops }) => stops.map(({ kerb }) => kerb))];

  const kerbs: Kerb[] = [];
  const indexByKey = new Map<string, number>();
  const indexOf = (kerb: Kerb): number[] => {
    if (!isAllowedStop(kerb, settings)) return [];
    const index = indexByKey.get(kerbKey(kerb)) ?? kerbs.push(kerb) - 1;
    indexByKey.set(kerbKey(kerb), index);
    return [index];
  };
  const preferredStops = new Set(preferred.flatMap(indexOf));
  const givenStops = [...new Set(given.flatMap(indexOf))];
  const foundStops = found.stops.map(indexOf);
  const twins = kerbs.map((kerb) => homewardKerb(city, kerb, settings));
  const ownStops = new Map(
    task.start.flatMap(({ stops }) =>
      stops.flatMap(({ kerb, riderIds }) =>
        riderIds.map((id) => [id, indexByKey.get(kerbKey(kerb))]),
      ),
    ),
  );

  const walks = people.map(({ home }, person) => {
    const stops = [
      ...new Set([
        ...found.byHome[person].flatMap(({ stop }) => foundStops[stop]),
        ...givenStops.filter((stop) => isRoughlyWithin(home, kerbs[stop], maxWalkM)),
      ]),
    ];
    const metres = city.walk(
      home,
      stops.flatMap((stop) => [kerbs[stop], twins[stop]]),
      maxWalkM,
    );
    return stops
      .flatMap((stop, at) => {
        const walkM = metres[2 * at];
        return walkM === null ? [] : { stop, walkM, reachesTwin: metres[2 * at + 1] !== null };
      })
      .sort((a, b) => a.walkM - b.walkM);
  });
  // Nobody loses their only stop, or their own, because the far kerb is a few steps too far.
  walks.forEach((options, person) => {
    const own = options.find(({ stop }) => stop === ownStops.get(people[person].id));
    const needed = own ?? (options.some(({ reachesTwin }) => reachesTwin) ? undefined : options[0]);
    if (needed && !needed.reachesTwin) twins[needed.stop] = kerbs[needed.stop];
  });
  const options = walks.map((all) => {
    const bothWays = all.filter(
      ({ stop, reachesTwin }) => reachesTwin || twins[stop] === kerbs[stop],
    );
    const wanted = bothWays.filter(({ stop }) => preferredStops.has(stop));
    return (wanted.length > 0 ? wanted : bothWays).map(({ stop, walkM }) => ({ stop, walkM }));
  });
  return { kerbs, twins, options: shareHouseholdStops(people, options, ownStops) };
}

export const isAllowedStop = (kerb: LatLng, { forbiddenStops }: PlanSettings): boolean =>
  forbiddenStops.every((point) => straightM(point, kerb) > FORBIDDEN_RADIUS_M);

export function homewardKerb(city: City, kerb: Kerb, settings: PlanSettings): Kerb {
  const { lat, lng } = city.across(kerb);
  return isAllowedStop({ lat, lng }, settings) ? { lat, lng, name: kerb.name } : kerb;
}

/** A degree is over 90 km either way in Egypt, so this lets no reachable stop slip. */
function isRoughlyWithin(a: LatLng, b: LatLng, limitM: number): boolean {
  return Math.hypot(a.lat - b.lat, a.lng - b.lng) * 90_000 <= limitM;
}

/** Leaves siblings one stop: the one that they use now, else the one most neighbours could share. */
function shareHouseholdStops(
  people: PinnedPerson[],
  options: WalkOption[][],
  ownStops: Map<string, number | undefined>,
): WalkOption[][] {
  const popularity = new Map<number, number>();
  for (const { stop } of options.flat()) popularity.set(stop, (popularity.get(stop) ?? 0) + 1);
  const households = new Map<string, number[]>();
  people.forEach(({ household }, person) => {
    if (household) households.set(household, [...(households.get(household) ?? []), person]);
  });
  const shared = [...options];
  for (const siblings of households.values()) {
    if (siblings.length < 2) continue;
    const merit = (stop: number): number =>
      siblings.some((person) => ownStops.get(people[person].id) === stop)
        ? people.length + 1
        : (popularity.get(stop) ?? 0);
    const [best] = options[siblings[0]]
      .filter(({ stop }) =>
        siblings.every((person) => options[person].some((o) => o.stop === stop)),
      )
      .sort((a, b) => merit(b.stop) - merit(a.stop));
    if (!best) continue;
    for (const person of siblings)
      shared[person] = options[person].filter(({ stop }) => stop === best.stop);
  }
  return shared;
}
