import { useSession } from '@fleet/client';
import type { CityName } from '@fleet/contracts';

/** The city that the person chose. Only the city gate itself comes before that choice. */
export function useCity(): CityName {
  return useSession().user?.city ?? 'cairo';
}
