import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Redis, type RedisOptions } from 'ioredis';
import { Settings } from '../settings/settings';

const silenceMs = 2000;

/** Opens Redis connections when `REDIS_URL` is set. Nothing in Redis is the only copy. */
@Injectable()
export class RedisService implements OnApplicationShutdown {
  private readonly connections: Redis[] = [];
  private readonly logger = new Logger('Redis');

  constructor(private readonly settings: Settings) {}

  /**
   * By default commands wait out an outage, as a subscription and BullMQ's worker need. Without the
   * offline queue they fail at once, also when Redis has only stopped answering.
   */
  connect(options: RedisOptions = {}): Redis | undefined {
    const url = this.settings.env.REDIS_URL;
    if (!url) return undefined;
    const connection = new Redis(url, {
      maxRetriesPerRequest: null,
      socketTimeout: options.enableOfflineQueue === false ? silenceMs : undefined,
      keepAlive: 10_000,
      ...options,
    });
    connection.on('error', (error) => this.logger.warn(error.message));
    this.connections.push(connection);
    return connection;
  }

  onApplicationShutdown(): void {
    for (const connection of this.connections) connection.disconnect();
  }
}
