import type { EditPlanDto, PlanDetail, PlanResult, PlanSummary } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import type { Plan } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { fromJson, toJson } from '../roster/json-column';
import { PlanEditor } from './plan-editor';
import { inputsOf, requireRevision, resultColumns, resultOf } from './plan-rows';
import { PlanRunner } from './plan-runner.service';
import { PlansService } from './plans.service';

const UNDO_DEPTH = 30;

@Injectable()
export class PlanEdits {
  constructor(
    private readonly prisma: PrismaService,
    private readonly cities: CitiesService,
    private readonly plans: PlansService,
    private readonly runner: PlanRunner,
  ) {}

  async edit(actor: Actor, id: string, { revision, edit }: EditPlanDto): Promise<PlanDetail> {
    await this.plans.change(actor, id, async (plan, { company }) => {
      requireRevision(plan, revision);
      const editor = new PlanEditor(this.cities.get(company.city), inputsOf(plan), resultOf(plan));
      const result = editor.apply(edit);
      await this.remember(plan);
      await this.save(plan, result);
    });
    return this.plans.detail(actor, id);
  }

  async undo(actor: Actor, id: string, revision: number): Promise<PlanDetail> {
    await this.plans.change(actor, id, async (plan) => {
      requireRevision(plan, revision);
      const { planUndo } = this.prisma.db;
      const last = await planUndo.findFirst({
        where: { planId: id },
        orderBy: { revision: 'desc' },
      });
      if (!last) throw new ApiError('planNothingToUndo');
      await planUndo.deleteMany({ where: { planId: id, revision: last.revision } });
      await this.save(plan, fromJson(last.result));
    });
    return this.plans.detail(actor, id);
  }

  async replan(actor: Actor, id: string, revision: number): Promise<PlanSummary> {
    await this.plans.change(actor, id, async (plan) => {
      requireRevision(plan, revision);
      await this.plans.requireRoomToSearch(plan.companyId);
      await this.remember(plan);
      const data = { state: 'queued' as const, attempt: 0, curve: [], revision: { increment: 1 } };
      await this.prisma.db.plan.updateMany({ where: { id }, data });
      this.runner.wake();
    });
    return this.plans.progress(actor, id);
  }

  private async remember(plan: Plan): Promise<void> {
    const { planUndo } = this.prisma.db;
    const { id: planId, revision } = plan;
    await planUndo.createMany({ data: { planId, revision, result: toJson(resultOf(plan)) } });
    await planUndo.deleteMany({ where: { planId, revision: { lte: revision - UNDO_DEPTH } } });
  }

  private async save(plan: Plan, result: PlanResult): Promise<void> {
    await this.prisma.db.plan.updateMany({
      where: { id: plan.id },
      data: resultColumns(result, inputsOf(plan).shifts),
    });
  }
}
