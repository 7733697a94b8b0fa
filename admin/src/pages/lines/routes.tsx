import type { ConsoleRoute } from '../../kit/console-route';

export const linesRoutes: ConsoleRoute[] = [];
