import { rosterApi } from '@fleet/contracts';
import type {
  FileReply,
  ImportPreview,
  ImportResult,
  MyRosterPlace,
  Page,
  RosterInvitation,
  RosterSummary,
  StaffView,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { RosterImports } from './imports.service';
import { RosterAccounts } from './roster-accounts.service';
import { StaffListings } from './staff-listings.service';
import { StaffService } from './staff.service';
import { rosterTemplate } from './template';

@Controller()
export class RosterController {
  constructor(
    private readonly imports: RosterImports,
    private readonly accounts: RosterAccounts,
    private readonly listings: StaffListings,
    private readonly staff: StaffService,
  ) {}

  @Handles(rosterApi.template)
  template({ query }: Call<typeof rosterApi.template>): Promise<FileReply> {
    return rosterTemplate(query.language);
  }

  @Handles(rosterApi.upload)
  upload({ actor, params, query, file }: Call<typeof rosterApi.upload>): Promise<ImportPreview> {
    return this.imports.upload(actor, params.siteId, Buffer.from(file), query.fileName ?? '');
  }

  @Handles(rosterApi.preview)
  preview({ actor, params, body }: Call<typeof rosterApi.preview>): Promise<ImportPreview> {
    return this.imports.preview(actor, params.id, body);
  }

  @Handles(rosterApi.commit)
  commit({ actor, params, body }: Call<typeof rosterApi.commit>): Promise<ImportResult> {
    return this.imports.commit(actor, params.id, body);
  }

  @Handles(rosterApi.summary)
  summary({ actor, params }: Call<typeof rosterApi.summary>): Promise<RosterSummary> {
    return this.listings.summary(actor, params.siteId);
  }

  @Handles(rosterApi.list)
  list({ actor, params, query }: Call<typeof rosterApi.list>): Promise<Page<StaffView>> {
    return this.listings.list(actor, params.siteId, query);
  }

  @Handles(rosterApi.add)
  async add({ actor, params, body }: Call<typeof rosterApi.add>): Promise<StaffView> {
    return this.listings.view(await this.staff.add(actor, params.siteId, body));
  }

  @Handles(rosterApi.update)
  async update({ actor, params, body }: Call<typeof rosterApi.update>): Promise<StaffView> {
    return this.listings.view(await this.staff.update(actor, params.id, body));
  }

  @Handles(rosterApi.setPin)
  async setPin({ actor, params, body }: Call<typeof rosterApi.setPin>): Promise<StaffView> {
    return this.listings.view(await this.staff.setPin(actor, params.id, body));
  }

  @Handles(rosterApi.leave)
  leave({ actor, params, body }: Call<typeof rosterApi.leave>): Promise<void> {
    return this.staff.leave(actor, params.id, body.fromDate);
  }

  @Handles(rosterApi.setRotation)
  setRotation({ actor, params, body }: Call<typeof rosterApi.setRotation>): Promise<void> {
    return this.staff.setRotation(actor, params.siteId, body);
  }

  @Handles(rosterApi.unlink)
  unlink({ actor, params }: Call<typeof rosterApi.unlink>): Promise<void> {
    return this.accounts.unlink(actor, params.id);
  }

  @Handles(rosterApi.invite)
  invite({ actor, params }: Call<typeof rosterApi.invite>): Promise<void> {
    return this.accounts.inviteAgain(actor, params.id);
  }

  @Handles(rosterApi.invitations)
  invitations({ actor }: Call<typeof rosterApi.invitations>): Promise<RosterInvitation[]> {
    return this.accounts.listInvitations(actor);
  }

  @Handles(rosterApi.acceptInvitation)
  acceptInvitation({ actor, params }: Call<typeof rosterApi.acceptInvitation>): Promise<void> {
    return this.accounts.answer(actor, params.id, true);
  }

  @Handles(rosterApi.declineInvitation)
  declineInvitation({ actor, params }: Call<typeof rosterApi.declineInvitation>): Promise<void> {
    return this.accounts.answer(actor, params.id, false);
  }

  @Handles(rosterApi.myPlaces)
  myPlaces({ actor }: Call<typeof rosterApi.myPlaces>): Promise<MyRosterPlace[]> {
    return this.accounts.listMyPlaces(actor);
  }

  @Handles(rosterApi.confirmPin)
  confirmPin({ actor, params, body }: Call<typeof rosterApi.confirmPin>): Promise<void> {
    return this.accounts.confirmPin(actor, params.id, body);
  }
}
