import { type DynamicModule, Module } from '@nestjs/common';
import { CodeSender } from '../auth/code-sender';
import { Connection } from '../prisma/connection';
import { PrismaService } from '../prisma/prisma.service';
import { RedisService } from '../redis/redis.service';
import { Settings } from '../settings/settings';
import { Clock } from './clock';
import { Events } from './events';
import { Signer } from './signer';

/** What differs between the demo, a real server and a test. Chosen once, before the app boots. */
export interface Platform {
  settings: Settings;
  connection: Connection;
  codeSender: CodeSender;
  clock: Clock;
}

@Module({})
export class PlatformModule {
  static on({ settings, connection, codeSender, clock }: Platform): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Connection, useValue: connection },
      { provide: CodeSender, useValue: codeSender },
      { provide: Clock, useValue: clock },
      PrismaService,
      RedisService,
      Events,
      Signer,
    ];
    return { module: PlatformModule, global: true, providers, exports: providers };
  }
}
