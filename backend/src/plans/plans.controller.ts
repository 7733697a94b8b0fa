import { plansApi } from '@fleet/contracts';
import type {
  FileReply,
  Joiner,
  Page,
  PlanDetail,
  PlanSettings,
  PlanSummary,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { Approvals } from './approvals.service';
import { Joiners } from './joiners.service';
import { PlanEdits } from './plan-edits.service';
import { exportPlan } from './plan-export';
import { PlansService } from './plans.service';

@Controller()
export class PlansController {
  constructor(
    private readonly approvals: Approvals,
    private readonly joining: Joiners,
    private readonly edits: PlanEdits,
    private readonly plans: PlansService,
  ) {}

  @Handles(plansApi.settings)
  settings({
    actor,
    params,
  }: Call<typeof plansApi.settings>): Promise<{ settings: PlanSettings; isExample: boolean }> {
    return this.plans.settings(actor, params.siteId);
  }

  @Handles(plansApi.saveSettings)
  saveSettings({ actor, params, body }: Call<typeof plansApi.saveSettings>): Promise<void> {
    return this.plans.saveSettings(actor, params.siteId, body);
  }

  @Handles(plansApi.list)
  list({ actor, params, query }: Call<typeof plansApi.list>): Promise<Page<PlanSummary>> {
    return this.plans.list(actor, params.siteId, query);
  }

  @Handles(plansApi.create)
  create({ actor, params, body }: Call<typeof plansApi.create>): Promise<PlanSummary> {
    return this.plans.create(actor, params.siteId, body);
  }

  @Handles(plansApi.joiners)
  joiners({
    actor,
    params,
    query,
  }: Call<typeof plansApi.joiners>): Promise<Page<Joiner> & { runningLines: number }> {
    return this.joining.list(actor, params.siteId, query);
  }

  @Handles(plansApi.seatJoiner)
  seatJoiner({ actor, params, body }: Call<typeof plansApi.seatJoiner>): Promise<void> {
    return this.joining.seat(actor, params.siteId, body);
  }

  @Handles(plansApi.get)
  get({ actor, params }: Call<typeof plansApi.get>): Promise<PlanDetail> {
    return this.plans.detail(actor, params.id);
  }

  @Handles(plansApi.progress)
  progress({ actor, params }: Call<typeof plansApi.progress>): Promise<PlanSummary> {
    return this.plans.progress(actor, params.id);
  }

  @Handles(plansApi.export)
  async export({ actor, params, query }: Call<typeof plansApi.export>): Promise<FileReply> {
    return exportPlan(await this.plans.detail(actor, params.id), query);
  }

  @Handles(plansApi.stop)
  stop({ actor, params }: Call<typeof plansApi.stop>): Promise<void> {
    return this.plans.stop(actor, params.id);
  }

  @Handles(plansApi.edit)
  edit({ actor, params, body }: Call<typeof plansApi.edit>): Promise<PlanDetail> {
    return this.edits.edit(actor, params.id, body);
  }

  @Handles(plansApi.undo)
  undo({ actor, params, body }: Call<typeof plansApi.undo>): Promise<PlanDetail> {
    return this.edits.undo(actor, params.id, body.revision);
  }

  @Handles(plansApi.replan)
  replan({ actor, params, body }: Call<typeof plansApi.replan>): Promise<PlanSummary> {
    return this.edits.replan(actor, params.id, body.revision);
  }

  @Handles(plansApi.approve)
  approve({ actor, params, body }: Call<typeof plansApi.approve>): Promise<PlanDetail> {
    return this.approvals.approve(actor, params.id, body);
  }

  @Handles(plansApi.remove)
  remove({ actor, params }: Call<typeof plansApi.remove>): Promise<void> {
    return this.plans.remove(actor, params.id);
  }
}
