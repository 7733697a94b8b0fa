import type { City } from '@fleet/city';
import type { PlanInputs } from '@fleet/contracts';

/** Whether a plan rests on the outline anywhere, which cannot vouch for a walk. */
export function isEstimated(city: City, { site, people }: PlanInputs): boolean {
  return !city.hasStreetsAt(site) || people.some(({ home }) => home && !city.hasStreetsAt(home));
}
