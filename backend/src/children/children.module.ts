import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module';
import { RosterModule } from '../roster/roster.module';
import { SeatsModule } from '../seats/seats.module';
import { ChildrenController } from './children.controller';
import { ChildrenService } from './children.service';
import { GuardianAlerts } from './guardian-alerts';

@Module({
  imports: [MembersModule, SeatsModule, RosterModule],
  controllers: [ChildrenController],
  providers: [ChildrenService, GuardianAlerts],
  exports: [ChildrenService],
})
export class ChildrenModule {}
