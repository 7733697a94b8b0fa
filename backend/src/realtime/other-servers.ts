import { createAdapter } from '@socket.io/redis-adapter';
import type { Server } from 'socket.io';
import type { RedisService } from '../redis/redis.service';

/** Shares rooms through Redis, if there is one. `onBack` runs after each outage. */
export function joinOtherServers(server: Server, redis: RedisService, onBack: () => void): boolean {
  // Events wait out a short outage only, or a long one would fill the memory with old positions.
  const publisher = redis.connect({ maxRetriesPerRequest: 5, socketTimeout: 10_000 });
  const subscriber = redis.connect();
  if (!publisher || !subscriber) return false;
  // The adapter ignores this promise, and its rejection would end the process.
  const publish = publisher.publish.bind(publisher);
  publisher.publish = (channel, message) => publish(channel, message).catch(() => 0);
  server.adapter(createAdapter(publisher, subscriber));
  subscriber.once('ready', () => subscriber.on('ready', onBack));
  return true;
}
