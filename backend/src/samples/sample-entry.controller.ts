import { type SampleAccount, type Tokens, cityNames, roles, samplesApi } from '@fleet/contracts';
import { Controller, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { deliverTokens } from '../auth/refresh-cookie';
import { SessionsService } from '../auth/sessions.service';
import { ApiError, orNotFound } from '../common/api-error';
import { type Call, Handles } from '../http/handles.decorator';
import { PrismaService } from '../prisma/prisma.service';
import { sampleContact } from './sample-accounts';

/** Refuses another site's page whose name was made to point at loopback, and any tunnel. */
function requireLoopbackName({ hostname }: Request): void {
  if (!['localhost', '127.0.0.1'].includes(hostname)) throw new ApiError('notFound');
}

/** One-click entry. Only `fleet demo` on loopback has this controller. */
@Controller()
export class SampleEntryController {
  constructor(
    private readonly prisma: PrismaService,
    private readonly sessions: SessionsService,
  ) {}

  @Handles(samplesApi.list)
  async list(
    _call: Call<typeof samplesApi.list>,
    @Req() request: Request,
  ): Promise<SampleAccount[]> {
    requireLoopbackName(request);
    const users = await this.prisma.db.user.findMany({ where: { isSample: true } });
    return cityNames.flatMap((city) =>
      roles.flatMap((role) => {
        const user = users.find(({ email }) => email === sampleContact(role, city));
        return user ? { role, city, name: user.name } : [];
      }),
    );
  }

  @Handles(samplesApi.signIn)
  async signIn(
    { body }: Call<typeof samplesApi.signIn>,
    @Res({ passthrough: true }) response: Response,
  ): Promise<Tokens> {
    requireLoopbackName(response.req);
    const where = { isSample: true, email: sampleContact(body.role, body.city ?? 'cairo') };
    const user = orNotFound(await this.prisma.db.user.findFirst({ where }));
    return deliverTokens(response, body, await this.sessions.open(user, body.deviceId));
  }
}
