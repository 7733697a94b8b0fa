import { Module } from '@nestjs/common';
import { ColleaguesService } from './colleagues.service';
import { CompaniesService } from './companies.service';
import { CompanyRequestsService } from './company-requests.service';
import { CompanyController } from './company.controller';
import { OperatorController } from './operator.controller';
import { PartnerController } from './partner.controller';
import { PartnersService } from './partners.service';
import { SetupLog } from './setup-log.service';
import { SitesService } from './sites.service';
import { VehiclesService } from './vehicles.service';

const services = [
  ColleaguesService,
  CompaniesService,
  CompanyRequestsService,
  PartnersService,
  SitesService,
  VehiclesService,
];

@Module({
  controllers: [OperatorController, CompanyController, PartnerController],
  providers: [...services, SetupLog],
  exports: services,
})
export class OrganisationsModule {}
