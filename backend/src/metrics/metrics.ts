import { Router } from 'express';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { isSameSecret } from '../common/signer';

/** Times every API call, and serves `/metrics` to a scraper that holds the token. */
export function metrics(token: string, countSockets: () => number): Router {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const calls = new Histogram({
    name: 'fleet_http_request_seconds',
    help: 'Time taken to answer, by route',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const sockets = new Gauge({ name: 'fleet_sockets', help: 'Open sockets', registers: [registry] });

  return Router()
    .get('/metrics', async (request, response, next) => {
      if (!isSameSecret(request.get('Authorization') ?? '', `Bearer ${token}`)) return next();
      sockets.set(countSockets());
      response.type(registry.contentType).send(await registry.metrics());
    })
    .use('/api', (request, response, next) => {
      const stop = calls.startTimer();
      response.on('finish', () => {
        stop({
          method: request.method,
          route: request.route?.path ?? '',
          status: response.statusCode,
        });
      });
      next();
    });
}
