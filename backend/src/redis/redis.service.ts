import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Redis, type RedisOptions } from 'ioredis';
import { Settings } from '../settings/settings';

/** Opens Redis connections when `REDIS_URL` is set. Nothing in Redis is the only copy. */
@Injectable()
export class RedisService implements OnApplicationShutdown {
  private readonly connections: Redis[] = [];
  private readonly logger = new Logger('Redis');

  constructor(private readonly settings: Settings) {}

  /** By default commands wait out an outage, as the socket adapter and BullMQ need. */
  connect(options: RedisOptions = {}): Redis | undefined {
    const url = this.settings.env.REDIS_URL;
    if (!url) return undefined;
    const connection = new Redis(url, { maxRetriesPerRequest: null, ...options });
    connection.on('error', (error) => this.logger.warn(error.message));
    this.connections.push(connection);
    return connection;
  }

  onApplicationShutdown(): void {
    for (const connection of this.connections) connection.disconnect();
  }
}
