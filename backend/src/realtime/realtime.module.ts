import { Global, Module } from '@nestjs/common';
import { RealtimeGateway } from './realtime.gateway';
import { Realtime } from './realtime.service';

@Global()
@Module({ providers: [Realtime, RealtimeGateway], exports: [Realtime] })
export class RealtimeModule {}
