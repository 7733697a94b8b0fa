import { Injectable } from '@nestjs/common';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../common/api-error';
import { RedisService } from '../redis/redis.service';

export interface Limit {
  count: number;
  perS: number;
}

/** Counts calls across all servers through Redis, and in this process without it. */
@Injectable()
export class RateLimits {
  private readonly limiters = new Map<string, RateLimiterMemory | RateLimiterRedis>();
  private readonly redis?: Redis;

  constructor(redis: RedisService) {
    this.redis = redis.connect({ enableOfflineQueue: false, maxRetriesPerRequest: 0 });
  }

  /** Counts one use of `name` by `caller`, and refuses it past the limit. */
  async spend(name: string, caller: string, limit: Limit): Promise<void> {
    try {
      await this.limiterFor(name, limit).consume(caller);
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new ApiError('tooManyRequests', { waitS: Math.ceil(refusal.msBeforeNext / 1000) });
    }
  }

  private limiterFor(name: string, { count, perS }: Limit): RateLimiterMemory | RateLimiterRedis {
    let limiter = this.limiters.get(name);
    if (!limiter) {
      const options = { keyPrefix: `limit:${name}`, points: count, duration: perS };
      const insuranceLimiter = new RateLimiterMemory(options);
      limiter = this.redis
        ? new RateLimiterRedis({ ...options, storeClient: this.redis, insuranceLimiter })
        : insuranceLimiter;
      this.limiters.set(name, limiter);
    }
    return limiter;
  }
}
