import { Module } from '@nestjs/common';
import { CashFares } from './cash-fares.service';
import { PaymentsController } from './payments.controller';
import { PaymentsService } from './payments.service';

@Module({
  controllers: [PaymentsController],
  providers: [CashFares, PaymentsService],
  exports: [PaymentsService],
})
export class PaymentsModule {}
