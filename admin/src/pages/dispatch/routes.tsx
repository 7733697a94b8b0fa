import { IconRadar2 } from '@tabler/icons-react';
import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

const roles: ConsoleRoute['roles'] = ['partner', 'companyAdmin', 'operator'];

export const dispatchRoutes: ConsoleRoute[] = [
  {
    path: '/dispatch',
    roles,
    page: lazyPage(() => import('./DispatchPage'), 'DispatchPage'),
    nav: { group: 'run', icon: IconRadar2, label: { en: 'Dispatch', ar: 'لوحة التشغيل' } },
  },
  {
    path: '/dispatch/:id',
    roles,
    page: lazyPage(() => import('./TripLink'), 'TripLink'),
    opens: ['trip', 'chat'],
  },
];
