import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module';
import { LinesModule } from '../lines/lines.module';
import { PaymentsModule } from '../payments/payments.module';
import { TripsModule } from '../trips/trips.module';
import { RequestDesk } from './request-desk';
import { RequestErasure } from './request-erasure';
import { RequestProgress } from './request-progress';
import { RequestRates } from './request-rates';
import { RequestReader } from './request-reader';
import { RequestStore } from './request-store';
import { RequestThreads } from './request-threads';
import { RequestsController } from './requests.controller';
import { RequestsService } from './requests.service';

@Module({
  imports: [LinesModule, TripsModule, ChatModule, PaymentsModule],
  controllers: [RequestsController],
  providers: [
    RequestDesk,
    RequestErasure,
    RequestProgress,
    RequestRates,
    RequestReader,
    RequestStore,
    RequestThreads,
    RequestsService,
  ],
})
export class RequestsModule {}
