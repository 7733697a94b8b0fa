import type { FleetClient } from '@fleet/client';
import type { CityName, Role } from '@fleet/contracts';
import { listTabs } from '../../navigation/role-tabs';
import { rememberTab } from '../../storage/preferences';

/** Choosing a sample by its role also answers the role picker. */
export async function enterAsSample(
  client: FleetClient,
  { role, city }: { role: Role; city?: CityName },
): Promise<void> {
  const user = await client.session.enterAsSample(role, city);
  rememberTab(user.id, listTabs([role])[0].name);
}
