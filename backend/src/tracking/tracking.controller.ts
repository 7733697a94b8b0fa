import { trackingApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { PointIntake } from './point-intake';

@Controller()
export class TrackingController {
  constructor(private readonly intake: PointIntake) {}

  @Handles(trackingApi.send)
  send({ actor, body }: Call<typeof trackingApi.send>): Promise<void> {
    return this.intake.take(actor.id, body.tripId, [body]);
  }

  @Handles(trackingApi.sendBacklog)
  sendBacklog({ actor, body }: Call<typeof trackingApi.sendBacklog>): Promise<void> {
    return this.intake.take(actor.id, body.tripId, body.points);
  }
}
