import { type ResultOf, type Tokens, authApi } from '@fleet/contracts';
import { Controller, Res } from '@nestjs/common';
import type { Response } from 'express';
import { type Call, Handles } from '../http/handles.decorator';
import { PrismaService } from '../prisma/prisma.service';
import { UsersService } from '../users/users.service';
import { CodesService } from './codes.service';
import { clearRefreshCookie, deliverTokens, readRefreshCookie } from './refresh-cookie';
import { SessionsService } from './sessions.service';

@Controller()
export class AuthController {
  constructor(
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
    private readonly prisma: PrismaService,
  ) {}

  @Handles(authApi.requestCode)
  requestCode({
    body,
  }: Call<typeof authApi.requestCode>): Promise<ResultOf<typeof authApi.requestCode>> {
    return this.codes.send(body.contact, body.language ?? 'ar');
  }

  @Handles(authApi.verifyCode)
  async verifyCode(
    { body }: Call<typeof authApi.verifyCode>,
    @Res({ passthrough: true }) response: Response,
  ): Promise<Tokens> {
    const { contact, code, language, deviceId } = body;
    await this.codes.redeem(contact, code);
    const tokens = await this.prisma.transaction(async () => {
      const { id: userId } = await this.users.ensure(contact);
      const user = await this.users.update(userId, { language: language ?? undefined });
      return this.sessions.open(user, deviceId);
    });
    return deliverTokens(response, body, tokens);
  }

  @Handles(authApi.refresh)
  async refresh(
    { body }: Call<typeof authApi.refresh>,
    @Res({ passthrough: true }) response: Response,
  ): Promise<Tokens> {
    const token = body.refreshToken ?? readRefreshCookie(response, body.deviceId);
    const tokens = await this.sessions.refresh(token, body.deviceId);
    // A token that came in a cookie goes back in one, where no script can read it.
    return deliverTokens(response, { ...body, useCookie: !body.refreshToken }, tokens);
  }

  @Handles(authApi.signOut)
  async signOut(
    { actor }: Call<typeof authApi.signOut>,
    @Res({ passthrough: true }) response: Response,
  ): Promise<void> {
    await this.sessions.close(actor.id, actor.sessionId);
    clearRefreshCookie(response, actor.sessionId);
  }
}
