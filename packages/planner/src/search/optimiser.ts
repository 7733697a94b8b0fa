import { Annealer } from './annealer';
import { BestLines, type FoundLines } from './best-lines';
import { Breeder, type Run } from './breeder';
import { Crossover } from './crossover';
import { repair } from './repair';
import { measureScale, type Scale } from './scale';
import type { Search } from './search';
import { TUNING } from './tuning';

/** The share of the budget that has gone. */
type Spent = () => number;

/**
 * Anneals several plans, and breeds them until that stops paying. Then it anneals others, and breeds
 * them with the winner. Annealing settles on each district's vehicles early and by luck, so it is
 * better run often than long.
 */
export class Optimiser {
  readonly best = new BestLines();
  private readonly scale: Scale;
  private readonly annealer: Annealer;
  private readonly breeder: Breeder;
  /** Plans that join the breeding at the next chance. */
  private readonly guests: BestLines[] = [];

  constructor(private readonly search: Search) {
    repair(search);
    this.best.offer(search);
    this.scale = measureScale(this.best.lines);
    this.annealer = new Annealer(search, this.scale, this.best);
    this.breeder = new Breeder(search, this.annealer, this.scale);
  }

  /** Yields after every few steps, without end. */
  *run(spent: Spent): Generator<void> {
    const { sketch, reach } = this.search.model;
    if (reach.riderCount === 0) return;
    sketch.draw();
    const start = this.best.lines;
    for (;;) {
      const plans: BestLines[] = [];
      const spentOfRest = shareOfRest(spent);
      do plans.push(yield* this.breeder.found(start, spentOfRest));
      while (
        plans.length < TUNING.mostPlans &&
        spentOfRest() * (1 + 1 / plans.length) < TUNING.foundingShare
      );
      this.guests.push(yield* this.breed(plans, shareOfRest(spent)));
    }
  }

  /** Takes in the best plan of another search on the same problem. */
  welcome(plan: FoundLines): void {
    const guest = new BestLines();
    guest.adopt(plan);
    this.guests.push(guest);
  }

  /** Records the draft, as the search may end at any step. */
  finish(): void {
    this.annealer.end();
  }

  /** A child can only replace its parent. The worst plans die out as the budget runs down. */
  private *breed(plans: BestLines[], spent: Spent): Run {
    const { random, model } = this.search;
    const { perVisit, lines } = this.scale;
    const crossover = new Crossover(model.reach.riderCount, random);
    let founders = plans.length;
    const patience = (): number => TUNING.patiencePerLine * (lines + 1) * Math.sqrt(plans.length);
    for (let failures = 0; failures < patience(); failures++) {
      founders += this.guests.length;
      plans.push(...this.guests.splice(0));
      const left = Math.max(0, 1 - spent());
      plans.sort((a, b) => a.value - b.value).splice(Math.max(1, Math.ceil(founders * left)));
      const parent = random.pick(plans);
      const others = plans.filter((plan) => plan !== parent);
      const crosses = others.length > 0 && !random.chance(TUNING.fleetChangeRate);
      const crossed = crosses && crossover.cross(parent.lines, random.pick(others).lines);
      if (crosses && !crossed) continue;
      const tolerance = crossed ? TUNING.crossTolerance : TUNING.fleetTolerance;
      const target = parent.value + random.exponential(tolerance * perVisit * left);
      const child = yield* crossed
        ? this.breeder.mend(crossed, target)
        : this.breeder.refleet(parent.lines, target);

      const isCopy = ({ value }: BestLines): boolean =>
        Math.abs(value - child.value) < TUNING.sameCost * perVisit;
      if (child.value >= target || others.some(isCopy)) continue;
      if (child.value < parent.value - perVisit / 10) failures = 0;
      parent.adopt(child);
    }
    return plans[0];
  }
}

/** How much has gone of what is left of the budget now. */
function shareOfRest(spent: Spent): Spent {
  const before = spent();
  return () => (spent() - before) / (1 - before);
}
