import type { CityName } from '@fleet/contracts';
import { defineEvent } from '../common/events';

/** One of the two is set. */
export const calendarChanged = defineEvent<{ city: CityName | null; companyId: string | null }>(
  'calendarChanged',
);
