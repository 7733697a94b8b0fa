import { type ChildEvent, type ChildView, childrenApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { ChildrenService } from './children.service';

@Controller()
export class ChildrenController {
  constructor(private readonly children: ChildrenService) {}

  @Handles(childrenApi.list)
  list({ actor }: Call<typeof childrenApi.list>): Promise<ChildView[]> {
    return this.children.list(actor.id);
  }

  @Handles(childrenApi.add)
  add({ actor, body }: Call<typeof childrenApi.add>): Promise<ChildView> {
    return this.children.add(actor.id, body);
  }

  @Handles(childrenApi.events)
  events({ actor, params }: Call<typeof childrenApi.events>): Promise<ChildEvent[]> {
    return this.children.listEvents(actor.id, params.id);
  }

  @Handles(childrenApi.remove)
  remove({ actor, params }: Call<typeof childrenApi.remove>): Promise<void> {
    return this.children.remove(actor.id, params.id);
  }
}
