import {
  type InterestView,
  type Me,
  type Page,
  interestApi,
  meApi,
  pageWindow,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { PrismaService } from '../prisma/prisma.service';
import { toMe } from './user-views';
import { UsersService } from './users.service';

@Controller()
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly prisma: PrismaService,
  ) {}

  @Handles(meApi.get)
  async get({ actor }: Call<typeof meApi.get>): Promise<Me> {
    return toMe(await this.users.get(actor.id));
  }

  @Handles(meApi.update)
  async update({ actor, body }: Call<typeof meApi.update>): Promise<Me> {
    const user = await this.users.update(actor.id, {
      name: body.name ?? undefined,
      displayName: body.displayName,
      city: body.city ?? undefined,
      language: body.language ?? undefined,
    });
    return toMe(user);
  }

  @Handles(meApi.saveInterest)
  async saveInterest({ actor, body }: Call<typeof meApi.saveInterest>): Promise<void> {
    await this.users.update(actor.id, { wantedPlace: body.place });
  }

  @Handles(interestApi.list)
  async listInterest({ query }: Call<typeof interestApi.list>): Promise<Page<InterestView>> {
    const { skip, take } = pageWindow(query);
    const rows = await this.prisma.db.$queryRaw<(InterestView & { total: number })[]>`
      SELECT min("wantedPlace") AS place, count(*)::int AS people, (count(*) OVER ())::int AS total
      FROM "User" WHERE "wantedPlace" IS NOT NULL GROUP BY lower("wantedPlace")
      ORDER BY people DESC, place LIMIT ${take} OFFSET ${skip}`;
    return {
      items: rows.map(({ place, people }) => ({ place, people })),
      total: rows[0]?.total ?? 0,
    };
  }
}
