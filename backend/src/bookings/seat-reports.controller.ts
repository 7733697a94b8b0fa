import {
  type SwapPreview,
  type TripLoadView,
  type UnmetDemandView,
  seatReportsApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { SeatReports } from './seat-reports.service';
import { UnmetDemand } from './unmet-demand.service';

@Controller()
export class SeatReportsController {
  constructor(
    private readonly reports: SeatReports,
    private readonly demand: UnmetDemand,
  ) {}

  @Handles(seatReportsApi.load)
  load({ actor, params, query }: Call<typeof seatReportsApi.load>): Promise<TripLoadView[]> {
    return this.reports.listLoads(actor, params.id, query);
  }

  @Handles(seatReportsApi.previewSwap)
  previewSwap({
    actor,
    params,
    query,
  }: Call<typeof seatReportsApi.previewSwap>): Promise<SwapPreview> {
    return this.reports.previewSwap(actor, params.id, query.vehicleId);
  }

  @Handles(seatReportsApi.unmetDemand)
  unmetDemand({ query }: Call<typeof seatReportsApi.unmetDemand>): Promise<UnmetDemandView[]> {
    return this.demand.list(query);
  }
}
