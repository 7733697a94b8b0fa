import type { CityName, Role } from '@fleet/contracts';

/** Sample accounts have addresses that can never receive mail. */
export const sampleContact = (role: Role, city: CityName): string =>
  `${role.toLowerCase()}@${city}.example`;

export const simulatedDriverDomain = '@simulated.example';

/** The driver of the bus that is out at every hour. */
export const loopDriverContact = (city: CityName): string => `loop-${city}${simulatedDriverDomain}`;

/** Drove the past trips, so that adding them never shows on a phone that is in use. */
export const reliefDriverContact = (city: CityName): string => `relief@${city}.example`;
