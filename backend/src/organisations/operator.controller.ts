import {
  type ColleagueView,
  type CompanyListing,
  type CompanyView,
  type Page,
  type PartnerListing,
  type PartnerView,
  companiesApi,
  partnersApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { ColleaguesService } from './colleagues.service';
import { CompaniesService } from './companies.service';
import { PartnersService } from './partners.service';

/** What the operator sets up. */
@Controller()
export class OperatorController {
  constructor(
    private readonly colleagues: ColleaguesService,
    private readonly companies: CompaniesService,
    private readonly partners: PartnersService,
  ) {}

  @Handles(companiesApi.list)
  listCompanies({ query }: Call<typeof companiesApi.list>): Promise<Page<CompanyListing>> {
    return this.companies.list(query);
  }

  @Handles(companiesApi.create)
  createCompany({ actor, body }: Call<typeof companiesApi.create>): Promise<CompanyView> {
    return this.companies.create(actor.id, body);
  }

  @Handles(companiesApi.rename)
  renameCompany({ actor, params, body }: Call<typeof companiesApi.rename>): Promise<CompanyView> {
    return this.companies.rename(actor.id, params.id, body.name);
  }

  @Handles(companiesApi.inviteAdmin)
  inviteCompanyAdmin({
    actor,
    params,
    body,
  }: Call<typeof companiesApi.inviteAdmin>): Promise<ColleagueView> {
    return this.colleagues.invite(actor.id, { role: 'companyAdmin', companyId: params.id }, body);
  }

  @Handles(companiesApi.removeAdmin)
  removeCompanyAdmin({ actor, params }: Call<typeof companiesApi.removeAdmin>): Promise<void> {
    return this.colleagues.remove(
      actor.id,
      { role: 'companyAdmin', companyId: params.id },
      params.userId,
    );
  }

  @Handles(partnersApi.list)
  listPartners({ query }: Call<typeof partnersApi.list>): Promise<Page<PartnerListing>> {
    return this.partners.list(query);
  }

  @Handles(partnersApi.create)
  createPartner({ actor, body }: Call<typeof partnersApi.create>): Promise<PartnerView> {
    return this.partners.create(actor.id, body);
  }

  @Handles(partnersApi.rename)
  renamePartner({ actor, params, body }: Call<typeof partnersApi.rename>): Promise<PartnerView> {
    return this.partners.update(actor.id, params.id, { name: body.name });
  }

  @Handles(partnersApi.inviteAdmin)
  invitePartnerAdmin({
    actor,
    params,
    body,
  }: Call<typeof partnersApi.inviteAdmin>): Promise<ColleagueView> {
    return this.colleagues.invite(actor.id, { role: 'partner', partnerId: params.id }, body);
  }

  @Handles(partnersApi.removeAdmin)
  removePartnerAdmin({ actor, params }: Call<typeof partnersApi.removeAdmin>): Promise<void> {
    return this.colleagues.remove(
      actor.id,
      { role: 'partner', partnerId: params.id },
      params.userId,
    );
  }
}
