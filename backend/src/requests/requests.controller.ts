import {
  type Page,
  type RequestEstimate,
  type RequestRate,
  type RequestView,
  requestsApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { RequestDesk } from './request-desk';
import { RequestRates } from './request-rates';
import { RequestReader } from './request-reader';
import { RequestsService } from './requests.service';

@Controller()
export class RequestsController {
  constructor(
    private readonly requests: RequestsService,
    private readonly desk: RequestDesk,
    private readonly reader: RequestReader,
    private readonly rateCard: RequestRates,
  ) {}

  @Handles(requestsApi.rates)
  rates(): Promise<RequestRate[]> {
    return this.rateCard.list();
  }

  @Handles(requestsApi.setRate)
  setRate({ actor, body }: Call<typeof requestsApi.setRate>): Promise<void> {
    return this.rateCard.set(actor.id, body);
  }

  @Handles(requestsApi.estimate)
  estimate({ actor, body }: Call<typeof requestsApi.estimate>): Promise<RequestEstimate> {
    return this.requests.estimate(actor, body);
  }

  @Handles(requestsApi.create)
  async create({ actor, body }: Call<typeof requestsApi.create>): Promise<RequestView> {
    return this.reader.view(actor, await this.requests.create(actor, body));
  }

  @Handles(requestsApi.mine)
  mine({ actor, query }: Call<typeof requestsApi.mine>): Promise<Page<RequestView>> {
    return this.reader.list(actor, { userId: actor.id }, query);
  }

  @Handles(requestsApi.queue)
  async queue({ actor, query }: Call<typeof requestsApi.queue>): Promise<Page<RequestView>> {
    return this.reader.list(actor, await this.reader.queueOf(actor), query);
  }

  @Handles(requestsApi.get)
  async get({ actor, params }: Call<typeof requestsApi.get>): Promise<RequestView> {
    return this.reader.view(actor, await this.requests.getOwn(actor, params.id));
  }

  @Handles(requestsApi.quote)
  async quote({ actor, params, body }: Call<typeof requestsApi.quote>): Promise<RequestView> {
    return this.reader.view(actor, await this.desk.quote(actor, params.id, body.pricePiastres));
  }

  @Handles(requestsApi.confirm)
  async confirm({ actor, params, body }: Call<typeof requestsApi.confirm>): Promise<RequestView> {
    return this.reader.view(
      actor,
      await this.requests.confirm(actor, params.id, body.pricePiastres),
    );
  }

  @Handles(requestsApi.assign)
  async assign({ actor, params, body }: Call<typeof requestsApi.assign>): Promise<RequestView> {
    return this.reader.view(actor, await this.desk.assign(actor, params.id, body));
  }

  @Handles(requestsApi.cancel)
  async cancel({ actor, params, body }: Call<typeof requestsApi.cancel>): Promise<RequestView> {
    return this.reader.view(
      actor,
      await this.requests.cancel(actor, params.id, body.acceptFee === true),
    );
  }

  @Handles(requestsApi.settle)
  async settle({ actor, params, body }: Call<typeof requestsApi.settle>): Promise<RequestView> {
    return this.reader.view(actor, await this.desk.settle(actor, params.id, body));
  }
}
