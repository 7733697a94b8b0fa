import type { Role } from '@fleet/contracts';
import type { IconName } from '../components';
import type { ColorName } from '../theme';
import type { TabName } from './types';

export interface RoleTab {
  name: TabName;
  role: Role;
  icon: IconName;
  accent: ColorName;
}

export const roleTabs: RoleTab[] = [
  { name: 'RiderTab', role: 'rider', icon: 'bus', accent: 'lines' },
  { name: 'ParentTab', role: 'parent', icon: 'school', accent: 'school' },
  { name: 'DriverTab', role: 'driver', icon: 'speedometer', accent: 'driver' },
  { name: 'CompanyTab', role: 'companyAdmin', icon: 'business', accent: 'rentals' },
  { name: 'PartnerTab', role: 'partner', icon: 'stats-chart', accent: 'carShare' },
];

/** Operators work in the web console, so one with no other role sees the rider's tab. */
export function listTabs(roles: Role[]): RoleTab[] {
  const held = roleTabs.filter((tab) => roles.includes(tab.role));
  return held.length ? held : roleTabs.slice(0, 1);
}
