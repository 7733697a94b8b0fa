import { endpoint } from './endpoint';

export const healthApi = {
  live: endpoint({
    method: 'GET',
    path: '/health/live',
    summary: 'The process is running',
    access: 'public',
  }).returns<{ status: 'ok' }>(),
  ready: endpoint({
    method: 'GET',
    path: '/health/ready',
    summary: 'The server can reach its database',
    access: 'public',
  }).returns<{ status: 'ok' }>(),
};
