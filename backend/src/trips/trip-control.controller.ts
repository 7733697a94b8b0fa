import { type InspectedTrip, type ResultOf, tripControlApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { TripControl } from './trip-control';
import { PassengerLists } from './passenger-lists';

@Controller()
export class TripControlController {
  constructor(
    private readonly lists: PassengerLists,
    private readonly control: TripControl,
  ) {}

  @Handles(tripControlApi.inspect)
  inspect({ actor, params }: Call<typeof tripControlApi.inspect>): Promise<InspectedTrip> {
    return this.lists.inspect(actor, params.id);
  }

  @Handles(tripControlApi.swap)
  swap({ actor, params, body }: Call<typeof tripControlApi.swap>): Promise<void> {
    return this.control.swap(actor, params.id, body);
  }

  @Handles(tripControlApi.delay)
  delay({ actor, body }: Call<typeof tripControlApi.delay>): Promise<void> {
    return this.control.delay(actor, body);
  }

  @Handles(tripControlApi.cancel)
  cancel({ actor, body }: Call<typeof tripControlApi.cancel>): Promise<void> {
    return this.control.cancel(actor, body);
  }

  @Handles(tripControlApi.addRun)
  async addRun({
    actor,
    body,
  }: Call<typeof tripControlApi.addRun>): Promise<ResultOf<typeof tripControlApi.addRun>> {
    return { tripId: await this.control.addRun(actor, body) };
  }

  @Handles(tripControlApi.resolveIssue)
  resolveIssue({ actor, params }: Call<typeof tripControlApi.resolveIssue>): Promise<void> {
    return this.control.resolveIssue(actor, params.id);
  }
}
