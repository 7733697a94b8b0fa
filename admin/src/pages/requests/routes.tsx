import { IconCar, IconFriends, IconKey, IconReceipt } from '@tabler/icons-react';
import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

export const requestsRoutes: ConsoleRoute[] = [
  {
    path: '/requests',
    roles: ['operator', 'partner'],
    page: lazyPage(() => import('./RequestsPage'), 'RequestsPage'),
    nav: { group: 'run', icon: IconCar, label: { en: 'Vehicle requests', ar: 'طلبات المركبات' } },
    opens: ['kind:requestNeedsQuote', 'kind:requestNeedsVehicle'],
  },
  {
    path: '/rentals',
    roles: ['operator', 'companyAdmin'],
    page: lazyPage(() => import('./RentalsPage'), 'RentalsPage'),
    nav: { group: 'plan', icon: IconKey, label: { en: 'Rentals', ar: 'الإيجار' } },
    opens: ['rental', 'kind:rentalRequested', 'kind:rentalAccepted', 'kind:rentalDeclined'],
  },
  {
    path: '/carshare',
    roles: ['companyAdmin'],
    page: lazyPage(() => import('./CarSharePage'), 'CarSharePage'),
    nav: { group: 'plan', icon: IconFriends, label: { en: 'CarShare', ar: 'مشاركة سيارة' } },
  },
  {
    path: '/request-rates',
    roles: ['operator'],
    page: lazyPage(() => import('./RatesPage'), 'RatesPage'),
    nav: { group: 'setUp', icon: IconReceipt, label: { en: 'Request rates', ar: 'أسعار الطلبات' } },
  },
];
