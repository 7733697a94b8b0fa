import { type City, openCity } from '@fleet/city';
import type { CityName } from '@fleet/contracts';
import type { Settings } from '../settings/settings';

/** The city's street pack if the data folder has one, else its bundled outline. */
export function openConfiguredCity(name: CityName, { packDir, env }: Settings): City {
  return openCity(name, { packDir, speeds: env.ROAD_SPEEDS });
}
