import type { ConsoleRoute } from '../../kit/console-route';

export const schoolsRoutes: ConsoleRoute[] = [];
