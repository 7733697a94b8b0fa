import type { TimeBand } from './city';
import type { RoadClass } from './map-data';

/** Average km/h, junctions and queues included. */
export type BandSpeeds = Record<Exclude<RoadClass, 'footway'>, number>;
export type Speeds = Record<TimeBand, BandSpeeds>;
export type SpeedSettings = Partial<Record<TimeBand, Partial<BandSpeeds>>>;

function band(...kmh: [number, number, number, number, number, number, number]): BandSpeeds {
  const [motorway, trunk, primary, secondary, tertiary, residential, service] = kmh;
  return { motorway, trunk, primary, secondary, tertiary, residential, service };
}

/** Estimates for a bus, not measurements. */
export const defaultSpeeds: Speeds = {
  night: band(80, 62, 45, 38, 30, 20, 13),
  morningPeak: band(58, 42, 28, 24, 20, 15, 10),
  day: band(68, 50, 34, 28, 23, 16, 11),
  eveningPeak: band(52, 37, 24, 21, 18, 14, 10),
};

const MINUTES_A_DAY = 24 * 60;
const bandStarts: [minute: number, band: TimeBand][] = [
  [6 * 60 + 30, 'morningPeak'],
  [10 * 60, 'day'],
  [15 * 60, 'eveningPeak'],
  [19 * 60, 'day'],
  [22 * 60, 'night'],
];

/** The band for a local time. Minutes before or past the day wrap round, as night shifts need. */
export function timeBandAt(minuteOfDay: number): TimeBand {
  const minute = ((minuteOfDay % MINUTES_A_DAY) + MINUTES_A_DAY) % MINUTES_A_DAY;
  return bandStarts.findLast(([start]) => start <= minute)?.[1] ?? 'night';
}

export function resolveSpeeds(settings: SpeedSettings = {}): Speeds {
  const speeds = structuredClone(defaultSpeeds);
  for (const [name, changes] of Object.entries(settings)) {
    for (const [roadClass, kmh] of Object.entries(changes ?? {})) {
      if (!Object.hasOwn(speeds, name) || !Object.hasOwn(speeds.day, roadClass)) {
        throw new RangeError(`There is no speed called ${name}.${roadClass}.`);
      }
      if (!(kmh >= 1 && kmh <= 130)) {
        throw new RangeError(`The speed ${name}.${roadClass} must be from 1 to 130 km/h.`);
      }
      speeds[name as TimeBand][roadClass as keyof BandSpeeds] = kmh;
    }
  }
  return speeds;
}
