import {
  type FileReply,
  type Page,
  type PastTrip,
  type TripReplay,
  historyApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { HistoryService } from './history.service';

@Controller()
export class HistoryController {
  constructor(private readonly history: HistoryService) {}

  @Handles(historyApi.list)
  list({ actor, query }: Call<typeof historyApi.list>): Promise<Page<PastTrip>> {
    return this.history.list(actor, query);
  }

  @Handles(historyApi.export)
  export({ actor, query }: Call<typeof historyApi.export>): Promise<FileReply> {
    return this.history.export(actor, query);
  }

  @Handles(historyApi.replay)
  replay({ actor, params }: Call<typeof historyApi.replay>): Promise<TripReplay> {
    return this.history.replay(actor, params.id);
  }
}
