import { useText, words } from '@fleet/client';
import { type TripSummary } from '@fleet/contracts';
import { isolated } from '../components';

/** "Way in · Line 3", or the name alone for a one-off trip. */
export function useTripTitle(): (trip: TripSummary) => string {
  const word = useText(words);
  return ({ direction, name }) => (direction ? `${word(direction)} · ${isolated(name)}` : name);
}
