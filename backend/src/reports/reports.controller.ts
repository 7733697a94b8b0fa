import {
  type FileReply,
  type MonthReport,
  type Page,
  type RiderIncident,
  reportsApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Handles(reportsApi.month)
  month({ actor, query }: Call<typeof reportsApi.month>): Promise<MonthReport> {
    return this.reports.getMonth(actor, query);
  }

  @Handles(reportsApi.incidents)
  incidents({ actor, query }: Call<typeof reportsApi.incidents>): Promise<Page<RiderIncident>> {
    return this.reports.listIncidents(actor, query);
  }

  @Handles(reportsApi.export)
  export({ actor, query }: Call<typeof reportsApi.export>): Promise<FileReply> {
    return this.reports.export(actor, query);
  }
}
