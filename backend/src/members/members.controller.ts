import {
  type CodeMatch,
  type MemberListing,
  type Membership,
  type Page,
  type ResultOf,
  membersApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { JoiningService } from './joining.service';
import { MemberAdmin } from './member-admin.service';
import { MembersService } from './members.service';

@Controller()
export class MembersController {
  constructor(
    private readonly joining: JoiningService,
    private readonly members: MembersService,
    private readonly admin: MemberAdmin,
  ) {}

  @Handles(membersApi.lookUp)
  lookUp({ actor, body }: Call<typeof membersApi.lookUp>): Promise<CodeMatch> {
    return this.joining.lookUp(actor.id, body.code);
  }

  @Handles(membersApi.join)
  async join({ actor, body }: Call<typeof membersApi.join>): Promise<Membership> {
    const { id } = await this.joining.join(actor.id, body);
    const [membership] = await this.members.listMine(actor.id, id);
    return membership;
  }

  @Handles(membersApi.mine)
  mine({ actor }: Call<typeof membersApi.mine>): Promise<Membership[]> {
    return this.members.listMine(actor.id);
  }

  @Handles(membersApi.changeStop)
  changeStop({ actor, params, body }: Call<typeof membersApi.changeStop>): Promise<void> {
    return this.members.changeStop(actor.id, params.id, body.stopId);
  }

  @Handles(membersApi.skip)
  skip({ actor, params, body }: Call<typeof membersApi.skip>): Promise<void> {
    return this.members.skip(actor.id, params.id, body);
  }

  @Handles(membersApi.unskip)
  async unskip({
    actor,
    params,
  }: Call<typeof membersApi.unskip>): Promise<ResultOf<typeof membersApi.unskip>> {
    return { fullDates: await this.members.unskip(actor.id, params.id, params.skipId) };
  }

  @Handles(membersApi.leave)
  leave({ actor, params }: Call<typeof membersApi.leave>): Promise<void> {
    return this.members.leave(actor.id, params.id);
  }

  @Handles(membersApi.list)
  list({ actor, params, query }: Call<typeof membersApi.list>): Promise<Page<MemberListing>> {
    return this.admin.list(actor, params.id, query);
  }

  @Handles(membersApi.decide)
  decide({ actor, params, body }: Call<typeof membersApi.decide>): Promise<void> {
    return this.admin.decide(actor, params.id, params.memberId, body.approve);
  }

  @Handles(membersApi.remove)
  remove({ actor, params }: Call<typeof membersApi.remove>): Promise<void> {
    return this.admin.remove(actor, params.id, params.memberId);
  }
}
