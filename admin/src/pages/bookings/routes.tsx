import { IconArmchair, IconCash, IconMapSearch } from '@tabler/icons-react';
import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

export const bookingsRoutes: ConsoleRoute[] = [
  {
    path: '/bookings',
    roles: ['companyAdmin', 'partner', 'operator'],
    page: lazyPage(() => import('./BookingsPage'), 'BookingsPage'),
    nav: { group: 'run', icon: IconArmchair, label: { en: 'Seat bookings', ar: 'حجز المقاعد' } },
  },
  {
    path: '/cash',
    roles: ['partner', 'operator'],
    page: lazyPage(() => import('./DriverCashPage'), 'DriverCashPage'),
    nav: { group: 'review', icon: IconCash, label: { en: "Drivers' cash", ar: 'نقدية السائقين' } },
  },
  {
    path: '/demand',
    roles: ['operator'],
    page: lazyPage(() => import('./UnmetDemandPage'), 'UnmetDemandPage'),
    nav: { group: 'plan', icon: IconMapSearch, label: { en: 'Unmet demand', ar: 'طلب غير مُلبّى' } },
  },
];
