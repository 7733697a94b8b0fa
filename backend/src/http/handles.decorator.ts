import type { Endpoint, ResultOf } from '@fleet/contracts';
import {
  type ExecutionContext,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  applyDecorators,
  createParamDecorator,
} from '@nestjs/common';
import type { Request } from 'express';
import { readInput, readParams } from './call';

export type { Call } from './call';

const endpointKey = 'endpoint';

export function findEndpoint(handler: object): Endpoint | undefined {
  return Reflect.getMetadata(endpointKey, handler) as Endpoint | undefined;
}

const CheckedCall = createParamDecorator((endpoint: Endpoint, context: ExecutionContext) => {
  const request = context.switchToHttp().getRequest<Request<Record<string, string>>>();
  const upload = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  return {
    actor: request.user,
    params: readParams(request.params),
    query: readInput(endpoint.query, { ...request.query }),
    body: readInput(endpoint.body, request.body),
    file: endpoint.upload && upload,
  };
});

type Handler<E extends Endpoint> = (...args: never[]) => ResultOf<E> | Promise<ResultOf<E>>;

/** Serves a declared route with this method. Its first argument is the checked `Call`. */
export function Handles<E extends Endpoint>(endpoint: E) {
  return <Method extends Handler<E>>(
    target: object,
    key: string,
    descriptor: TypedPropertyDescriptor<Method>,
  ): void => {
    CheckedCall(endpoint)(target, key, 0);
    applyDecorators(
      RequestMapping({ path: endpoint.path, method: RequestMethod[endpoint.method] }),
      HttpCode(200),
      SetMetadata(endpointKey, endpoint),
    )(target, key, descriptor);
  };
}
