import { IconChartBar } from '@tabler/icons-react';
import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

export const reportsRoutes: ConsoleRoute[] = [
  {
    path: '/reports',
    roles: ['companyAdmin', 'partner', 'operator'],
    page: lazyPage(() => import('./ReportsPage'), 'ReportsPage'),
    nav: { group: 'review', icon: IconChartBar, label: { en: 'Reports', ar: 'التقارير' } },
  },
];
