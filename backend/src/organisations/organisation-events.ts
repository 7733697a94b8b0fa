import { defineEvent } from '../common/events';

/** `staffId` is the roster row that the admin chose for them. The listener checks whose it is. */
export const companyRequestAccepted = defineEvent<{
  companyId: string;
  userId: string;
  staffId: string | null;
}>('companyRequestAccepted');

/** An admin has taken a rider out of the company. */
export const companyRiderRemoved = defineEvent<{ companyId: string; userId: string }>(
  'companyRiderRemoved',
);
