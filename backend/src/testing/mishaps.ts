import type { RequestHandler } from 'express';
import { ApiError } from '../common/api-error';

/** A call is answered 401, or 500, or properly but late. */
export type Mishap = { status: 401 | 500 } | { delayMs: number };

export function actOut(mishaps: Mishap[]): RequestHandler {
  return (_request, _response, next) => {
    const mishap = mishaps.shift();
    if (!mishap) next();
    else if ('delayMs' in mishap) setTimeout(next, mishap.delayMs);
    else next(new ApiError(mishap.status === 401 ? 'signedOut' : 'serverFault'));
  };
}
