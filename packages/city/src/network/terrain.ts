import type { Plane } from '../plane';
import type { Labels } from './labels';
import type { Streets } from './streets';
import type { Water } from './water';

/** What driving, walking and tiles all read. */
export interface Terrain {
  plane: Plane;
  streets: Streets;
  water: Water;
  labels: Labels;
  /** The outline has only main roads, so straight lines stand in for the streets between them. */
  isOutline: boolean;
}

/** How much longer a way through unmapped streets is than the straight line. */
export const DETOUR = 1.35;
