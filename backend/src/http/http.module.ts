import { Global, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, DiscoveryModule } from '@nestjs/core';
import { Admission } from './admission';
import { EndpointDirectory } from './endpoint-directory';
import { EndpointGuard } from './endpoint.guard';
import { ErrorFilter } from './error.filter';
import { FileReplyInterceptor } from './file-reply.interceptor';
import { RateLimits } from './rate-limits';

@Global()
@Module({
  imports: [DiscoveryModule],
  providers: [
    Admission,
    EndpointDirectory,
    RateLimits,
    { provide: APP_GUARD, useClass: EndpointGuard },
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_INTERCEPTOR, useClass: FileReplyInterceptor },
  ],
  exports: [Admission, EndpointDirectory, RateLimits],
})
export class HttpModule {}
