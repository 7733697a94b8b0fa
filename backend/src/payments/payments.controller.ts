import { type DriverCash, paymentsApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { CashFares } from './cash-fares.service';

@Controller()
export class PaymentsController {
  constructor(private readonly fares: CashFares) {}

  @Handles(paymentsApi.collectFare)
  collectFare({ actor, body }: Call<typeof paymentsApi.collectFare>): Promise<void> {
    return this.fares.collect(actor, body);
  }

  @Handles(paymentsApi.driverCash)
  driverCash({ actor, query }: Call<typeof paymentsApi.driverCash>): Promise<DriverCash[]> {
    return this.fares.listByDriver(actor, query.date);
  }
}
