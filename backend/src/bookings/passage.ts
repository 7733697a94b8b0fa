import {
  type BookingRules,
  type CancelRules,
  type Direction,
  type ErrorCode,
  type Journey,
  type JourneyStop,
  type SeatOffer,
  type ServiceDate,
  type TripState,
  horizonDays,
  cairoDate,
  serviceDaysBetween,
  signalLostAfterS,
} from '@fleet/contracts';
import { namesOf } from '../lines/line-rows';
import { fareFor } from './fares';
import { toleratedLateS } from './strike-rules';

export interface PassageStop {
  stopId: string;
  order: number;
  nameAr: string;
  nameEn: string;
  lat: number;
  lng: number;
  alongM: number;
  plannedAt: string;
  departedAt: string | null;
  skipped: boolean;
}

/** What the database knows about riding one trip between two of its stops. */
export interface Passage {
  tripId: string;
  lineId: string;
  departureId: string | null;
  lineName: string;
  driverId: string;
  partnerId: string;
  companyId: string | null;
  direction: Direction;
  serviceDate: ServiceDate;
  tripState: TripState;
  plannedStartAt: string;
  delayS: number;
  /** Null until the trip starts. `etaS` counts from `at`, its last position, to the boarding stop. */
  progress: { at: string | null; nextOrder: number; lateS: number; etaS: number | null } | null;
  board: PassageStop;
  alight: PassageStop;
  seatsLeft: number;
  rules: BookingRules;
}

export function latenessS(passage: Passage, now: Date): number {
  const { tripState, progress, delayS, plannedStartAt } = passage;
  if (tripState === 'started' && progress?.at) {
    if (progress.etaS === null) return progress.lateS;
    return progress.etaS + (Date.parse(progress.at) - Date.parse(passage.board.plannedAt)) / 1000;
  }
  const overdueS = (now.getTime() - Date.parse(plannedStartAt)) / 1000;
  return tripState === 'scheduled' ? Math.max(delayS, Math.floor(overdueS)) : delayS;
}

export function busHasLeft({ tripState, board, progress }: Passage): boolean {
  return (
    tripState === 'completed' ||
    board.departedAt !== null ||
    (progress?.nextOrder ?? 0) > board.order
  );
}

/** A bus that is well past its start and has not set off is as unreachable as a silent one. */
function isOutOfContact(passage: Passage, now: Date): boolean {
  if (passage.tripState === 'scheduled')
    return latenessS(passage, now) > passage.delayS + toleratedLateS;
  const heardAt = passage.progress?.at;
  return !heardAt || now.getTime() - Date.parse(heardAt) > signalLostAfterS * 1000;
}

/** Why nobody can book this passage now. Seats and the rider's own standing are judged apart. */
export function findObstacle(passage: Passage, now: Date): ErrorCode | null {
  const { tripState, board, alight, serviceDate } = passage;
  if (tripState === 'cancelled' || board.skipped || alight.skipped) return 'tripNotBookable';
  if (busHasLeft(passage)) return 'busHasLeft';
  if (isOutOfContact(passage, now)) return 'busOutOfContact';
  return serviceDaysBetween(cairoDate(now), serviceDate) > horizonDays ? 'tooFarAhead' : null;
}

export function describeStop(
  stop: Omit<PassageStop, 'plannedAt' | 'departedAt'> & { plannedAt: Date | string },
  lateS: number,
): JourneyStop {
  const { stopId, lat, lng, plannedAt } = stop;
  const at = new Date(new Date(plannedAt).getTime() + lateS * 1000).toISOString();
  return { stopId, name: namesOf(stop), lat, lng, at };
}

export const fareOf = ({ rules, board, alight }: Passage): number =>
  fareFor(rules, alight.alongM - board.alongM);

export function describeJourney(passage: Passage, lateS: number): Journey {
  const { tripId, lineId, lineName, direction, serviceDate, board, alight, rules } = passage;
  return {
    tripId,
    lineId,
    lineName,
    direction,
    serviceDate,
    board: describeStop(board, lateS),
    alight: describeStop(alight, lateS),
    farePiastres: fareOf(passage),
    payer: rules.payer,
  };
}

export function describeOffer(passage: Passage, now: Date): SeatOffer {
  const { seatsLeft, tripState } = passage;
  return {
    ...describeJourney(passage, latenessS(passage, now)),
    seatsLeft,
    onItsWay: tripState === 'started',
  };
}

export function cancelRulesOf({ rules }: Passage): CancelRules {
  const { freeCancelMin, strikeLimit, strikeWindowDays, restrictionDays } = rules;
  return { freeCancelMin, strikeLimit, strikeWindowDays, restrictionDays };
}
