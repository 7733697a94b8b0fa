import { profileApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { CodesService } from '../auth/codes.service';
import { ApiError } from '../common/api-error';
import { type Call, Handles } from '../http/handles.decorator';
import { PrismaService } from '../prisma/prisma.service';
import { UsersService } from '../users/users.service';

@Controller()
export class ProfileController {
  constructor(
    private readonly prisma: PrismaService,
    private readonly codes: CodesService,
    private readonly users: UsersService,
  ) {}

  @Handles(profileApi.requestPhone)
  async requestPhone({ actor, body }: Call<typeof profileApi.requestPhone>): Promise<void> {
    await this.codes.send(body.phone, actor.language);
  }

  /** Only someone who holds the number learns that it has an account. */
  @Handles(profileApi.confirmPhone)
  async confirmPhone({
    actor,
    body: { phone, code },
  }: Call<typeof profileApi.confirmPhone>): Promise<void> {
    await this.codes.redeem(phone, code);
    await this.prisma.transaction(async () => {
      const holder = await this.users.findByContact(phone);
      if (holder && holder.id !== actor.id) throw new ApiError('phoneTaken');
      await this.users.update(actor.id, { phone });
    });
  }

  @Handles(profileApi.setMuted)
  async setMuted({ actor, body }: Call<typeof profileApi.setMuted>): Promise<void> {
    await this.users.update(actor.id, { mutedSubjects: body.subjects });
  }

  @Handles(profileApi.erase)
  async erase({ actor }: Call<typeof profileApi.erase>): Promise<void> {
    if (await this.prisma.db.trip.count({ where: { driverId: actor.id, state: 'started' } }))
      throw new ApiError('stillDriving');
    await this.users.erase(actor.id);
  }
}
