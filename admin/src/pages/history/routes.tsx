import { IconHistory } from '@tabler/icons-react';
import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

const roles: ConsoleRoute['roles'] = ['partner', 'companyAdmin', 'operator'];

export const historyRoutes: ConsoleRoute[] = [
  {
    path: '/history',
    roles,
    page: lazyPage(() => import('./HistoryPage'), 'HistoryPage'),
    nav: { group: 'review', icon: IconHistory, label: { en: 'Trip history', ar: 'سجل الرحلات' } },
  },
  { path: '/history/:id', roles, page: lazyPage(() => import('./ReplayPage'), 'ReplayPage') },
];
