import type { DoorToDoorOffer, SearchMode, SeatOffer } from '@fleet/contracts';

const walkMPerS = 1.25;
const hourMs = 3_600_000;
/** How long after the asked time an offer may leave, or how long before it one may arrive. */
const windowMs = 2 * hourMs;
/** A rider who hurries can make up this much. */
const hurryMs = 60_000;

export const longestWalkM = 800;
export const longestAlternativeWalkM = 2000;

export interface Wish {
  mode: SearchMode;
  atMs: number;
  nowMs: number;
}

export const walkS = (walkM: number): number => Math.ceil(walkM / walkMPerS);

export function withWalks(offer: SeatOffer, walkToM: number, walkFromM: number): DoorToDoorOffer {
  const shifted = (at: string, seconds: number): string =>
    new Date(Date.parse(at) + seconds * 1000).toISOString();
  return {
    ...offer,
    walkToM,
    walkFromM,
    leaveAt: shifted(offer.board.at, -walkS(walkToM)),
    arriveAt: shifted(offer.alight.at, walkS(walkFromM)),
  };
}

/** How far inside the asked time an offer lies. Negative when it leaves early or arrives late. */
function slackMs(offer: DoorToDoorOffer, { mode, atMs }: Wish): number {
  return mode === 'leaveAfter'
    ? Date.parse(offer.leaveAt) + hurryMs - atMs
    : atMs - Date.parse(offer.arriveAt);
}

/** Door to door, counting the wait between the asked time and the journey. */
function spentMs(offer: DoorToDoorOffer, wish: Wish): number {
  return Math.abs(slackMs(offer, wish)) + Date.parse(offer.arriveAt) - Date.parse(offer.leaveAt);
}

const walkedM = (offer: DoorToDoorOffer): number => offer.walkToM + offer.walkFromM;

/** One offer for each trip that can still be caught: those with seats first, then the quickest. */
function rank(offers: DoorToDoorOffer[], wish: Wish): DoorToDoorOffer[] {
  const seen = new Set<string>();
  return offers
    .filter((offer) => Date.parse(offer.leaveAt) + hurryMs >= wish.nowMs)
    .map((offer) => ({ offer, full: Number(offer.seatsLeft === 0), spent: spentMs(offer, wish) }))
    .sort((a, b) => a.full - b.full || a.spent - b.spent || walkedM(a.offer) - walkedM(b.offer))
    .map(({ offer }) => offer)
    .filter(({ tripId }) => !seen.has(tripId) && seen.add(tripId));
}

export function pickMatches(offers: DoorToDoorOffer[], wish: Wish): DoorToDoorOffer[] {
  const inTime = offers.filter(
    (offer) => slackMs(offer, wish) >= 0 && slackMs(offer, wish) <= windowMs,
  );
  return rank(inTime, wish).slice(0, 20);
}

export function pickAlternatives(offers: DoorToDoorOffer[], wish: Wish): DoorToDoorOffer[] {
  return rank(
    offers.filter((offer) => offer.seatsLeft > 0),
    wish,
  ).slice(0, 5);
}
