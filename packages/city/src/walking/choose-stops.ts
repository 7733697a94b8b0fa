import FlatQueue from 'flatqueue';
import { straightM } from '../plane';
import type { Footing, Spot, SpotWalk } from './footing';

/** Each home is offered this many stops of its own choosing, if `maxStops` allows. */
const ROUNDS = 4;
/** A bus loses time in small streets, so a stop there must serve more homes to be preferred. */
const SMALL_STREET_WORTH = 0.6;
/** What a home at the very limit of the walk counts for less than one at the door. */
const FAR_DISCOUNT = 0.25;
/** Two stops this close that face the same way are no real choice. */
const TOO_CLOSE_M = 200;

interface Candidate {
  spot: number;
  worth: number;
  homes: number[];
  walksM: number[];
  isSpent: boolean;
}

interface ChosenStops {
  spots: Spot[];
  byHome: { stop: number; walkM: number }[][];
}

function gatherCandidates(
  footing: Footing,
  homeCount: number,
  reachOf: (home: number) => SpotWalk[],
): Candidate[] {
  const bySpot = new Map<number, Candidate>();
  for (let home = 0; home < homeCount; home++) {
    for (const { spot, walkM } of reachOf(home)) {
      let candidate = bySpot.get(spot);
      if (!candidate) {
        const worth = footing.isOnMainRoad(spot) ? 1 : SMALL_STREET_WORTH;
        bySpot.set(spot, (candidate = { spot, worth, homes: [], walksM: [], isSpent: false }));
      }
      candidate.homes.push(home);
      candidate.walksM.push(walkM);
    }
  }
  return [...bySpot.values()];
}

const isAlike = (a: Spot, b: Spot): boolean =>
  straightM(a, b) < TOO_CLOSE_M && a.dx * b.dx + a.dy * b.dy >= 0;

/**
 * Greedy set cover, in rounds: the first gives every home a stop, and each later one gives one
 * more to those with the fewest, so that the planner has real alternatives to weigh.
 */
export function chooseStops(
  footing: Footing,
  homeCount: number,
  reachOf: (home: number) => SpotWalk[],
  { maxWalkM, maxStops }: { maxWalkM: number; maxStops: number },
): ChosenStops {
  const candidates = gatherCandidates(footing, homeCount, reachOf);
  const spots: Spot[] = [];
  const byHome: ChosenStops['byHome'] = Array.from({ length: homeCount }, () => []);

  const gainOf = ({ homes, walksM, worth }: Candidate, round: number): number => {
    let gain = 0;
    for (let at = 0; at < homes.length; at++) {
      if (byHome[homes[at]].length < round)
        gain += 1 - (FAR_DISCOUNT * walksM[at]) / (maxWalkM || 1);
    }
    return gain * worth;
  };
  const take = (candidate: Candidate): void => {
    const { homes, walksM } = candidate;
    candidate.isSpent = true;
    const spot = footing.locate(candidate.spot);
    if (!spot) return;
    const hasLike = (home: number): boolean =>
      byHome[home].some(({ stop }) => isAlike(spots[stop], spot));
    if (homes.every((home) => byHome[home].length > 0) && homes.some(hasLike)) return;
    const stop = spots.push(spot) - 1;
    homes.forEach((home, at) => byHome[home].push({ stop, walkM: walksM[at] }));
  };

  for (let round = 1; round <= ROUNDS; round++) {
    const queue = new FlatQueue<Candidate>();
    const offer = (candidate: Candidate): void => {
      const gain = candidate.isSpent ? 0 : gainOf(candidate, round);
      if (gain > 0) queue.push(candidate, -gain);
    };
    candidates.forEach(offer);
    while (queue.length > 0 && (round === 1 || spots.length < maxStops)) {
      // Gains only fall, so one that has not changed since it was queued is still the greatest.
      const queuedGain = -(queue.peekValue() as number);
      const candidate = queue.pop() as Candidate;
      if (gainOf(candidate, round) === queuedGain) take(candidate);
      else offer(candidate);
    }
  }
  for (const options of byHome) options.sort((a, b) => a.walkM - b.walkM);
  return { spots, byHome };
}
