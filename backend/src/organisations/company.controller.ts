import {
  type CompanyOverview,
  type CompanyRequestView,
  type CompanyView,
  type MyCompanyRequest,
  type Page,
  type PartnerChoice,
  type ShiftView,
  type SiteView,
  companyApi,
  companyRequestsApi,
  partnersApi,
  sitesApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { CompaniesService } from './companies.service';
import { CompanyRequestsService } from './company-requests.service';
import { PartnersService } from './partners.service';
import { SitesService } from './sites.service';
import { ownCompanyId } from './own-organisation';

/** What a company sets up for itself. */
@Controller()
export class CompanyController {
  constructor(
    private readonly companies: CompaniesService,
    private readonly requests: CompanyRequestsService,
    private readonly partners: PartnersService,
    private readonly sites: SitesService,
  ) {}

  @Handles(companyApi.get)
  get({ actor }: Call<typeof companyApi.get>): Promise<CompanyOverview> {
    return this.companies.getOverview(ownCompanyId(actor));
  }

  @Handles(companyApi.renewCode)
  renewCode({ actor }: Call<typeof companyApi.renewCode>): Promise<CompanyView> {
    return this.companies.renewCode(actor.id, ownCompanyId(actor));
  }

  @Handles(partnersApi.choices)
  listPartners({ actor }: Call<typeof partnersApi.choices>): Promise<PartnerChoice[]> {
    return this.partners.listChoices(ownCompanyId(actor));
  }

  @Handles(sitesApi.list)
  listSites({ actor }: Call<typeof sitesApi.list>): Promise<SiteView[]> {
    return this.sites.list(ownCompanyId(actor));
  }

  @Handles(sitesApi.create)
  createSite({ actor, body }: Call<typeof sitesApi.create>): Promise<SiteView> {
    return this.sites.save(actor.id, ownCompanyId(actor), body);
  }

  @Handles(sitesApi.update)
  updateSite({ actor, params, body }: Call<typeof sitesApi.update>): Promise<SiteView> {
    return this.sites.save(actor.id, ownCompanyId(actor), body, params.id);
  }

  @Handles(sitesApi.remove)
  removeSite({ actor, params }: Call<typeof sitesApi.remove>): Promise<void> {
    return this.sites.remove(actor.id, ownCompanyId(actor), params.id);
  }

  @Handles(sitesApi.addShift)
  addShift({ actor, params, body }: Call<typeof sitesApi.addShift>): Promise<ShiftView> {
    return this.sites.saveShift(actor.id, ownCompanyId(actor), body, { siteId: params.id });
  }

  @Handles(sitesApi.updateShift)
  updateShift({ actor, params, body }: Call<typeof sitesApi.updateShift>): Promise<ShiftView> {
    return this.sites.saveShift(actor.id, ownCompanyId(actor), body, { id: params.id });
  }

  @Handles(sitesApi.removeShift)
  removeShift({ actor, params }: Call<typeof sitesApi.removeShift>): Promise<void> {
    return this.sites.removeShift(actor.id, ownCompanyId(actor), params.id);
  }

  @Handles(companyRequestsApi.create)
  request({ actor, body }: Call<typeof companyRequestsApi.create>): Promise<MyCompanyRequest> {
    return this.requests.request(actor, body);
  }

  @Handles(companyRequestsApi.mine)
  listMyRequests({ actor }: Call<typeof companyRequestsApi.mine>): Promise<MyCompanyRequest[]> {
    return this.requests.listMine(actor.id);
  }

  @Handles(companyRequestsApi.list)
  listRequests({
    actor,
    query,
  }: Call<typeof companyRequestsApi.list>): Promise<Page<CompanyRequestView>> {
    return this.requests.list(ownCompanyId(actor), query);
  }

  @Handles(companyRequestsApi.answer)
  answerRequest({ actor, params, body }: Call<typeof companyRequestsApi.answer>): Promise<void> {
    return this.requests.answer(actor.id, ownCompanyId(actor), params.id, body);
  }

  @Handles(companyRequestsApi.remove)
  removeRider({ actor, params }: Call<typeof companyRequestsApi.remove>): Promise<void> {
    return this.requests.remove(actor.id, ownCompanyId(actor), params.id);
  }
}
