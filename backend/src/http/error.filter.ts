import { type ArgumentsHost, Catch, type ExceptionFilter } from '@nestjs/common';
import type { Request, Response } from 'express';
import { toErrorBody } from './error-body';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const body = toErrorBody(error, request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en');
    if (body.code === 'tooManyRequests') response.set('Retry-After', String(body.values?.waitS));
    response.status(body.status).json({ ...body, requestId: response.get('X-Request-Id') });
  }
}
