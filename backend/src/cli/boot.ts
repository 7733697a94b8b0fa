import type { Type } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { GatewayCodeSender, TerminalCodeSender } from '../auth/code-sender';
import { Clock } from '../common/clock';
import { createApp } from '../create-app';
import { openDatabase } from '../prisma/connection';
import type { Settings } from '../settings/settings';

/** Opens and migrates the database, and builds the app on it. A stop signal drains it. */
export async function boot(
  settings: Settings,
  extraModules: Type[] = [],
): Promise<NestExpressApplication> {
  const connection = await openDatabase(settings);
  const codeSender =
    settings.mode === 'serve' ? new GatewayCodeSender(settings.env) : new TerminalCodeSender();
  const app = await createApp(
    { settings, connection, codeSender, clock: new Clock() },
    extraModules,
  );
  return app.enableShutdownHooks(['SIGINT', 'SIGTERM']);
}
