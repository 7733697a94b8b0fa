import {
  type ColleagueView,
  type DriverView,
  type Page,
  type PartnerView,
  type VehicleListing,
  type VehicleView,
  driversApi,
  partnerApi,
  vehiclesApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { ColleaguesService } from './colleagues.service';
import { PartnersService } from './partners.service';
import { VehiclesService } from './vehicles.service';
import { ownPartnerId } from './own-organisation';

/** What a partner sets up for itself. */
@Controller()
export class PartnerController {
  constructor(
    private readonly colleagues: ColleaguesService,
    private readonly partners: PartnersService,
    private readonly vehicles: VehiclesService,
  ) {}

  @Handles(partnerApi.get)
  get({ actor }: Call<typeof partnerApi.get>): Promise<PartnerView> {
    return this.partners.get(ownPartnerId(actor));
  }

  @Handles(partnerApi.setDispatchPhone)
  setDispatchPhone({
    actor,
    body,
  }: Call<typeof partnerApi.setDispatchPhone>): Promise<PartnerView> {
    return this.partners.update(actor.id, ownPartnerId(actor), {
      dispatchPhone: body.dispatchPhone ?? null,
    });
  }

  @Handles(driversApi.list)
  listDrivers({ actor, query }: Call<typeof driversApi.list>): Promise<Page<DriverView>> {
    return this.colleagues.listDrivers(ownPartnerId(actor), query);
  }

  @Handles(driversApi.add)
  addDriver({ actor, body }: Call<typeof driversApi.add>): Promise<ColleagueView> {
    return this.colleagues.invite(
      actor.id,
      { role: 'driver', partnerId: ownPartnerId(actor) },
      body,
    );
  }

  @Handles(driversApi.remove)
  removeDriver({ actor, params }: Call<typeof driversApi.remove>): Promise<void> {
    return this.colleagues.remove(
      actor.id,
      { role: 'driver', partnerId: ownPartnerId(actor) },
      params.userId,
    );
  }

  @Handles(vehiclesApi.list)
  listVehicles({ actor, query }: Call<typeof vehiclesApi.list>): Promise<Page<VehicleListing>> {
    return this.vehicles.list(ownPartnerId(actor), query);
  }

  @Handles(vehiclesApi.create)
  addVehicle({ actor, body }: Call<typeof vehiclesApi.create>): Promise<VehicleView> {
    return this.vehicles.save(actor.id, ownPartnerId(actor), body);
  }

  @Handles(vehiclesApi.update)
  updateVehicle({ actor, params, body }: Call<typeof vehiclesApi.update>): Promise<VehicleView> {
    return this.vehicles.save(actor.id, ownPartnerId(actor), body, params.id);
  }
}
