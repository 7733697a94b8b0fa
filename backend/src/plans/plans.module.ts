import { Module } from '@nestjs/common';
import { LinesModule } from '../lines/lines.module';
import { MembersModule } from '../members/members.module';
import { RosterModule } from '../roster/roster.module';
import { Approvals } from './approvals.service';
import { Joiners } from './joiners.service';
import { PlanEdits } from './plan-edits.service';
import { PlanRunner } from './plan-runner.service';
import { PlansController } from './plans.controller';
import { PlansService } from './plans.service';
import { Rotations } from './rotations.service';
import { SiteFacts } from './site-facts.service';
import { WithdrawnPins } from './withdrawn-pins.service';

@Module({
  imports: [LinesModule, MembersModule, RosterModule],
  controllers: [PlansController],
  providers: [
    Approvals,
    Joiners,
    PlanEdits,
    PlanRunner,
    PlansService,
    Rotations,
    SiteFacts,
    WithdrawnPins,
  ],
})
export class PlansModule {}
