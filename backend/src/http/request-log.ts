import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Options } from 'pino-http';
import type { Settings } from '../settings/settings';

/** One JSON line a request, on standard error. Headers, queries and bodies are never logged. */
export function requestLogOptions({ env }: Settings): Options {
  return {
    level: env.LOG_LEVEL,
    stream: process.stderr,
    genReqId: (_request, response) => {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    serializers: {
      req: ({ id, method, url }: IncomingMessage) => ({ id, method, path: url?.split('?')[0] }),
      res: ({ statusCode }: ServerResponse) => ({ status: statusCode }),
    },
  };
}
