import { promisify } from 'node:util';
import { type ExecutionContext, Injectable } from '@nestjs/common';
import { AuthGuard } from '@nestjs/passport';
import { type Request, type Response, raw } from 'express';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Admission } from './admission';
import { findEndpoint } from './handles.decorator';

/** Guards every HTTP route. One that declares no access is closed. */
@Injectable()
export class EndpointGuard extends AuthGuard('jwt') {
  constructor(private readonly admission: Admission) {
    super();
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    const endpoint = findEndpoint(context.getHandler());
    if (!endpoint) throw new ApiError('forbidden');
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    if (endpoint.access !== 'public') await super.canActivate(context);
    await this.admission.admit(endpoint, request.user as Actor | undefined, request.ip ?? '');
    if (endpoint.upload) {
      // Read only now, so that a stranger cannot make the server hold a large file.
      const readBytes = raw({ type: () => true, limit: endpoint.upload.maxBytes });
      await promisify(readBytes)(request, http.getResponse<Response>());
    }
    return true;
  }
}
