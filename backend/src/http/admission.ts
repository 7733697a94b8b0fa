import type { Endpoint } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { type Limit, RateLimits } from './rate-limits';

/** For each route. A whole factory may share one address, so that limit is the higher. */
const personLimit: Limit = { count: 1200, perS: 60 };
const addressLimit: Limit = { count: 12_000, perS: 60 };

/** The one access rule, for HTTP and the socket alike. */
@Injectable()
export class Admission {
  constructor(private readonly limits: RateLimits) {}

  async admit(endpoint: Endpoint, actor: Actor | undefined, address: string): Promise<void> {
    const { access, method, path, limit } = endpoint;
    if (access !== 'public') {
      if (!actor) throw new ApiError('signedOut');
      if (access !== 'signedIn' && !access.some((role) => actor.roles.includes(role))) {
        throw new ApiError('forbidden');
      }
    }
    const usualLimit = actor ? personLimit : addressLimit;
    await this.limits.spend(`${method} ${path}`, actor?.id ?? address, limit ?? usualLimit);
  }
}
