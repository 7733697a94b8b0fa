import type { CityName, Language, Role } from '@fleet/contracts';

/** Who is calling, as the database has them now. */
export interface Actor {
  id: string;
  /** One for each signed-in device. */
  sessionId: string;
  roles: Role[];
  city: CityName | null;
  language: Language;
  /** The company that they ride with. */
  companyId: string | null;
  /** The company that they are an admin of. */
  managedCompanyId: string | null;
  /** The partner that they manage or drive for. */
  partnerId: string | null;
  isSample: boolean;
}

export const isOperator = (actor: Actor): boolean => actor.roles.includes('operator');

export function managesCompany(actor: Actor, companyId: string | null): boolean {
  return companyId !== null && actor.managedCompanyId === companyId;
}

export function managesPartner(actor: Actor, partnerId: string | null): boolean {
  return partnerId !== null && actor.partnerId === partnerId && actor.roles.includes('partner');
}
