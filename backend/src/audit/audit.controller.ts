import { type AuditView, type Page, auditApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { AuditService } from './audit.service';

@Controller()
export class AuditController {
  constructor(private readonly audit: AuditService) {}

  @Handles(auditApi.list)
  list({ actor, query }: Call<typeof auditApi.list>): Promise<Page<AuditView>> {
    return this.audit.list(actor, query);
  }
}
