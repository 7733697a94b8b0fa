import { readFileSync, statSync } from 'node:fs';
import type { City } from '@fleet/city';
import { ROSTER_MAX_BYTES, describeError, type CityName } from '@fleet/contracts';
import { openConfiguredCity } from '../cities/open-city';
import { ApiError } from '../common/api-error';
import { readSettings } from '../settings/settings';
import { tell } from './output';

/** Reads a roster file's bytes with `read`, and puts a refusal into words. */
export async function readRosterFile<Result>(
  path: string,
  read: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  try {
    if (statSync(path).size > ROSTER_MAX_BYTES) throw new ApiError('rosterTooLarge');
    return await read(readFileSync(path));
  } catch (cause) {
    if (!(cause instanceof ApiError)) throw cause;
    throw new Error(`${path}: ${describeError({ code: cause.code, values: cause.values }, 'en')}`, {
      cause,
    });
  }
}

export function openCityOrOutline(name: CityName): City {
  const city = openConfiguredCity(name, readSettings('demo'));
  if (city.info.source === 'outline') {
    tell(
      `There is no street pack for ${name}, so places and distances are estimates. See "fleet city build".`,
    );
  }
  return city;
}
