import { IconRoute, IconUsersGroup } from '@tabler/icons-react';
import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

const roles: ConsoleRoute['roles'] = ['companyAdmin'];

export const studioRoutes: ConsoleRoute[] = [
  {
    path: '/roster',
    roles,
    page: lazyPage(() => import('./RosterPage'), 'RosterPage'),
    nav: { label: { en: 'Roster', ar: 'كشف الركاب' }, icon: IconUsersGroup, group: 'plan' },
  },
  {
    path: '/plans',
    roles,
    page: lazyPage(() => import('./PlansPage'), 'PlansPage'),
    nav: { label: { en: 'Plans', ar: 'الخطط' }, icon: IconRoute, group: 'plan' },
  },
  {
    path: '/plans/settings',
    roles,
    page: lazyPage(() => import('./PlanSettingsPage'), 'PlanSettingsPage'),
  },
  {
    path: '/plans/:id',
    roles,
    page: lazyPage(() => import('./PlanPage'), 'PlanPage'),
    opens: ['plan'],
  },
  {
    path: '/plans/:id/compare',
    roles,
    page: lazyPage(() => import('./ComparePage'), 'ComparePage'),
  },
  { path: '/plans/:id/print', roles, page: lazyPage(() => import('./PrintPage'), 'PrintPage') },
];
