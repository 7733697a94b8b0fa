import {
  IconBuilding,
  IconBuildingWarehouse,
  IconBus,
  IconListDetails,
  IconMap2,
  IconMapPin,
  IconSteeringWheel,
  IconUserPlus,
} from '@tabler/icons-react';
import { lazyPage, type ConsoleRoute } from '../../kit/console-route';

const group = 'setUp';

export const setupRoutes: ConsoleRoute[] = [
  {
    path: '/companies',
    roles: ['operator'],
    page: lazyPage(() => import('./CompaniesPage'), 'CompaniesPage'),
    nav: { group, icon: IconBuilding, label: { en: 'Companies', ar: 'الجهات' } },
  },
  {
    path: '/partners',
    roles: ['operator'],
    page: lazyPage(() => import('./PartnersPage'), 'PartnersPage'),
    nav: { group, icon: IconBuildingWarehouse, label: { en: 'Partners', ar: 'الشركاء' } },
  },
  {
    path: '/cities',
    roles: ['operator'],
    page: lazyPage(() => import('./CitiesPage'), 'CitiesPage'),
    nav: { group, icon: IconMap2, label: { en: 'Cities', ar: 'المدن' } },
  },
  {
    path: '/sites',
    roles: ['companyAdmin'],
    page: lazyPage(() => import('./SitesPage'), 'SitesPage'),
    nav: { group, icon: IconMapPin, label: { en: 'Sites and shifts', ar: 'المواقع والورديات' } },
  },
  {
    path: '/join-requests',
    roles: ['companyAdmin'],
    page: lazyPage(() => import('./JoinRequestsPage'), 'JoinRequestsPage'),
    nav: { group, icon: IconUserPlus, label: { en: 'Join requests', ar: 'طلبات الانضمام' } },
    opens: ['kind:companyRequested'],
  },
  {
    path: '/vehicles',
    roles: ['partner'],
    page: lazyPage(() => import('./VehiclesPage'), 'VehiclesPage'),
    nav: { group, icon: IconBus, label: { en: 'Vehicles', ar: 'المركبات' } },
  },
  {
    path: '/drivers',
    roles: ['partner'],
    page: lazyPage(() => import('./DriversPage'), 'DriversPage'),
    nav: { group, icon: IconSteeringWheel, label: { en: 'Drivers', ar: 'السائقون' } },
  },
  {
    path: '/audit',
    roles: ['operator', 'companyAdmin', 'partner'],
    page: lazyPage(() => import('./AuditPage'), 'AuditPage'),
    nav: {
      group: 'review',
      icon: IconListDetails,
      label: { en: 'Audit log', ar: 'سجل التغييرات' },
    },
  },
];
