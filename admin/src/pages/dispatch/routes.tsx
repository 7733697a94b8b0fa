import type { ConsoleRoute } from '../../kit/console-route';

export const dispatchRoutes: ConsoleRoute[] = [];
