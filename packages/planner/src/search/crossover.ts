import type { LineCopy } from './line-copy';
import { NONE } from './model';
import type { Random } from './random';
import { TUNING } from './tuning';

export interface Child {
  lines: LineCopy[];
  /** Riders whom the exchange leaves with no line or with two. */
  seam: number[];
}

/** One plan's part in an exchange. */
class Side {
  readonly lineOf: Int32Array;
  readonly chosen: Uint8Array;
  /** By line: how many of its riders are on the other side's chosen lines. */
  readonly covered: Int32Array;

  constructor(
    readonly lines: LineCopy[],
    riderCount: number,
  ) {
    this.lineOf = new Int32Array(riderCount).fill(NONE);
    lines.forEach(({ riders }, index) => {
      for (const rider of riders) this.lineOf[rider] = index;
    });
    this.chosen = new Uint8Array(lines.length);
    this.covered = new Int32Array(lines.length);
  }

  clear(): void {
    this.chosen.fill(0);
    this.covered.fill(0);
  }

  isChosen(rider: number): boolean {
    return this.lineOf[rider] !== NONE && this.chosen[this.lineOf[rider]] === 1;
  }

  /** What this plan pays for the rider. */
  price(rider: number): number {
    if (this.lineOf[rider] === NONE) return 0;
    const { cost, riders } = this.lines[this.lineOf[rider]];
    return cost / riders.length;
  }
}

type Choice = [side: Side, index: number];

interface Exchange {
  /** The estimated change in cost. */
  score: number;
  choices: Choice[];
}

/** Rounding aside, no two exchanges have one score, so it serves to recognise them. */
const fingerprint = (score: number): number => Math.round(score * 1e6);

/**
 * Replaces some lines of a plan with lines of a donor that carry nearly the same riders. Each search
 * is lucky in other districts, and this gathers their luck.
 */
export class Crossover {
  /** An exchange of lines for their copies scores nothing. */
  private readonly tried = new Set([0]);

  constructor(
    private readonly riderCount: number,
    private readonly random: Random,
  ) {}

  /** Undefined if it finds no exchange that is new. */
  cross(plan: LineCopy[], donor: LineCopy[]): Child | undefined {
    const [own, other] = [new Side(plan, this.riderCount), new Side(donor, this.riderCount)];
    let best: Exchange = { score: Infinity, choices: [] };
    for (let draw = 0; draw < TUNING.exchangeDraws && plan.length > 0; draw++) {
      const exchange = this.grow(own, other);
      if (exchange.score < best.score) best = exchange;
    }
    if (best.score === Infinity) return undefined;
    this.tried.add(fingerprint(best.score));

    own.clear();
    other.clear();
    for (const [side, index] of best.choices) side.chosen[index] = 1;
    const kept = plan.filter((_, index) => own.chosen[index] === 0);
    const given = donor.filter((_, index) => other.chosen[index] === 1);
    return {
      lines: this.random.chance(TUNING.donorWinRate) ? [...given, ...kept] : [...kept, ...given],
      seam: best.choices
        .flatMap(([side, index]) => side.lines[index].riders)
        .filter((rider) => own.isChosen(rider) !== other.isChosen(rider)),
    };
  }

  /** From a random line, keeps adding the line of either side that the other side covers best. */
  private grow(own: Side, other: Side): Exchange {
    const { random } = this;
    const most = 2 + random.below(Math.min(TUNING.mostExchanged, own.lines.length + 2));
    const choices: Choice[] = [];
    const best = { score: Infinity, size: 0 };
    let score = 0;
    own.clear();
    other.clear();
    let next: Choice | undefined = [own, random.below(own.lines.length)];
    for (; next && choices.length < most; next = this.findMostCovered([own, other])) {
      choices.push(next);
      score += choose(next, own, other);
      if (choices.length < 2 || score >= best.score || this.tried.has(fingerprint(score))) continue;
      best.score = score;
      best.size = choices.length;
    }
    return { score: best.score, choices: choices.slice(0, best.size) };
  }

  private findMostCovered(sides: Side[]): Choice | undefined {
    let best: Choice | undefined;
    let most = 0;
    for (const side of sides) {
      const { lines, chosen, covered } = side;
      for (let index = 0; index < lines.length; index++) {
        if (covered[index] === 0 || chosen[index] === 1) continue;
        const noise = 1 + TUNING.exchangeNoise * this.random.next();
        const share = (noise * covered[index]) / lines[index].riders.length;
        if (share <= most) continue;
        best = [side, index];
        most = share;
      }
    }
    return best;
  }
}

/** Adds a line to the exchange, and returns the change in its score. */
function choose([side, index]: Choice, own: Side, other: Side): number {
  const facing = side === own ? other : own;
  const { cost, riders } = side.lines[index];
  let change = side === own ? -cost : cost;
  side.chosen[index] = 1;
  for (const rider of riders) {
    // The rider leaves the seam if the other side had put them on it, and else joins it.
    const leavesSeam = facing.isChosen(rider);
    const isMissing = (side === own) !== leavesSeam;
    const price = (own.price(rider) + other.price(rider)) / 2;
    const seamCost = price * (isMissing ? TUNING.missingPrice : -TUNING.doubledRefund);
    change += leavesSeam ? -seamCost : seamCost;
    if (facing.lineOf[rider] !== NONE) facing.covered[facing.lineOf[rider]]++;
  }
  return change;
}
