import type { CityName, Role } from '@fleet/contracts';

/** Only a browser is opened with `?sample=ROLE`. */
export const sampleLink: { role: Role; city?: CityName } | undefined = undefined;
