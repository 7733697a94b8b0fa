import { IconCalendar, IconRouteSquare } from '@tabler/icons-react';
import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

const roles: ConsoleRoute['roles'] = ['companyAdmin', 'partner', 'operator'];

export const linesRoutes: ConsoleRoute[] = [
  {
    path: '/lines',
    roles,
    page: lazyPage(() => import('./LinesPage'), 'LinesPage'),
    nav: { group: 'run', icon: IconRouteSquare, label: { en: 'Lines', ar: 'الخطوط' } },
    opens: ['kind:lineAccepted', 'kind:lineDeclined', 'kind:memberJoined', 'kind:memberApplied'],
  },
  {
    path: '/lines/new',
    roles: ['companyAdmin', 'partner'],
    page: lazyPage(() => import('./NewLinePage'), 'NewLinePage'),
  },
  {
    path: '/lines/:id',
    roles,
    page: lazyPage(() => import('./LinePage'), 'LinePage'),
    opens: ['line'],
  },
  {
    path: '/lines/:id/stops',
    roles,
    page: lazyPage(() => import('./EditStopsPage'), 'EditStopsPage'),
  },
  {
    path: '/calendar',
    roles,
    page: lazyPage(() => import('./CalendarPage'), 'CalendarPage'),
    nav: { group: 'run', icon: IconCalendar, label: { en: 'Calendar', ar: 'التقويم' } },
  },
];
