import { type ResultOf, drivingApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { Clock } from '../common/clock';
import { type Call, Handles } from '../http/handles.decorator';
import { TripMarks } from './trip-marks';
import { PassengerLists } from './passenger-lists';
import { TripRunning } from './trip-running';

@Controller()
export class DrivingController {
  constructor(
    private readonly clock: Clock,
    private readonly lists: PassengerLists,
    private readonly running: TripRunning,
    private readonly marks: TripMarks,
  ) {}

  @Handles(drivingApi.trips)
  async trips({
    actor,
  }: Call<typeof drivingApi.trips>): Promise<ResultOf<typeof drivingApi.trips>> {
    return {
      trips: await this.lists.listForDriver(actor.id),
      serverTime: this.clock.now().toISOString(),
    };
  }

  @Handles(drivingApi.start)
  start({ actor, body }: Call<typeof drivingApi.start>): Promise<void> {
    return this.running.start(actor, body);
  }

  @Handles(drivingApi.mark)
  mark({ actor, body }: Call<typeof drivingApi.mark>): Promise<void> {
    return this.marks.mark(actor, body);
  }

  @Handles(drivingApi.addWalkOn)
  addWalkOn({ actor, body }: Call<typeof drivingApi.addWalkOn>): Promise<void> {
    return this.marks.addWalkOn(actor, body);
  }

  @Handles(drivingApi.passStop)
  passStop({ actor, body }: Call<typeof drivingApi.passStop>): Promise<void> {
    return this.running.passStop(actor, body);
  }

  @Handles(drivingApi.reportBreakdown)
  reportBreakdown({ actor, body }: Call<typeof drivingApi.reportBreakdown>): Promise<void> {
    return this.running.reportBreakdown(actor, body);
  }

  @Handles(drivingApi.end)
  end({ actor, body }: Call<typeof drivingApi.end>): Promise<void> {
    return this.running.end(actor, body);
  }
}
