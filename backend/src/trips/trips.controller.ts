import { type LiveTrip, type RiderTrip, tripsApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { TripFeedback } from './trip-feedback';
import { TripReader } from './trip-reader';

@Controller()
export class TripsController {
  constructor(
    private readonly reader: TripReader,
    private readonly feedback: TripFeedback,
  ) {}

  @Handles(tripsApi.mine)
  mine({ actor }: Call<typeof tripsApi.mine>): Promise<RiderTrip[]> {
    return this.reader.listForRider(actor.id);
  }

  @Handles(tripsApi.get)
  get({ actor, params }: Call<typeof tripsApi.get>): Promise<LiveTrip> {
    return this.reader.getLive(actor, params.id);
  }

  @Handles(tripsApi.rate)
  rate({ actor, params, body }: Call<typeof tripsApi.rate>): Promise<void> {
    return this.feedback.rate(actor, params.id, body);
  }

  @Handles(tripsApi.report)
  report({ actor, params, body }: Call<typeof tripsApi.report>): Promise<void> {
    return this.feedback.report(actor, params.id, body);
  }
}
