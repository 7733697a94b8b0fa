import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module';
import { OrganisationsModule } from '../organisations/organisations.module';
import { RosterImports } from './imports.service';
import { OwnSites } from './own-sites';
import { RosterAccounts } from './roster-accounts.service';
import { RosterController } from './roster.controller';
import { StaffListings } from './staff-listings.service';
import { StaffService } from './staff.service';

@Module({
  imports: [MembersModule, OrganisationsModule],
  controllers: [RosterController],
  providers: [OwnSites, RosterAccounts, RosterImports, StaffListings, StaffService],
  exports: [OwnSites, RosterAccounts, RosterImports],
})
export class RosterModule {}
