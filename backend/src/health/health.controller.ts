import { healthApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Handles } from '../http/handles.decorator';
import { PrismaService } from '../prisma/prisma.service';

@Controller()
export class HealthController {
  constructor(private readonly prisma: PrismaService) {}

  @Handles(healthApi.live)
  live(): { status: 'ok' } {
    return { status: 'ok' };
  }

  /** Redis is left out: the server still answers without it. */
  @Handles(healthApi.ready)
  async ready(): Promise<{ status: 'ok' }> {
    if (!(await this.prisma.isReachable())) throw new ApiError('unreachable');
    return { status: 'ok' };
  }
}
