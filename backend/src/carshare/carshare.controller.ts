import { type CompanyCarShare, type MyCarShare, carShareApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { ownCompanyId } from '../organisations/own-organisation';
import { CarShareReader } from './carshare-reader';
import { CarShareService } from './carshare.service';

@Controller()
export class CarShareController {
  constructor(
    private readonly carShare: CarShareService,
    private readonly reader: CarShareReader,
  ) {}

  @Handles(carShareApi.mine)
  mine({ actor }: Call<typeof carShareApi.mine>): Promise<MyCarShare> {
    return this.reader.mine(actor);
  }

  @Handles(carShareApi.save)
  async save({ actor, body }: Call<typeof carShareApi.save>): Promise<MyCarShare> {
    await this.carShare.save(actor, body);
    return this.reader.mine(actor);
  }

  @Handles(carShareApi.leave)
  leave({ actor }: Call<typeof carShareApi.leave>): Promise<void> {
    return this.carShare.leave(actor.id);
  }

  @Handles(carShareApi.groups)
  groups({ actor, query }: Call<typeof carShareApi.groups>): Promise<CompanyCarShare> {
    return this.reader.listGroups(ownCompanyId(actor), query);
  }

  @Handles(carShareApi.assignVehicle)
  assignVehicle({ actor, params, body }: Call<typeof carShareApi.assignVehicle>): Promise<void> {
    return this.carShare.setVehicle(ownCompanyId(actor), params.id, body);
  }

  @Handles(carShareApi.removeVehicle)
  removeVehicle({ actor, params }: Call<typeof carShareApi.removeVehicle>): Promise<void> {
    return this.carShare.setVehicle(ownCompanyId(actor), params.id, null);
  }

  @Handles(carShareApi.setRate)
  setRate({ actor, body }: Call<typeof carShareApi.setRate>): Promise<void> {
    return this.carShare.setRate(ownCompanyId(actor), body.kmPiastres);
  }
}
