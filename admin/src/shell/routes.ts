import type { Me } from '@fleet/contracts';
import { navGroups, type ConsoleRoute } from '../kit/console-route';
import { bookingsRoutes } from '../pages/bookings/routes';
import { dispatchRoutes } from '../pages/dispatch/routes';
import { historyRoutes } from '../pages/history/routes';
import { linesRoutes } from '../pages/lines/routes';
import { reportsRoutes } from '../pages/reports/routes';
import { requestsRoutes } from '../pages/requests/routes';
import { setupRoutes } from '../pages/setup/routes';
import { startRoutes } from '../pages/start/routes';
import { studioRoutes } from '../pages/studio/routes';

const groupOrder = ({ nav }: ConsoleRoute): number =>
  nav ? navGroups.indexOf(nav.group) : navGroups.length;

/** In sidebar order. */
const routes = [
  ...dispatchRoutes,
  ...linesRoutes,
  ...studioRoutes,
  ...bookingsRoutes,
  ...reportsRoutes,
  ...historyRoutes,
  ...setupRoutes,
  ...requestsRoutes,
  ...startRoutes,
].sort((a, b) => groupOrder(a) - groupOrder(b));

export const listRoutesFor = (me: Me): ConsoleRoute[] =>
  routes.filter(({ roles }) => roles.some((role) => me.roles.includes(role)));
