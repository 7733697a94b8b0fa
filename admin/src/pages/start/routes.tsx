import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

export const startRoutes: ConsoleRoute[] = [
  {
    path: '/start',
    roles: ['operator', 'companyAdmin', 'partner'],
    page: lazyPage(() => import('./StartPage'), 'StartPage'),
    opens: ['kind:madeAdmin'],
  },
];
