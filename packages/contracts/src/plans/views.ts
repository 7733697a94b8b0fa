import type { CityName, Names, ServiceDate } from '../common';
import type { LatLng } from '../geo';
import type { PlanFigures } from './figures';
import type { ClusteringCost, CostPoint, PlanInputs, PlanResult } from './plan.types';

export type PlanState = 'queued' | 'running' | 'ready' | 'failed';

export interface PlanSummary {
  id: string;
  siteId: string;
  /** Counts a site's plans from 1. */
  number: number;
  state: PlanState;
  createdAt: string;
  /** Rises whenever the lines change. An edit names the revision that it was made on. */
  revision: number;
  fewestChanges: boolean;
  /** Made on the city's outline, so distances and times are estimates. */
  estimated: boolean;
  stopping: boolean;
  maxWalkM: number;
  maxRideMin: number;
  searchS: number;
  curve: CostPoint[];
  /** Null until the first valid plan. */
  figures: PlanFigures | null;
  clustering: ClusteringCost | null;
}

/** Where someone sits: on a running line, or on a line of a plan. */
export interface Sitting {
  personId: string;
  lineId: string | null;
  lineName: string;
  stop: LatLng & { name: Names };
  time: string;
}

export interface PlanDetail extends PlanSummary, PlanInputs, PlanResult {
  city: CityName;
  siteName: string;
  undoCount: number;
  /** How the roster has changed since the plan was made. */
  drift: { joined: number; left: number; changed: number };
  /** The seats on running lines that these people held when the plan was made. */
  before: Sitting[];
  /** By line number. */
  approvals: Record<number, { code: string; name: string; startsOn: ServiceDate }>;
  /** People whom the app tells their stop. The others need a printed slip. */
  withAccount: string[];
}

export interface StopOffer {
  lineId: string;
  lineName: string;
  stopId: string;
  stopName: Names;
  time: string;
  walkM: number;
  freeSeats: number;
}

export interface Joiner {
  id: string;
  name: string;
  shiftId: string;
  why: 'noSeat' | 'moved' | 'changedShift';
  hasPin: boolean;
  approximate: boolean;
  fromDate: ServiceDate | null;
  /** Shortest walk first. Empty when no running line passes near with a free seat. */
  offers: StopOffer[];
}
