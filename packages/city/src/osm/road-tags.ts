import type { RoadClass } from '../map-data';
import {
  BACKWARD,
  DRIVABLE,
  FORWARD,
  LOCAL_ONLY,
  RAMP,
  STOPPABLE,
  WALKABLE,
  type RoadRules,
  type TurnRestriction,
} from '../road-map';
import type { Tags } from './elements';

const classByHighway = new Map<string, RoadClass>([
  ...(['motorway', 'trunk', 'primary', 'secondary', 'tertiary'] as const).flatMap(
    (main): [string, RoadClass][] => [
      [main, main],
      [`${main}_link`, main],
    ],
  ),
  ['unclassified', 'residential'],
  ['residential', 'residential'],
  ['living_street', 'residential'],
  ['road', 'residential'],
  ['service', 'service'],
  ['track', 'footway'],
  ['pedestrian', 'footway'],
  ['footway', 'footway'],
  ['path', 'footway'],
  ['steps', 'footway'],
  ['cycleway', 'footway'],
]);

const OPEN = new Set(['yes', 'designated', 'permissive']);
const LOCAL = new Set(['destination', 'customers', 'discouraged']);
const CLOSED = new Set([
  'no',
  'private',
  'permit',
  'residents',
  'agricultural',
  'forestry',
  'delivery',
  'emergency',
  'military',
  'psv',
  'bus',
]);
/** The wiki's rule is that a barrier not known to let vehicles through stops them. */
const PASSABLE_BARRIERS = new Set([
  'arch',
  'border_control',
  'bump_gate',
  'cattle_grid',
  'checkpoint',
  'entrance',
  'gate',
  'hampshire_gate',
  'height_restrictor',
  'kerb',
  'lift_gate',
  'no',
  'sally_port',
  'sliding_beam',
  'sliding_gate',
  'spikes',
  'swing_gate',
  'toll_booth',
]);
/** One map serves every vehicle, so a route has to suit the largest. */
const BUS_SIZE_M = { maxheight: 3.5, maxwidth: 2.5 };
const METRES_PER_INCH = 0.0254;
const KMH_PER_MPH = 1.609344;

const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

/** The narrowest tag wins. Hired vehicles are not public transport, so `bus` and `psv` don't apply. */
function motorAccess(tags: Tags): 'open' | 'local' | 'closed' | undefined {
  const value = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  if (value === undefined) return undefined;
  const values = value.split(';').map((part) => part.trim());
  if (values.some((part) => OPEN.has(part))) return 'open';
  if (values.some((part) => LOCAL.has(part))) return 'local';
  return values.some((part) => CLOSED.has(part)) ? 'closed' : undefined;
}

/** Metres unless written as feet and inches. NaN for `default`, `none` and the like. */
function readMetres(text = ''): number {
  const imperial = /^(\d+)' ?(?:(\d+)")?$/.exec(text);
  if (imperial) return (12 * Number(imperial[1]) + Number(imperial[2] ?? 0)) * METRES_PER_INCH;
  return Number(/^(\d+(?:[.,]\d+)?) ?m?$/.exec(text)?.[1].replace(',', '.'));
}

function stopsBuses(tags: Tags): boolean {
  const isTooSmall = Object.entries(BUS_SIZE_M).some(
    ([key, neededM]) => readMetres(tags[key] ?? tags[`${key}:physical`]) < neededM,
  );
  const isImpassable = tags.impassable === 'yes' || tags.smoothness === 'impassable';
  return isTooSmall || isImpassable || tags.tourist_bus === 'no';
}

const isRoundabout = (tags: Tags): boolean =>
  tags.junction === 'roundabout' || tags.junction === 'circular';

function directions(tags: Tags): number {
  switch (tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway) {
    case 'yes':
    case 'true':
    case '1':
      return FORWARD;
    case '-1':
    case 'reverse':
      return BACKWARD;
    case 'no':
    case 'false':
    case '0':
    case 'alternating':
      return DRIVABLE;
    // It changes direction during the day, so neither can be relied on.
    case 'reversible':
      return 0;
    default:
      return isRoundabout(tags) || tags.highway === 'motorway' ? FORWARD : DRIVABLE;
  }
}

/** Private streets count: people who live in a gated compound walk out along them. */
function isWalkable(tags: Tags, roadClass: RoadClass): boolean {
  if (tags.foot !== undefined) return tags.foot !== 'no';
  if (tags.access === 'no' || tags.access === 'military') return false;
  return roadClass !== 'motorway' && tags.motorroad !== 'yes';
}

function hasKerb(tags: Tags, roadClass: RoadClass): boolean {
  if (roadClass === 'motorway' || tags.motorroad === 'yes' || isRoundabout(tags)) return false;
  // A `service` tag marks driveways, parking aisles and alleys.
  if (roadClass === 'service' && tags.service !== undefined) return false;
  return !isSet(tags.bridge) && !isSet(tags.tunnel);
}

function limitKmh(tags: Tags): number {
  const match = /^(\d+(?:\.\d+)?) ?(mph|km\/h)?$/.exec(tags.maxspeed ?? '');
  if (!match) return 0;
  return Math.min(255, Math.round(Number(match[1]) * (match[2] === 'mph' ? KMH_PER_MPH : 1)));
}

/** What a way allows, or null if it is no road or path. */
export function readRoadRules(tags: Tags): RoadRules | null {
  const highway = tags.highway ?? '';
  const roadClass = classByHighway.get(highway);
  if (!roadClass) return null;
  const access = motorAccess(tags);
  const isClosed = roadClass === 'footway' || access === 'closed' || tags.area === 'yes';
  let flags =
    isClosed || stopsBuses(tags) || tags.service === 'emergency_access' ? 0 : directions(tags);
  if (access === 'local') flags |= LOCAL_ONLY;
  if (highway.endsWith('_link')) flags |= RAMP;
  if (isWalkable(tags, roadClass)) flags |= WALKABLE;
  if (flags & DRIVABLE && flags & WALKABLE && !(flags & RAMP) && hasKerb(tags, roadClass)) {
    flags |= STOPPABLE;
  }
  return { roadClass, flags, limitKmh: limitKmh(tags) };
}

/** Gates are taken to open unless their tags say otherwise. */
export function blocksVehicles(tags: Tags): boolean {
  if (tags.barrier === undefined) return false;
  if (tags.locked === 'yes' || stopsBuses(tags)) return true;
  const access = motorAccess(tags);
  if (access) return access === 'closed';
  return !PASSABLE_BARRIERS.has(tags.barrier) && tags.bollard !== 'rising';
}

export function readRestrictionKind(tags: Tags): TurnRestriction['kind'] | null {
  if (!tags.type?.startsWith('restriction')) return null;
  if (/\bmotor(car|_vehicle)\b/.test(tags.except ?? '')) return null;
  const general = tags.type === 'restriction' ? tags.restriction : undefined;
  const value = tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? general ?? '';
  // This one only says to wait for the green light.
  if (value.endsWith('_on_red')) return null;
  if (value.startsWith('no_')) return 'no';
  return value.startsWith('only_') ? 'only' : null;
}
