import { Module } from '@nestjs/common';
import { LinesModule } from '../lines/lines.module';
import { SeatsModule } from '../seats/seats.module';
import { JoiningService } from './joining.service';
import { MemberAdmin } from './member-admin.service';
import { MembersFollowLines } from './members-follow-lines';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';
import { Places } from './places';
import { RosterSeats } from './roster-seats.service';

@Module({
  imports: [LinesModule, SeatsModule],
  controllers: [MembersController],
  providers: [JoiningService, MemberAdmin, MembersFollowLines, MembersService, Places, RosterSeats],
  exports: [JoiningService, MemberAdmin, MembersService, RosterSeats],
})
export class MembersModule {}
