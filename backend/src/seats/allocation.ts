export interface Span {
  fromOrder: number;
  toOrder: number;
}

export interface Claim extends Span {
  id: string;
  state: 'held' | 'waiting';
  isMember: boolean;
  /** It lost its seat to a smaller vehicle. */
  bumped: boolean;
  /** Rises with each booking. */
  seq: number;
}

/** `taken` is by stretch; stretches past its end are empty. */
export function seatsLeft(
  load: { seats: number; taken: number[] },
  { fromOrder, toOrder }: Span,
): number {
  return load.seats - Math.max(0, ...load.taken.slice(fromOrder, toOrder));
}

/** The waitlist's order: members, then those who lost a seat, then first come, first served. */
export function byTurn(a: Omit<Claim, 'state' | 'id' | keyof Span>, b: typeof a): number {
  return (
    Number(b.isMember) - Number(a.isMember) || Number(b.bumped) - Number(a.bumped) || a.seq - b.seq
  );
}

/**
 * Who has to give up a seat, and who gets one. Holders keep theirs while they fit, members first
 * and the latest booking last. Then each free seat goes to the first in turn who fits.
 */
export function allocate(
  claims: Claim[],
  seats: number,
  mayPromote: (claim: Claim) => boolean = () => true,
): { bumped: Claim[]; promoted: Claim[] } {
  const load = {
    seats,
    taken: new Array<number>(Math.max(0, ...claims.map(({ toOrder }) => toOrder))).fill(0),
  };
  const take = (claim: Claim): boolean => {
    if (seatsLeft(load, claim) <= 0) return false;
    for (let stretch = claim.fromOrder; stretch < claim.toOrder; stretch++) load.taken[stretch]++;
    return true;
  };
  const inTurn = claims.toSorted(byTurn);
  const bumped = inTurn.filter((claim) => claim.state === 'held' && !take(claim));
  const promoted = inTurn.filter(
    (claim) => claim.state === 'waiting' && mayPromote(claim) && take(claim),
  );
  return { bumped, promoted };
}
