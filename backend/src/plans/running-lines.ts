import { timeAtStop } from '@fleet/contracts';
import type { Sitting } from '@fleet/contracts';
import { byId } from '../common/collections';
import type { LineMember, Stop } from '../generated/prisma/client';
import { type LineWithWays, namesOf, stopsOf } from '../lines/line-rows';

/** Without its road, which is most of a line's size. */
export type BareStop = Omit<Stop, 'path'>;

/** A line with no end date, on its newest route. */
export type RunningLine = Omit<LineWithWays, 'stops'> & {
  stops: BareStop[];
  /** Every place that has not ended. */
  members: LineMember[];
  /** The roster's places that go on for as long as their holders work here. */
  seated: (LineMember & { staffId: string })[];
};

/** The departures that a plan writes. */
export const currentForMembers = { removedAt: null, validTo: null, forMembers: true };

export const kerbOf = (stop: BareStop): Sitting['stop'] => ({
  lat: stop.lat,
  lng: stop.lng,
  name: namesOf(stop),
});

/** The stops where people board or get off: all of a direction's but the site. */
export function kerbStops(line: RunningLine, direction: Stop['direction']): BareStop[] {
  const way = stopsOf(line, direction);
  return direction === 'toSite' ? way.slice(0, -1) : way.slice(1);
}

export function pickupTime({ departures }: RunningLine, stop: BareStop): string {
  const departure = departures.find(({ direction }) => direction === 'toSite');
  return timeAtStop(departure ?? { departTime: '00:00' }, stop);
}

export function sittingsOn(lines: RunningLine[]): Sitting[] {
  return lines.flatMap((line) => {
    const stops = byId(line.stops);
    return line.seated.flatMap(({ staffId, stopId }) => {
      const stop = stops.get(stopId);
      if (!stop) return [];
      return {
        personId: staffId,
        lineId: line.id,
        lineName: line.name,
        stop: kerbOf(stop),
        time: pickupTime(line, stop),
      };
    });
  });
}
