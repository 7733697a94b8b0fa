import type { Annealer, Heat } from './annealer';
import { BestLines } from './best-lines';
import type { Child } from './crossover';
import { changeFleet } from './fleet-change';
import type { LineCopy } from './line-copy';
import type { Scale } from './scale';
import type { Search } from './search';
import { TUNING } from './tuning';

/** Yields after every few steps, and returns the best valid lines that it met. */
export type Run = Generator<void, BestLines>;

/** The three ways to a new plan. */
export class Breeder {
  constructor(
    private readonly search: Search,
    private readonly annealer: Annealer,
    private readonly scale: Scale,
  ) {}

  /** Anneals the whole plan. `spent` is the share of the budget that has gone. */
  *found(start: LineCopy[], spent: () => number): Run {
    const { search, annealer, scale } = this;
    const heat = search.model.moveCost > 0 ? this.drawFleetHeat() : TUNING.foundingHeat;
    const [firstStep, spentBefore] = [search.steps, spent()];
    search.load(start);
    search.focus.turnTo([]);
    annealer.begin({ ...heat, growth: heat.growth * Math.min(2, TUNING.usualLines / scale.lines) });
    for (let progress = 0; progress < 1;) {
      // It is still leaving where it began, and every founder begins there.
      if (progress < TUNING.grace) annealer.record = new BestLines();
      annealer.round(progress);
      yield;
      const stepsPerVisit = (search.steps - firstStep) / scale.visits;
      const spentHere = spent() - spentBefore;
      progress = Math.max(
        stepsPerVisit / TUNING.fullStepsPerVisit,
        Math.min(stepsPerVisit / TUNING.fewestStepsPerVisit, spentHere / TUNING.usualFounding),
        spentHere / (1 - spentBefore) / TUNING.longestFounding,
      );
    }
    return annealer.end();
  }

  /** Mends the seam of two crossed plans. */
  mend({ lines, seam }: Child, target: number): Run {
    this.search.load(lines);
    this.search.focus.turnTo(seam);
    this.annealer.begin(TUNING.crossHeat);
    return this.aimAt(target, seam.length > 0 ? TUNING.crossSteps : 0, 0);
  }

  /** Another mix of vehicles pays only after many steps, so it gets those before it is judged. */
  refleet(lines: LineCopy[], target: number): Run {
    const { search } = this;
    search.load(lines);
    search.focus.turnTo(changeFleet(search, TUNING.fleetSlack * this.scale.perVisit));
    search.objective.fleetPinned = true;
    this.annealer.begin(this.drawFleetHeat());
    return this.aimAt(target, TUNING.fleetSteps, TUNING.pinnedShare);
  }

  private *aimAt(target: number, steps: number, pinnedShare: number): Run {
    const { search, annealer } = this;
    const { objective } = search;
    const firstStep = search.steps;
    while (search.steps - firstStep < steps) {
      const progress = (search.steps - firstStep) / steps;
      objective.fleetPinned = progress < pinnedShare;
      annealer.round(progress);
      yield;
      const margin = TUNING.giveUp * this.scale.perVisit * (1 - progress);
      if (progress > TUNING.grace && objective.total() > target + margin) return annealer.record;
    }
    return annealer.end();
  }

  /** No one setting suits every neighbourhood, so each run draws its own. */
  private drawFleetHeat(): Heat {
    const vary = (): number => 2 ** (1.5 * this.search.random.next() - 0.5);
    const heat = TUNING.fleetHeat;
    return {
      ...heat,
      temperature: heat.temperature * vary() ** 2,
      seatFine: heat.seatFine * vary(),
      lateFine: heat.lateFine * vary(),
    };
  }
}
