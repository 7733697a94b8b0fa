import { DETOUR, type Terrain } from '../network/terrain';
import { straightM } from '../plane';
import type { Access, Anchor } from './anchors';
import type { DrivingArrays } from './build-driving';
import { Costs, type Pace } from './pace';
import type { Seed } from './upward-search';

export interface Leg {
  cost: number;
  distanceM: number;
  durationS: number;
}

/** The stretch between a point and the first or last junction of its route. */
export interface EndLeg extends Leg, Seed {
  access: Access;
}

/** A whole trip that passes no junction. Without `along`, it does not touch a road at all. */
interface DirectLeg extends Leg {
  along?: [from: Access, to: Access];
}

/** The parts of a trip that the hierarchy does not cover. */
export class Legs {
  private readonly costs: Costs;

  constructor(
    private readonly terrain: Terrain,
    private readonly driving: DrivingArrays,
    private readonly pace: Pace,
  ) {
    this.costs = new Costs(terrain.streets.arrays);
  }

  leaving(anchor: Anchor): EndLeg[] {
    return this.endLegs(anchor, this.driving.head, (share) => 1 - share);
  }

  arriving(anchor: Anchor): EndLeg[] {
    return this.endLegs(anchor, this.driving.tail, (share) => share);
  }

  /** The best trip that passes no junction, if it costs less than `toBeat`. */
  direct(from: Anchor, to: Anchor, toBeat: number): DirectLeg | null {
    let best: DirectLeg | null = null;
    const gapM = straightM(from, to) * DETOUR;
    const { isOutline, water } = this.terrain;
    // With real streets, only points nearer to each other than to any road skip the roads.
    if (isOutline || gapM <= from.accesses[0].offRoadM + to.accesses[0].offRoadM) {
      const cost = this.costs.offRoad(gapM);
      if (cost < toBeat && !water.separates(from, to)) {
        best = { cost, distanceM: gapM, durationS: this.pace.offRoadS(gapM) };
      }
    }
    for (const start of from.accesses) {
      for (const end of to.accesses) {
        if (start.course !== end.course || start.share > end.share) continue;
        const leg = this.measure(
          start.course,
          end.share - start.share,
          start.offRoadM + end.offRoadM,
        );
        if (leg.cost < (best?.cost ?? toBeat)) best = { ...leg, along: [start, end] };
      }
    }
    return best;
  }

  private endLegs(anchor: Anchor, nodes: Uint32Array, driven: (share: number) => number): EndLeg[] {
    const { firstPassage } = this.driving;
    const legs: EndLeg[] = [];
    for (const access of anchor.accesses) {
      const { course, share, offRoadM } = access;
      const { cost, distanceM, durationS } = this.measure(course, driven(share), offRoadM);
      for (let passage = firstPassage[course]; passage < firstPassage[course + 1]; passage++) {
        legs.push({ node: nodes[passage], cost, distanceM, durationS, access });
      }
    }
    return legs;
  }

  private measure(course: number, share: number, offRoadM: number): Leg {
    const edge = course >> 1;
    return {
      cost: Math.round(this.costs.edge(edge) * share) + this.costs.offRoad(offRoadM),
      distanceM: this.terrain.streets.arrays.lengthM[edge] * share + offRoadM,
      durationS: this.pace.edgeS(edge) * share + this.pace.offRoadS(offRoadM),
    };
  }
}
