import type { Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import helmet from 'helmet';
import { Logger, LoggerModule } from 'nestjs-pino';
import { AppModule } from './app.module';
import { type Platform, PlatformModule } from './common/platform.module';
import { maxBodyBytes } from './http/call';
import { EndpointDirectory } from './http/endpoint-directory';
import { describeApi } from './http/openapi';
import { requestLogOptions } from './http/request-log';
import { webApps } from './http/web-apps';
import { metrics } from './metrics/metrics';
import { Realtime } from './realtime/realtime.service';

/** Pages load nothing from another host. The maps need workers, and the phone's queue WebAssembly. */
const contentSecurityPolicy = {
  directives: {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'data:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    // The demo is plain HTTP.
    upgradeInsecureRequests: null,
  },
};

/** The whole server: API, OpenAPI page, socket and both web apps. It is not listening yet. */
export async function createApp(
  platform: Platform,
  extraModules: Type[] = [],
): Promise<NestExpressApplication> {
  const { settings } = platform;
  const imports = [
    PlatformModule.on(platform),
    LoggerModule.forRoot({ pinoHttp: requestLogOptions(settings), forRoutes: ['{*path}'] }),
    ...extraModules,
  ];
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports },
    { bufferLogs: true, bodyParser: false, abortOnError: false },
  );
  app.useLogger(app.get(Logger));
  app.flushLogs();
  app.set('trust proxy', settings.env.TRUSTED_PROXIES);
  app.use(helmet({ contentSecurityPolicy }), compression(), cookieParser(), webApps());
  const { METRICS_TOKEN: metricsToken } = settings.env;
  if (metricsToken) app.use(metrics(metricsToken, () => app.get(Realtime).socketCount));
  app.enableCors({
    origin: settings.env.CORS_ORIGINS,
    credentials: true,
    exposedHeaders: ['Content-Disposition'],
  });
  app.useBodyParser('json', { limit: maxBodyBytes });
  app.setGlobalPrefix('api');

  const endpoints = app.get(EndpointDirectory).list();
  SwaggerModule.setup('api/docs', app, () =>
    describeApi(endpoints.map(({ endpoint }) => endpoint)),
  );
  return app;
}
