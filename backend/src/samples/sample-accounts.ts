import type { CityName, Role } from '@fleet/contracts';

/** Sample accounts have addresses that can never receive mail. */
export const sampleContact = (role: Role, city: CityName): string =>
  `${role.toLowerCase()}@${city}.example`;
