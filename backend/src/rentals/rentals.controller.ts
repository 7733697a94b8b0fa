import { type Page, type RentalView, rentalsApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { ownCompanyId } from '../organisations/own-organisation';
import { RentalsService } from './rentals.service';

@Controller()
export class RentalsController {
  constructor(private readonly rentals: RentalsService) {}

  @Handles(rentalsApi.list)
  list({ actor, query }: Call<typeof rentalsApi.list>): Promise<Page<RentalView>> {
    return this.rentals.list(query, ownCompanyId(actor));
  }

  @Handles(rentalsApi.queue)
  queue({ query }: Call<typeof rentalsApi.queue>): Promise<Page<RentalView>> {
    return this.rentals.list(query);
  }

  @Handles(rentalsApi.create)
  create({ actor, body }: Call<typeof rentalsApi.create>): Promise<RentalView> {
    return this.rentals.create(actor, body);
  }

  @Handles(rentalsApi.offer)
  offer({ actor, params, body }: Call<typeof rentalsApi.offer>): Promise<RentalView> {
    return this.rentals.offer(actor, params.id, body);
  }

  @Handles(rentalsApi.accept)
  accept({ actor, params, body }: Call<typeof rentalsApi.accept>): Promise<RentalView> {
    return this.rentals.accept(actor, params.id, body.monthPiastres);
  }

  @Handles(rentalsApi.decline)
  decline({ actor, params }: Call<typeof rentalsApi.decline>): Promise<RentalView> {
    return this.rentals.decline(actor, params.id);
  }
}
