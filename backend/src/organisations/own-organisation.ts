import type { Actor } from '../common/actor';
import { orNotFound } from '../common/api-error';

/** For routes that only a company admin can reach. */
export const ownCompanyId = (actor: Actor): string => orNotFound(actor.managedCompanyId);

/** For routes that only a partner can reach. */
export const ownPartnerId = (actor: Actor): string => orNotFound(actor.partnerId);
