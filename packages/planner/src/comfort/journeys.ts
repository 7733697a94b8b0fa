import { measureRoute } from '../price-line';
import type { Problem } from '../problem';

export interface Journey {
  /** Of the line's stop that is nearest to the rider. */
  position: number;
  /** The walk and the ride together, at a second for a metre. */
  burdenS: number;
}

/** A line's stops, and the ride from each to the site. */
export interface Timetable {
  stops: number[];
  ridesS: number[];
}

/** What a line would be like for a rider. */
export class Journeys {
  private readonly walksM: Map<number, number>[];

  constructor(private readonly problem: Problem) {
    this.walksM = problem.riders.map(
      ({ options }) => new Map(options.map(({ stop, walkM }) => [stop, walkM])),
    );
  }

  time(stops: number[]): Timetable {
    const ridesS = stops.map((_, from) => measureRoute(this.problem, stops.slice(from)).rideS);
    return { stops, ridesS };
  }

  /** Undefined if the rider can walk to none of the stops. */
  find(rider: number, { stops, ridesS }: Timetable): Journey | undefined {
    let journey: Journey | undefined;
    let leastM = Infinity;
    for (let position = 0; position < stops.length; position++) {
      const walkM = this.walksM[rider].get(stops[position]);
      if (walkM === undefined || walkM > leastM) continue;
      leastM = walkM;
      journey = { position, burdenS: walkM + ridesS[position] };
    }
    return journey;
  }
}
